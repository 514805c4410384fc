import { Float32BufferAttribute, type BufferGeometry, type Color } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

/** The scene has no lights: a face's brightness depends only on the axis that it faces. */
const FACE_BRIGHTNESS = { x: 0.7, y: 0.88, up: 1.14, down: 0.5 };
/** Converts a brightness in sRGB to the linear space of vertex colors. */
const GAMMA = 2.2;

/** One factor per vertex, for colors in sRGB. */
export function computeBrightness(geometry: BufferGeometry): number[] {
  const normals = geometry.getAttribute('normal');
  return Array.from({ length: normals.count }, (_, index) => {
    const z = normals.getZ(index);
    return (
      normals.getX(index) ** 2 * FACE_BRIGHTNESS.x +
      normals.getY(index) ** 2 * FACE_BRIGHTNESS.y +
      z ** 2 * (z > 0 ? FACE_BRIGHTNESS.up : FACE_BRIGHTNESS.down)
    );
  });
}

/** Merges colored geometries into one with vertex colors, for a single draw call. */
export function mergeShaded(parts: { geometry: BufferGeometry; color: Color }[]): BufferGeometry {
  for (const { geometry, color } of parts) {
    const channels = computeBrightness(geometry).flatMap((brightness) => {
      const factor = brightness ** GAMMA;
      return [color.r * factor, color.g * factor, color.b * factor];
    });
    geometry.setAttribute('color', new Float32BufferAttribute(channels, 3));
  }
  return mergeGeometries(parts.map(({ geometry }) => geometry));
}
