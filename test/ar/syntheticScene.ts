// A depth sensor's view of a box on the floor, for tests and for the browser's AR stand-in.
import { MathUtils, Matrix4, PerspectiveCamera, Vector3 } from 'three';

import type { ArFrame } from '../../modules/ar-measure/src/types';
import {
  FACE_CORNER_INDEXES,
  getBoxCorners,
  type Box,
} from '../../src/features/measure-box/model/box';
import { sumBy } from '../../src/shared/collections/collections';

/** The standard deviation along each axis, in meters. */
const NOISE = 0.005;
const OUTLIER_RATIO = 0.05;
/** Floor points and outliers reach this far beyond the box, in meters. */
const SCENE_MARGIN = 0.6;
const VERTICAL_FIELD_OF_VIEW_DEGREES = 60;

/** Returns a number from 0 to 1. */
type Random = () => number;

export function createRandom(seed: number): Random {
  MathUtils.seededRandom(seed);
  return () => MathUtils.seededRandom();
}

export function createViewProjectionMatrix(position: Vector3, target: Vector3, aspect = 1) {
  const camera = new PerspectiveCamera(VERTICAL_FIELD_OF_VIEW_DEGREES, aspect, 0.05, 50);
  camera.position.copy(position);
  camera.lookAt(target);
  camera.updateMatrixWorld();
  return new Matrix4().multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse)
    .elements;
}

export function listVisibleFaces(box: Box, cameraPosition: Vector3) {
  const boxCorners = getBoxCorners(box);
  return FACE_CORNER_INDEXES.map((indexes) => {
    const corners = indexes.map((index) => boxCorners[index]);
    const sides = [corners[1], corners[3]].map((corner) => corner.clone().sub(corners[0]));
    const areaVector = sides[0].clone().cross(sides[1]);
    return { corners, sides, area: areaVector.length(), normal: areaVector.normalize() };
  }).filter(({ corners, normal }) => normal.dot(cameraPosition.clone().sub(corners[0])) > 0);
}

function addNoise(coordinate: number, random: Random): number {
  const normalValue = Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  return coordinate + NOISE * normalValue;
}

function createPoints(count: number, createPoint: () => Vector3): Vector3[] {
  return Array.from({ length: Math.round(count) }, createPoint);
}

/** `pointCount` points on the visible faces, as many on the floor, and outliers in the air. */
export function samplePointCoordinates(
  box: Box,
  cameraPosition: Vector3,
  pointCount: number,
  random: Random,
): number[] {
  const faces = listVisibleFaces(box, cameraPosition);
  const totalArea = sumBy(faces, ({ area }) => area);
  const facePoints = faces.flatMap(({ corners, sides, area }) =>
    createPoints((pointCount * area) / totalArea, () =>
      corners[0].clone().addScaledVector(sides[0], random()).addScaledVector(sides[1], random()),
    ),
  );
  const sceneSize = box.length + 2 * SCENE_MARGIN;
  const createScenePoint = (y: number) =>
    new Vector3((random() - 0.5) * sceneSize, y, (random() - 0.5) * sceneSize).add(
      box.bottomCenter,
    );
  const floorPoints = createPoints(pointCount, () => createScenePoint(0));
  const outliers = createPoints(2 * pointCount * OUTLIER_RATIO, () =>
    createScenePoint(random() * (box.height + SCENE_MARGIN)),
  );
  return [...facePoints, ...floorPoints, ...outliers]
    .flatMap((point) => point.toArray())
    .map((coordinate) => addNoise(coordinate, random));
}

/** The frame of a camera that looks at `target`. */
export function createTrackedFrame(
  cameraPosition: Vector3,
  target: Vector3,
  content: Pick<ArFrame, 'floorY' | 'pointCoordinates'>,
): ArFrame {
  const viewProjectionMatrix = createViewProjectionMatrix(cameraPosition, target);
  return { trackingState: 'tracking', viewProjectionMatrix, ...content };
}
