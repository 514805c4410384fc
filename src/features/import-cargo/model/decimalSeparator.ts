import { listMeasuredColumns, type ColumnMapping } from './columnMapping';
import { parseCount, parseLooseNumber, parseSides, parseWeight, type Measure } from './measures';
import { getRequiredSeparator, type DecimalSeparator, type NumberReadings } from './numbers';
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

export type AmbiguousNumber = { text: string; rowNumber: number; readings: NumberReadings };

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
  if (column === mapping.qty) {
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
  const importedColumns = [...listMeasuredColumns(mapping), mapping.weight, mapping.qty];
  for (const { rowNumber, cells } of rows) {
    for (const column of importedColumns) {
      const text = getCell(cells, column);
      if (!column || !/[.,]/.test(text)) continue;
      for (const { readings, unit } of parseFigures(text, column, mapping)) {
        if (readings['.'] === readings[',']) continue;
        const requiredSeparator = getRequiredSeparator(readings);
        if (!requiredSeparator) example ??= { text, rowNumber, readings };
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
