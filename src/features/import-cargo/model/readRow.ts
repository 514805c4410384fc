import { isBlank, normalizeFigures } from './cellText';
import { isPackageNumberColumn } from './columnMapping';
import { parseCount, parsePackageNumbers, parseWeight } from './measures';
import { readShape } from './readShape';
import {
  checkRange,
  findWeightUnit,
  getFieldText,
  readNumber,
  reportProblem,
  type Correction,
  type ReadingRules,
  type RowContext,
  type RowReading,
  type RowValues,
} from './rowContext';
import type { CargoRow } from './rowKinds';
import { FLAG_BY_WORD, FLAG_PHRASES, NUMBERED_STOP_PATTERN, TICK_MARK_PATTERN } from './vocabulary';
import { getUnitVolume } from '../../../../modules/packing-engine/src/geometry';
import { cargoItemSchema, isUprightByDefault, MAX_STOP_NAME_LENGTH } from '../../../entities/cargo';
import { convertToKg, MM_PER_UNIT } from '../../../shared/units/units';

function readPiecesPerUnit(context: RowContext): number | undefined {
  if (!context.rules.mapping.piecesPerUnit) return 1;
  const field = 'piecesPerUnit';
  const count = readNumber(context, field, parseCount(getFieldText(context, field)));
  return count === undefined ? undefined : checkRange(context, field, 'qty', count);
}

function readQuantity(context: RowContext): number | undefined {
  const column = context.rules.mapping.qty;
  const text = getFieldText(context, 'qty');
  if (!column && text === '') return 1;
  const isNumbered = column && isPackageNumberColumn(column);
  const qty = readNumber(context, 'qty', isNumbered ? parsePackageNumbers(text) : parseCount(text));
  const pieceCount = readPiecesPerUnit(context);
  if (qty === undefined || pieceCount === undefined) return undefined;
  // A part-filled carton takes the space of a full one.
  return checkRange(context, 'qty', 'qty', pieceCount === 1 ? qty : Math.ceil(qty / pieceCount));
}

function readWeight(context: RowContext, qty: number | undefined): number | undefined {
  const { row, rules, reading } = context;
  const measure = parseWeight(getFieldText(context, 'weight'));
  const value = readNumber(context, 'weight', measure);
  const divisor = rules.weightBasis === 'row' ? qty : 1;
  if (value === undefined || divisor === undefined) return undefined;
  const knownUnit = measure?.unit ?? findWeightUnit(row.cells, rules);
  reading.assumesWeightUnit = !knownUnit;
  const unit = knownUnit ?? rules.weight.assumedUnit;
  const weightKg = convertToKg(value / divisor, unit);
  return checkRange(context, 'weight', 'weightKg', weightKg, measure?.unit ? undefined : unit);
}

function readStop(context: RowContext): number | string | undefined {
  const text = getFieldText(context, 'stop');
  if (isBlank(text)) return context.rules.defaultStop ?? reportProblem(context, 'stop', 'missing');
  const numberText = NUMBERED_STOP_PATTERN.exec(text)?.[1] ?? normalizeFigures(text);
  if (/^-?\d+([.,]\d*)?(e\+\d+)?$/.test(numberText)) {
    return checkRange(context, 'stop', 'stop', Number(numberText.replace(',', '.')));
  }
  return text.length <= MAX_STOP_NAME_LENGTH ? text : reportProblem(context, 'stop', 'tooLong');
}

/** Returns undefined when the cell gives no answer. */
function readFlag(context: RowContext, field: 'stackable' | 'noTopLoad' | 'upright') {
  const text = getFieldText(context, field);
  if (isBlank(text)) {
    const samples = context.rules.mapping[field]?.samples;
    const hasTicks = field === 'stackable' && samples?.some((cell) => TICK_MARK_PATTERN.test(cell));
    return hasTicks ? false : undefined;
  }
  const answer = FLAG_BY_WORD.get(text.toLowerCase());
  if (answer) return answer === 'yes';
  if (FLAG_PHRASES[field].test(text)) return true;
  if (field === 'stackable' && FLAG_PHRASES.noTopLoad.test(text)) return false;
  return reportProblem(context, field, 'notFlag');
}

function readMaxStack(context: RowContext): number | null {
  const text = getFieldText(context, 'maxStack');
  if (isBlank(text)) return null;
  const count = readNumber(context, 'maxStack', parseCount(text));
  return count === undefined ? null : (checkRange(context, 'maxStack', 'maxStack', count) ?? null);
}

function readName(context: RowContext): string {
  const name = getFieldText(context, 'name');
  if (
    (name !== '' || context.rules.mapping.name) &&
    !cargoItemSchema.shape.name.safeParse(name).success
  ) {
    reportProblem(context, 'name', name === '' ? 'missing' : 'tooLong');
  }
  return name;
}

/** Converts and validates one row. */
export function readRow(row: CargoRow, rules: ReadingRules, correction?: Correction): RowReading {
  const reading: RowReading = { problems: [], assumesLengthUnit: false, assumesWeightUnit: false };
  if (row.defect && !correction?.isConfirmed)
    return { ...reading, problems: [{ code: row.defect }] };

  const context = { row, rules, correction, reading };
  const name = readName(context);
  const shape = readShape(context);
  const qty = readQuantity(context);
  const weightKg = readWeight(context, qty);
  reading.stop = readStop(context);
  const isStackable = readFlag(context, 'stackable');
  const noTopLoad = readFlag(context, 'noTopLoad') === true || isStackable === false;
  const maxStack = readMaxStack(context);
  const isUpright = readFlag(context, 'upright');
  if (shape && qty && weightKg && reading.problems.length === 0) {
    const uprightOnly =
      correction?.uprightOnly ?? isUpright ?? isUprightByDefault({ ...shape, weightKg });
    reading.values = { name, ...shape, weightKg, qty, uprightOnly, noTopLoad, maxStack };
  }
  return reading;
}

/** In kilograms per cubic meter. */
export function computeDensity(values: RowValues): number {
  return (values.weightKg * MM_PER_UNIT.m ** 3) / getUnitVolume(values);
}
