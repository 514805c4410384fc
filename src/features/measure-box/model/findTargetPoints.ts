import type { Ray, Vector3 } from 'three';

import { getVoxelKey, NEIGHBOR_KEY_OFFSETS } from './voxels';
import { findMaxBy, groupBy } from '../../../shared/collections/collections';

/** In meters. Objects that are two voxels apart are always told apart. */
const VOXEL_SIZE = 0.06;
/** In meters, from the crosshair's ray. */
const TARGET_RADIUS = 0.1;

/** Removes the voxels connected to `startKey` from `voxels`, and returns their points. */
function takeCluster(voxels: Map<number, Vector3[]>, startKey: number): Vector3[] {
  const cluster: Vector3[] = [];
  const pendingKeys = [startKey];
  for (const key of pendingKeys) {
    for (const offset of NEIGHBOR_KEY_OFFSETS) {
      const points = voxels.get(key + offset);
      if (!points) continue;
      voxels.delete(key + offset);
      cluster.push(...points);
      // A lone point may be an outlier, which must not link the box to its surroundings.
      if (points.length > 1) pendingKeys.push(key + offset);
    }
  }
  return cluster;
}

/** Returns the connected points of the object that has the most points at the crosshair. */
export function findTargetPoints(points: Vector3[], crosshairRay: Ray): Vector3[] {
  const voxels = groupBy(points, (point) => getVoxelKey(point, VOXEL_SIZE));
  const isAtCrosshair = (point: Vector3) => crosshairRay.distanceToPoint(point) < TARGET_RADIUS;
  const clusters: Vector3[][] = [];
  for (const [key, [firstPoint]] of voxels) {
    if (isAtCrosshair(firstPoint)) clusters.push(takeCluster(voxels, key));
  }
  return findMaxBy(clusters, (cluster) => cluster.filter(isAtCrosshair).length) ?? [];
}
