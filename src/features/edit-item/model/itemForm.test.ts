import { createNewItemValues, itemFormSchema } from './itemForm';
import { buildCylinderDraft } from '../../../../test/builders';

const DEFAULTS = { stop: 1, bulgeMm: 5 };

function enterItem(overrides) {
  const figures = { name: 'Cartons', lengthMm: 600, widthMm: 400, heightMm: 400, weightKg: 14 };
  return itemFormSchema.parse({ ...createNewItemValues(DEFAULTS, {}), ...figures, ...overrides });
}

test('a heavy item is upright-only by default', () => {
  expect(enterItem({ weightKg: 50 }).uprightOnly).toBe(true);
});

test("the user's choice overrides the upright-only default", () => {
  expect(enterItem({ weightKg: 50, uprightOnly: false }).uprightOnly).toBe(false);
});

test("a cylinder's diameter is its length and width", () => {
  const item = enterItem({ shape: 'cylinder', lengthMm: 585, widthMm: null });
  expect(item).toMatchObject({ lengthMm: 585, widthMm: 585, diameterMm: 585 });
});

test('a cylinder changed into a box has no diameter', () => {
  expect(itemFormSchema.parse({ ...buildCylinderDraft(), shape: 'box' }).diameterMm).toBeNull();
});

test('a measured size prefills a new item', () => {
  const values = createNewItemValues(DEFAULTS, {
    lengthMm: '604',
    widthMm: '398',
    heightMm: '410',
  });
  expect(values).toMatchObject({ lengthMm: 604, widthMm: 398, heightMm: 410, source: 'ar' });
});

test('an invalid measured size is ignored', () => {
  const values = createNewItemValues(DEFAULTS, {
    lengthMm: 'abc',
    widthMm: '398',
    heightMm: '410',
  });
  expect(values).toMatchObject({ lengthMm: null, widthMm: null, source: 'manual' });
});

test('an invalid bulge tolerance does not block saving a cylinder, which hides that field', () => {
  expect(enterItem({ shape: 'cylinder', bulgeMm: NaN }).bulgeMm).toBe(0);
});
