import { Vector3 } from 'three';

import type { MeasuredSize } from '../../../shared/navigation/routes';

const MM_PER_METER = 1000;
const UP = new Vector3(0, 1, 0);

/** The top and the four sides, as indexes of box corners in counterclockwise order from outside. */
export const FACE_CORNER_INDEXES = [
  [4, 7, 6, 5],
  [0, 4, 5, 1],
  [1, 5, 6, 2],
  [2, 6, 7, 3],
  [3, 7, 4, 0],
];

/** A box standing on the floor, in the AR session's world coordinates and in meters. */
export type Box = {
  bottomCenter: Vector3;
  /** The rotation about the vertical axis, in radians. At 0 the length runs along x. */
  angle: number;
  length: number;
  width: number;
  height: number;
};

/** Turns the box by a quarter where that makes its length the longer side. */
export function normalizeBox(box: Box): Box {
  if (box.length >= box.width) return box;
  return { ...box, angle: box.angle + Math.PI / 2, length: box.width, width: box.length };
}

export function rotateAboutVertical(point: Vector3, angle: number): Vector3 {
  return point.clone().applyAxisAngle(UP, angle);
}

/** The four bottom corners in order, starting along the length, then the four above them. */
export function getBoxCorners({ bottomCenter, angle, length, width, height }: Box): Vector3[] {
  return [0, height].flatMap((y) =>
    [
      new Vector3(-length / 2, y, -width / 2),
      new Vector3(length / 2, y, -width / 2),
      new Vector3(length / 2, y, width / 2),
      new Vector3(-length / 2, y, width / 2),
    ].map((corner) => rotateAboutVertical(corner, angle).add(bottomCenter)),
  );
}

export function getMeasuredSize({ length, width, height }: Box): MeasuredSize {
  return {
    lengthMm: Math.round(length * MM_PER_METER),
    widthMm: Math.round(width * MM_PER_METER),
    heightMm: Math.round(height * MM_PER_METER),
  };
}
