import fc from 'fast-check';

import { createCatalogVehicles } from './marketCatalog';
import { MAX_AXLE_COUNT, VEHICLE_RANGES, vehicleSchema } from './vehicleSchema';
import { parseRequest } from '../../../../modules/packing-engine/src/requestSchema';
import { VEHICLE_KINDS } from '../../../../modules/packing-engine/src/types';
import { buildOwnCopy, buildVehicle } from '../../../../test/builders';
import { createTranslator } from '../../../shared/i18n/translator';

function listIssues(vehicle) {
  const issues = vehicleSchema.safeParse(vehicle).error?.issues ?? [];
  return issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
}

test('accepts every catalog vehicle', () => {
  const catalogVehicles = createCatalogVehicles('DE', createTranslator('en').t);
  expect(catalogVehicles.flatMap(listIssues)).toEqual([]);
});

const stepDeck = buildOwnCopy('step-deck-53-ft');
const trailer = buildOwnCopy('trailer');
const truck = buildVehicle();

test.each([
  ['deckLowerHMm: deck-figure-missing', { ...stepDeck, deckLowerHMm: null }],
  ['deckUpperLMm: upper-deck-too-long', { ...stepDeck, deckUpperLMm: stepDeck.innerLMm }],
  ['deckUpperHMm: upper-deck-too-low', { ...stepDeck, deckUpperHMm: stepDeck.deckLowerHMm }],
  ['deckUpperHMm: upper-deck-too-high', { ...stepDeck, deckUpperHMm: 5000 }],
  ['doorWMm: wider-than-body', { ...truck, doorWMm: truck.innerWMm + 1 }],
  ['doorHMm: higher-than-body', { ...truck, doorHMm: truck.innerHMm + 1 }],
  ['sideHeightLimitMm: higher-than-body', { ...truck, sideHeightLimitMm: truck.innerHMm + 1 }],
  ['frontHeightLimitMm: higher-than-body', { ...truck, frontHeightLimitMm: truck.innerHMm + 1 }],
  [
    'axles.0.emptyKg: empty-load-above-limit',
    { ...truck, axles: [{ posMm: 0, maxKg: 900, emptyKg: 901 }] },
  ],
  ['axles: container-with-axles', { ...truck, kind: 'container' }],
  [
    'axles.0.posMm: axle-behind-body',
    { ...truck, axles: [{ posMm: truck.innerLMm + 1001, maxKg: 900, emptyKg: 0 }] },
  ],
  ['kingpinPosMm: kingpin-without-tractor-axle', { ...trailer, axles: trailer.axles.slice(2) }],
  ['kingpinPosMm: kingpin-without-trailer-axle', { ...trailer, axles: trailer.axles.slice(0, 2) }],
])('reports %s', (expectedIssue, vehicle) => {
  expect(listIssues(vehicle)).toEqual([expectedIssue]);
});

test('reports a kingpin behind the body', () => {
  expect(listIssues({ ...trailer, innerLMm: 1500 })).toContain('kingpinPosMm: kingpin-behind-body');
});

test('accepts a door as large as the body', () => {
  expect(listIssues({ ...truck, doorWMm: truck.innerWMm, doorHMm: truck.innerHMm })).toEqual([]);
});

test('the engine accepts every vehicle that the schema accepts', () => {
  const length = fc.integer(VEHICLE_RANGES.dimensionMm);
  const optionalLength = fc.option(length, { freq: 2 });
  const axle = fc.record({
    posMm: fc.integer(VEHICLE_RANGES.axlePosMm),
    maxKg: fc.integer(VEHICLE_RANGES.axleMaxKg),
    emptyKg: fc.integer(VEHICLE_RANGES.axleEmptyKg),
  });
  const figures = fc.record({
    kind: fc.constantFrom(...VEHICLE_KINDS),
    innerLMm: length,
    innerWMm: length,
    innerHMm: length,
    deckUpperLMm: optionalLength,
    deckUpperHMm: optionalLength,
    deckLowerHMm: optionalLength,
    doorWMm: optionalLength,
    sideHeightLimitMm: optionalLength,
    payloadKg: fc.integer(VEHICLE_RANGES.payloadKg),
    costPerTrip: fc.integer(VEHICLE_RANGES.costPerTrip),
    axles: fc.array(axle, { maxLength: MAX_AXLE_COUNT }),
    kingpinPosMm: fc.option(fc.integer(VEHICLE_RANGES.kingpinPosMm), { freq: 2 }),
  });
  const validVehicle = figures
    .map(buildVehicle)
    .filter((vehicle) => listIssues(vehicle).length === 0);
  fc.assert(
    fc.property(validVehicle, (vehicle) => {
      expect(() =>
        parseRequest({ mode: 'selected', items: [], vehicles: [vehicle] }),
      ).not.toThrow();
    }),
    { seed: 1, numRuns: 200 },
  );
});
