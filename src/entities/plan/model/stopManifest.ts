import type { LoadStop } from './loads';
import type { PlacedUnit } from './placedUnits';
import { groupBy } from '../../../shared/collections/collections';
import type { CargoItem } from '../../cargo';

/** The driver's list for a stop: one line per item, in the order in which they start to come off. */
export function getUnloadingLines(loadStop: LoadStop): { item: CargoItem; units: PlacedUnit[] }[] {
  const unloadingOrder = [...loadStop.units].reverse();
  return [...groupBy(unloadingOrder, (unit) => unit.item)].map(([item, units]) => ({
    item,
    units,
  }));
}
