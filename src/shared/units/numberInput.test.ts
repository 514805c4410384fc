import { createFormatter } from './formatter';
import { formatNumberInput, getInputScale, parseNumberInput } from './numberInput';

test.each(['12.5', '12,5', ' 12.5 '])('reads "%s" with either decimal separator', (text) => {
  expect(parseNumberInput(text, '.')).toBe(12.5);
});

test('reads empty text as no value', () => {
  expect(parseNumberInput(' ', '.')).toBeNull();
});

test.each(['abc', '1.2.3', '1e3', '-'])('rejects "%s"', (text) => {
  expect(parseNumberInput(text, '.')).toBeNaN();
});

test.each([
  ['1,250', '.'],
  ['1.250', ','],
])('rejects "%s", which could be a grouped integer where decimals use "%s"', (text, separator) => {
  expect(parseNumberInput(text, separator)).toBeNaN();
});

test("reads three decimals after the locale's own separator", () => {
  expect(parseNumberInput('1,250', ',')).toBe(1.25);
});

test('a length shown in inches converts back to the same millimeters', () => {
  const formatter = createFormatter({ locale: 'en-US', lengthUnit: 'in', weightUnit: 'lb' });
  const scale = getInputScale('length', formatter);
  const lengthsMm = Array.from({ length: 20_000 }, (_, index) => index + 1);
  const convertedMm = lengthsMm.map((lengthMm) =>
    scale.convertToStored(parseNumberInput(formatNumberInput(lengthMm, scale, '.'), '.')),
  );
  expect(convertedMm).toEqual(lengthsMm);
});
