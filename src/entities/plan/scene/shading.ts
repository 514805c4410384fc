import { BufferGeometry, Float32BufferAttribute, type Color } from 'three';

import type { Point } from '../model/placedUnits';

/** The scene has no lights: a face's brightness depends only on the axis that it faces. */
const FACE_BRIGHTNESS = { x: 0.7, y: 0.88, up: 1.14, down: 0.5 };
/** Converts a brightness in sRGB to the linear space of vertex colors. */
const GAMMA = 2.2;

/** A flat polygon, counterclockwise from outside. All of it is in sight of its first corner. */
export type Face = { corners: [x: number, y: number, z: number][]; normal: Point; color: Color };

/** A factor for colors in sRGB. `normal` may have any length. */
export function getBrightness({ x, y, z }: Point): number {
  const vertical = z > 0 ? FACE_BRIGHTNESS.up : FACE_BRIGHTNESS.down;
  const weightedSum = x * x * FACE_BRIGHTNESS.x + y * y * FACE_BRIGHTNESS.y + z * z * vertical;
  return weightedSum / (x * x + y * y + z * z);
}

/** One geometry with vertex colors, for a single draw call. */
export function createShadedGeometry(faces: Face[]): BufferGeometry {
  const positions: number[] = [];
  const channels: number[] = [];
  const indexes: number[] = [];
  for (const { corners, normal, color } of faces) {
    const factor = getBrightness(normal) ** GAMMA;
    const first = positions.length / 3;
    corners.forEach((corner, index) => {
      positions.push(corner[0], corner[1], corner[2]);
      channels.push(color.r * factor, color.g * factor, color.b * factor);
      if (index >= 2) indexes.push(first, first + index - 1, first + index);
    });
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('color', new Float32BufferAttribute(channels, 3))
    .setIndex(indexes);
}
