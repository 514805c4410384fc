export type DecimalSeparator = '.' | ',';

/** The value of a number's text under each decimal separator; NaN where the text rules one out. */
export type NumberReadings = Record<DecimalSeparator, number>;

const PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^-?(\d+|[1-9]\d{0,2}([, ']\d{3})+|(?=\.\d))(\.\d*)?(e[+-]?\d+)?$/,
  ',': /^-?(\d+|[1-9]\d{0,2}([. ']\d{3})+|(?=,\d))(,\d*)?(e[+-]?\d+)?$/,
};

/** "30 1/2" and "3/4". Other denominators are more likely two figures, as in "80/120". */
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+)\/(2|4|8|16|32)$/;

export function createExactReadings(value: number): NumberReadings {
  return { '.': value, ',': value };
}

/** Returns undefined when `text` is not a number. */
export function parseNumber(text: string): NumberReadings | undefined {
  if (/^\d+$/.test(text)) return createExactReadings(Number(text));
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) {
    const ratio = Number(fraction[2]) / Number(fraction[3]);
    return ratio < 1 ? createExactReadings(Number(fraction[1] ?? 0) + ratio) : undefined;
  }
  const readings = {
    '.': PATTERNS['.'].test(text) ? Number(text.replace(/[, ']/g, '')) : NaN,
    ',': PATTERNS[','].test(text) ? Number(text.replace(/[. ']/g, '').replace(',', '.')) : NaN,
  };
  return Number.isNaN(readings['.']) && Number.isNaN(readings[',']) ? undefined : readings;
}

/** The separator without which the text is no number: a point for "14.5" and for "1,250,000". */
export function getRequiredSeparator(readings: NumberReadings): DecimalSeparator | undefined {
  if (Number.isNaN(readings[','])) return '.';
  return Number.isNaN(readings['.']) ? ',' : undefined;
}

/** Returns undefined for a number such as "1.250" while the file's `separator` is unknown. */
export function resolveNumber(
  readings: NumberReadings,
  separator: DecimalSeparator | undefined,
): number | undefined {
  if (readings['.'] === readings[',']) return readings['.'];
  const effectiveSeparator = getRequiredSeparator(readings) ?? separator;
  return effectiveSeparator && readings[effectiveSeparator];
}
