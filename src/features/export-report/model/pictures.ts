// The 3D pictures of a report.
import { getUnitRange, type Load, type LoadStop } from '../../../entities/plan';
import type { ViewAngles } from '../../../entities/plan/scene/camera';
import type { SceneState } from '../../../entities/plan/scene/loadScene';

/** About 250 pixels per inch at the size of the cover picture. */
export const PICTURE_SIZE_PX = { width: 1400, height: 700 };

const FROM_DOOR: ViewAngles = { azimuth: 0.62, elevation: 0.34 };
const FROM_CAB: ViewAngles = { azimuth: -0.45, elevation: 0.28 };

export type Picture = { key: string; state: SceneState; angles: ViewAngles };

export const COVER_PICTURE_KEY = 'cover';

/** Without `loadStop`, the key of the whole load's picture. */
export function getPictureKey(load: Load, loadStop?: LoadStop): string {
  return `${load.index}/${loadStop?.stop ?? 'all'}`;
}

/** A load with one stop has no picture for it, which would repeat that of the whole load. */
export function hasStopPictures(load: Load): boolean {
  return load.stops.length > 1;
}

export function listPictures(load: Load): Picture[] {
  const state: SceneState = {
    stepsOnBoard: load.steps.length,
    visibleUnits: { start: 0, end: load.units.length },
    focus: null,
    centerOfGravity: null,
  };
  // A stop is shown just after it is loaded, in front of the later stops' cargo in gray.
  const stopPictures = load.stops.map((loadStop): Picture => {
    const units = getUnitRange(loadStop);
    return {
      key: getPictureKey(load, loadStop),
      angles: FROM_DOOR,
      state: {
        ...state,
        visibleUnits: { start: 0, end: units.end },
        focus: { units, style: 'mute' },
      },
    };
  });
  return [
    ...(load.index === 0 ? [{ key: COVER_PICTURE_KEY, state, angles: FROM_CAB }] : []),
    { key: getPictureKey(load), state, angles: FROM_DOOR },
    ...(hasStopPictures(load) ? stopPictures : []),
  ];
}
