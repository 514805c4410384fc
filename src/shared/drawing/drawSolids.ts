import {
  AXES,
  computeDotProduct,
  createFace,
  FACE_AXES,
  getVisiblePosition,
  VIEW,
  type Point,
  type Shape,
  type Solid,
} from './shapes';
import { shadeColor } from '../theme/colors';

const FACE_SHADES = { x: 0.06, y: -0.14, z: 0.32 };
const EDGE_SHADE = -0.45;
const EDGE_WIDTH = 0.6;
const HALF_CIRCLE_SEGMENT_COUNT = 9;

/** The lines between the boxes of a block, on the face perpendicular to `axis`. */
function createGridLines(solid: Solid, axis: keyof Point): Point[][] {
  const { min, max, counts = { x: 1, y: 1, z: 1 } } = solid;
  const corner = { ...min, [axis]: getVisiblePosition(solid, axis) };
  const [u, v] = FACE_AXES[axis];
  return [
    [u, v],
    [v, u],
  ].flatMap(([across, along]) =>
    Array.from({ length: counts[across] - 1 }, (_, index) => {
      const position = min[across] + ((max[across] - min[across]) * (index + 1)) / counts[across];
      const start = { ...corner, [across]: position };
      return [start, { ...start, [along]: max[along] }];
    }),
  );
}

function drawBlock(solid: Solid): Shape[] {
  return AXES.map((axis) => ({
    outlines: [
      createFace(solid, axis, getVisiblePosition(solid, axis)),
      ...createGridLines(solid, axis),
    ],
    fill: shadeColor(solid.color, FACE_SHADES[axis]),
    stroke: shadeColor(solid.color, EDGE_SHADE),
    strokeWidth: EDGE_WIDTH,
  }));
}

function drawCylinder(solid: Solid, axis: keyof Point): Shape[] {
  const { min, max, color } = solid;
  const [u, v] = FACE_AXES[axis];
  const radius = (max[u] - min[u]) / 2;
  // The visible half of the side is centered on the direction to the camera.
  const startAngle = Math.atan2(VIEW.towardCamera[v], VIEW.towardCamera[u]) - Math.PI / 2;
  const createArc = (position: number, segmentCount: number) =>
    Array.from({ length: segmentCount + 1 }, (_, index) => {
      const angle = startAngle + (Math.PI * index) / HALF_CIRCLE_SEGMENT_COUNT;
      return {
        ...min,
        [axis]: position,
        [u]: min[u] + radius * (1 + Math.cos(angle)),
        [v]: min[v] + radius * (1 + Math.sin(angle)),
      };
    });
  const side = [
    ...createArc(min[axis], HALF_CIRCLE_SEGMENT_COUNT),
    ...createArc(max[axis], HALF_CIRCLE_SEGMENT_COUNT).reverse(),
  ];
  const cap = createArc(getVisiblePosition(solid, axis), 2 * HALF_CIRCLE_SEGMENT_COUNT);
  const edge = { stroke: shadeColor(color, EDGE_SHADE), strokeWidth: EDGE_WIDTH };
  return [
    { outlines: [side], fill: shadeColor(color, axis === 'z' ? -0.05 : 0.15), ...edge },
    { outlines: [cap], fill: shadeColor(color, FACE_SHADES[axis]), ...edge },
  ];
}

export function drawSolid(solid: Solid): Shape[] {
  return solid.cylinderAxis ? drawCylinder(solid, solid.cylinderAxis) : drawBlock(solid);
}

function canBeHiddenBy(far: Solid, near: Solid): boolean {
  return far.min.x < near.max.x && far.max.y > near.min.y && far.min.z < near.max.z;
}

/** Orders solids so that none is painted over one in front of it. Quadratic in their number. */
export function sortBackToFront(solids: readonly Solid[]): Solid[] {
  const getNearness = ({ min, max }: Solid) =>
    computeDotProduct(min, VIEW.towardCamera) + computeDotProduct(max, VIEW.towardCamera);
  // This order settles nested cylinders, whose bounds overlap and hide each other.
  const candidates = [...solids].sort((first, second) => getNearness(first) - getNearness(second));
  const visited = new Set<Solid>();
  const sorted: Solid[] = [];
  function visitSolid(solid: Solid) {
    if (visited.has(solid)) return;
    visited.add(solid);
    for (const other of candidates) {
      if (canBeHiddenBy(other, solid) && !canBeHiddenBy(solid, other)) visitSolid(other);
    }
    sorted.push(solid);
  }
  candidates.forEach(visitSolid);
  return sorted;
}

export function drawSolids(solids: readonly Solid[]): Shape[] {
  return sortBackToFront(solids).flatMap(drawSolid);
}
