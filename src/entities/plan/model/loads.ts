// What the result screen, the viewer and the report read from a plan.
import { createLoadStateReader, type LoadState } from './loadState';
import {
  assignItemColors,
  createPlacedUnit,
  mergeBounds,
  type Bounds,
  type PlacedUnit,
} from './placedUnits';
import type { Placement, PlanDocument } from './planSchema';
import {
  getCargoSpaceVolume,
  getUnitVolume,
} from '../../../../modules/packing-engine/src/geometry';
import { getRequired, groupBy, indexById, sumBy } from '../../../shared/collections/collections';
import type { CargoItem } from '../../cargo';
import type { Vehicle } from '../../vehicle';

/** Consecutive units of the loading order. */
type UnitRange = Bounds & { firstUnitIndex: number; units: PlacedUnit[]; weightKg: number };

/** Units of one item and rotation that are loaded as one block. `index` counts from 0. */
export type Step = UnitRange & { index: number; item: CargoItem };

/** A stop's cargo on one vehicle. Its steps are in loading order. */
export type LoadStop = UnitRange & { stop: number; steps: Step[] };

/** The vehicle on its way to `nextStop`. `afterStop` is null at departure. */
export type Leg = LoadState & { afterStop: number | null; nextStop: number };

/** One vehicle of a plan, with at least one unit. */
export type Load = {
  /** The position in the plan, from 0. */
  index: number;
  vehicle: Vehicle;
  /** In loading order. */
  units: PlacedUnit[];
  steps: Step[];
  /** In delivery order. */
  stops: LoadStop[];
  /** One per stop; the first is the departure. */
  legs: Leg[];
  volumeMm3: number;
  volumeFill: number;
  weightFill: number;
  /** The state with the first `unitCount` units on board. */
  getState: (unitCount: number) => LoadState;
};

/** Indexes into a list; `end` is exclusive. */
export type IndexRange = { start: number; end: number };

/** The indexes of a step's or stop's units in the loading order. */
export function getUnitRange({ firstUnitIndex, units }: UnitRange): IndexRange {
  return { start: firstUnitIndex, end: firstUnitIndex + units.length };
}

function splitIntoRanges(
  units: PlacedUnit[],
  isSameRange: (first: PlacedUnit, second: PlacedUnit) => boolean,
): UnitRange[] {
  const ranges: UnitRange[] = [];
  let firstUnitIndex = 0;
  for (let index = 1; index <= units.length; index++) {
    if (index < units.length && isSameRange(units[firstUnitIndex], units[index])) continue;
    const rangeUnits = units.slice(firstUnitIndex, index);
    const weightKg = sumBy(rangeUnits, (unit) => unit.item.weightKg);
    ranges.push({ ...mergeBounds(rangeUnits), firstUnitIndex, units: rangeUnits, weightKg });
    firstUnitIndex = index;
  }
  return ranges;
}

function isSameStep(first: PlacedUnit, second: PlacedUnit): boolean {
  return (
    first.item === second.item &&
    first.placement.stepIndex === second.placement.stepIndex &&
    first.placement.rotation === second.placement.rotation
  );
}

function createLoad(index: number, vehicle: Vehicle, units: PlacedUnit[]): Load {
  const steps = splitIntoRanges(units, isSameStep).map((range, stepIndex) => ({
    ...range,
    index: stepIndex,
    item: range.units[0].item,
  }));
  const stepsByStop = groupBy(steps, (step) => step.item.stop);
  const stops = splitIntoRanges(units, (first, second) => first.item.stop === second.item.stop)
    .map((range) => {
      const { stop } = range.units[0].item;
      return { ...range, stop, steps: getRequired(stepsByStop, stop) };
    })
    .reverse();
  const getState = createLoadStateReader(vehicle, units);
  const legs = stops.map((loadStop, stopIndex) => ({
    ...getState(loadStop.firstUnitIndex + loadStop.units.length),
    afterStop: stopIndex === 0 ? null : stops[stopIndex - 1].stop,
    nextStop: loadStop.stop,
  }));
  const volumeMm3 = sumBy(units, (unit) => getUnitVolume(unit.item));
  return {
    index,
    vehicle,
    units,
    steps,
    stops,
    legs,
    volumeMm3,
    volumeFill: volumeMm3 / getCargoSpaceVolume(vehicle),
    weightFill: legs[0].weightKg / vehicle.payloadKg,
    getState,
  };
}

/** The load with only the units that are still on board on `leg`. */
export function getLoadOnLeg(load: Load, leg: Leg): Load {
  if (leg.afterStop === null) return load;
  return createLoad(load.index, load.vehicle, load.units.slice(0, leg.unitCount));
}

/** The plan's loaded stops in delivery order, each with its cargo on every vehicle that serves it. */
export function groupVisitsByStop(loads: readonly Load[]) {
  const visits = loads.flatMap((load) => load.stops.map((loadStop) => ({ ...loadStop, load })));
  return [...groupBy(visits, ({ stop }) => stop)]
    .map(([stop, stopVisits]) => ({ stop, visits: stopVisits }))
    .sort((first, second) => first.stop - second.stop);
}

// Keyed by the placements, which a renamed plan shares with the original.
const loadsByPlacements = new WeakMap<Placement[], Load[]>();

/** Memoized: the same placements give the same array. */
export function getLoads({
  plan,
  vehicles,
  placements,
}: Pick<PlanDocument, 'plan' | 'placements'> & {
  vehicles: Pick<PlanDocument['vehicles'][number], 'id' | 'vehicleSnapshot'>[];
}): Load[] {
  const cachedLoads = loadsByPlacements.get(placements);
  if (cachedLoads) return cachedLoads;

  const itemsById = indexById(plan.inputSnapshot.items);
  const colorsByItemId = assignItemColors(plan.inputSnapshot.items);
  const placementsByVehicleId = groupBy(placements, (placement) => placement.planVehicleId);
  const loads = vehicles.map(({ id, vehicleSnapshot }, index) => {
    const units = getRequired(placementsByVehicleId, id).map((placement) =>
      createPlacedUnit(
        placement,
        getRequired(itemsById, placement.itemId),
        getRequired(colorsByItemId, placement.itemId),
      ),
    );
    return createLoad(index, vehicleSnapshot, units);
  });
  loadsByPlacements.set(placements, loads);
  return loads;
}
