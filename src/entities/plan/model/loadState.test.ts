import { getAxleGroupReadings } from './axleReadings';
import { getLoads } from './loads';
import { buildCargoItem, buildOwnCopy, buildVehicle } from '../../../../test/builders';
import { buildPlanDocument } from '../../../../test/buildPlanDocument';
import { createTranslator } from '../../../shared/i18n/translator';

const TRUCK = buildVehicle({
  innerWMm: 2000,
  axles: [
    { posMm: 0, maxKg: 5000, emptyKg: 2000 },
    { posMm: 4000, maxKg: 10_000, emptyKg: 2000 },
  ],
});

/** One 1 m cube whose center is at (centerXMm, centerYMm). */
function loadCube({ weightKg = 1000, centerXMm = 2000, centerYMm = 1000, vehicle = TRUCK }) {
  const size = { lengthMm: 1000, widthMm: 1000, bulgeMm: 0 };
  const items = [buildCargoItem({ ...size, weightKg, qty: 1 })];
  const placements = [{ xMm: centerXMm - 500, yMm: centerYMm - 500 }];
  return getLoads(buildPlanDocument({ items, loads: [{ vehicle, placements }] }))[0];
}

test('axle loads follow the lever rule on top of the empty weight', () => {
  const { axleLoads } = loadCube({ weightKg: 4000, centerXMm: 1000 }).legs[0];
  expect(axleLoads.map(({ loadKg }) => Math.round(loadKg))).toEqual([5000, 3000]);
});

test('an empty vehicle has its empty axle loads', () => {
  const { axleLoads } = loadCube({}).getState(0);
  expect(axleLoads.map(({ loadKg }) => loadKg)).toEqual([2000, 2000]);
});

test.each([
  [4998, 'ok'],
  [5000, 'near-limit'],
  [6000, 'near-limit'],
  [6002, 'overloaded'],
])('%d kg midway between the axles leaves the front axle %s', (weightKg, expectedLevel) => {
  expect(loadCube({ weightKg }).legs[0].axleLoads[0].level).toBe(expectedLevel);
});

test('cargo behind the rear axle makes the front axle too light', () => {
  const { axleLoads } = loadCube({ weightKg: 2100, centerXMm: 6000 }).legs[0];
  expect(axleLoads[0].level).toBe('too-light');
});

test.each([
  [899, true],
  [900, false],
  [1100, false],
  [1101, true],
])('a center of gravity at y=%d of 2,000 mm is off center: %s', (centerYMm, isOffCenter) => {
  expect(loadCube({ centerYMm }).legs[0].isOffCenterLaterally).toBe(isOffCenter);
});

test.each([
  [7000, false],
  [7100, true],
])('%d kg at the front of a 20 ft container is off center: %s', (weightKg, isOffCenter) => {
  const vehicle = buildOwnCopy('container-20-ft');
  const [leg] = loadCube({ weightKg, centerXMm: 500, vehicle }).legs;
  expect(leg.isOffCenterLengthwise).toBe(isOffCenter);
});

test("a trailer's axle group has one reading with the sum of its limits", () => {
  const { vehicle, legs } = loadCube({ vehicle: buildOwnCopy('trailer') });
  expect(getAxleGroupReadings(vehicle, legs[0], createTranslator('en').t)).toMatchObject([
    { name: 'Front axle', maxKg: 7500 },
    { name: 'Drive axle', maxKg: 11_500 },
    { name: 'Trailer axles', maxKg: 24_000 },
  ]);
});
