import { getLoads } from './loads';
import type { InputSnapshot, PlanDocument, PlanVehicle } from './planSchema';
import type { EngineResult } from '../../../../modules/packing-engine/src/types';
import { getRequired, indexById, sumBy } from '../../../shared/collections/collections';
import type { Vehicle } from '../../vehicle';

type PlanInput = {
  name: string;
  inputHash: string;
  currency: string;
  inputSnapshot: InputSnapshot;
  /** The vehicles of the engine request. */
  allowedVehicles: Vehicle[];
};

type DocumentParts = Pick<PlanDocument, 'plan' | 'placements'> & {
  vehicles: Pick<PlanVehicle, 'id' | 'vehicleSnapshot'>[];
};

/** Derives status, costs, fill, center of gravity and axle loads from the placements. */
export function completePlanDocument(parts: DocumentParts): PlanDocument {
  const { plan, placements } = parts;
  const vehicles = getLoads(parts).map(({ index, vehicle, volumeFill, weightFill, legs }) => {
    const { centerOfGravity, axleLoads } = legs[0];
    return {
      id: parts.vehicles[index].id,
      planId: plan.id,
      vehicleSnapshot: vehicle,
      volumeFill,
      weightFill,
      cogXMm: Math.round(centerOfGravity.x),
      cogYMm: Math.round(centerOfGravity.y),
      cogZMm: Math.round(centerOfGravity.z),
      axleLoads: axleLoads.map(({ loadKg }) => loadKg),
      cost: vehicle.costPerTrip,
    };
  });
  const totalCost = Math.round(sumBy(vehicles, ({ cost }) => cost) * 100) / 100;
  const status = plan.unplacedItems.length === 0 ? 'done' : 'partial';
  return {
    format: 'loadplan',
    version: 1,
    plan: { ...plan, status, totalCost },
    vehicles,
    placements,
  };
}

export function createPlanDocument(
  { allowedVehicles, ...input }: PlanInput,
  result: EngineResult,
  createUuid: () => string,
): PlanDocument {
  const vehiclesById = indexById(allowedVehicles);
  const itemsById = indexById(input.inputSnapshot.items);
  const vehicles = result.loads.map(({ vehicleId }) => ({
    id: createUuid(),
    vehicleSnapshot: getRequired(vehiclesById, vehicleId),
  }));
  const placements = result.loads.flatMap((load, loadIndex) =>
    load.placements.map((placement) => {
      const { name: itemName, stop } = getRequired(itemsById, placement.itemId);
      const planVehicleId = vehicles[loadIndex].id;
      return { id: createUuid(), planVehicleId, itemName, stop, ...placement };
    }),
  );
  const plan = {
    ...input,
    id: createUuid(),
    createdAt: new Date().toISOString(),
    status: result.status,
    totalCost: 0,
    imported: false,
    unplacedItems: result.unplacedItems,
  };
  return completePlanDocument({ plan, vehicles, placements });
}
