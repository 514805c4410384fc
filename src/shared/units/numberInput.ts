import { LENGTH_FRACTION_DIGITS, type Formatter } from './formatter';
import { convertToKg, convertToMm, KG_PER_UNIT, MM_PER_UNIT } from './units';

export type Quantity = 'length' | 'weight' | 'count' | 'money';

/** How a number field shows a stored value and stores a typed one. */
type InputScale = {
  unit: string | undefined;
  fractionDigits: number;
  storedPerUnit: number;
  convertToStored: (value: number) => number;
};

export function getInputScale(
  quantity: Quantity,
  { lengthUnit, weightUnit }: Formatter,
): InputScale {
  const scales: Record<Quantity, InputScale> = {
    length: {
      unit: lengthUnit,
      fractionDigits: LENGTH_FRACTION_DIGITS[lengthUnit],
      storedPerUnit: MM_PER_UNIT[lengthUnit],
      convertToStored: (value) => convertToMm(value, lengthUnit),
    },
    weight: {
      unit: weightUnit,
      fractionDigits: 2,
      storedPerUnit: KG_PER_UNIT[weightUnit],
      convertToStored: (value) => convertToKg(value, weightUnit),
    },
    count: { unit: undefined, fractionDigits: 0, storedPerUnit: 1, convertToStored: Number },
    money: {
      unit: undefined,
      fractionDigits: 2,
      storedPerUnit: 1,
      convertToStored: (value) => Math.round(value * 100) / 100,
    },
  };
  return scales[quantity];
}

/** True for "1,250" where the comma groups thousands: it could mean 1250 or 1.25. */
export function isAmbiguousNumberInput(text: string, decimalSeparator: string): boolean {
  return /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(text.trim()) && !text.includes(decimalSeparator);
}

/** Reads a decimal comma or point. Returns null for empty text and NaN for any other non-number. */
export function parseNumberInput(text: string, decimalSeparator: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  const isDecimal = /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText);
  if (!isDecimal || isAmbiguousNumberInput(trimmedText, decimalSeparator)) return NaN;
  return Number(trimmedText.replace(',', '.'));
}

export function formatNumberInput(
  storedValue: number | null,
  scale: InputScale,
  decimalSeparator: string,
): string {
  if (storedValue === null || Number.isNaN(storedValue)) return '';
  const value = Number((storedValue / scale.storedPerUnit).toFixed(scale.fractionDigits));
  return String(value).replace('.', decimalSeparator);
}
