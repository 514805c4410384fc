import { cleanCell, isBlank, normalizeFigures } from './cellText';
import {
  BOX_AXES,
  DIMENSION_FIELDS,
  isPackageNumberColumn,
  resolveAxes,
  type ColumnMapping,
  type Field,
  type WeightBasis,
} from './columnMapping';
import { readHeaderLabel, type Axis } from './headerLabel';
import { parseCount, parsePackageNumbers, parseSides, parseWeight, type Measure } from './measures';
import { resolveNumber, type DecimalSeparator } from './numbers';
import { getCell, type CargoRow } from './rowKinds';
import { readUnitCell, type UnitSource } from './sourceUnits';
import {
  FLAG_BY_WORD,
  LENGTH_UNIT_BY_WORD,
  NUMBERED_STOP_PATTERN,
  TICK_MARK_PATTERN,
  WEIGHT_UNIT_BY_WORD,
  type SourceLengthUnit,
  type SourceWeightUnit,
} from './vocabulary';
import {
  cargoItemSchema,
  isUprightByDefault,
  MAX_STOP_NAME_LENGTH,
  type CargoDraft,
} from '../../../entities/cargo';
import { convertToKg, convertToMm } from '../../../shared/units/units';

const { shape: schemas } = cargoItemSchema;

export type Problem =
  | { code: NonNullable<CargoRow['defect']> | 'tooManyStops'; field?: undefined }
  | {
      code:
        'missing' | 'notNumber' | 'notSize' | 'notFlag' | 'ambiguous' | 'outOfRange' | 'tooLong';
      field: Field;
      text: string;
    };

/** What the user changed in a row. `texts` replace its cells. */
export type Correction = { texts: Partial<Record<Field, string>>; uprightOnly?: boolean };

/** `chosenUnit` is the user's answer, and `assumedUnit` applies until there is one. */
export type UnitRule<Unit> = UnitSource<Unit> & { chosenUnit?: Unit; assumedUnit: Unit };

export type ReadingRules = {
  mapping: ColumnMapping;
  length: UnitRule<SourceLengthUnit>;
  weight: UnitRule<SourceWeightUnit>;
  weightBasis: WeightBasis;
  decimalSeparator: DecimalSeparator | undefined;
  /** For rows that name no stop. Without it they are invalid. */
  defaultStop: number | undefined;
};

export type RowValues = Omit<CargoDraft, 'stop' | 'bulgeMm' | 'source'>;

export type RowReading = {
  problems: Problem[];
  /** Set when there are no problems. An empty name means that the table has no name column. */
  values?: RowValues;
  /** A stop number, or a name that is yet to be numbered. */
  stop?: number | string;
  assumesLengthUnit: boolean;
  assumesWeightUnit: boolean;
};

type Context = { row: CargoRow; rules: ReadingRules; correction?: Correction; reading: RowReading };

export function getFieldText(
  { row, rules, correction }: Omit<Context, 'reading'>,
  field: Field,
): string {
  const correctedText = correction?.texts[field];
  if (correctedText !== undefined) return cleanCell(correctedText);
  return getCell(row.cells, rules.mapping[field]);
}

/** The unit of a number in `field` whose cell names none; undefined when it has to be assumed. */
export function findLengthUnit(cells: string[], { mapping, length }: ReadingRules, field: Field) {
  const rowUnit = readUnitCell(cells, length, LENGTH_UNIT_BY_WORD);
  if (length.headerUnit) return length.chosenUnit ?? length.headerUnit;
  return mapping[field]?.lengthUnit ?? rowUnit ?? length.chosenUnit;
}

export function findWeightUnit(cells: string[], { weight }: ReadingRules) {
  if (weight.headerUnit) return weight.chosenUnit ?? weight.headerUnit;
  return readUnitCell(cells, weight, WEIGHT_UNIT_BY_WORD) ?? weight.chosenUnit;
}

function reportProblem(
  context: Context,
  field: Field,
  code: Extract<Problem, { field: Field }>['code'],
): undefined {
  const { problems } = context.reading;
  if (problems.some((problem) => problem.field === field)) return;
  problems.push({ code, field, text: getFieldText(context, field) });
}

function readNumber(context: Context, field: Field, measure: Measure<string> | undefined) {
  if (!measure) {
    return reportProblem(context, field, getFieldText(context, field) ? 'notNumber' : 'missing');
  }
  const value = resolveNumber(measure.readings, context.rules.decimalSeparator);
  return value ?? reportProblem(context, field, 'ambiguous');
}

function checkRange(context: Context, field: Field, key: keyof typeof schemas, value: number) {
  return schemas[key].safeParse(value).success
    ? value
    : reportProblem(context, field, 'outOfRange');
}

/** Reads every filled dimension cell. An axis whose cell is invalid maps to undefined. */
function readAxes(context: Context): Map<Axis, number | undefined> {
  const { row, rules, reading } = context;
  const lengthsMm = new Map<Axis, number | undefined>();
  for (const field of DIMENSION_FIELDS) {
    const text = getFieldText(context, field);
    if (isBlank(text) || (field === 'diameter' && Number(text) === 0)) continue;
    const sides = parseSides(text) ?? [];
    const isSize = field === 'size';
    if (isSize ? sides.length < 2 || sides.length > BOX_AXES.length : sides.length !== 1) {
      reportProblem(context, field, isSize ? 'notSize' : 'notNumber');
      if (!isSize) lengthsMm.set(field, undefined);
      continue;
    }
    const isLabeled = sides.some((side) => side.axis);
    const axes = isSize
      ? resolveAxes(
          sides.map((side, index) => (isLabeled ? side.axis : rules.mapping.size?.axes[index])),
        )
      : [sides[0].axis === 'diameter' ? sides[0].axis : field];
    sides.forEach((side, index) => {
      const axis = axes[index];
      // A separate height column completes "120 × 80", and does not replace a third side.
      if (!axis || lengthsMm.has(axis)) return;
      const value = readNumber(context, field, side);
      const unit = side.unit ?? findLengthUnit(row.cells, rules, field);
      reading.assumesLengthUnit ||= !unit;
      const lengthMm =
        value === undefined ? undefined : convertToMm(value, unit ?? rules.length.assumedUnit);
      lengthsMm.set(
        axis,
        lengthMm === undefined ? undefined : checkRange(context, field, 'lengthMm', lengthMm),
      );
    });
  }
  return lengthsMm;
}

