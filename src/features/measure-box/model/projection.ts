import { Matrix4, Ray, Vector3, Vector4 } from 'three';

export type ViewSize = { width: number; height: number };

export type ViewPoint = { x: number; y: number };

/** The ray from the camera through the center of the view. */
export function getCrosshairRay(viewProjectionMatrix: number[]): Ray {
  const inverseMatrix = new Matrix4().fromArray(viewProjectionMatrix).invert();
  const nearPoint = new Vector3(0, 0, 0).applyMatrix4(inverseMatrix);
  const farPoint = new Vector3(0, 0, 0.9).applyMatrix4(inverseMatrix);
  return new Ray(nearPoint).lookAt(farPoint);
}

/** Returns null when any of the points lies behind the camera. */
export function projectPoints(
  points: Vector3[],
  viewProjectionMatrix: number[],
  { width, height }: ViewSize,
): ViewPoint[] | null {
  const matrix = new Matrix4().fromArray(viewProjectionMatrix);
  const clipPoints = points.map(({ x, y, z }) => new Vector4(x, y, z, 1).applyMatrix4(matrix));
  if (clipPoints.some(({ w }) => w <= 0)) return null;
  return clipPoints.map(({ x, y, w }) => ({
    x: ((1 + x / w) / 2) * width,
    y: ((1 - y / w) / 2) * height,
  }));
}

/** The `points` attribute of an SVG polygon or polyline. */
export function formatSvgPoints(points: ViewPoint[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}
