import { listMeasuredColumns, type ColumnMapping } from './columnMapping';
import { parseCount, parseLooseNumber, parseSides, parseWeight, type Measure } from './measures';
import { getRequiredSeparator, type DecimalSeparator, type NumberReadings } from './numbers';
import { computeDensity, readRow } from './readRow';
import type { ReadingRules } from './rowContext';
import { getCell, type SourceRow } from './rowKinds';
import type { Column } from './tableLayout';

/** The units that rule out one reading of "1.250": no cargo measures 1.25 mm or 1,250 m. */
const READING_BY_UNIT: Partial<Record<string, 'larger' | 'smaller'>> = {
  mm: 'larger',
  g: 'larger',
  m: 'smaller',
  ft: 'smaller',
  t: 'smaller',
};

const POSSIBLE_DENSITY_KG_PER_M3 = { min: 1.2, max: 23_000 };
const THREE_DIGIT_GROUP_PATTERN = /[.,．，][\d０-９]{3}(?![\d０-９])/;

type AmbiguousNumber = { text: string; row: SourceRow; readings: NumberReadings };

function getImpliedSeparator(
  readings: NumberReadings,
  unit: string | undefined,
): DecimalSeparator | undefined {
  const isPointSmaller = readings['.'] < readings[','];
  const isFractionalCount = unit === 'count' && Math.min(readings['.'], readings[',']) % 1 !== 0;
  const reading = isFractionalCount ? 'larger' : READING_BY_UNIT[unit ?? ''];
  return reading && ((reading === 'smaller') === isPointSmaller ? '.' : ',');
}

function parseFigures(cell: string, column: Column, mapping: ColumnMapping): Measure<string>[] {
  if (column === mapping.qty || column === mapping.piecesPerUnit) {
    const count = parseCount(cell);
    return count ? [{ ...count, unit: 'count' }] : [];
  }
  if (column === mapping.weight) {
    const weight = parseWeight(cell);
    return weight ? [{ ...weight, unit: weight.unit ?? column.weightUnit }] : [];
  }
  const sides = parseSides(cell) ?? [];
  return sides.map((side) => ({ ...side, unit: side.unit ?? column.lengthUnit }));
}

/** False when `rules` make the row lighter than air or denser than metal, as in a mixed table. */
export function isPossibleReading(row: SourceRow, rules: ReadingRules): boolean {
  const { values } = readRow(row, { ...rules, defaultStop: 1 });
  if (!values) return true;
  const density = computeDensity(values);
  // The weight may still turn out to be that of the whole row.
  return (
    density >= POSSIBLE_DENSITY_KG_PER_M3.min &&
    density / values.qty <= POSSIBLE_DENSITY_KG_PER_M3.max
  );
}

/**
 * Infers the decimal separator from the table's figures. It is undefined when they show none or
 * both. `example` is the first imported number whose value depends on it.
 */
export function detectDecimalSeparator(
  rows: SourceRow[],
  columns: Column[],
  mapping: ColumnMapping,
): { separator: DecimalSeparator | undefined; example: AmbiguousNumber | undefined } {
  const separators = new Set<DecimalSeparator | undefined>();
  let example: AmbiguousNumber | undefined;
  const importedColumns = [
    ...listMeasuredColumns(mapping),
    mapping.weight,
    mapping.qty,
    mapping.piecesPerUnit,
  ];
  const mayBeAmbiguous = rows.some(({ cells }) =>
    importedColumns.some((column) => THREE_DIGIT_GROUP_PATTERN.test(getCell(cells, column))),
  );
  if (!mayBeAmbiguous) return { separator: undefined, example };

  for (const row of rows) {
    for (const column of importedColumns) {
      const text = getCell(row.cells, column);
      if (!column || /^\d*$/.test(text)) continue;
      for (const { readings, unit } of parseFigures(text, column, mapping)) {
        if (readings['.'] === readings[',']) continue;
        const requiredSeparator = getRequiredSeparator(readings);
        if (!requiredSeparator) example ??= { text, row, readings };
        separators.add(requiredSeparator ?? getImpliedSeparator(readings, unit));
      }
    }
  }
  separators.delete(undefined);

  // Volumes, prices and other weights are evidence too; item numbers and tariff codes are not.
  if (example && separators.size === 0) {
    for (const column of columns.filter(({ role }) => role === 'figure' || role === 'weight')) {
      for (const { cells } of rows) {
        const number = parseLooseNumber(getCell(cells, column));
        separators.add(number && getRequiredSeparator(number.readings));
      }
    }
    separators.delete(undefined);
  }
  return { separator: separators.size === 1 ? [...separators][0] : undefined, example };
}
