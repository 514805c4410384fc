import { findStopBoundary, getStepsOnBoard, getUnitCount, type Timeline } from './timeline';
import { getUnitRange, type IndexRange, type LoadState, type Step } from '../../../entities/plan';
import type { SceneState } from '../../../entities/plan/scene/loadScene';
import { clamp } from '../../../shared/collections/collections';

const SPEEDS = [1, 2, 4, 0.5];
/** At normal speed. The steps of a long timeline are shorter, down to the minimum. */
const TIMELINE_DURATION_MS = 45_000;
const STEP_DURATION_MS = { min: 300, max: 1100 };

export type Playback = {
  timeline: Timeline;
  /** The number of steps played. With a fraction, the next one is moving. */
  position: number;
  /** The whole position that playback moves forward to. */
  targetPosition: number;
  isPlaying: boolean;
  /** False while the finished load shows, before the user plays or seeks. */
  hasStarted: boolean;
  speed: number;
};

/** Both modes open on the finished load: the end of loading, and the start of unloading. */
export function createPlayback(timeline: Timeline, speed = SPEEDS[0]): Playback {
  const position = timeline.mode === 'loading' ? timeline.steps.length : 0;
  return {
    timeline,
    position,
    targetPosition: position,
    isPlaying: false,
    hasStarted: false,
    speed,
  };
}

export function isMoving({ position, targetPosition }: Playback): boolean {
  return position < targetPosition;
}

export function advancePlayback(playback: Playback, elapsedMs: number): Playback {
  const { timeline, targetPosition, speed } = playback;
  const { min, max } = STEP_DURATION_MS;
  const stepDurationMs = clamp(TIMELINE_DURATION_MS / timeline.steps.length, min, max) / speed;
  const position = Math.min(playback.position + elapsedMs / stepDurationMs, targetPosition);
  return { ...playback, position, isPlaying: playback.isPlaying && position < targetPosition };
}

/** Jumps to the whole position nearest to `requestedPosition`, and pauses. */
export function seekPlayback(playback: Playback, requestedPosition: number): Playback {
  const position = clamp(Math.round(requestedPosition), 0, playback.timeline.steps.length);
  if (position === playback.position && playback.hasStarted && !isMoving(playback)) return playback;
  return { ...playback, position, targetPosition: position, isPlaying: false, hasStarted: true };
}

/** At the end, it starts over. */
export function startPlayback(playback: Playback): Playback {
  const targetPosition = playback.timeline.steps.length;
  const position = playback.position === targetPosition ? 0 : playback.position;
  return { ...playback, position, targetPosition, isPlaying: true, hasStarted: true };
}

export function restartPlayback(playback: Playback): Playback {
  return startPlayback(seekPlayback(playback, 0));
}

/** The moving step finishes, so that no unit stays in the air. */
export function pausePlayback(playback: Playback): Playback {
  if (!playback.isPlaying) return playback;
  return { ...playback, targetPosition: Math.ceil(playback.position), isPlaying: false };
}

/** Pauses, and completes the moving step at once. */
export function settlePlayback(playback: Playback): Playback {
  const paused = pausePlayback(playback);
  return { ...paused, position: paused.targetPosition };
}

export function playNextStep(playback: Playback): Playback {
  const settled = settlePlayback(playback);
  const targetPosition = Math.min(settled.position + 1, playback.timeline.steps.length);
  return { ...settled, targetPosition, hasStarted: true };
}

export function seekPreviousStep(playback: Playback): Playback {
  return seekPlayback(playback, Math.ceil(playback.position) - 1);
}

export function seekAdjacentStop(playback: Playback, direction: 1 | -1): Playback {
  return seekPlayback(playback, findStopBoundary(playback.timeline, playback.position, direction));
}

export function cycleSpeed(playback: Playback): Playback {
  return { ...playback, speed: SPEEDS[(SPEEDS.indexOf(playback.speed) + 1) % SPEEDS.length] };
}

/**
 * The step that a loader looks at: the moving one, else the one just loaded or the next to come
 * off. Null on the finished load and with no such step.
 */
export function getCurrentStep({ timeline, position, hasStarted }: Playback): Step | null {
  const index = timeline.mode === 'loading' ? Math.ceil(position) - 1 : Math.floor(position);
  return hasStarted ? (timeline.steps[index] ?? null) : null;
}

/** Makes `step` the current step. */
export function seekStep(playback: Playback, step: Step): Playback {
  const { mode, steps } = playback.timeline;
  return seekPlayback(playback, steps.indexOf(step) + (mode === 'loading' ? 1 : 0));
}

export function getLoadState({ timeline, position }: Playback): LoadState {
  return timeline.load.getState(getUnitCount(timeline.load, getStepsOnBoard(timeline, position)));
}

/** The visible units that are in their planned position. */
export function getRestingUnits({ timeline, position }: Playback): IndexRange {
  const end = getUnitCount(timeline.load, Math.floor(getStepsOnBoard(timeline, position)));
  return { start: timeline.visibleUnits.start, end };
}

export function getSceneState(
  playback: Playback,
  options: { selectedUnitIndex: number | null; isMotionReduced: boolean },
): SceneState {
  const { timeline, position } = playback;
  const { selectedUnitIndex: start, isMotionReduced } = options;
  const step = getCurrentStep(playback);
  const stepsOnBoard = getStepsOnBoard(timeline, position);
  const { unitCount, centerOfGravity } = getLoadState(playback);
  const stepFocus = step && { units: getUnitRange(step), style: 'lighten' as const };
  return {
    stepsOnBoard: isMotionReduced ? Math.ceil(stepsOnBoard) : stepsOnBoard,
    visibleUnits: timeline.visibleUnits,
    focus: start === null ? stepFocus : { units: { start, end: start + 1 }, style: 'x-ray' },
    centerOfGravity: unitCount > 0 ? centerOfGravity : null,
  };
}
