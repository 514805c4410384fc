import { getCurrentStep, getLoadState, type Playback } from './playback';
import { getStepNumber } from './timeline';
import { describeCargoTotals, getStopName, type StopNames } from '../../../entities/cargo';
import { describePosition, type LabelContext, type Step } from '../../../entities/plan';

/** "12 × Oil drums" */
export function getStepTitle({ units, item }: Step, { formatter }: LabelContext): string {
  return `${formatter.formatNumber(units.length)} × ${item.name}`;
}

/** The three lines above the timeline, and the stop that they concern. */
export function describePlayback(playback: Playback, stopNames: StopNames, context: LabelContext) {
  const { t, formatter } = context;
  const { timeline, hasStarted } = playback;
  const step = getCurrentStep(playback);
  if (step) {
    const { stop } = step.item;
    const progress = t('viewer.stepProgress', {
      number: getStepNumber(timeline, step),
      total: timeline.load.steps.length,
    });
    return {
      stop,
      title: getStepTitle(step, context),
      subtitle: `${progress} · ${getStopName(stopNames, stop, t)}`,
      detail: describePosition(step.units, timeline.load.vehicle, context),
    };
  }

  const describeCargo = (unitCount: number, weightKg: number) =>
    describeCargoTotals({ unitCount, weightKg }, formatter, t);
  const isolatedStop = timeline.load.stops.find(({ stop }) => stop === timeline.stop);
  const { unitCount, weightKg } = getLoadState(playback);
  const status = t(`viewer.status.${timeline.mode}.${hasStarted ? 'empty' : 'full'}`);
  return {
    stop: timeline.stop,
    title: isolatedStop && !hasStarted ? getStopName(stopNames, isolatedStop.stop, t) : status,
    subtitle: isolatedStop
      ? describeCargo(isolatedStop.units.length, isolatedStop.weightKg)
      : describeCargo(unitCount, weightKg),
    detail: t(hasStarted ? 'viewer.hint.play' : 'viewer.hint.xRay'),
  };
}
