import { createFormatter } from './formatter';

const german = createFormatter({ locale: 'de-DE', lengthUnit: 'cm', weightUnit: 'kg' });
const american = createFormatter({ locale: 'en-US', lengthUnit: 'in', weightUnit: 'lb' });

test('formats dimensions in the chosen unit and locale', () => {
  expect(german.formatDimensions(585, 400, 12000)).toBe('58,5 × 40 × 1.200\u00A0cm');
});

test('converts weights to pounds', () => {
  expect(american.formatWeight(1000)).toBe('2,205\u00A0lb');
});

test('keeps the decimals of a light weight', () => {
  expect(german.formatWeight(0.25)).toBe('0,25\u00A0kg');
});

test('shows volumes in cubic feet beside inches', () => {
  expect(american.formatVolume(1e9)).toBe('35.3\u00A0ft³');
});

test('shows cents only where an amount has them', () => {
  expect([420, 420.5].map((amount) => american.formatMoney(amount, 'USD'))).toEqual([
    '$420',
    '$420.50',
  ]);
});
