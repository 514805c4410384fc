// What the schema cannot check, and the result screen, viewer and report rely on.
import { getEnvelopeSize } from '../../../../modules/packing-engine/src/geometry';
import type { CargoItem } from '../../../entities/cargo';
import type { Placement, PlanDocument } from '../../../entities/plan';
import type { Vehicle } from '../../../entities/vehicle';
import { groupBy, indexById, sumBy } from '../../../shared/collections/collections';

function isConsistentItem(item: CargoItem): boolean {
  return item.shape === 'box'
    ? item.diameterMm === null
    : item.diameterMm === item.lengthMm && item.diameterMm === item.widthMm;
}

function isInsideVehicle(placement: Placement, item: CargoItem, vehicle: Vehicle): boolean {
  const size = getEnvelopeSize(item, placement.rotation);
  return (
    placement.xMm + size.x <= vehicle.innerLMm &&
    placement.yMm + size.y <= vehicle.innerWMm &&
    placement.zMm + size.z <= vehicle.innerHMm
  );
}

function isConsistentLoad(
  vehicle: Vehicle,
  placements: Placement[],
  itemsById: Map<string, CargoItem>,
): boolean {
  return placements.every((placement, index) => {
    const item = itemsById.get(placement.itemId);
    return (
      item?.stop === placement.stop &&
      placement.seq === index + 1 &&
      (index === 0 || placement.stop <= placements[index - 1].stop) &&
      isInsideVehicle(placement, item, vehicle)
    );
  });
}

function hasEveryUnitOnce({ plan, placements }: PlanDocument): boolean {
  const placementsByItemId = groupBy(placements, ({ itemId }) => itemId);
  const unplacedByItemId = groupBy(plan.unplacedItems, ({ itemId }) => itemId);
  return plan.inputSnapshot.items.every(({ id, qty }) => {
    const unplacedCount = sumBy(unplacedByItemId.get(id) ?? [], (unplaced) => unplaced.qty);
    return (placementsByItemId.get(id)?.length ?? 0) + unplacedCount === qty;
  });
}

export function isConsistentPlan(document: PlanDocument): boolean {
  const { plan, vehicles, placements } = document;
  const { items } = plan.inputSnapshot;
  const itemsById = indexById(items);
  const placementsByVehicleId = groupBy(placements, ({ planVehicleId }) => planVehicleId);
  return (
    itemsById.size === items.length &&
    indexById(vehicles).size === vehicles.length &&
    placementsByVehicleId.size === vehicles.length &&
    items.every(isConsistentItem) &&
    plan.unplacedItems.every(({ itemId }) => itemsById.has(itemId)) &&
    hasEveryUnitOnce(document) &&
    vehicles.every(({ id, vehicleSnapshot }) => {
      const loadPlacements = placementsByVehicleId.get(id);
      return loadPlacements && isConsistentLoad(vehicleSnapshot, loadPlacements, itemsById);
    })
  );
}
