import type { CargoItem } from './cargoSchema';
import {
  ROTATIONS,
  UPRIGHT_ROTATIONS,
  type EngineItem,
} from '../../../../modules/packing-engine/src/types';

const MIN_UPRIGHT_WEIGHT_KG = 50;
const MIN_PALLET_SIZE_MM = { longSide: 1000, shortSide: 750, height: 500 };

/** Cylinders, heavy items and pallet-sized items are not laid on their side unless the user says so. */
export function isUprightByDefault(
  item: Pick<CargoItem, 'shape' | 'lengthMm' | 'widthMm' | 'heightMm' | 'weightKg'>,
): boolean {
  const isPalletSized =
    Math.max(item.lengthMm, item.widthMm) >= MIN_PALLET_SIZE_MM.longSide &&
    Math.min(item.lengthMm, item.widthMm) >= MIN_PALLET_SIZE_MM.shortSide &&
    item.heightMm >= MIN_PALLET_SIZE_MM.height;
  return item.shape === 'cylinder' || item.weightKg >= MIN_UPRIGHT_WEIGHT_KG || isPalletSized;
}

export function createEngineItem(item: CargoItem): EngineItem {
  return {
    id: item.id,
    shape: item.shape,
    lengthMm: item.lengthMm,
    widthMm: item.widthMm,
    heightMm: item.heightMm,
    weightKg: item.weightKg,
    qty: item.qty,
    stop: item.stop,
    rotations: item.uprightOnly ? UPRIGHT_ROTATIONS : ROTATIONS,
    noTopLoad: item.noTopLoad,
    maxStack: item.maxStack,
    bulgeMm: item.bulgeMm,
  };
}