function readShape(context: Context) {
  const lengthsMm = readAxes(context);
  const [lengthMm, widthMm, heightMm] = BOX_AXES.map((axis) => lengthsMm.get(axis));
  const diameterMm = lengthsMm.get('diameter');
  const filledAxes = BOX_AXES.filter((axis) => lengthsMm.has(axis));
  // The one side that differs from the diameter is the cylinder's axis. With more, it is a box.
  const otherAxes = filledAxes.filter((axis) => lengthsMm.get(axis) !== diameterMm);
  if (lengthsMm.has('diameter') && otherAxes.length <= 1) {
    if (filledAxes.length === 0) return reportProblem(context, 'height', 'missing');
    const axisMm = lengthsMm.get(otherAxes[0] ?? filledAxes[0]);
    if (!diameterMm || !axisMm) return undefined;
    const shape = 'cylinder' as const;
    return { shape, lengthMm: diameterMm, widthMm: diameterMm, heightMm: axisMm, diameterMm };
  }
  if (lengthMm && widthMm && heightMm) {
    return { shape: 'box' as const, lengthMm, widthMm, heightMm, diameterMm: null };
  }
  for (const axis of BOX_AXES.filter((candidate) => !lengthsMm.has(candidate))) {
    if (!context.rules.mapping.size) reportProblem(context, axis, 'missing');
    else reportProblem(context, 'size', getFieldText(context, 'size') ? 'notSize' : 'missing');
  }
  return undefined;
}

function readPiecesPerUnit(context: Context): number | undefined {
  if (!context.rules.mapping.piecesPerUnit) return 1;
  const field = 'piecesPerUnit';
  const count = readNumber(context, field, parseCount(getFieldText(context, field)));
  return count === undefined ? undefined : checkRange(context, field, 'qty', count);
}

function readQuantity(context: Context): number | undefined {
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

function readWeight(context: Context, qty: number | undefined): number | undefined {
  const { row, rules, reading } = context;
  const measure = parseWeight(getFieldText(context, 'weight'));
  const value = readNumber(context, 'weight', measure);
  const divisor = rules.weightBasis === 'row' ? qty : 1;
  if (value === undefined || divisor === undefined) return undefined;
  const unit = measure?.unit ?? findWeightUnit(row.cells, rules);
  reading.assumesWeightUnit = !unit;
  const weightKg = convertToKg(value / divisor, unit ?? rules.weight.assumedUnit);
  return checkRange(context, 'weight', 'weightKg', weightKg);
}

function readStop(context: Context): number | string | undefined {
  const text = getFieldText(context, 'stop');
  if (isBlank(text)) return context.rules.defaultStop ?? reportProblem(context, 'stop', 'missing');
  const numberText = NUMBERED_STOP_PATTERN.exec(text)?.[1] ?? normalizeFigures(text);
  if (/^-?\d+([.,]\d*)?(e\+\d+)?$/.test(numberText)) {
    return checkRange(context, 'stop', 'stop', Number(numberText.replace(',', '.')));
  }
  return text.length <= MAX_STOP_NAME_LENGTH ? text : reportProblem(context, 'stop', 'tooLong');
}

/** Returns undefined when the cell gives no answer. */
function readFlag(context: Context, field: 'stackable' | 'noTopLoad' | 'upright') {
  const text = getFieldText(context, field);
  if (isBlank(text)) {
    const samples = context.rules.mapping[field]?.samples;
    const hasTicks = field === 'stackable' && samples?.some((cell) => TICK_MARK_PATTERN.test(cell));
    return hasTicks ? false : undefined;
  }
  const answer = FLAG_BY_WORD.get(text.toLowerCase());
  if (answer) return answer === 'yes';
  // The cell may repeat the property: "stackable", "not stackable", "this side up".
  const { role } = readHeaderLabel(text);
  if (role === field) return true;
  if (field === 'stackable' && role === 'noTopLoad') return false;
  return reportProblem(context, field, 'notFlag');
}

function readMaxStack(context: Context): number | null {
  const text = getFieldText(context, 'maxStack');
  if (isBlank(text)) return null;
  const count = readNumber(context, 'maxStack', parseCount(text));
  return count === undefined ? null : (checkRange(context, 'maxStack', 'maxStack', count) ?? null);
}

function readName(context: Context): string {
  const name = getFieldText(context, 'name');
  if ((name !== '' || context.rules.mapping.name) && !schemas.name.safeParse(name).success) {
    reportProblem(context, 'name', name === '' ? 'missing' : 'tooLong');
  }
  return name;
}

/** Converts and validates one row. Saving a correction confirms a row that has a defect. */
export function readRow(row: CargoRow, rules: ReadingRules, correction?: Correction): RowReading {
  const reading: RowReading = { problems: [], assumesLengthUnit: false, assumesWeightUnit: false };
  if (row.defect && !correction) return { ...reading, problems: [{ code: row.defect }] };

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
