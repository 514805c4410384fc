import { getLoads, groupVisitsByStop, type Leg, type Load } from './loads';
import type { AxleLevel, AxleLoad } from './loadState';
import type { PlanDocument } from './planSchema';
import { getMinAxleLoad, groupAxles } from '../../../../modules/packing-engine/src/axleModel';
import {
  findMaxBy,
  getRequired,
  groupBy,
  indexById,
  sumBy,
} from '../../../shared/collections/collections';

/** A longer gap along the vehicle lets cargo slide under braking. */
const MAX_UNBRACED_GAP_MM = 150;

export type Severity = 'danger' | 'warning' | 'info';

type LoadWarning = { loadIndex: number } & (
  | { type: 'axle'; level: Exclude<AxleLevel, 'ok'>; axleIndex: number; leg: Leg }
  | { type: 'payload-exceeded'; excessKg: number }
  | { type: 'off-center-laterally' | 'off-center-lengthwise'; leg: Leg }
  | { type: 'gap'; startMm: number; lengthMm: number }
  | { type: 'needs-chocks' }
);

type StopWarning = { loadIndex: null; stop: number } & (
  { type: 'split-stop'; loadIndexes: number[] } | { type: 'short-stop'; unitCount: number }
);

export type PlanWarning = { severity: Severity } & (LoadWarning | StopWarning);

const SEVERITY_ORDER: Severity[] = ['danger', 'warning', 'info'];

const AXLE_SCORES: Record<Exclude<AxleLevel, 'ok'>, (axleLoad: AxleLoad) => number> = {
  overloaded: ({ axle, loadKg }) => loadKg - axle.maxKg,
  'too-light': ({ axle, loadKg }) => getMinAxleLoad(axle) - loadKg,
  'near-limit': ({ ratio }) => ratio,
};

function listAxleLegs(load: Load, axleIndexes: number[]) {
  return load.legs.flatMap((leg) => axleIndexes.map((axleIndex) => ({ leg, axleIndex })));
}

/** The axle and leg with the highest share of a limit. Undefined for a container. */
export function findPeakAxleLeg(load: Load) {
  return findMaxBy(
    listAxleLegs(load, [...load.vehicle.axles.keys()]),
    ({ leg, axleIndex }) => leg.axleLoads[axleIndex].ratio,
  );
}

/** The worst axle and leg among `axleIndexes` at `level`, if any is at that level. */
function findAxleWarnings(
  load: Load,
  axleIndexes: number[],
  level: Exclude<AxleLevel, 'ok'>,
): PlanWarning[] {
  const candidates = listAxleLegs(load, axleIndexes).filter(
    ({ leg, axleIndex }) => leg.axleLoads[axleIndex].level === level,
  );
  const worst = findMaxBy(candidates, ({ leg, axleIndex }) =>
    AXLE_SCORES[level](leg.axleLoads[axleIndex]),
  );
  const severity = level === 'near-limit' ? 'warning' : 'danger';
  return worst ? [{ type: 'axle', severity, loadIndex: load.index, level, ...worst }] : [];
}

function getWeightWarnings(load: Load): PlanWarning[] {
  const axleGroups = groupAxles(load.vehicle);
  const warnings = axleGroups.flatMap((axleIndexes) => [
    ...findAxleWarnings(load, axleIndexes, 'overloaded'),
    ...findAxleWarnings(load, axleIndexes, 'too-light'),
  ]);
  const [departure] = load.legs;
  if (departure.isOverPayload) {
    warnings.push({
      type: 'payload-exceeded',
      severity: 'danger',
      loadIndex: load.index,
      excessKg: departure.weightKg - load.vehicle.payloadKg,
    });
  }
  return warnings.length > 0 ? warnings : findAxleWarnings(load, axleGroups.flat(), 'near-limit');
}

/** Names the first leg that is off center, which also carries the most cargo. */
function getBalanceWarnings({ index: loadIndex, legs }: Load): PlanWarning[] {
  const legsByType = [
    ['off-center-laterally', legs.find((leg) => leg.isOffCenterLaterally)],
    ['off-center-lengthwise', legs.find((leg) => leg.isOffCenterLengthwise)],
  ] as const;
  return legsByType.flatMap(([type, leg]) =>
    leg ? [{ type, severity: 'warning', loadIndex, leg }] : [],
  );
}

function getSecuringWarnings({ index: loadIndex, units }: Load): PlanWarning[] {
  const warnings: PlanWarning[] = [];
  let coveredMm = 0;
  for (const { min, max } of [...units].sort((first, second) => first.min.x - second.min.x)) {
    const lengthMm = min.x - coveredMm;
    if (lengthMm > MAX_UNBRACED_GAP_MM) {
      warnings.push({ type: 'gap', severity: 'warning', loadIndex, startMm: coveredMm, lengthMm });
    }
    coveredMm = Math.max(coveredMm, max.x);
  }
  if (units.some((unit) => unit.cylinderAxis === 'x' || unit.cylinderAxis === 'y')) {
    warnings.push({ type: 'needs-chocks', severity: 'warning', loadIndex });
  }
  return warnings;
}

function getSplitStopWarnings(loads: Load[]): PlanWarning[] {
  const stops = groupVisitsByStop(loads);
  // With a single stop, several vehicles are the plan and no split to point out.
  if (stops.length === 1) return [];
  return stops
    .filter(({ visits }) => visits.length > 1)
    .map(({ stop, visits }) => ({
      type: 'split-stop',
      severity: 'info',
      loadIndex: null,
      stop,
      loadIndexes: visits.map(({ load }) => load.index),
    }));
}

function getShortStopWarnings({ plan }: PlanDocument): PlanWarning[] {
  const itemsById = indexById(plan.inputSnapshot.items);
  return [...groupBy(plan.unplacedItems, ({ itemId }) => getRequired(itemsById, itemId).stop)]
    .sort(([firstStop], [secondStop]) => firstStop - secondStop)
    .map(([stop, unplacedItems]) => ({
      type: 'short-stop',
      severity: 'danger',
      loadIndex: null,
      stop,
      unitCount: sumBy(unplacedItems, ({ qty }) => qty),
    }));
}

/** All warnings of a plan, the most severe first. */
export function getPlanWarnings(document: PlanDocument): PlanWarning[] {
  const loads = getLoads(document);
  return [
    ...loads.flatMap((load) => [
      ...getWeightWarnings(load),
      ...getBalanceWarnings(load),
      ...getSecuringWarnings(load),
    ]),
    ...getShortStopWarnings(document),
    ...getSplitStopWarnings(loads),
  ].sort(
    (first, second) =>
      SEVERITY_ORDER.indexOf(first.severity) - SEVERITY_ORDER.indexOf(second.severity),
  );
}
