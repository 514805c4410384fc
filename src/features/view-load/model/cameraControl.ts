import type { Bounds, Point } from '../../../entities/plan';
import {
  fitCamera,
  unprojectPoint,
  type CameraPose,
  type ScreenPoint,
  type ViewAngles,
  type Viewport,
} from '../../../entities/plan/scene/camera';
import { interpolatePoint } from '../../../entities/plan/scene/vectors';
import { getVehicleBounds, getVehicleOutline } from '../../../entities/plan/scene/vehicleParts';
import type { Vehicle } from '../../../entities/vehicle';
import { clamp } from '../../../shared/collections/collections';
import { durationsMs } from '../../../shared/theme/colors';

export const PRESET_VIEWS = ['perspective', 'left', 'right', 'top', 'door'] as const;

export type PresetView = (typeof PRESET_VIEWS)[number];

const QUARTER_TURN = Math.PI / 2;
/** A drag across a phone turns the vehicle about halfway. */
const ORBIT_RADIANS_PER_POINT = 0.008;
const MIN_DISTANCE_MM = 2000;
/** As a multiple of the distance that fits the vehicle. */
const MAX_DISTANCE_RATIO = 2;
/** Below this aspect ratio, views turn the vehicle's length toward the screen's height. */
const WIDE_ASPECT_RATIO = 1.25;

export type CameraControl = {
  viewport: Viewport;
  outline: Point[];
  bounds: Bounds;
  pose: CameraPose;
  transition: { start: CameraPose; end: CameraPose; elapsedMs: number } | null;
};

export function getPresetAngles(view: PresetView, { width, height }: Viewport): ViewAngles {
  const isWide = width / height > WIDE_ASPECT_RATIO;
  return {
    perspective: isWide ? { azimuth: 0.62, elevation: 0.36 } : { azimuth: 0.9, elevation: 0.46 },
    left: { azimuth: 0, elevation: 0 },
    right: { azimuth: Math.PI, elevation: 0 },
    top: { azimuth: width > height ? 0 : QUARTER_TURN, elevation: QUARTER_TURN },
    door: { azimuth: QUARTER_TURN, elevation: 0.08 },
  }[view];
}

/** The preset that the camera looks from, if any. */
export function findPresetView({ pose, viewport }: CameraControl): PresetView | undefined {
  return PRESET_VIEWS.find((view) => {
    const { azimuth, elevation } = getPresetAngles(view, viewport);
    return azimuth === pose.azimuth && elevation === pose.elevation;
  });
}

export function createCameraControl(vehicle: Vehicle, viewport: Viewport): CameraControl {
  const outline = getVehicleOutline(vehicle);
  const pose = fitCamera(outline, getPresetAngles('perspective', viewport), viewport);
  return { viewport, outline, bounds: getVehicleBounds(vehicle), pose, transition: null };
}

export function isInTransition({ transition }: CameraControl): boolean {
  return transition !== null;
}

export function advanceTransition(control: CameraControl, frameMs: number): CameraControl {
  if (!control.transition) return control;
  const { start, end } = control.transition;
  const elapsedMs = control.transition.elapsedMs + frameMs;
  if (elapsedMs >= durationsMs.slow) return { ...control, pose: end, transition: null };
  const ratio = 1 - (1 - elapsedMs / durationsMs.slow) ** 3;
  const turn = end.azimuth - start.azimuth;
  const shortestTurn = Math.atan2(Math.sin(turn), Math.cos(turn));
  const pose = {
    azimuth: start.azimuth + shortestTurn * ratio,
    elevation: start.elevation + (end.elevation - start.elevation) * ratio,
    distanceMm: start.distanceMm + (end.distanceMm - start.distanceMm) * ratio,
    target: interpolatePoint(start.target, end.target, ratio),
  };
  return { ...control, pose, transition: { start, end, elapsedMs } };
}

/** Frames the whole vehicle from `angles`. */
export function frameVehicle(
  control: CameraControl,
  angles: ViewAngles,
  isAnimated: boolean,
): CameraControl {
  const end = fitCamera(control.outline, angles, control.viewport);
  return isAnimated
    ? { ...control, transition: { start: control.pose, end, elapsedMs: 0 } }
    : { ...control, pose: end, transition: null };
}

export function resizeViewport(control: CameraControl, viewport: Viewport): CameraControl {
  const view = findPresetView(control);
  const angles = view ? getPresetAngles(view, viewport) : control.pose;
  return frameVehicle({ ...control, viewport }, angles, false);
}

/** A gesture ends any transition. */
function changePose(control: CameraControl, changes: Partial<CameraPose>): CameraControl {
  return { ...control, pose: { ...control.pose, ...changes }, transition: null };
}

/** The target stays near the vehicle, so that the vehicle cannot be lost off screen. */
function limitTarget({ bounds: { min, max } }: CameraControl, target: Point): Point {
  const marginMm = max.y - min.y;
  const limit = (axis: keyof Point) =>
    clamp(target[axis], min[axis] - marginMm, max[axis] + marginMm);
  return { x: limit('x'), y: limit('y'), z: limit('z') };
}

export function orbitCamera(control: CameraControl, drag: ScreenPoint): CameraControl {
  const { azimuth, elevation } = control.pose;
  return changePose(control, {
    azimuth: azimuth - drag.x * ORBIT_RADIANS_PER_POINT,
    elevation: clamp(elevation + drag.y * ORBIT_RADIANS_PER_POINT, 0, QUARTER_TURN),
  });
}

/** The vehicle follows the fingers. */
export function panCamera(control: CameraControl, drag: ScreenPoint): CameraControl {
  const { pose, viewport } = control;
  const nextCenter = { x: viewport.width / 2 - drag.x, y: viewport.height / 2 - drag.y };
  const target = limitTarget(control, unprojectPoint(pose, viewport, nextCenter));
  return changePose(control, { target });
}

/** Magnifies by `scale`, while the point under `focus` stays there. */
export function zoomCamera(control: CameraControl, scale: number, focus: ScreenPoint) {
  const { pose, viewport, outline } = control;
  const maxDistanceMm = fitCamera(outline, pose, viewport).distanceMm * MAX_DISTANCE_RATIO;
  const distanceMm = clamp(
    pose.distanceMm / scale,
    MIN_DISTANCE_MM,
    Math.max(maxDistanceMm, pose.distanceMm),
  );
  const focusPoint = unprojectPoint(pose, viewport, focus);
  const target = interpolatePoint(focusPoint, pose.target, distanceMm / pose.distanceMm);
  return changePose(control, { distanceMm, target: limitTarget(control, target) });
}
