import { buildCargoItem, buildFolder, buildVehicle } from './builders';
import type { PlanInput } from '../src/features/calculate-plan/model/planInput';

/** Ten cartons for one selected truck. */
export function buildPlanInput(overrides: Partial<PlanInput> = {}): PlanInput {
  return {
    folder: buildFolder(),
    items: [buildCargoItem()],
    mode: 'selected',
    category: 'trucks',
    allowedVehicles: [buildVehicle()],
    ...overrides,
  };
}
