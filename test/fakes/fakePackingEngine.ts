import { getEnvelopeSize } from '../../modules/packing-engine/src/geometry';
import type {
  EnginePlacement,
  PackingEngine,
  UnplacedItem,
} from '../../modules/packing-engine/src/types';

/** Places units in one row down the middle of the first vehicle; the rest is left over. */
export const fakePackingEngine: PackingEngine = {
  async calculate({ items, vehicles: [vehicle] }) {
    const placements: EnginePlacement[] = [];
    const unplacedItems: UnplacedItem[] = [];
    let xMm = 0;
    for (const item of [...items].sort((first, second) => second.stop - first.stop)) {
      const size = getEnvelopeSize(item, 'LWH');
      const placedCount = Math.min(item.qty, Math.floor((vehicle.innerLMm - xMm) / size.x));
      for (let index = 0; index < placedCount; index++) {
        placements.push({
          itemId: item.id,
          seq: placements.length + 1,
          xMm,
          yMm: Math.floor((vehicle.innerWMm - size.y) / 2),
          zMm: 0,
          rotation: 'LWH',
          stepIndex: placements.length,
          layerIndex: 0,
          loadAboveKg: 0,
        });
        xMm += size.x;
      }
      const qty = item.qty - placedCount;
      if (qty > 0) unplacedItems.push({ itemId: item.id, qty, reason: 'no-space' });
    }
    return {
      status: unplacedItems.length > 0 ? 'partial' : 'done',
      loads: placements.length > 0 ? [{ vehicleId: vehicle.id, placements }] : [],
      unplacedItems,
    };
  },
};
