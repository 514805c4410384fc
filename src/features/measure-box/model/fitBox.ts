import { MathUtils, Vector3 } from 'three';

import { normalizeBox, rotateAboutVertical, type Box } from './box';
import { findExtent, getTrimmedExtent, type Extent } from './findExtent';
import { findBestStep } from '../../../shared/collections/statistics';

/** Fewer points do not pin down the hidden faces. */
const MIN_POINT_COUNT = 150;
const MIN_POINTS_PER_SQUARE_METER = 600;
const MAX_ANGLE_SAMPLE_COUNT = 400;
/** A rectangle repeats after 90°, which the first search covers. Each later one refines it. */
const ANGLE_SEARCHES = [
  { step: MathUtils.degToRad(9), stepCount: 5 },
  { step: MathUtils.degToRad(2), stepCount: 2 },
  { step: MathUtils.degToRad(0.5), stepCount: 2 },
];
/** In meters. */
const MIN_SIDE = 0.06;
const OUTLINE_TOLERANCE = 0.01;
const SURFACE_TOLERANCE = 0.025;
/** With fewer of its points on the faces, the object is not a box. */
const MIN_SURFACE_RATIO = 0.8;

const getSize = ({ min, max }: Extent) => max - min;

const getCenter = ({ min, max }: Extent) => (min + max) / 2;

function isAtEnd(value: number, { min, max }: Extent, tolerance: number): boolean {
  return Math.abs(value - min) < tolerance || Math.abs(value - max) < tolerance;
}

/** The coordinates of the points along the sides of a box that is rotated by `angle`. */
function projectOntoSides(points: Vector3[], angle: number) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return {
    xValues: points.map(({ x, z }) => x * cosine - z * sine),
    zValues: points.map(({ x, z }) => x * sine + z * cosine),
  };
}

/**
 * The area of the enclosing rectangle, discounted for points on its outline. Without the top in
 * view, two faces form an L, and a rectangle along its diagonal has the same area as the true one.
 */
function getRectangleCost(points: Vector3[], angle: number): number {
  const { xValues, zValues } = projectOntoSides(points, angle);
  const xExtent = getTrimmedExtent(xValues);
  const zExtent = getTrimmedExtent(zValues);
  const outlineCount = xValues.filter(
    (x, index) =>
      isAtEnd(x, xExtent, OUTLINE_TOLERANCE) || isAtEnd(zValues[index], zExtent, OUTLINE_TOLERANCE),
  ).length;
  return (getSize(xExtent) * getSize(zExtent)) / (1 + outlineCount / points.length);
}

function findAngle(points: Vector3[]): number {
  const stride = Math.ceil(points.length / MAX_ANGLE_SAMPLE_COUNT);
  const sample = points.filter((_point, index) => index % stride === 0);
  return ANGLE_SEARCHES.reduce(
    (center, search) =>
      findBestStep({ center, ...search }, (angle) => -getRectangleCost(sample, angle)),
    0,
  );
}

/** Fits an upright box to the surface points of one object. Returns null when they show no box. */
export function fitBox(points: Vector3[], floorY: number): Box | null {
  if (points.length < MIN_POINT_COUNT) return null;
  const angle = findAngle(points);
  const { xValues, zValues } = projectOntoSides(points, angle);
  const xExtent = findExtent(xValues);
  const zExtent = findExtent(zValues);
  const topY = findExtent(points.map(({ y }) => y)).max;
  const size = { length: getSize(xExtent), width: getSize(zExtent), height: topY - floorY };

  const surfaceCount = points.filter(
    ({ y }, index) =>
      Math.abs(y - topY) < SURFACE_TOLERANCE ||
      isAtEnd(xValues[index], xExtent, SURFACE_TOLERANCE) ||
      isAtEnd(zValues[index], zExtent, SURFACE_TOLERANCE),
  ).length;
  const threeFaceArea = size.length * size.width + (size.length + size.width) * size.height;
  const isBox =
    surfaceCount >= MIN_POINTS_PER_SQUARE_METER * threeFaceArea &&
    surfaceCount >= MIN_SURFACE_RATIO * points.length &&
    Object.values(size).every((side) => side >= MIN_SIDE);
  if (!isBox) return null;

  const center = new Vector3(getCenter(xExtent), floorY, getCenter(zExtent));
  return normalizeBox({ bottomCenter: rotateAboutVertical(center, angle), angle, ...size });
}
