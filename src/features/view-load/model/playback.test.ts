import {
  advancePlayback,
  createPlayback,
  cycleSpeed,
  getCurrentStep,
  getLoadState,
  getRestingUnits,
  getSceneState,
  isMoving,
  pausePlayback,
  playNextStep,
  seekAdjacentStop,
  seekPlayback,
  seekPreviousStep,
  seekStep,
  startPlayback,
} from './playback';
import { createTimeline, PLAYBACK_MODES, type PlaybackMode } from './timeline';
import { buildCargoItem } from '../../../../test/builders';
import { buildPlanDocument } from '../../../../test/buildPlanDocument';
import { getLoads } from '../../../entities/plan';

const STEP_MS = 1100;
const SCENE_OPTIONS = { selectedUnitIndex: null, isMotionReduced: false };

// Stop 3 has a step of two units and a step of one. Stop 1 has one step.
const [load] = getLoads(
  buildPlanDocument({
    items: [buildCargoItem({ id: 'late', stop: 3 }), buildCargoItem({ id: 'early', stop: 1 })],
    loads: [
      {
        placements: [
          { itemId: 'late', stepIndex: 0 },
          { itemId: 'late', stepIndex: 0, yMm: 405 },
          { itemId: 'late', stepIndex: 1, xMm: 605 },
          { itemId: 'early', stepIndex: 2, xMm: 1210 },
        ],
      },
    ],
  }),
);

function openPlayback(mode: PlaybackMode, stop: number | null = null) {
  return createPlayback(createTimeline(load, mode, stop));
}

function playFor(stepCount: number, mode: PlaybackMode = 'loading') {
  return advancePlayback(startPlayback(openPlayback(mode)), stepCount * STEP_MS);
}

test.each(PLAYBACK_MODES)('%s opens on the finished load', (mode) => {
  expect(getLoadState(openPlayback(mode)).unitCount).toBe(4);
});

test('loading starts with the highest stop', () => {
  expect(getCurrentStep(playFor(0.1))?.item.stop).toBe(3);
});

test('unloading starts with stop 1', () => {
  expect(getCurrentStep(playFor(0.1, 'unloading'))?.item.stop).toBe(1);
});

test('the timeline has a segment per stop', () => {
  expect(openPlayback('unloading').timeline.segments).toEqual([
    { stop: 1, start: 0, end: 1 },
    { stop: 3, start: 1, end: 3 },
  ]);
});

test('the weight on board follows the units within a step', () => {
  expect(getLoadState(playFor(0.5)).weightKg).toBe(14);
});

test('playback stops at the end', () => {
  expect(playFor(10)).toMatchObject({ position: 3, isPlaying: false });
});

test('pausing lets the moving step finish', () => {
  const playback = advancePlayback(pausePlayback(playFor(0.5)), 10 * STEP_MS);
  expect(playback.position).toBe(1);
});

test('the next speed plays twice as fast', () => {
  expect(advancePlayback(cycleSpeed(playFor(0)), STEP_MS).position).toBe(2);
});

test('each press of next step counts, also during a slide', () => {
  const playback = playNextStep(playNextStep(seekPlayback(openPlayback('loading'), 0)));
  expect(playback).toMatchObject({ position: 1, targetPosition: 2 });
});

test('previous step takes the moving step back', () => {
  expect(seekPreviousStep(playFor(1.5)).position).toBe(1);
});

test('seeking pauses playback', () => {
  expect(isMoving(seekPlayback(playFor(0.5), 2))).toBe(false);
});

test('seeking stays within the timeline', () => {
  const positions = [-5, 50].map((position) => seekPlayback(playFor(1), position).position);
  expect(positions).toEqual([0, 3]);
});

test('the next stop in unloading has the axle loads of the next leg', () => {
  const playback = seekAdjacentStop(openPlayback('unloading'), 1);
  expect(getLoadState(playback).axleLoads).toEqual(load.legs[1].axleLoads);
});

test('the previous stop in loading is the end of the stop before', () => {
  expect(seekAdjacentStop(openPlayback('loading'), -1).position).toBe(2);
});

test.each(PLAYBACK_MODES)('a step chosen in %s is the current step', (mode) => {
  expect(getCurrentStep(seekStep(openPlayback(mode), load.steps[1]))).toBe(load.steps[1]);
});

test('a stop shown alone hides the other units', () => {
  const { visibleUnits } = getSceneState(openPlayback('loading', 1), SCENE_OPTIONS);
  expect(visibleUnits).toEqual({ start: 3, end: 4 });
});

test('a stop shown alone still counts the weight of the hidden cargo', () => {
  expect(getLoadState(seekPlayback(openPlayback('loading', 1), 0)).unitCount).toBe(3);
});

test('a moving unit cannot be picked', () => {
  expect(getRestingUnits(playFor(1.9))).toEqual({ start: 0, end: 2 });
});

test('with reduced motion, no step is drawn partway', () => {
  const { stepsOnBoard } = getSceneState(playFor(1.5), { ...SCENE_OPTIONS, isMotionReduced: true });
  expect(stepsOnBoard).toBe(2);
});

test('an empty vehicle has no center of gravity marker', () => {
  expect(getSceneState(playFor(0), SCENE_OPTIONS).centerOfGravity).toBeNull();
});
