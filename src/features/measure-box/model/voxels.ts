import type { Vector3 } from 'three';

/** Two voxels share a key only when they are at least this many voxels apart. */
const AXIS_VOXEL_COUNT = 1024;

function combineIndexes(xIndex: number, yIndex: number, zIndex: number): number {
  return (xIndex * AXIS_VOXEL_COUNT + yIndex) * AXIS_VOXEL_COUNT + zIndex;
}

export function getVoxelKey({ x, y, z }: Vector3, voxelSize: number): number {
  return combineIndexes(
    Math.floor(x / voxelSize),
    Math.floor(y / voxelSize),
    Math.floor(z / voxelSize),
  );
}

const STEPS = [-1, 0, 1];

/** Added to a voxel's key, these give the keys of the 3 × 3 × 3 voxels around it. */
export const NEIGHBOR_KEY_OFFSETS = STEPS.flatMap((x) =>
  STEPS.flatMap((y) => STEPS.map((z) => combineIndexes(x, y, z))),
);
