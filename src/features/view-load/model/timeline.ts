import { getUnitRange, type IndexRange, type Load, type Step } from '../../../entities/plan';

export const PLAYBACK_MODES = ['loading', 'unloading'] as const;

export type PlaybackMode = (typeof PLAYBACK_MODES)[number];

/** One stop's part of a timeline, as indexes into its steps. */
type Segment = IndexRange & { stop: number };

export type Timeline = {
  load: Load;
  mode: PlaybackMode;
  /** The stop that is shown alone, or null for all. */
  stop: number | null;
  /** In the order of playback. */
  steps: Step[];
  segments: Segment[];
  visibleUnits: IndexRange;
};

export function createTimeline(load: Load, mode: PlaybackMode, stop: number | null): Timeline {
  const isolatedStop = load.stops.find((loadStop) => loadStop.stop === stop);
  const loadingSteps = (isolatedStop ?? load).steps;
  const steps = mode === 'loading' ? loadingSteps : [...loadingSteps].reverse();
  const segments: Segment[] = [];
  steps.forEach(({ item }, index) => {
    const segment = segments.at(-1);
    if (segment?.stop === item.stop) segment.end = index + 1;
    else segments.push({ stop: item.stop, start: index, end: index + 1 });
  });
  const visibleUnits = isolatedStop
    ? getUnitRange(isolatedStop)
    : { start: 0, end: load.units.length };
  return { load, mode, stop, steps, segments, visibleUnits };
}

/** The number of the load's steps on board after `position` steps of the timeline have played. */
export function getStepsOnBoard({ mode, steps }: Timeline, position: number): number {
  return mode === 'loading' ? steps[0].index + position : steps[0].index + 1 - position;
}

/** With a fraction of a step on board, that share of its units counts. */
export function getUnitCount({ steps, units }: Load, stepsOnBoard: number): number {
  const step = steps.at(Math.floor(stepsOnBoard));
  if (!step) return units.length;
  return step.firstUnitIndex + Math.round((stepsOnBoard - step.index) * step.units.length);
}

/** The nearest position between two stops, or at an end, from `position` in `direction`. */
export function findStopBoundary({ segments }: Timeline, position: number, direction: 1 | -1) {
  const boundaries = [0, ...segments.map((segment) => segment.end)];
  if (direction === -1) boundaries.reverse();
  return boundaries.find((boundary) => (boundary - position) * direction > 0) ?? position;
}

/** From 1, in the order of playback. It is the same when the step's stop is shown alone. */
export function getStepNumber({ load, mode }: Timeline, step: Step): number {
  return mode === 'loading' ? step.index + 1 : load.steps.length - step.index;
}
