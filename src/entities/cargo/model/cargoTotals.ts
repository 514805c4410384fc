import type { CargoDraft } from './cargoSchema';
import { getUnitVolume } from '../../../../modules/packing-engine/src/geometry';
import { groupBy, sumBy } from '../../../shared/collections/collections';

export type CargoTotals = { unitCount: number; weightKg: number; volumeMm3: number };

export type StopCargo<Item> = CargoTotals & { stop: number; items: Item[] };

export function computeCargoTotals(items: readonly CargoDraft[]): CargoTotals {
  return {
    unitCount: sumBy(items, (item) => item.qty),
    weightKg: sumBy(items, (item) => item.qty * item.weightKg),
    volumeMm3: sumBy(items, (item) => item.qty * getUnitVolume(item)),
  };
}

export function sumCargoTotals(parts: readonly CargoTotals[]): CargoTotals {
  return {
    unitCount: sumBy(parts, (part) => part.unitCount),
    weightKg: sumBy(parts, (part) => part.weightKg),
    volumeMm3: sumBy(parts, (part) => part.volumeMm3),
  };
}

/** The stops that have cargo, in delivery order. */
export function groupCargoByStop<Item extends CargoDraft>(
  items: readonly Item[],
): StopCargo<Item>[] {
  return [...groupBy(items, (item) => item.stop)]
    .map(([stop, stopItems]) => ({ stop, items: stopItems, ...computeCargoTotals(stopItems) }))
    .sort((first, second) => first.stop - second.stop);
}
