// An orbit camera in the plan's coordinates: millimeters, with z up.
import { addScaled } from './vectors';
import { computeDotProduct } from '../../../shared/drawing/shapes';
import type { Point } from '../model/placedUnits';

/** Vertical. A narrow angle keeps a long trailer's far end readable. */
export const FIELD_OF_VIEW_DEGREES = 24;

const HALF_VIEW_SLOPE = Math.tan((FIELD_OF_VIEW_DEGREES * Math.PI) / 360);
/** The share of the viewport that a fitted vehicle spans. */
const FIT_RATIO = 0.92;

/** Radians. Azimuth 0 looks at the left wall and π/2 into the door; elevation π/2 looks down. */
export type ViewAngles = { azimuth: number; elevation: number };

export type CameraPose = ViewAngles & { target: Point; distanceMm: number };

export type Viewport = { width: number; height: number };

/** In the viewport's units, from its top left corner. */
export type ScreenPoint = { x: number; y: number };

export type Ray = { origin: Point; direction: Point };

/** The camera's unit vectors. `backward` points from the target to the camera. */
export function getCameraBasis({ azimuth, elevation }: ViewAngles) {
  const [sinAzimuth, cosAzimuth] = [Math.sin(azimuth), Math.cos(azimuth)];
  const [sinElevation, cosElevation] = [Math.sin(elevation), Math.cos(elevation)];
  return {
    right: { x: cosAzimuth, y: sinAzimuth, z: 0 },
    up: { x: -sinAzimuth * sinElevation, y: cosAzimuth * sinElevation, z: cosElevation },
    backward: { x: sinAzimuth * cosElevation, y: -cosAzimuth * cosElevation, z: sinElevation },
  };
}

export function getCameraPosition(pose: CameraPose): Point {
  return addScaled(pose.target, getCameraBasis(pose).backward, pose.distanceMm);
}

/** The length of one unit of the viewport at the target's depth. */
export function getMmPerScreenUnit(pose: CameraPose, viewport: Viewport): number {
  return (2 * HALF_VIEW_SLOPE * pose.distanceMm) / viewport.height;
}

/** The point under `screenPoint` on the plane through the target that faces the camera. */
export function unprojectPoint(
  pose: CameraPose,
  viewport: Viewport,
  screenPoint: ScreenPoint,
): Point {
  const { right, up } = getCameraBasis(pose);
  const mmPerUnit = getMmPerScreenUnit(pose, viewport);
  const shifted = addScaled(pose.target, right, (screenPoint.x - viewport.width / 2) * mmPerUnit);
  return addScaled(shifted, up, (viewport.height / 2 - screenPoint.y) * mmPerUnit);
}

export function createRay(pose: CameraPose, viewport: Viewport, screenPoint: ScreenPoint): Ray {
  const origin = getCameraPosition(pose);
  return { origin, direction: addScaled(unprojectPoint(pose, viewport, screenPoint), origin, -1) };
}

/** The nearest camera position, along `sideways` and `backward`, that frames `points` that way. */
function fitAlong(points: Point[], sideways: Point, backward: Point, slope: number) {
  const [positiveMm, negativeMm] = [1, -1].map((sign) =>
    Math.max(
      ...points.map(
        (point) =>
          sign * computeDotProduct(point, sideways) + slope * computeDotProduct(point, backward),
      ),
    ),
  );
  return {
    sidewaysMm: (positiveMm - negativeMm) / 2,
    backwardMm: (positiveMm + negativeMm) / (2 * slope),
  };
}

/** The nearest pose that shows all of `points` from `angles`. */
export function fitCamera(points: Point[], angles: ViewAngles, viewport: Viewport): CameraPose {
  const { right, up, backward } = getCameraBasis(angles);
  const slope = HALF_VIEW_SLOPE * FIT_RATIO;
  const horizontal = fitAlong(points, right, backward, (slope * viewport.width) / viewport.height);
  const vertical = fitAlong(points, up, backward, slope);
  const depthsMm = points.map((point) => computeDotProduct(point, backward));
  const targetDepthMm = (Math.min(...depthsMm) + Math.max(...depthsMm)) / 2;
  const onAxis = addScaled({ x: 0, y: 0, z: 0 }, backward, targetDepthMm);
  return {
    azimuth: angles.azimuth,
    elevation: angles.elevation,
    target: addScaled(addScaled(onAxis, right, horizontal.sidewaysMm), up, vertical.sidewaysMm),
    distanceMm: Math.max(horizontal.backwardMm, vertical.backwardMm) - targetDepthMm,
  };
}
