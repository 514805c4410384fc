import { countWhere } from './collections';
import { createLoadModels } from './loadModel';
import type {
  EngineItem,
  EngineResult,
  EngineVehicle,
  Rotation,
} from '../../../modules/packing-engine/src/types';
import { createRequest, createVehicle } from '../builders';
import type { Triple } from '../builders';

type Row = [item: EngineItem, position: Triple, rotation?: Rotation];

/** For tests of the checker: one truck with the rows as its placements, in loading order. */
export function createManualPlan(rows: Row[], vehicleOverrides: Partial<EngineVehicle> = {}) {
  const request = createRequest({
    items: [...new Set(rows.map(([item]) => item))].map((item) => ({
      ...item,
      qty: countWhere(rows, ([rowItem]) => rowItem === item),
    })),
    vehicles: [createVehicle('truck', [6000, 2400, 3000], vehicleOverrides)],
  });
  const placements = rows.map(([item, [xMm, yMm, zMm], rotation = 'LWH'], index) => ({
    itemId: item.id,
    seq: index + 1,
    xMm,
    yMm,
    zMm,
    rotation,
    stepIndex: index,
    layerIndex: 0,
    loadAboveKg: 0,
  }));
  const result: EngineResult = {
    status: 'done',
    loads: [{ vehicleId: 'truck', placements }],
    unplacedItems: [],
  };

  const [{ stackStates }] = createLoadModels(request, result);
  for (const [{ placement }, state] of stackStates) {
    placement.layerIndex = state.layerCountBelow;
    placement.loadAboveKg = state.loadAboveKg;
  }
  return { request, result };
}
