import type { Vector3 } from 'three';

import type { ArScene } from './arScene';
import { getMeasuredSize, type Box } from './box';
import { findCornerBox, findFloorCorner, FLOOR_CORNER_COUNT } from './cornerBox';
import type { MeasuredSize } from '../../../shared/navigation/routes';

export type MeasureMode = 'automatic' | 'corners';

export type Measurement = {
  mode: MeasureMode;
  /** The floor corners that the user has marked. */
  corners: Vector3[];
  /** What "Measure" froze. It loses its box once the session's coordinates have ended. */
  result: { size: MeasuredSize; box?: Box } | null;
};

export type MeasurementAction =
  | { type: 'restarted'; mode: MeasureMode }
  | { type: 'cornerMarked'; corner: Vector3 }
  | { type: 'cornerRemoved' }
  | { type: 'measured'; box: Box }
  | { type: 'sessionEnded' };

export const INITIAL_MEASUREMENT: Measurement = { mode: 'automatic', corners: [], result: null };

export function reduceMeasurement(state: Measurement, action: MeasurementAction): Measurement {
  switch (action.type) {
    case 'restarted':
      return { ...INITIAL_MEASUREMENT, mode: action.mode };
    case 'cornerMarked':
      // A double tap passes the same corner twice.
      if (state.corners.some((corner) => corner.equals(action.corner))) return state;
      return { ...state, corners: [...state.corners, action.corner] };
    case 'cornerRemoved':
      return { ...state, corners: state.corners.slice(0, -1) };
    case 'measured':
      return { ...state, result: { size: getMeasuredSize(action.box), box: action.box } };
    case 'sessionEnded':
      return { ...state, corners: [], result: state.result && { size: state.result.size } };
  }
}

/** What the user does next, and what the screen shows for it. */
export type MeasureStep = {
  name:
    'findFloor' | 'trackingLost' | 'findBox' | 'boxFound' | 'markCorner' | 'markTop' | 'measured';
  /** The floor corner that can be marked now. */
  corner?: Vector3;
  box?: Box;
  size?: MeasuredSize;
};

function createBoxStep(name: MeasureStep['name'], box: Box | null): MeasureStep {
  return box ? { name, box, size: getMeasuredSize(box) } : { name };
}

export function getMeasureStep(scene: ArScene, measurement: Measurement): MeasureStep {
  const { mode, corners, result } = measurement;
  if (result) return { name: 'measured', ...result };
  if (scene.status === 'tracking-lost') return { name: 'trackingLost' };
  if (scene.status !== 'ready') return { name: 'findFloor' };
  const { detectedBox, crosshairRay, floorY } = scene;
  if (mode === 'automatic') return createBoxStep(detectedBox ? 'boxFound' : 'findBox', detectedBox);
  return corners.length < FLOOR_CORNER_COUNT
    ? { name: 'markCorner', corner: findFloorCorner(corners, crosshairRay, floorY) ?? undefined }
    : createBoxStep('markTop', findCornerBox(corners, crosshairRay));
}
