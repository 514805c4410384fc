// Pictures are lists of 3D polygons, painted in order. The camera looks from above, from the
// door's end (+x) and from the left side (-y), so it sees the same three faces of every box.

export type Point = { x: number; y: number; z: number };

export const AXES = ['x', 'y', 'z'] as const;

export type Bounds = { min: Point; max: Point };

export type Shape = {
  /** Closed polygons, or open lines for a shape without a fill. */
  outlines: Point[][];
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
};

/** A block of equal boxes, or one cylinder. */
export type Solid = Bounds & {
  color: string;
  /** The number of boxes along each axis; one by default. */
  counts?: Point;
  cylinderAxis?: keyof Point | null;
};

const YAW = (33 * Math.PI) / 180;
const PITCH = (20 * Math.PI) / 180;

/** The camera's unit vectors. */
export const VIEW = {
  right: { x: Math.cos(YAW), y: Math.sin(YAW), z: 0 },
  up: {
    x: -Math.sin(YAW) * Math.sin(PITCH),
    y: Math.cos(YAW) * Math.sin(PITCH),
    z: Math.cos(PITCH),
  },
  towardCamera: {
    x: Math.sin(YAW) * Math.cos(PITCH),
    y: -Math.cos(YAW) * Math.cos(PITCH),
    z: Math.sin(PITCH),
  },
};

export function computeDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** `corner` and `size` are [x, y, z]. */
export function createBounds(corner: number[], size: number[]): Bounds {
  const [x, y, z] = corner;
  return { min: { x, y, z }, max: { x: x + size[0], y: y + size[1], z: z + size[2] } };
}

/** The two axes that span a face perpendicular to each axis. */
export const FACE_AXES = { x: ['y', 'z'], y: ['x', 'z'], z: ['x', 'y'] } as const;

/** The rectangle of `bounds` on the plane where `axis` equals `position`. */
export function createFace({ min, max }: Bounds, axis: keyof Point, position: number): Point[] {
  const [u, v] = FACE_AXES[axis];
  const corner = { ...min, [axis]: position };
  return [
    corner,
    { ...corner, [u]: max[u] },
    { ...corner, [u]: max[u], [v]: max[v] },
    { ...corner, [v]: max[v] },
  ];
}

/** The position of the face that the camera sees along `axis`. */
export function getVisiblePosition({ min, max }: Bounds, axis: keyof Point): number {
  return VIEW.towardCamera[axis] > 0 ? max[axis] : min[axis];
}
