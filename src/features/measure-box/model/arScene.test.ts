import { Vector3 } from 'three';

import { createSceneReader } from './arScene';
import { getMeasuredSize, rotateAboutVertical } from './box';
import {
  createRandom,
  createTrackedFrame,
  samplePointCoordinates,
} from '../../../../test/ar/syntheticScene';

const FLOOR_Y = -1.3;
const TOLERANCE_MM = 15;
/** Two seconds of points. */
const CLOUD_COUNT = 10;
const POINTS_PER_CLOUD = 500;

function buildBox(overrides = {}) {
  const bottomCenter = new Vector3(0.4, FLOOR_Y, -1.5);
  return { bottomCenter, angle: 0.3, length: 0.6, width: 0.4, height: 0.35, ...overrides };
}

/** The camera stands off one corner at chest height, where it sees two sides. */
function getCameraPosition(box) {
  const offset = new Vector3(box.length / 2 + 0.9, 1.4, box.width / 2 + 0.9);
  return rotateAboutVertical(offset, box.angle).add(box.bottomCenter);
}

function createFrames(box, options = {}) {
  const { seed = 1, pointCount = POINTS_PER_CLOUD, boxes = [box], mapPoints } = options;
  const random = createRandom(seed);
  const position = getCameraPosition(box);
  const target = box.bottomCenter.clone().setY(FLOOR_Y + box.height / 2);
  return Array.from({ length: CLOUD_COUNT }, () => {
    const coordinates = boxes.flatMap((sceneBox) =>
      samplePointCoordinates(sceneBox, position, pointCount, random),
    );
    const pointCoordinates = mapPoints?.(coordinates, random) ?? coordinates;
    return createTrackedFrame(position, target, { floorY: FLOOR_Y, pointCoordinates });
  });
}

function readLastScene(frames) {
  return frames.map(createSceneReader()).at(-1);
}

function getLargestErrorMm(frames, box) {
  const size = getMeasuredSize(readLastScene(frames).detectedBox);
  const expectedSize = getMeasuredSize(box);
  return Math.max(...Object.keys(size).map((key) => Math.abs(size[key] - expectedSize[key])));
}

test.each(Array.from({ length: 20 }, (_value, index) => index + 1))(
  'measures the random box of seed %i within 15 mm from three noisy faces and outliers',
  (seed) => {
    const random = createRandom(seed);
    const [width, length] = [0.15 + random() * 0.85, 0.15 + random() * 1.05].sort((a, b) => a - b);
    const box = buildBox({ length, width, height: 0.1 + random(), angle: random() * 2 * Math.PI });
    expect(getLargestErrorMm(createFrames(box, { seed }), box)).toBeLessThanOrEqual(TOLERANCE_MM);
  },
);

test('measures a pallet whose top is above the camera', () => {
  const box = buildBox({ length: 1.2, width: 0.8, height: 1.7 });
  expect(getLargestErrorMm(createFrames(box), box)).toBeLessThanOrEqual(TOLERANCE_MM);
});

test('measures the box at the crosshair and not its larger neighbor', () => {
  const box = buildBox({ angle: 0 });
  const bottomCenter = box.bottomCenter.clone().add(new Vector3(-0.9, 0, 0));
  const neighbor = buildBox({ bottomCenter, angle: 0, length: 0.8, height: 0.6 });
  const frames = createFrames(box, { boxes: [neighbor, box] });
  expect(getLargestErrorMm(frames, box)).toBeLessThanOrEqual(TOLERANCE_MM);
});

test('one bad cloud does not change the size', () => {
  const box = buildBox();
  const [badFrame] = createFrames(box, { boxes: [buildBox({ height: 0.4 })], pointCount: 2000 });
  expect(getLargestErrorMm([...createFrames(box), badFrame], box)).toBeLessThanOrEqual(
    TOLERANCE_MM,
  );
});

test('follows the crosshair to another box', () => {
  const otherBox = buildBox({ bottomCenter: new Vector3(2, FLOOR_Y, 0), length: 0.9 });
  const frames = [...createFrames(buildBox()), ...createFrames(otherBox)];
  expect(getLargestErrorMm(frames, otherBox)).toBeLessThanOrEqual(TOLERANCE_MM);
});

test('finds no box in sparse points', () => {
  expect(readLastScene(createFrames(buildBox(), { pointCount: 10 })).detectedBox).toBeNull();
});

test('finds no box in a shapeless heap', () => {
  const mapPoints = (coordinates, random) => coordinates.map((value) => value + random() * 0.2);
  expect(readLastScene(createFrames(buildBox(), { mapPoints })).detectedBox).toBeNull();
});

test('forgets the box when tracking is lost', () => {
  const frames = createFrames(buildBox());
  const lostFrame = { ...frames[0], trackingState: 'lost' };
  expect(readLastScene([...frames, lostFrame, frames[0]]).detectedBox).toBeNull();
});

test('waits for the floor', () => {
  const [frame] = createFrames(buildBox());
  expect(readLastScene([{ ...frame, floorY: undefined }]).status).toBe('finding-floor');
});
