import { getLoads } from './loads';
import { describeWarning } from './planLabels';
import { findPeakAxleLeg, getPlanWarnings } from './warnings';
import { buildCargoItem, buildCylinderDraft, buildVehicle } from '../../../../test/builders';
import { buildPlanDocument } from '../../../../test/buildPlanDocument';
import { createTranslator } from '../../../shared/i18n/translator';
import { createFormatter } from '../../../shared/units/formatter';

const context = {
  t: createTranslator('en').t,
  formatter: createFormatter({ locale: 'en', lengthUnit: 'mm', weightUnit: 'kg' }),
};

const vehicle = buildVehicle({
  innerWMm: 2000,
  axles: [
    { posMm: 0, maxKg: 5000, emptyKg: 2000 },
    { posMm: 4000, maxKg: 20_000, emptyKg: 2000 },
  ],
});

/** As wide as the vehicle, so that it is centered at y = 0. */
function buildSlab(overrides = {}) {
  return buildCargoItem({ lengthMm: 1000, widthMm: 2000, bulgeMm: 0, qty: 1, ...overrides });
}

function listMessages(figures: Parameters<typeof buildPlanDocument>[0]) {
  const document = buildPlanDocument(figures);
  return getPlanWarnings(document).map((warning) =>
    describeWarning(warning, document, context).replaceAll('\u00A0', ' '),
  );
}

/** Stop 1 rides behind the rear axle, where it lifts 500 kg off the front axle. */
function buildLeveredRoute(frontWeightKg: number) {
  const items = [
    buildSlab({ id: 'front', stop: 2, lengthMm: 4000, weightKg: frontWeightKg }),
    buildSlab({ id: 'rear', stop: 1, lengthMm: 2000, weightKg: 2000 }),
  ];
  const placements = [{ itemId: 'front' }, { itemId: 'rear', xMm: 4000 }];
  return { items, loads: [{ vehicle, placements }] };
}

test('a centered load against the front wall has no warning', () => {
  expect(listMessages({ items: [buildSlab()], loads: [{ vehicle, placements: [{}] }] })).toEqual(
    [],
  );
});

test('an overload that appears after a stop names the axle, the leg and the kilograms', () => {
  expect(listMessages(buildLeveredRoute(6600))).toEqual([
    'Front axle is 300 kg over its limit after stop 1 (5,300 kg of 5,000 kg).',
  ]);
});

test('an axle near its limit is named once, on its worst leg', () => {
  expect(listMessages(buildLeveredRoute(5600))).toEqual([
    'Front axle reaches 96% after stop 1 (4,800 kg of 5,000 kg).',
  ]);
});

test('the peak axle load of a route without warnings is found on a later leg', () => {
  const [load] = getLoads(buildPlanDocument(buildLeveredRoute(2000)));
  expect(findPeakAxleLeg(load)).toMatchObject({ axleIndex: 0, leg: { afterStop: 1 } });
});

test('cargo above the payload names the excess', () => {
  const loads = [{ vehicle: { ...vehicle, payloadKg: 1000 }, placements: [{}] }];
  expect(listMessages({ items: [buildSlab({ weightKg: 1250 })], loads })).toEqual([
    'The cargo is 250 kg over the payload.',
  ]);
});

test('a load along the left wall is off center to the left', () => {
  const items = [buildSlab({ widthMm: 1000 })];
  expect(listMessages({ items, loads: [{ vehicle, placements: [{}] }] })).toEqual([
    'The load is 25% off center to the left at departure.',
  ]);
});

test.each([
  [[150], []],
  [[500], ['The load starts 0.5 m from the front wall. Brace the gap.']],
  [[0, 1150], []],
  [[0, 1400], ['There is a gap of 0.4 m at 1 m from the front. Brace it.']],
])('units at x=%j have the gap warnings %j', (positionsMm, expectedMessages) => {
  const placements = positionsMm.map((xMm) => ({ xMm }));
  const items = [buildSlab({ qty: placements.length })];
  expect(listMessages({ items, loads: [{ vehicle, placements }] })).toEqual(expectedMessages);
});

test('a lying cylinder needs chocks', () => {
  const items = [buildCargoItem(buildCylinderDraft({ heightMm: 2000, qty: 1 }))];
  const loads = [{ vehicle, placements: [{ rotation: 'LHW' as const }] }];
  expect(listMessages({ items, loads })).toEqual(['Lying cylinders need chocks.']);
});

test('a stop on two vehicles is split', () => {
  const items = [buildSlab({ id: 'a', stop: 2, qty: 2 }), buildSlab({ id: 'b', stop: 1 })];
  const loads = [
    { vehicle, placements: [{ itemId: 'a' }] },
    { vehicle, placements: [{ itemId: 'a' }, { itemId: 'b', xMm: 1000 }] },
  ];
  expect(listMessages({ items, loads, stopNames: { 2: 'Depot' } })).toEqual([
    'Depot is split over vehicles 1, 2.',
  ]);
});

test('the only stop of a plan is not called split', () => {
  const load = { vehicle, placements: [{}] };
  expect(listMessages({ items: [buildSlab({ qty: 2 })], loads: [load, load] })).toEqual([]);
});

test('a short stop comes before a gap, which is less severe', () => {
  const messages = listMessages({
    items: [buildSlab({ qty: 4 })],
    loads: [{ vehicle, placements: [{ xMm: 500 }] }],
    unplacedItems: [{ itemId: 'item-1', qty: 3, reason: 'no-space' }],
  });
  expect(messages).toEqual(['Stop 1 is 3 units short.', expect.stringContaining('gap')]);
});
