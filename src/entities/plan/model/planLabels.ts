// Wording that the result screen, the viewer and the report share.
import { getLoads, type Leg, type LoadStop } from './loads';
import { mergeBounds, type PlacedUnit } from './placedUnits';
import type { PlanDocument } from './planSchema';
import type { PlanWarning } from './warnings';
import { getMinAxleLoad } from '../../../../modules/packing-engine/src/axleModel';
import type { Translate } from '../../../shared/i18n/translator';
import type { Formatter } from '../../../shared/units/formatter';
import { describeCargoTotals, getStopName } from '../../cargo';
import { getAxleNames, type Vehicle } from '../../vehicle';

export type LabelContext = { t: Translate; formatter: Formatter };

/** A block at least this share of the vehicle's width spans it. */
const FULL_WIDTH_RATIO = 0.7;
/** A block whose center is within this share of the width from the middle is centered. */
const CENTER_BAND_RATIO = 0.1;

/** "Departure" or "After 2". */
export function getLegName({ afterStop }: Leg, t: Translate): string {
  return afterStop === null ? t('plan.leg.departure') : t('plan.leg.after', { stop: afterStop });
}

/** "at departure" or "after stop 2". */
export function describeLeg({ afterStop }: Leg, t: Translate): string {
  return afterStop === null
    ? t('plan.leg.atDeparture')
    : t('plan.leg.afterStop', { stop: afterStop });
}

/** "12 units · 840 kg". */
export function describeStopCargo(
  { units, weightKg }: LoadStop,
  { t, formatter }: LabelContext,
): string {
  return describeCargoTotals({ unitCount: units.length, weightKg }, formatter, t);
}

/** "left · layer 3". */
function describeLaneAndLayers(units: readonly PlacedUnit[], vehicle: Vehicle, t: Translate) {
  const { min, max } = mergeBounds(units);
  const offsetRatio = (min.y + max.y) / 2 / vehicle.innerWMm - 0.5;
  const side = offsetRatio < 0 ? 'left' : 'right';
  const lane = Math.abs(offsetRatio) <= CENTER_BAND_RATIO ? 'center' : side;
  const isFullWidth = max.y - min.y >= vehicle.innerWMm * FULL_WIDTH_RATIO;
  const layers = units.map((unit) => unit.placement.layerIndex + 1);
  const [first, last] = [Math.min(...layers), Math.max(...layers)];
  return [
    t(`plan.position.${isFullWidth ? 'fullWidth' : lane}`),
    first === last
      ? t('plan.position.layer', { layer: first })
      : t('plan.position.layers', { first, last }),
  ].join(' · ');
}

/** Where a unit or block starts: "3.1 m from front · left · layer 3". */
export function describePosition(
  units: readonly PlacedUnit[],
  vehicle: Vehicle,
  { t, formatter }: LabelContext,
): string {
  const { min } = mergeBounds(units);
  const start =
    min.x === 0
      ? t('plan.position.atFront')
      : t('plan.position.fromFront', { distance: formatter.formatDistance(min.x) });
  return `${start} · ${describeLaneAndLayers(units, vehicle, t)}`;
}

/** Where units that may be scattered sit: "3.1 m to 5.2 m from front · left · layers 1–3". */
export function describeExtent(
  units: readonly PlacedUnit[],
  vehicle: Vehicle,
  { t, formatter }: LabelContext,
): string {
  const { min, max } = mergeBounds(units);
  const extent = t('plan.position.extent', {
    start: formatter.formatDistance(min.x),
    end: formatter.formatDistance(max.x),
  });
  return `${extent} · ${describeLaneAndLayers(units, vehicle, t)}`;
}

/** How a unit is turned: "Upright, lengthwise". */
export function describeOrientation(unit: PlacedUnit, t: Translate): string {
  const { cylinderAxis, placement, min, max } = unit;
  if (cylinderAxis) return t(`plan.orientation.cylinder.${cylinderAxis}`);
  const poses = { H: 'upright', W: 'onSide', L: 'onEnd' } as const;
  const pose = poses[placement.rotation[2] as keyof typeof poses];
  const [alongMm, acrossMm] = [max.x - min.x, max.y - min.y];
  if (alongMm === acrossMm) return t(`plan.orientation.${pose}`);
  const direction = alongMm > acrossMm ? 'lengthwise' : 'crosswise';
  return `${t(`plan.orientation.${pose}`)}, ${t(`plan.orientation.${direction}`)}`;
}

function describeAxleWarning(
  { leg, level, axleIndex }: Extract<PlanWarning, { type: 'axle' }>,
  vehicle: Vehicle,
  { t, formatter }: LabelContext,
): string {
  const { axle, loadKg, ratio } = leg.axleLoads[axleIndex];
  return t(`plan.warning.${level}`, {
    axle: getAxleNames(vehicle, t)[axleIndex],
    leg: describeLeg(leg, t),
    load: formatter.formatWeight(loadKg),
    limit: formatter.formatWeight(level === 'too-light' ? getMinAxleLoad(axle) : axle.maxKg),
    excess: formatter.formatWeight(loadKg - axle.maxKg),
    percent: formatter.formatPercent(ratio),
  });
}

/** One sentence. It does not name the vehicle. */
export function describeWarning(
  warning: PlanWarning,
  document: PlanDocument,
  context: LabelContext,
): string {
  const { t, formatter } = context;
  const { stopNames } = document.plan.inputSnapshot;
  switch (warning.type) {
    case 'axle':
      return describeAxleWarning(warning, getLoads(document)[warning.loadIndex].vehicle, context);
    case 'payload-exceeded':
      return t('plan.warning.payload', { excess: formatter.formatWeight(warning.excessKg) });
    case 'off-center-laterally': {
      const offsetRatio = warning.leg.lateralOffsetRatio;
      return t(offsetRatio < 0 ? 'plan.warning.offLeft' : 'plan.warning.offRight', {
        percent: formatter.formatPercent(Math.abs(offsetRatio), 1),
        leg: describeLeg(warning.leg, t),
      });
    }
    case 'off-center-lengthwise': {
      const offsetRatio = warning.leg.lengthwiseOffsetRatio;
      return t(offsetRatio < 0 ? 'plan.warning.offFront' : 'plan.warning.offRear', {
        percent: formatter.formatPercent(Math.abs(offsetRatio), 1),
        leg: describeLeg(warning.leg, t),
      });
    }
    case 'gap':
      return t(warning.startMm === 0 ? 'plan.warning.frontGap' : 'plan.warning.gap', {
        length: formatter.formatDistance(warning.lengthMm),
        start: formatter.formatDistance(warning.startMm),
      });
    case 'needs-chocks':
      return t('plan.warning.chocks');
    case 'split-stop':
      return t('plan.warning.splitStop', {
        stop: getStopName(stopNames, warning.stop, t),
        vehicles: warning.loadIndexes.map((index) => index + 1).join(', '),
      });
    case 'short-stop':
      return t('plan.warning.shortStop', {
        stop: getStopName(stopNames, warning.stop, t),
        count: warning.unitCount,
      });
  }
}
