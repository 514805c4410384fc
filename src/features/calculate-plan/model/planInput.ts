import stringify from 'safe-stable-stringify';

import { sortItems, sortVehicles } from '../../../../modules/packing-engine/src/canonicalOrder';
import type { EngineRequest, EngineVehicle } from '../../../../modules/packing-engine/src/types';
import { createEngineItem, type CargoItem, type Folder } from '../../../entities/cargo';
import type { Vehicle, VehicleChoice } from '../../../entities/vehicle';
import type { Crypto } from '../../../shared/services/services';

/** Everything that a calculation reads. */
export type PlanInput = Pick<VehicleChoice, 'mode' | 'category'> & {
  folder: Folder;
  items: CargoItem[];
  /** From `getAllowedVehicles`. */
  allowedVehicles: Vehicle[];
};

function createEngineVehicle(vehicle: Vehicle): EngineVehicle {
  const { name, isRecommendable, hasEstimatedAxles, hasEstimatedCost, ...engineVehicle } = vehicle;
  return engineVehicle;
}

export function createEngineRequest({ mode, items, allowedVehicles }: PlanInput): EngineRequest {
  return {
    mode,
    items: items.map(createEngineItem),
    vehicles: allowedVehicles.map(createEngineVehicle),
  };
}

function omitId<Value extends { id: string }>({ id, ...figures }: Value) {
  return figures;
}

/**
 * The quota hash, which leaves out ids, names, folder, source and order. Hashes are stored, so a
 * change to the hashed JSON charges users again for their earlier calculations.
 */
export function computeInputHash(input: PlanInput, crypto: Crypto): Promise<string> {
  const { mode, items, vehicles } = createEngineRequest(input);
  const vehicleFigures =
    mode === 'recommend'
      ? { category: input.category }
      : { vehicles: sortVehicles(vehicles).map(omitId) };
  const figures: object = { mode, items: sortItems(items).map(omitId), ...vehicleFigures };
  return crypto.computeSha256(stringify(figures));
}
