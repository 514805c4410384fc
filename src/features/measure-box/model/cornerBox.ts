import { Line3, Plane, Vector3, type Ray } from 'three';

import { normalizeBox, type Box } from './box';
import { findMaxBy } from '../../../shared/collections/collections';

export const FLOOR_CORNER_COUNT = 3;

/** In meters. A shorter side comes from marking one corner twice. */
const MIN_SIDE = 0.03;
const MAX_HEIGHT = 4;
const MAX_CORNER_DISTANCE = 8;
/** In meters. A ray that passes farther from every vertical edge is not aimed at the box. */
const MAX_EDGE_DISTANCE = 0.15;

/** The box of no height on three floor corners, which may be marked in any order. */
function createFootprint(corners: Vector3[]): Box {
  const rotations = corners.map((_corner, index) => [
    ...corners.slice(index),
    ...corners.slice(0, index),
  ]);
  // The right angle lies opposite the longest side.
  const [middle, first, second] =
    findMaxBy(rotations, ([, start, end]) => start.distanceTo(end)) ?? corners;
  const side = first.clone().sub(middle);
  const foot = new Line3(middle, first).closestPointToPoint(second, false, new Vector3());
  const perpendicularSide = second.clone().sub(foot);
  return normalizeBox({
    bottomCenter: side.clone().add(perpendicularSide).divideScalar(2).add(middle),
    angle: Math.atan2(-side.z, side.x),
    length: side.length(),
    width: perpendicularSide.length(),
    height: 0,
  });
}

/** The floor point at the crosshair, or null when it cannot follow the marked `corners`. */
export function findFloorCorner(
  corners: Vector3[],
  crosshairRay: Ray,
  floorY: number,
): Vector3 | null {
  const floor = new Plane(new Vector3(0, 1, 0), -floorY);
  const corner = crosshairRay.intersectPlane(floor, new Vector3());
  if (!corner || corner.distanceTo(crosshairRay.origin) > MAX_CORNER_DISTANCE) return null;
  if (corners.some((marked) => marked.distanceTo(corner) < MIN_SIDE)) return null;
  const isLastCorner = corners.length === FLOOR_CORNER_COUNT - 1;
  return isLastCorner && createFootprint([...corners, corner]).width < MIN_SIDE ? null : corner;
}

/** The box on three floor corners whose top is at the crosshair, above one of those corners. */
export function findCornerBox(corners: Vector3[], crosshairRay: Ray): Box | null {
  const edgeHits = corners.map((corner) => {
    const edgeEnd = corner.clone().setY(corner.y + MAX_HEIGHT);
    const edgePoint = new Vector3();
    const squaredDistance = crosshairRay.distanceSqToSegment(corner, edgeEnd, undefined, edgePoint);
    return { squaredDistance, height: edgePoint.y - corner.y };
  });
  const hit = findMaxBy(edgeHits, ({ squaredDistance }) => -squaredDistance);
  if (!hit || hit.squaredDistance > MAX_EDGE_DISTANCE ** 2 || hit.height < MIN_SIDE) return null;
  return { ...createFootprint(corners), height: hit.height };
}
