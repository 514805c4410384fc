import { pickUnit } from './picking';
import { buildCargoItem, buildCylinderDraft } from '../../../../test/builders';
import { createPlacedUnit } from '../../../entities/plan';

const BOX = buildCargoItem();
const DRUM = buildCargoItem(buildCylinderDraft({ diameterMm: 600, heightMm: 900 }));

function buildUnit(item = BOX, xMm = 0) {
  const order = { seq: 1, stepIndex: 0, layerIndex: 0, loadAboveKg: 0 };
  return createPlacedUnit(
    { ...order, itemId: item.id, xMm, yMm: 0, zMm: 0, rotation: 'LWH' },
    item,
    '#000000',
  );
}

const FROM_DOOR = { origin: { x: 9000, y: 200, z: 200 }, direction: { x: -1, y: 0, z: 0 } };
const ROW = [buildUnit(BOX, 0), buildUnit(BOX, 2000), buildUnit(BOX, 1000)];

function pickFromAbove(xMm: number, yMm: number) {
  const ray = { origin: { x: xMm, y: yMm, z: 5000 }, direction: { x: 0.001, y: 0, z: -1 } };
  return pickUnit([buildUnit(DRUM)], { start: 0, end: 1 }, ray);
}

test('the nearest unit along the ray is picked', () => {
  expect(pickUnit(ROW, { start: 0, end: 3 }, FROM_DOOR)).toBe(1);
});

test('a unit outside the range is not picked', () => {
  expect(pickUnit(ROW, { start: 0, end: 1 }, FROM_DOOR)).toBe(0);
});

test('a unit behind the camera is not picked', () => {
  const ray = { ...FROM_DOOR, direction: { x: 1, y: 0, z: 0 } };
  expect(pickUnit(ROW, { start: 0, end: 3 }, ray)).toBeNull();
});

test('a cylinder is picked on its round end', () => {
  expect(pickFromAbove(300, 300)).toBe(0);
});

test('a cylinder is not picked in the corner of its bounds', () => {
  expect(pickFromAbove(30, 30)).toBeNull();
});
