import { randomUUID } from 'node:crypto';

import { buildCargoItem, buildVehicle } from './builders';
import type { EnginePlacement, UnplacedItem } from '../modules/packing-engine/src/types';
import type { CargoItem, StopNames } from '../src/entities/cargo';
import { createPlanDocument, type PlanDocument } from '../src/entities/plan';
import type { Vehicle } from '../src/entities/vehicle';

type LoadFigures = { vehicle?: Vehicle; placements: Partial<EnginePlacement>[] };

type PlanFigures = {
  name?: string;
  items?: CargoItem[];
  stopNames?: StopNames;
  loads?: LoadFigures[];
  unplacedItems?: UnplacedItem[];
};

/** A plan from given placements. A placement defaults to the first item, upright at the origin. */
export function buildPlanDocument({
  name = 'Tuesday route',
  items = [buildCargoItem({ qty: 2 })],
  stopNames = {},
  loads = [{ placements: [{ yMm: 820 }, { yMm: 1225 }] }],
  unplacedItems = [],
}: PlanFigures = {}): PlanDocument {
  const vehicles = loads.map(({ vehicle }) => vehicle ?? buildVehicle());
  const engineLoads = loads.map(({ placements }, loadIndex) => ({
    vehicleId: vehicles[loadIndex].id,
    placements: placements.map((overrides, index): EnginePlacement => ({
      itemId: items[0].id,
      seq: index + 1,
      xMm: 0,
      yMm: 0,
      zMm: 0,
      rotation: 'LWH',
      stepIndex: index,
      layerIndex: 0,
      loadAboveKg: 0,
      ...overrides,
    })),
  }));
  return createPlanDocument(
    {
      name,
      inputHash: '0'.repeat(64),
      currency: 'EUR',
      inputSnapshot: { items, stopNames, mode: 'recommend', category: 'trucks', vehicles: [] },
      allowedVehicles: vehicles,
    },
    { status: unplacedItems.length > 0 ? 'partial' : 'done', loads: engineLoads, unplacedItems },
    randomUUID,
  );
}
