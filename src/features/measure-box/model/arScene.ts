import type { Ray } from 'three';

import type { Box } from './box';
import { createBoxTracker } from './boxTracker';
import { getCrosshairRay } from './projection';
import type { ArFrame } from '../../../../modules/ar-measure/src/types';

export type ArScene =
  | { status: 'finding-floor' | 'tracking-lost' }
  | { status: 'ready'; floorY: number; crosshairRay: Ray; detectedBox: Box | null };

// Constants, so that React skips the frames that change nothing.
export const FINDING_FLOOR: ArScene = { status: 'finding-floor' };
const TRACKING_LOST: ArScene = { status: 'tracking-lost' };

/** Returns the function that takes each frame of one session and returns the current scene. */
export function createSceneReader() {
  let trackBox = createBoxTracker();
  let scene = FINDING_FLOOR;

  return function readScene(frame: ArFrame): ArScene {
    const { trackingState, floorY, pointCoordinates } = frame;
    if (trackingState === 'lost') {
      // The world may shift when tracking resumes, and old points would then widen the box.
      trackBox = createBoxTracker();
      scene = TRACKING_LOST;
    } else if (trackingState === 'initializing' || floorY === undefined) {
      scene = FINDING_FLOOR;
    } else if (pointCoordinates) {
      const crosshairRay = getCrosshairRay(frame.viewProjectionMatrix);
      const detectedBox = trackBox({ pointCoordinates, floorY, crosshairRay });
      scene = { status: 'ready', floorY, crosshairRay, detectedBox };
    }
    return scene;
  };
}
