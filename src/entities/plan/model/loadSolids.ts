import type { Load, Step } from './loads';
import { AXES, createBounds, type Solid } from '../../../shared/drawing/shapes';

/** Each solid is two or three native views, so a picture with more is simplified. */
const MAX_SOLID_COUNT = 260;
const COLUMN_COUNTS = { x: 24, y: 6 };

/** One block where the step's boxes fill its bounds; otherwise its units. */
function getStepSolids({ min, max, units }: Step): Solid[] {
  const [unit] = units;
  const [x, y, z] = AXES.map((axis) => (max[axis] - min[axis]) / (unit.max[axis] - unit.min[axis]));
  const isFullBlock = unit.cylinderAxis === null && x * y * z === units.length;
  return isFullBlock ? [{ min, max, color: unit.color, counts: { x, y, z } }] : units;
}

/** A grid of columns over the floor, each with the height and color of the top unit in it. */
export function getLoadColumns(
  { vehicle, units }: Load,
  counts: { x: number; y: number },
): (Solid | null)[] {
  const lengthMm = Math.ceil(vehicle.innerLMm / counts.x);
  const widthMm = Math.ceil(vehicle.innerWMm / counts.y);
  const columns = new Array<Solid | null>(counts.x * counts.y).fill(null);
  // Rounds a unit's extent to whole cells, at least one.
  const getCellRange = (minMm: number, maxMm: number, cellMm: number, cellCount: number) => {
    const first = Math.min(Math.round(minMm / cellMm), cellCount - 1);
    return [first, Math.min(Math.max(Math.round(maxMm / cellMm), first + 1), cellCount)];
  };
  for (const { min, max, color } of units) {
    const [firstX, endX] = getCellRange(min.x, max.x, lengthMm, counts.x);
    const [firstY, endY] = getCellRange(min.y, max.y, widthMm, counts.y);
    for (let x = firstX; x < endX; x++) {
      for (let y = firstY; y < endY; y++) {
        if (max.z <= (columns[x * counts.y + y]?.max.z ?? 0)) continue;
        columns[x * counts.y + y] = {
          ...createBounds([x * lengthMm, y * widthMm, 0], [lengthMm, widthMm, max.z]),
          color,
        };
      }
    }
  }
  return columns;
}

/** What a still picture of the load draws. */
export function getLoadSolids(load: Load): Solid[] {
  const solids = load.steps.flatMap(getStepSolids);
  if (solids.length <= MAX_SOLID_COUNT) return solids;
  return getLoadColumns(load, COLUMN_COUNTS).filter((column) => column !== null);
}
