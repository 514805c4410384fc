// The state of reading one row, and the steps that all of its fields share.
import { cleanCell } from './cellText';
import type { ColumnMapping, Field, WeightBasis } from './columnMapping';
import type { Measure } from './measures';
import { resolveNumber, type DecimalSeparator } from './numbers';
import { getCell, type CargoRow } from './rowKinds';
import { readUnitCell, type UnitSource } from './sourceUnits';
import {
  LENGTH_UNIT_BY_WORD,
  WEIGHT_UNIT_BY_WORD,
  type SourceLengthUnit,
  type SourceWeightUnit,
} from './vocabulary';
import { cargoItemSchema, type CargoDraft } from '../../../entities/cargo';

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
export type Correction = {
  texts: Partial<Record<Field, string>>;
  uprightOnly?: boolean;
  /** Accepts a row that has a defect. */
  isConfirmed?: boolean;
};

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

export type RowContext = {
  row: CargoRow;
  rules: ReadingRules;
  correction?: Correction;
  reading: RowReading;
};

export function getFieldText(
  { row, rules, correction }: Omit<RowContext, 'reading'>,
  field: Field,
): string {
  const correctedText = correction?.texts[field];
  if (correctedText !== undefined) return cleanCell(correctedText);
  return getCell(row.cells, rules.mapping[field]);
}

/** The unit of a number in `field` whose cell names none; undefined when it has to be assumed. */
export function findLengthUnit(cells: string[], { mapping, length }: ReadingRules, field: Field) {
  if (length.headerUnit) return length.chosenUnit ?? length.headerUnit;
  const rowUnit = readUnitCell(cells, length, LENGTH_UNIT_BY_WORD);
  return mapping[field]?.lengthUnit ?? rowUnit ?? length.chosenUnit;
}

export function findWeightUnit(cells: string[], { weight }: ReadingRules) {
  if (weight.headerUnit) return weight.chosenUnit ?? weight.headerUnit;
  return readUnitCell(cells, weight, WEIGHT_UNIT_BY_WORD) ?? weight.chosenUnit;
}

export function reportProblem(
  context: RowContext,
  field: Field,
  code: Extract<Problem, { field: Field }>['code'],
  unit?: string,
): undefined {
  const { problems } = context.reading;
  if (problems.some((problem) => problem.field === field)) return;
  const text = getFieldText(context, field);
  problems.push({ code, field, text: unit ? `${text} ${unit}` : text });
}

export function readNumber(
  context: RowContext,
  field: Field,
  measure: Measure<string> | undefined,
) {
  if (!measure) {
    return reportProblem(context, field, getFieldText(context, field) ? 'notNumber' : 'missing');
  }
  const value = resolveNumber(measure.readings, context.rules.decimalSeparator);
  return value ?? reportProblem(context, field, 'ambiguous');
}

/** `unit` completes the quoted text of a cell that has none: "600" is out of range only as "600 m". */
export function checkRange(
  context: RowContext,
  field: Field,
  key: keyof typeof schemas,
  value: number,
  unit?: string,
) {
  return schemas[key].safeParse(value).success
    ? value
    : reportProblem(context, field, 'outOfRange', unit);
}
