import {
  advanceTransition,
  createCameraControl,
  findPresetView,
  frameVehicle,
  getPresetAngles,
  isInTransition,
  orbitCamera,
  panCamera,
  resizeViewport,
  zoomCamera,
  type CameraControl,
} from './cameraControl';
import { buildVehicle } from '../../../../test/builders';
import { unprojectPoint, type ScreenPoint } from '../../../entities/plan/scene/camera';

const VIEWPORT = { width: 390, height: 400 };
const CONTROL = createCameraControl(buildVehicle(), VIEWPORT);
const FINGER = { x: 220, y: 180 };

function findPointUnder({ pose }: CameraControl, screenPoint: ScreenPoint) {
  return Object.values(unprojectPoint(pose, VIEWPORT, screenPoint)).map(Math.round);
}

test('panning keeps the vehicle under the fingers', () => {
  const control = panCamera(CONTROL, { x: 20, y: -10 });
  expect(findPointUnder(control, { x: 240, y: 170 })).toEqual(findPointUnder(CONTROL, FINGER));
});

test('zooming keeps the point between the fingers where it is', () => {
  const control = zoomCamera(CONTROL, 2, FINGER);
  expect(findPointUnder(control, FINGER)).toEqual(findPointUnder(CONTROL, FINGER));
});

test('zooming out stops at twice the fitted distance', () => {
  const { pose } = zoomCamera(CONTROL, 0.01, FINGER);
  expect(pose.distanceMm).toBeCloseTo(2 * CONTROL.pose.distanceMm);
});

test('panning cannot move the vehicle far away', () => {
  const { pose } = panCamera(CONTROL, { x: -1e6, y: 0 });
  expect(pose.target.x).toBeLessThan(CONTROL.bounds.max.x + 3000);
});

test('orbiting stays between the horizon and straight above', () => {
  const elevations = [-1e4, 1e4].map((y) => orbitCamera(CONTROL, { x: 0, y }).pose.elevation);
  expect(elevations).toEqual([0, Math.PI / 2]);
});

test('fitting undoes zoom and pan', () => {
  const moved = panCamera(zoomCamera(CONTROL, 3, FINGER), FINGER);
  expect(frameVehicle(moved, moved.pose, false).pose).toEqual(CONTROL.pose);
});

test('a transition ends on its preset view', () => {
  const control = frameVehicle(CONTROL, getPresetAngles('door', VIEWPORT), true);
  expect(findPresetView(advanceTransition(control, 1000))).toBe('door');
});

test('a gesture interrupts a transition', () => {
  const control = frameVehicle(CONTROL, getPresetAngles('door', VIEWPORT), true);
  expect(isInTransition(orbitCamera(control, FINGER))).toBe(false);
});

test('a preset view is kept when the screen changes shape', () => {
  expect(findPresetView(resizeViewport(CONTROL, { width: 900, height: 300 }))).toBe('perspective');
});
