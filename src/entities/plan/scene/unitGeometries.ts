import {
  BoxGeometry,
  Color,
  CylinderGeometry,
  Float32BufferAttribute,
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  Vector3,
  type BufferGeometry,
} from 'three';

import { getBrightness } from './shading';
import { createUnitSlides } from './unitSlides';
import { getRequired, groupBy } from '../../../shared/collections/collections';
import type { Load } from '../model/loads';
import type { PlacedUnit } from '../model/placedUnits';

const CYLINDER_SEGMENT_COUNT = 24;

/** `facePosition` is 0 at the center of a face, and has a component of ±1 on its edges. */
function setFaceAttributes(geometry: BufferGeometry, facePositions: number[], curvature: number[]) {
  return geometry
    .setAttribute('facePosition', new Float32BufferAttribute(facePositions, 2))
    .setAttribute('curvature', new Float32BufferAttribute(curvature, 1));
}

function createBox(): BufferGeometry {
  const geometry = new BoxGeometry();
  const { array, count } = geometry.getAttribute('uv');
  const facePositions = Array.from(array, (value) => 2 * value - 1);
  return setFaceAttributes(geometry, facePositions, new Array<number>(count).fill(0));
}

function createCylinder(axis: NonNullable<PlacedUnit['cylinderAxis']>): BufferGeometry {
  const geometry = new CylinderGeometry(0.5, 0.5, 1, CYLINDER_SEGMENT_COUNT);
  const { position, normal } = geometry.attributes;
  const curvature = Array.from({ length: position.count }, (_, index) =>
    normal.getY(index) === 0 ? 1 : 0,
  );
  const facePositions = curvature.flatMap((isCurved, index) => [
    0,
    2 * (isCurved ? position.getY(index) : Math.hypot(position.getX(index), position.getZ(index))),
  ]);
  if (axis === 'x') geometry.rotateZ(Math.PI / 2);
  if (axis === 'z') geometry.rotateX(Math.PI / 2);
  return setFaceAttributes(geometry, facePositions, curvature);
}

function computeBrightness({ attributes: { normal } }: BufferGeometry): number[] {
  return Array.from({ length: normal.count }, (_, index) =>
    getBrightness(new Vector3().fromBufferAttribute(normal, index)),
  );
}

/** The sRGB channels of each color that `units` have. */
function parseColors(units: PlacedUnit[]): Map<string, number[]> {
  const colors = [...new Set(units.map((unit) => unit.color))];
  return new Map(colors.map((color) => [color, new Color(color).convertLinearToSRGB().toArray()]));
}

/** One instanced geometry for the boxes, and one for each axis that cylinders have. */
export function createUnitGeometries(load: Load): InstancedBufferGeometry[] {
  const { units } = load;
  const slides = createUnitSlides(load);
  const channelsByColor = parseColors(units);
  const indexesByAxis = groupBy([...units.keys()], (index) => units[index].cylinderAxis);

  return [...indexesByAxis].map(([axis, indexes]) => {
    const shape = axis ? createCylinder(axis) : createBox();
    const geometry = new InstancedBufferGeometry();
    geometry.setIndex(shape.index);
    geometry.attributes = shape.attributes;
    geometry.setAttribute('brightness', new Float32BufferAttribute(computeBrightness(shape), 1));
    geometry.instanceCount = indexes.length;

    function addAttribute(name: string, size: number, getValues: (index: number) => number[]) {
      const values = new Float32Array(indexes.length * size);
      indexes.forEach((index, instanceIndex) => values.set(getValues(index), instanceIndex * size));
      geometry.setAttribute(name, new InstancedBufferAttribute(values, size));
    }

    addAttribute('unitIndex', 1, (index) => [index]);
    addAttribute('unitColor', 3, (index) => getRequired(channelsByColor, units[index].color));
    addAttribute('unitCenter', 3, (index) => {
      const { min, max } = units[index];
      return [(min.x + max.x) / 2, (min.y + max.y) / 2, (min.z + max.z) / 2];
    });
    addAttribute('unitSize', 3, (index) => {
      const { min, max } = units[index];
      return [max.x - min.x, max.y - min.y, max.z - min.z];
    });
    addAttribute('unitSlide', 3, (index) => {
      const { start, end, lengthMm } = slides[index];
      return [start, end, lengthMm];
    });
    return geometry;
  });
}
