import { computeInputHash, type PlanInput } from './planInput';
import { buildCargoItem, buildFolder, buildVehicle } from '../../../../test/builders';
import { buildPlanInput } from '../../../../test/buildPlanInput';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import type { CargoItem } from '../../../entities/cargo';
import type { Vehicle } from '../../../entities/vehicle';

const { crypto } = createFakeServices();

const computeHash = (overrides: Partial<PlanInput> = {}) =>
  computeInputHash(buildPlanInput(overrides), crypto);

test.each<Partial<CargoItem>>([
  { name: 'Books' },
  { id: 'item-2' },
  { folderId: 'folder-2' },
  { source: 'csv' },
])('the hash ignores the item field %j', async (changes) => {
  expect(await computeHash({ items: [buildCargoItem(changes)] })).toBe(await computeHash());
});

test.each<Partial<CargoItem>>([
  { shape: 'cylinder' },
  { lengthMm: 601 },
  { widthMm: 401 },
  { heightMm: 401 },
  { weightKg: 14.01 },
  { qty: 11 },
  { stop: 2 },
  { uprightOnly: true },
  { noTopLoad: true },
  { maxStack: 2 },
  { bulgeMm: 0 },
])('the hash covers the item field %j', async (changes) => {
  expect(await computeHash({ items: [buildCargoItem(changes)] })).not.toBe(await computeHash());
});

test.each<Partial<Vehicle>>([
  { name: 'Blue truck' },
  { id: 'vehicle-2' },
  { isRecommendable: false },
  { hasEstimatedAxles: true },
  { hasEstimatedCost: true },
])('the hash ignores the vehicle field %j', async (changes) => {
  expect(await computeHash({ allowedVehicles: [buildVehicle(changes)] })).toBe(await computeHash());
});

test.each<Partial<Vehicle>>([
  { available: 2 },
  { innerLMm: 7300 },
  { payloadKg: 9000 },
  { costPerTrip: 421 },
  { doorHMm: 2300 },
  { axles: [] },
])('the hash covers the selected vehicle field %j', async (changes) => {
  const changedHash = await computeHash({ allowedVehicles: [buildVehicle(changes)] });
  expect(changedHash).not.toBe(await computeHash());
});

test('the hash ignores the folder and its stop names', async () => {
  const folder = buildFolder({ id: 'folder-2', name: 'Copy', stopNames: { 1: 'Depot' } });
  expect(await computeHash({ folder })).toBe(await computeHash());
});

test('the hash ignores the order of items', async () => {
  const items = [buildCargoItem(), buildCargoItem({ id: 'item-2', noTopLoad: true })];
  expect(await computeHash({ items: [...items].reverse() })).toBe(await computeHash({ items }));
});

test('the hash ignores the order of vehicles', async () => {
  const vehicles = [buildVehicle(), buildVehicle({ id: 'vehicle-2', innerLMm: 6000 })];
  const reversedHash = await computeHash({ allowedVehicles: [...vehicles].reverse() });
  expect(reversedHash).toBe(await computeHash({ allowedVehicles: vehicles }));
});

test('the hash of selected vehicles ignores the category', async () => {
  expect(await computeHash({ category: 'containers' })).toBe(await computeHash());
});

test('the hash of a recommendation covers the category', async () => {
  const containersHash = await computeHash({ mode: 'recommend', category: 'containers' });
  expect(containersHash).not.toBe(await computeHash({ mode: 'recommend' }));
});

test('the hash of a recommendation ignores the fleet', async () => {
  const allowedVehicles = [buildVehicle({ innerLMm: 6000 })];
  const changedHash = await computeHash({ mode: 'recommend', allowedVehicles });
  expect(changedHash).toBe(await computeHash({ mode: 'recommend' }));
});

test('the hashed JSON keeps the form that stored hashes were computed from', async () => {
  const expectedJson =
    '{"category":"trucks","items":[{"bulgeMm":5,"heightMm":400,"lengthMm":600,"maxStack":null,' +
    '"noTopLoad":false,"qty":10,"rotations":["LWH","WLH","LHW","HLW","WHL","HWL"],"shape":"box",' +
    '"stop":1,"weightKg":14,"widthMm":400}],"mode":"recommend"}';
  expect(await computeHash({ mode: 'recommend' })).toBe(await crypto.computeSha256(expectedJson));
});
