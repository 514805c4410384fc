import { Ray, Vector3 } from 'three';

import { getBoxCorners, getMeasuredSize } from './box';
import { findCornerBox, findFloorCorner } from './cornerBox';

const FLOOR_Y = -1.3;
const BOX = {
  bottomCenter: new Vector3(0.2, FLOOR_Y, -1.5),
  angle: 0.5,
  length: 0.6,
  width: 0.4,
  height: 0.35,
};
const CORNERS = getBoxCorners(BOX);

const aimAt = (point) => new Ray(new Vector3()).lookAt(point);

test('a floor corner is where the crosshair meets the floor', () => {
  expect(findFloorCorner([], aimAt(CORNERS[0]), FLOOR_Y).distanceTo(CORNERS[0])).toBeCloseTo(0);
});

test('there is no floor corner above the horizon', () => {
  expect(findFloorCorner([], aimAt(new Vector3(0, 1, -1)), FLOOR_Y)).toBeNull();
});

test('a corner cannot be marked twice', () => {
  expect(findFloorCorner([CORNERS[0]], aimAt(CORNERS[0]), FLOOR_Y)).toBeNull();
});

test('the third corner cannot lie in line with the first two', () => {
  const pointInLine = CORNERS[0].clone().lerp(CORNERS[1], 1.5);
  expect(findFloorCorner(CORNERS.slice(0, 2), aimAt(pointInLine), FLOOR_Y)).toBeNull();
});

test.each([[[1, 2, 3]], [[2, 1, 3]], [[3, 1, 2]]])(
  'the floor corners %j and the top give the size',
  (indexes) => {
    const box = findCornerBox(
      indexes.map((index) => CORNERS[index]),
      aimAt(CORNERS[6]),
    );
    expect(getMeasuredSize(box)).toEqual({ lengthMm: 600, widthMm: 400, heightMm: 350 });
  },
);

test('the outline passes through the corner that was not marked', () => {
  const outline = getBoxCorners(findCornerBox(CORNERS.slice(1, 4), aimAt(CORNERS[6])));
  expect(Math.min(...outline.map((corner) => corner.distanceTo(CORNERS[0])))).toBeCloseTo(0);
});

test('there is no top while the crosshair is beside the box', () => {
  expect(findCornerBox(CORNERS.slice(1, 4), aimAt(new Vector3(3, -1, -1)))).toBeNull();
});
