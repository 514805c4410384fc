import { Vector3, type Ray } from 'three';

import type { Box } from './box';
import { findTargetPoints } from './findTargetPoints';
import { fitBox } from './fitBox';
import { getVoxelKey } from './voxels';
import { getMedian } from '../../../shared/collections/statistics';

/** In meters. Lower points belong to the floor. */
const FLOOR_CLEARANCE = 0.03;
/** In meters. A point replaces an earlier one this close, because trackers repeat their points. */
const DUPLICATE_VOXEL_SIZE = 0.004;
/** Bounds the time of a fit without a JIT. */
const MAX_POINT_COUNT = 4000;
/** Three seconds, after which a box that was moved is forgotten. */
const MAX_CLOUD_AGE = 15;
const SMOOTHED_FIT_COUNT = 7;
const MIN_AGREEING_FIT_COUNT = 3;
/** In meters. Fits whose centers are farther apart show different boxes. */
const MAX_CENTER_DISTANCE = 0.1;

export type PointCloud = { pointCoordinates: number[]; floorY: number; crosshairRay: Ray };

/** The latest pose with the median size, once enough fits agree on the position. */
function smoothFits(fits: Box[]): Box | null {
  const latestFit = fits.at(-1);
  if (!latestFit) return null;
  const agreeingFits = fits.filter(
    (fit) => fit.bottomCenter.distanceTo(latestFit.bottomCenter) < MAX_CENTER_DISTANCE,
  );
  if (agreeingFits.length < MIN_AGREEING_FIT_COUNT) return null;
  return {
    ...latestFit,
    length: getMedian(agreeingFits.map((fit) => fit.length)),
    width: getMedian(agreeingFits.map((fit) => fit.width)),
    height: getMedian(agreeingFits.map((fit) => fit.height)),
  };
}

/** Returns the function that takes each cloud of one session and finds the box at the crosshair. */
export function createBoxTracker() {
  // Ordered from oldest to newest.
  const observations = new Map<number, { point: Vector3; cloudIndex: number }>();
  let cloudIndex = 0;
  let recentFits: (Box | null)[] = [];

  function addPoints({ pointCoordinates, floorY }: PointCloud) {
    for (let index = 0; index < pointCoordinates.length; index += 3) {
      if (pointCoordinates[index + 1] < floorY + FLOOR_CLEARANCE) continue;
      const point = new Vector3().fromArray(pointCoordinates, index);
      const key = getVoxelKey(point, DUPLICATE_VOXEL_SIZE);
      observations.delete(key);
      observations.set(key, { point, cloudIndex });
    }
  }

  function removeOldPoints() {
    for (const [key, observation] of observations) {
      const isRecent = cloudIndex - observation.cloudIndex < MAX_CLOUD_AGE;
      if (isRecent && observations.size <= MAX_POINT_COUNT) return;
      observations.delete(key);
    }
  }

  return function trackBox(cloud: PointCloud): Box | null {
    cloudIndex++;
    addPoints(cloud);
    removeOldPoints();
    const points = Array.from(observations.values(), ({ point }) => point);
    const fit = fitBox(findTargetPoints(points, cloud.crosshairRay), cloud.floorY);
    recentFits = [...recentFits, fit].slice(-SMOOTHED_FIT_COUNT);
    return smoothFits(recentFits.filter((recentFit) => recentFit !== null));
  };
}
