import type { Bounds, Point } from '../model/placedUnits';

/** Returns `origin + direction × factor`. */
export function addScaled(origin: Point, direction: Point, factor: number): Point {
  return {
    x: origin.x + direction.x * factor,
    y: origin.y + direction.y * factor,
    z: origin.z + direction.z * factor,
  };
}

export function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return addScaled(start, addScaled(end, start, -1), ratio);
}

export function getCorners({ min, max }: Bounds): Point[] {
  return [min.x, max.x].flatMap((x) =>
    [min.y, max.y].flatMap((y) => [min.z, max.z].map((z) => ({ x, y, z }))),
  );
}
