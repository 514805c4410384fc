import { isBlank, normalizeWords, startsWithNumber } from './cellText';
import { listMeasuredColumns, type ColumnMapping } from './columnMapping';
import { readHeaderLabel } from './headerLabel';
import { isUnitCell, type Column, type TableLayout } from './tableLayout';
import { TOTAL_LABEL_PATTERN, TOTAL_WORD_PATTERN } from './vocabulary';

/** A row with this many filled figure cells is cargo even when none of them is a number. */
const MIN_CARGO_CELL_COUNT = 3;
const MIN_HEADER_CELL_COUNT = 2;
/** Avoids normalizing the name of every row. */
const TOTAL_HINT_PATTERN = /tot|sum|ttl|gesamt|bertrag|forward/i;

export type SourceRow = { rowNumber: number; cells: string[] };

export type CargoRow = SourceRow & {
  /** Set when the row's cells may not be in the header's columns. */
  defect?: 'extraCells' | 'otherHeader';
};

export type SkippedRow = SourceRow & { kind: 'empty' | 'text' | 'total' };

export function getCell(cells: string[], column: Column | undefined): string {
  if (!column) return '';
  const cell = cells[column.index] ?? '';
  const inches = column.inchIndex === undefined ? '' : (cells[column.inchIndex] ?? '');
  return inches === '' ? cell : `${cell || 0} ft ${inches} in`;
}

function getFilledCells(cells: string[], columns: Column[]): string[] {
  return columns.map((column) => getCell(cells, column)).filter((cell) => !isBlank(cell));
}

const hasWords = (cell: string, pattern: RegExp) =>
  TOTAL_HINT_PATTERN.test(cell) && pattern.test(normalizeWords(cell));

/** A product may be called "Total Quartz 5W-30", but it has a size. */
function hasTotalLabel(cells: string[], mapping: ColumnMapping, hasSize: boolean): boolean {
  if (!hasSize) return cells.some((cell) => hasWords(cell, TOTAL_WORD_PATTERN));
  const label = getCell(cells, mapping.name) || cells.find(Boolean);
  return hasWords(label ?? '', TOTAL_LABEL_PATTERN);
}

function isHeaderRow(figureCells: string[]): boolean {
  const labels = figureCells.filter((cell) => isUnitCell(cell) || readHeaderLabel(cell).role);
  return labels.length >= MIN_HEADER_CELL_COUNT;
}

function findLastIndex(rows: string[][], columns: Column[]): number {
  return rows.map((cells) => getFilledCells(cells, columns).length > 0).lastIndexOf(true);
}

/** Separates the cargo from titles, notes, repeated headers, totals and empty rows. */
export function classifyRows(layout: TableLayout, mapping: ColumnMapping) {
  const { rows, headerIndexes, bodyIndex, columns, expectedCellCount } = layout;
  const sizeColumns = listMeasuredColumns(mapping);
  const mappedFigureColumns = [...sizeColumns, mapping.weight ?? [], mapping.qty ?? []].flat();
  const figureColumns = sizeColumns.length > 0 ? mappedFigureColumns : columns;
  const getSignature = (cells: string[]) =>
    figureColumns.map((column) => normalizeWords(getCell(cells, column))).join('|');
  const headerSignatures = headerIndexes.map((index) => getSignature(rows[index]));
  let lastSizeIndex: number | undefined;

  const cargoRows: CargoRow[] = [];
  const skippedRows: SkippedRow[] = [];
  let isUnderOtherHeader = false;
  let sectionQty = 0;

  /** A row without name and size is a total when it ends the table or adds up its section. */
  function isUnlabeledTotal(cells: string[], index: number): boolean {
    const hasName = mapping.name && !isBlank(getCell(cells, mapping.name));
    if (hasName || sizeColumns.length === 0 || cargoRows.length === 0) return false;
    lastSizeIndex ??= findLastIndex(rows, sizeColumns);
    return index > lastSizeIndex || Number(getCell(cells, mapping.qty)) === sectionQty;
  }

  function getKind(cells: string[], index: number): SkippedRow['kind'] | 'header' | 'cargo' {
    if (cells.every(isBlank)) return 'empty';
    if (index < bodyIndex) return 'text';
    const figureCells = getFilledCells(cells, figureColumns);
    const hasNumbers = figureCells.some(startsWithNumber);
    if (!hasNumbers && sizeColumns.length > 0 && isHeaderRow(figureCells)) return 'header';
    const sizeCells = getFilledCells(cells, sizeColumns);
    const hasSize =
      sizeCells.filter(startsWithNumber).length > 1 || /\d.*[x×*]/i.test(sizeCells[0] ?? '');
    if (hasTotalLabel(cells, mapping, hasSize)) return 'total';
    if (!hasNumbers && !hasSize && figureCells.length < MIN_CARGO_CELL_COUNT) return 'text';
    return sizeCells.length === 0 && isUnlabeledTotal(cells, index) ? 'total' : 'cargo';
  }

  function findDefect(cells: string[]): CargoRow['defect'] {
    if (isUnderOtherHeader) return 'otherHeader';
    const isTooLong = cells.length > expectedCellCount || cells.slice(columns.length).some(Boolean);
    return isTooLong ? 'extraCells' : undefined;
  }

  rows.forEach((cells, index) => {
    if (headerIndexes.includes(index)) return;
    const rowNumber = index + 1;
    const kind = getKind(cells, index);
    if (kind === 'cargo') {
      cargoRows.push({ rowNumber, cells, defect: findDefect(cells) });
      sectionQty += Number(getCell(cells, mapping.qty)) || 0;
      return;
    }
    if (kind === 'header' && cargoRows.length === 0) headerSignatures.push(getSignature(cells));
    if (kind === 'header') isUnderOtherHeader = !headerSignatures.includes(getSignature(cells));
    if (kind === 'total') sectionQty = 0;
    skippedRows.push({ rowNumber, cells, kind: kind === 'header' ? 'text' : kind });
  });
  return { cargoRows, skippedRows };
}
