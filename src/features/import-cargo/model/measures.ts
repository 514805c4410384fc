// Parsers for the figures in one cell. Each returns undefined unless it understands the whole cell.
import { normalizeFigures, normalizeWords } from './cellText';
import { hasTerm, PACKAGE_TERMS, PIECE_TERMS, type Axis } from './headerLabel';
import { createExactReadings, parseNumber, type NumberReadings } from './numbers';
import {
  AXIS_BY_ABBREVIATION,
  LENGTH_UNIT_BY_WORD,
  TERM_BY_WORD,
  WEIGHT_UNIT_BY_WORD,
  type SourceLengthUnit,
  type SourceWeightUnit,
} from './vocabulary';

export const INCHES_PER_FOOT = 12;

/** A number with the unit that its cell names, if any. */
export type Measure<Unit = never> = { readings: NumberReadings; unit?: Unit };

/** `axis` is set when the cell names it, as in "H 88" or "Ø58". */
export type Side = Measure<SourceLengthUnit> & { axis?: Axis };

const NUMBER_AND_WORD_PATTERN = /^(.*\d) ?\(?([a-zäöü]+|["'])?\.?\)?$/;
const FEET_AND_INCHES_PATTERN =
  /^(\d+) ?(?:'|ft\.?|feet)[ -]*(\d[\d./ ]*?) ?(?:"|in\.?|inch(?:es)?)$/;
const AXIS_PREFIX_PATTERN = /^(ø|dia|[lwbhdt])[.:=]? ?(?=\d)/;
const AXIS_SUFFIX_PATTERN = /^(.*[\d\s"'m])\(?(ø|dia|[lwbhd])\.?\)?( ?[a-z]{2,})?$/;

function parseMeasure<Unit>(
  text: string,
  getUnit: (word: string) => Unit | undefined,
): Measure<Unit> | undefined {
  if (/^\d+$/.test(text)) return { readings: createExactReadings(Number(text)) };
  const [, numberText = '', word] = NUMBER_AND_WORD_PATTERN.exec(text) ?? [];
  const readings = parseNumber(numberText);
  const unit = word === undefined ? undefined : getUnit(word);
  return readings && (word === undefined || unit !== undefined) ? { readings, unit } : undefined;
}

function parseLength(text: string): Measure<SourceLengthUnit> | undefined {
  const measure = parseMeasure(text, (word) => LENGTH_UNIT_BY_WORD.get(word));
  if (measure) return measure;
  const [, feetText, inchText = ''] = FEET_AND_INCHES_PATTERN.exec(text) ?? [];
  const inches = parseNumber(inchText)?.['.'];
  if (inches === undefined || !(inches < INCHES_PER_FOOT)) return undefined;
  return { readings: createExactReadings(Number(feetText) * INCHES_PER_FOOT + inches), unit: 'in' };
}

function parseSide(text: string): Side | undefined {
  const length = parseLength(text);
  if (length) return length;
  const prefix = AXIS_PREFIX_PATTERN.exec(text);
  const suffix = AXIS_SUFFIX_PATTERN.exec(text);
  const [label, lengthText] = prefix
    ? [prefix[1], text.slice(prefix[0].length)]
    : [suffix?.[2], `${suffix?.[1].trim() ?? ''}${suffix?.[3] ?? ''}`];
  const labeledLength = parseLength(lengthText);
  if (label === undefined || !labeledLength) return undefined;
  return { ...labeledLength, axis: AXIS_BY_ABBREVIATION.get(label) ?? 'diameter' };
}

/** One length or several: "60", "4' 6\"", "60 × 40 × 40 cm", "Ø58 x H88". */
export function parseSides(cell: string): Side[] | undefined {
  if (/^\d+$/.test(cell)) return [{ readings: createExactReadings(Number(cell)) }];
  const text = normalizeFigures(cell).trim();
  const separator = /^[^/x*]+\/[^/x*]+\/[^/x*]+$/.test(text) ? '/' : /[x*]| by /;
  const sides = text.split(separator).map((part) => parseSide(part.trim()));
  if (!sides.every((side) => side !== undefined)) return undefined;
  const lastUnit = sides[sides.length - 1].unit;
  return lastUnit ? sides.map((side) => ({ ...side, unit: side.unit ?? lastUnit })) : sides;
}

export function isCombinedSize(cell: string): boolean {
  return (parseSides(cell)?.length ?? 0) > 1;
}

export function parseWeight(cell: string): Measure<SourceWeightUnit> | undefined {
  return parseMeasure(normalizeFigures(cell), (word) => WEIGHT_UNIT_BY_WORD.get(word));
}

function isCountNoun(word: string): boolean {
  const term = TERM_BY_WORD.get(normalizeWords(word));
  const terms = term ? [term] : [];
  return word === 'x' || hasTerm({ terms }, ...PACKAGE_TERMS, ...PIECE_TERMS, 'each');
}

/** "40", "40 ctns", "x40". */
export function parseCount(cell: string): Measure | undefined {
  const text = normalizeFigures(cell).replace(/^x ?/, '');
  const measure = parseMeasure(text, (word) => isCountNoun(word) || undefined);
  return measure && { readings: measure.readings };
}

/** Counts the packages that a cell numbers: 40 for "1-40" or "C1~C40", and 1 for "7". */
export function parsePackageNumbers(cell: string): Measure | undefined {
  const match =
    /^[a-z#. -]*(\d+)(?: ?(?:[-–~]+|to|bis|al?) ?[a-z#]*(\d+))?(?: ?(?:\/|of) ?\d+)?$/.exec(
      normalizeFigures(cell),
    );
  if (!match) return undefined;
  const [, first, last = first] = match;
  return { readings: createExactReadings(Number(last) - Number(first) + 1) };
}

/** A number with any unit or currency around it, from a column that is not imported. */
export function parseLooseNumber(cell: string): Measure | undefined {
  const readings = parseNumber(cell.replace(/^[^\d.,]+|\D+$/g, ''));
  return readings && { readings };
}
