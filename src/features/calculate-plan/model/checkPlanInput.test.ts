import { checkPlanInput } from './checkPlanInput';
import { buildCargoItem, buildVehicle } from '../../../../test/builders';
import { buildPlanInput } from '../../../../test/buildPlanInput';

const beam = buildCargoItem({ id: 'beam', lengthMm: 9000 });

test.each([
  ['an empty folder', { items: [] }, 'no-cargo'],
  ['5,000 units', { items: [buildCargoItem({ qty: 5000 })] }, null],
  ['5,001 units', { items: [buildCargoItem({ qty: 5001 })] }, 'too-many-units'],
  ['no allowed vehicle', { allowedVehicles: [] }, 'no-vehicles'],
  ['only oversize items', { items: [beam] }, 'nothing-fits'],
  ['one oversize item among others', { items: [beam, buildCargoItem()] }, null],
])('the blocker for %s', (_description, overrides, expectedBlocker) => {
  expect(checkPlanInput(buildPlanInput(overrides)).blocker).toBe(expectedBlocker);
});

test('lists each unfit item with its reason', () => {
  const press = buildCargoItem({ id: 'press', weightKg: 12_000 });
  expect(
    checkPlanInput(buildPlanInput({ items: [beam, buildCargoItem(), press] })).unfitItems,
  ).toEqual([
    { item: beam, reason: 'too-large' },
    { item: press, reason: 'too-heavy' },
  ]);
});

test('an item is fit when one of the vehicles takes it', () => {
  const allowedVehicles = [buildVehicle(), buildVehicle({ id: 'long', innerLMm: 13_600 })];
  expect(checkPlanInput(buildPlanInput({ items: [beam], allowedVehicles })).unfitItems).toEqual([]);
});
