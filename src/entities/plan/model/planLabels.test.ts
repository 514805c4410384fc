import { getLoads } from './loads';
import { describeExtent, describeOrientation, describePosition } from './planLabels';
import type { EnginePlacement } from '../../../../modules/packing-engine/src/types';
import { buildCargoItem } from '../../../../test/builders';
import { buildPlanDocument } from '../../../../test/buildPlanDocument';
import { createTranslator } from '../../../shared/i18n/translator';
import { createFormatter } from '../../../shared/units/formatter';

const { t } = createTranslator('en');
const context = {
  t,
  formatter: createFormatter({ locale: 'en', lengthUnit: 'mm', weightUnit: 'kg' }),
};

/** 600 × 400 × 400 mm cartons in a vehicle that is 2,450 mm wide. */
function loadCartons(placements: Partial<EnginePlacement>[]) {
  const items = [buildCargoItem({ bulgeMm: 0, qty: placements.length })];
  return getLoads(buildPlanDocument({ items, loads: [{ placements }] }))[0];
}

test.each([
  [[{}], 'At the front wall · left · layer 1'],
  [[{ xMm: 3100, yMm: 2050, layerIndex: 2 }], '3.1\u00A0m from front · right · layer 3'],
  [[{ yMm: 1025 }], 'At the front wall · center · layer 1'],
  [[{}, { yMm: 2050, layerIndex: 1 }], 'At the front wall · full width · layers 1–2'],
])('the position of %j is "%s"', (placements, expectedText) => {
  const { units, vehicle } = loadCartons(placements);
  expect(describePosition(units, vehicle, context)).toBe(expectedText);
});

test('the extent of scattered units runs from the first to the end of the last', () => {
  const { units, vehicle } = loadCartons([{ xMm: 1000 }, { xMm: 4000 }]);
  expect(describeExtent(units, vehicle, context)).toBe(
    '1\u00A0m to 4.6\u00A0m from front · left · layer 1',
  );
});

test.each([
  ['LWH', 'Upright, lengthwise'],
  ['WLH', 'Upright, crosswise'],
  ['LHW', 'On its side, lengthwise'],
  ['WHL', 'On its end'],
] as const)('rotation %s is "%s"', (rotation, expectedText) => {
  expect(describeOrientation(loadCartons([{ rotation }]).units[0], t)).toBe(expectedText);
});
