import type { VehicleKind } from '../../../../modules/packing-engine/src/types';

/** True for a kind with walls and a door, and false for an open deck. */
export function isEnclosed(kind: VehicleKind): boolean {
  return kind === 'box' || kind === 'container';
}
