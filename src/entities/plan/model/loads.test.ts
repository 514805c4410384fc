import { getLoadOnLeg, getLoads } from './loads';
import { getUnloadingLines } from './stopManifest';
import { computeWeightProfile } from './weightProfile';
import { buildCargoItem, buildVehicle } from '../../../../test/builders';
import { buildPlanDocument } from '../../../../test/buildPlanDocument';

const CUBE = { lengthMm: 1000, widthMm: 1000, heightMm: 1000, bulgeMm: 0 };

/** Stop 7 at the front wall, then two items for stop 2, in a 10 m³ vehicle. */
function buildRouteLoad() {
  const items = [
    buildCargoItem({ ...CUBE, id: 'tiles', stop: 7, qty: 2, weightKg: 500 }),
    buildCargoItem({ ...CUBE, id: 'desks', stop: 2, qty: 2, weightKg: 100 }),
    buildCargoItem({ ...CUBE, id: 'lamps', stop: 2, qty: 1, weightKg: 50 }),
  ];
  const vehicle = buildVehicle({ innerLMm: 5000, innerWMm: 1000, innerHMm: 2000, payloadKg: 2500 });
  const placements = [
    { itemId: 'tiles', xMm: 0, stepIndex: 0 },
    { itemId: 'tiles', xMm: 1000, stepIndex: 0 },
    { itemId: 'desks', xMm: 2000, stepIndex: 1 },
    { itemId: 'lamps', xMm: 3000, stepIndex: 2 },
    { itemId: 'desks', xMm: 4000, stepIndex: 3 },
  ];
  return getLoads(buildPlanDocument({ items, loads: [{ vehicle, placements }] }))[0];
}

test('units of one block form one step', () => {
  expect(buildRouteLoad().steps.map(({ units }) => units.length)).toEqual([2, 1, 1, 1]);
});

test('stops are in delivery order with their weight', () => {
  expect(buildRouteLoad().stops).toMatchObject([
    { stop: 2, weightKg: 250 },
    { stop: 7, weightKg: 1000 },
  ]);
});

test('each leg carries the cargo of the stops still ahead', () => {
  expect(buildRouteLoad().legs).toMatchObject([
    { afterStop: null, nextStop: 2, unitCount: 5, weightKg: 1250 },
    { afterStop: 2, nextStop: 7, unitCount: 2, weightKg: 1000 },
  ]);
});

test('fill is the share of the cargo space and of the payload', () => {
  expect(buildRouteLoad()).toMatchObject({ volumeFill: 0.5, weightFill: 0.5 });
});

test('fill by volume leaves out the bulge tolerance', () => {
  const items = [buildCargoItem({ ...CUBE, bulgeMm: 50, qty: 1 })];
  const [load] = getLoads(buildPlanDocument({ items, loads: [{ placements: [{}] }] }));
  expect(load.volumeMm3).toBe(1e9);
});

test('the load on a later leg has the fill of the remaining cargo', () => {
  const load = buildRouteLoad();
  expect(getLoadOnLeg(load, load.legs[1])).toMatchObject({ volumeFill: 0.2, weightFill: 0.4 });
});

test("the driver's list has one line per item, nearest the door first", () => {
  const lines = getUnloadingLines(buildRouteLoad().stops[0]);
  expect(lines.map(({ item, units }) => [item.id, units.length])).toEqual([
    ['desks', 2],
    ['lamps', 1],
  ]);
});

test("the weight profile splits a unit's weight between the sections that it spans", () => {
  expect(computeWeightProfile(buildRouteLoad().units, 5000, 2)).toEqual([1050, 200]);
});
