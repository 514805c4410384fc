import { normalizeWords } from './cellText';
import { listMeasuredColumns, type ColumnMapping } from './columnMapping';
import { readHeaderLabel, type HeaderLabel } from './headerLabel';
import { parseSides, parseWeight } from './measures';
import { getCell, type SkippedRow } from './rowKinds';
import type { Column } from './tableLayout';
import {
  LENGTH_UNIT_BY_WORD,
  WEIGHT_UNIT_BY_WORD,
  type SourceLengthUnit,
  type SourceWeightUnit,
} from './vocabulary';

const MAX_NOTE_COUNT = 50;

/** Where the unit of a figure comes from when neither its cell nor its own header names one. */
export type UnitSource<Unit> = {
  /** A column that names the unit of each row. */
  unitColumn: Column | undefined;
  /** The one unit that the headers of these figures name. */
  headerUnit: Unit | undefined;
  /** A unit from a note or from other cells, which the user confirms. */
  suggestedUnit: Unit | undefined;
};

function getOnlyValue<Value>(values: (Value | undefined)[]): Value | undefined {
  const distinctValues = new Set(values.filter((value) => value !== undefined));
  return distinctValues.size === 1 ? [...distinctValues][0] : undefined;
}

export function readUnitCell<Unit>(
  cells: string[],
  { unitColumn }: UnitSource<Unit>,
  unitByWord: Map<string, Unit>,
): Unit | undefined {
  return unitColumn && unitByWord.get(normalizeWords(getCell(cells, unitColumn)));
}

/** Prefers the column after the figures, because an earlier "Unit" may be that of the quantity. */
function findUnitColumn(columns: Column[], figures: Column[], unitByWord: Map<string, string>) {
  const unitColumns = columns.filter(
    ({ samples }) =>
      samples.length > 0 && samples.every((cell) => unitByWord.has(normalizeWords(cell))),
  );
  return unitColumns.find(({ index }) => index > (figures[0]?.index ?? 0)) ?? unitColumns[0];
}

/** Notes such as "All dimensions in cm, weights in kg". A note with a number states a figure. */
function readNotes(skippedRows: SkippedRow[]): HeaderLabel[] {
  return skippedRows
    .filter(({ kind }) => kind === 'text')
    .slice(0, MAX_NOTE_COUNT)
    .flatMap(({ cells }) => cells.filter((cell) => cell !== '' && !/\d/.test(cell)))
    .map(readHeaderLabel);
}

export function detectUnitSources(
  columns: Column[],
  mapping: ColumnMapping,
  skippedRows: SkippedRow[],
): { length: UnitSource<SourceLengthUnit>; weight: UnitSource<SourceWeightUnit> } {
  const notes = readNotes(skippedRows);
  const sizeColumns = listMeasuredColumns(mapping);
  const sides = sizeColumns.flatMap(({ samples }) =>
    samples.flatMap((cell) => parseSides(cell) ?? []),
  );
  const weightColumns = mapping.weight ? [mapping.weight] : [];
  const weights = mapping.weight?.samples.map(parseWeight) ?? [];
  return {
    length: {
      unitColumn: findUnitColumn(columns, sizeColumns, LENGTH_UNIT_BY_WORD),
      headerUnit: getOnlyValue(sizeColumns.map((column) => column.lengthUnit)),
      suggestedUnit:
        getOnlyValue(notes.map((note) => note.lengthUnit)) ??
        getOnlyValue(sides.map((side) => side.unit)),
    },
    weight: {
      unitColumn: findUnitColumn(columns, weightColumns, WEIGHT_UNIT_BY_WORD),
      headerUnit: mapping.weight?.weightUnit,
      suggestedUnit:
        getOnlyValue(notes.map((note) => note.weightUnit)) ??
        getOnlyValue(weights.map((weight) => weight?.unit)),
    },
  };
}
