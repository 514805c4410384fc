import type { IndexRange, PlacedUnit } from '../../../entities/plan';
import type { Ray } from '../../../entities/plan/scene/camera';
import { AXES, FACE_AXES } from '../../../shared/drawing/shapes';

/** The part of a ray inside a solid, in multiples of its direction. Empty if `entry > exit`. */
type Interval = { entry: number; exit: number };

function intersectBounds({ min, max }: PlacedUnit, { origin, direction }: Ray): Interval {
  let entry = 0;
  let exit = Infinity;
  for (let index = 0; index < AXES.length && entry <= exit; index++) {
    const axis = AXES[index];
    const atMin = (min[axis] - origin[axis]) / direction[axis];
    const atMax = (max[axis] - origin[axis]) / direction[axis];
    entry = Math.max(entry, Math.min(atMin, atMax));
    exit = Math.min(exit, Math.max(atMin, atMax));
  }
  return { entry, exit };
}

/** Narrows `interval` to the round part of the unit's bounds. */
function intersectCylinder(
  { min, max }: PlacedUnit,
  [u, v]: (typeof FACE_AXES)[keyof typeof FACE_AXES],
  { origin, direction }: Ray,
  interval: Interval,
): Interval {
  const radius = (max[u] - min[u]) / 2;
  const offsetU = origin[u] - min[u] - radius;
  const offsetV = origin[v] - min[v] - radius;
  const speedSquared = direction[u] ** 2 + direction[v] ** 2;
  const closest = -(offsetU * direction[u] + offsetV * direction[v]) / speedSquared;
  const halfChordSquared =
    closest ** 2 - (offsetU ** 2 + offsetV ** 2 - radius ** 2) / speedSquared;
  if (halfChordSquared < 0) return { entry: Infinity, exit: 0 };
  const halfChord = Math.sqrt(halfChordSquared);
  return {
    entry: Math.max(interval.entry, closest - halfChord),
    exit: Math.min(interval.exit, closest + halfChord),
  };
}

/** The index of the first unit in `range` that `ray` hits, or null. */
export function pickUnit(units: PlacedUnit[], range: IndexRange, ray: Ray): number | null {
  let nearestIndex = null;
  let nearestEntry = Infinity;
  for (let index = range.start; index < range.end; index++) {
    const unit = units[index];
    let interval = intersectBounds(unit, ray);
    if (unit.cylinderAxis && interval.entry <= interval.exit) {
      interval = intersectCylinder(unit, FACE_AXES[unit.cylinderAxis], ray, interval);
    }
    if (interval.entry <= interval.exit && interval.entry < nearestEntry) {
      nearestIndex = index;
      nearestEntry = interval.entry;
    }
  }
  return nearestIndex;
}
