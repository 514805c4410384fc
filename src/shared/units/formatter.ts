import { KG_PER_UNIT, MM_PER_UNIT, type LengthUnit, type WeightUnit } from './units';

export type FormatSettings = { locale: string; lengthUnit: LengthUnit; weightUnit: WeightUnit };

/** Enough digits to tell neighboring whole millimeters apart. */
export const LENGTH_FRACTION_DIGITS: Record<LengthUnit, number> = { mm: 0, cm: 1, in: 2 };

const NO_BREAK_SPACE = '\u00A0';

function getWeightFractionDigits(weight: number): number {
  if (Math.abs(weight) >= 100) return 0;
  return Math.abs(weight) >= 10 ? 1 : 2;
}

/** Formats stored values (millimeters, kilograms) in the user's locale and units. */
export function createFormatter({ locale, lengthUnit, weightUnit }: FormatSettings) {
  // Constructing an Intl.NumberFormat takes milliseconds on Hermes.
  const numberFormats = new Map<string, Intl.NumberFormat>();
  function getNumberFormat(cacheKey: string, options: Intl.NumberFormatOptions) {
    const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
    numberFormats.set(cacheKey, numberFormat);
    return numberFormat;
  }

  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium' });
  const distanceUnit = lengthUnit === 'in' ? 'ft' : 'm';
  const volumeUnit = `${distanceUnit}³`;

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return getNumberFormat(`number-${maximumFractionDigits}`, { maximumFractionDigits }).format(
      value,
    );
  }

  const appendUnit = (text: string, unit: string) => `${text}${NO_BREAK_SPACE}${unit}`;

  const formatLengthValue = (lengthMm: number) =>
    formatNumber(lengthMm / MM_PER_UNIT[lengthUnit], LENGTH_FRACTION_DIGITS[lengthUnit]);

  function formatWeightValue(weightKg: number): string {
    const weight = weightKg / KG_PER_UNIT[weightUnit];
    return formatNumber(weight, getWeightFractionDigits(weight));
  }

  function formatVolumeValue(volumeMm3: number): string {
    const volume = volumeMm3 / MM_PER_UNIT[distanceUnit] ** 3;
    return formatNumber(volume, volume < 1 ? 3 : 1);
  }

  return {
    locale,
    lengthUnit,
    weightUnit,
    volumeUnit,
    decimalSeparator: formatNumber(0.5, 1).charAt(1),
    formatNumber,
    formatLengthValue,
    formatWeightValue,
    formatVolumeValue,
    /** "60 cm" */
    formatLength: (lengthMm: number) => appendUnit(formatLengthValue(lengthMm), lengthUnit),
    /** "60 × 40 × 40 cm" */
    formatDimensions: (...lengthsMm: number[]) =>
      appendUnit(lengthsMm.map(formatLengthValue).join(' × '), lengthUnit),
    /** A position along a vehicle: "3.15 m" or "10.3 ft". */
    formatDistance: (distanceMm: number) =>
      appendUnit(
        formatNumber(distanceMm / MM_PER_UNIT[distanceUnit], distanceUnit === 'm' ? 2 : 1),
        distanceUnit,
      ),
    formatWeight: (weightKg: number) => appendUnit(formatWeightValue(weightKg), weightUnit),
    formatVolume: (volumeMm3: number) => appendUnit(formatVolumeValue(volumeMm3), volumeUnit),
    formatPercent: (ratio: number, maximumFractionDigits = 0) =>
      getNumberFormat(`percent-${maximumFractionDigits}`, {
        style: 'percent',
        maximumFractionDigits,
      }).format(ratio),
    /** Whole amounts have no decimals. */
    formatMoney(amount: number, currency: string) {
      const digitCount = Number.isInteger(amount) ? 0 : 2;
      return getNumberFormat(`${currency}-${digitCount}`, {
        style: 'currency',
        currency,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }).format(amount);
    },
    formatDate: (isoDateTime: string) => dateFormat.format(new Date(isoDateTime)),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
