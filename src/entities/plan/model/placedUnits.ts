import { getEnvelopeSize } from '../../../../modules/packing-engine/src/geometry';
import type { EnginePlacement } from '../../../../modules/packing-engine/src/types';
import { groupBy } from '../../../shared/collections/collections';
import { AXES, type Bounds, type Point } from '../../../shared/drawing/shapes';
import { getStopColor, shadeColor } from '../../../shared/theme/colors';
import type { CargoItem } from '../../cargo';

/** Millimeters: x from the front wall to the door, y from the left wall, z up from the floor. */
export type { Bounds, Point };

/** One loaded unit. Its bounds are its envelope, which includes the bulge tolerance. */
export type PlacedUnit = Bounds & {
  placement: EnginePlacement;
  item: CargoItem;
  color: string;
  /** The axis of a cylinder; null for a box. */
  cylinderAxis: keyof Point | null;
};

const ITEM_SHADE_RATIOS = [0, 0.3, -0.25, 0.5, -0.4, 0.15];

/** Colors by item id: shades of the stop's color, or a color per item where there is one stop. */
export function assignItemColors(items: readonly CargoItem[]): Map<string, string> {
  const itemsByStop = [...groupBy(items, (item) => item.stop).values()];
  const getColor = (item: CargoItem, index: number) =>
    itemsByStop.length === 1
      ? getStopColor(item.stop + index)
      : shadeColor(getStopColor(item.stop), ITEM_SHADE_RATIOS[index % ITEM_SHADE_RATIOS.length]);
  return new Map(
    itemsByStop.flatMap((stopItems) =>
      stopItems.map((item, index) => [item.id, getColor(item, index)]),
    ),
  );
}

export function createPlacedUnit(
  placement: EnginePlacement,
  item: CargoItem,
  color: string,
): PlacedUnit {
  const { xMm: x, yMm: y, zMm: z, rotation } = placement;
  const size = getEnvelopeSize(item, rotation);
  return {
    placement,
    item,
    color,
    min: { x, y, z },
    max: { x: x + size.x, y: y + size.y, z: z + size.z },
    cylinderAxis: item.shape === 'cylinder' ? AXES[rotation.indexOf('H')] : null,
  };
}

/** The bounds that enclose all of `parts`, which must not be empty. */
export function mergeBounds(parts: readonly Bounds[]): Bounds {
  const min = { ...parts[0].min };
  const max = { ...parts[0].max };
  for (const part of parts) {
    for (const axis of AXES) {
      min[axis] = Math.min(min[axis], part.min[axis]);
      max[axis] = Math.max(max[axis], part.max[axis]);
    }
  }
  return { min, max };
}
