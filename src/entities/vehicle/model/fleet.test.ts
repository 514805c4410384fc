import { createFleet, getAllowedVehicles } from './fleet';
import { createCatalogVehicles } from './marketCatalog';
import { DEFAULT_VEHICLE_CHOICE } from './vehicleSchema';
import { buildOwnCopy, buildVehicle } from '../../../../test/builders';
import { createTranslator } from '../../../shared/i18n/translator';

const { t } = createTranslator('en');
const catalog = createCatalogVehicles('DE', t);
const [marketVan] = catalog;

function listAllowedIds(storedVehicles, choice = {}, catalogVehicles = catalog) {
  const fleet = createFleet(storedVehicles, catalogVehicles);
  return getAllowedVehicles(fleet, { ...DEFAULT_VEHICLE_CHOICE, ...choice }).map(({ id }) => id);
}

test('an edited market vehicle replaces its catalog entry', () => {
  const editedVan = { ...marketVan, costPerTrip: 175 };
  expect(createFleet([editedVan], catalog)).toEqual({
    ownVehicles: [],
    marketVehicles: [editedVan, ...catalog.slice(1)],
  });
});

test('an edited market vehicle is named in the current language', () => {
  const germanCatalog = createCatalogVehicles('DE', createTranslator('de').t);
  expect(createFleet([marketVan], germanCatalog).marketVehicles[0].name).toBe('3,5-t-Koffer');
});

test("Recommend starts with the enclosed trucks of the device's region", () => {
  expect(listAllowedIds([], {}, createCatalogVehicles('CA', t))).toEqual([
    'box-truck-26-ft',
    'dry-van-53-ft',
  ]);
});

test('Recommend for trucks leaves out an own container', () => {
  const container = buildOwnCopy('container-20-ft');
  expect(listAllowedIds([container])).not.toContain(container.id);
});

test('Recommend for containers leaves out every truck', () => {
  expect(listAllowedIds([buildVehicle()], { category: 'containers' })).toEqual([
    'container-20-ft',
    'container-40-ft',
    'high-cube-40-ft',
    'high-cube-45-ft',
  ]);
});

test('Recommend leaves out a market vehicle that is switched off', () => {
  expect(listAllowedIds([{ ...marketVan, isRecommendable: false }])).not.toContain(marketVan.id);
});

test('Recommend leaves out a vehicle of which none is available', () => {
  expect(listAllowedIds([buildVehicle({ id: 'own', available: 0 })])).not.toContain('own');
});

test('a selection allows each vehicle in its chosen count', () => {
  const choice = {
    ...DEFAULT_VEHICLE_CHOICE,
    mode: 'selected',
    countsByVehicleId: { [marketVan.id]: 2 },
  };
  expect(getAllowedVehicles(createFleet([], catalog), choice)).toEqual([
    { ...marketVan, available: 2 },
  ]);
});

test('a selection ignores the count of a deleted vehicle', () => {
  expect(listAllowedIds([], { mode: 'selected', countsByVehicleId: { deleted: 1 } })).toEqual([]);
});
