import { cleanCell, isBlank, startsWithNumber } from './cellText';
import { readHeaderLabel, type HeaderLabel } from './headerLabel';
import { INCHES_PER_FOOT, isCombinedSize } from './measures';
import { LENGTH_UNIT_BY_WORD, WEIGHT_UNIT_BY_WORD } from './vocabulary';
import { findMaxBy, groupBy } from '../../../shared/collections/collections';

const MAX_PREAMBLE_ROW_COUNT = 100;
const MIN_HEADER_ROLE_COUNT = 2;
const MIN_DATA_ROW_NUMBER_COUNT = 3;
const MAX_SAMPLE_COUNT = 20;
/** Spreadsheets can export thousands of empty columns. */
const MAX_COLUMN_COUNT = 200;

export type Column = HeaderLabel & {
  index: number;
  /** Empty without a header. */
  header: string;
  /** The first filled cells of the rows with figures. */
  samples: string[];
  /** For a column of feet, the index of the column with the remaining inches. */
  inchIndex?: number;
};

export type TableLayout = {
  rows: string[][];
  /** The rows that form the header; none when the table starts with its data. */
  headerIndexes: number[];
  /** The index of the first row after the header. */
  bodyIndex: number;
  columns: Column[];
  /** A row with more cells has a stray delimiter, which shifts its figures. */
  expectedCellCount: number;
};

function isDataRow(cells: string[]): boolean {
  return (
    cells.filter(startsWithNumber).length >= MIN_DATA_ROW_NUMBER_COUNT || cells.some(isCombinedSize)
  );
}

function countRoles(cells: string[]): number {
  const roles = cells.map((cell) => readHeaderLabel(cell).role);
  return new Set(roles.filter((role) => role && role !== 'figure' && role !== 'unrelated')).size;
}

function namesDimension(cell: string): boolean {
  const { role, axes } = readHeaderLabel(cell);
  return role === 'size' || axes.some((axis) => axis === role);
}

const isTextRow = (cells: string[]) => !cells.some(startsWithNumber);

function findHeaderIndex(rows: string[][]): number | undefined {
  const preamble = rows.slice(0, MAX_PREAMBLE_ROW_COUNT);
  let best = { index: -1, roleCount: MIN_HEADER_ROLE_COUNT - 1 };
  for (const [index, cells] of preamble.entries()) {
    if (isDataRow(cells)) {
      // Shipment details above the table may have figures too, but no dimensions.
      if (preamble[best.index]?.some(namesDimension)) break;
    } else if (cells.filter(startsWithNumber).length <= 1) {
      const roleCount = countRoles(cells);
      if (roleCount > best.roleCount) best = { index, roleCount };
    }
  }
  if (best.index >= 0) return best.index;

  // A header in another language has a text above each figure of the first data row.
  const dataIndex = preamble.findIndex(isDataRow);
  const cellsAbove = preamble[dataIndex - 1];
  const isHeader =
    cellsAbove &&
    isTextRow(cellsAbove) &&
    cellsAbove.filter(Boolean).length >= MIN_DATA_ROW_NUMBER_COUNT;
  return isHeader ? dataIndex - 1 : undefined;
}

/** A merged cell, such as "Dimensions (cm)" above L, W and H, is exported in its first column only. */
function mergeHeaderRows(upperCells: string[], lowerCells: string[]): string[] {
  let groupText = '';
  return Array.from({ length: Math.max(upperCells.length, lowerCells.length) }, (_, index) => {
    const upperText = upperCells[index] ?? '';
    const lowerText = lowerCells[index] ?? '';
    groupText = upperText || groupText;
    if (isBlank(lowerText)) return upperText;
    const mergedText = `${groupText} ${lowerText}`.trim();
    const lowerRole = readHeaderLabel(lowerText).role;
    const isInGroup = upperText || !lowerRole || lowerRole === readHeaderLabel(mergedText).role;
    return isInGroup ? mergedText : lowerText;
  });
}

export function isUnitCell(cell: string): boolean {
  const word = cell.toLowerCase().replace(/^in |[()[\].]/g, '');
  return LENGTH_UNIT_BY_WORD.has(word) || WEIGHT_UNIT_BY_WORD.has(word);
}

/** True for a row of units, group names or translations beside the main header row. */
function continuesHeader(cells: string[] | undefined): cells is string[] {
  if (!cells || !isTextRow(cells) || cells.some((cell) => cell.endsWith(':'))) return false;
  // A title, or the heading of a group of rows, fills the first cell only.
  return cells.slice(1).some((cell) => {
    const { role, terms } = readHeaderLabel(cell);
    return isUnitCell(cell) || role !== undefined || terms.length > 0;
  });
}

function readHeader(rows: string[][]): { headers: string[]; headerIndexes: number[] } {
  const mainIndex = findHeaderIndex(rows);
  if (mainIndex === undefined) return { headers: [], headerIndexes: [] };
  let headers = rows[mainIndex];
  const headerIndexes = [mainIndex];
  for (const index of [mainIndex - 1, mainIndex + 1, mainIndex + 2]) {
    const cells = rows[index];
    const isAdjacent = headerIndexes.some((headerIndex) => Math.abs(headerIndex - index) === 1);
    if (!isAdjacent || !continuesHeader(cells)) continue;
    const merged =
      index < mainIndex ? mergeHeaderRows(cells, headers) : mergeHeaderRows(headers, cells);
    if (countRoles(merged) < countRoles(headers)) continue;
    headers = merged;
    headerIndexes.push(index);
  }
  return { headers, headerIndexes };
}

function collectSamples(rows: string[][], columnIndex: number): string[] {
  const samples: string[] = [];
  for (const cells of rows) {
    if (samples.length === MAX_SAMPLE_COUNT) break;
    if (cells[columnIndex]) samples.push(cells[columnIndex]);
  }
  return samples;
}

/** Tells "10 | 6" in feet and inches from "10.5 | 126", the same length in two units. */
function linkInchColumn(column: Column, next: Column | undefined): Column {
  const isPair =
    column.lengthUnit === 'ft' && next?.lengthUnit === 'in' && next.role === column.role;
  const isRemainder = isPair && next.samples.some((cell) => parseFloat(cell) < INCHES_PER_FOOT);
  return isRemainder ? { ...column, inchIndex: next.index } : column;
}

/** Finds the header of `table` and describes its columns. */
export function detectLayout(table: string[][]): TableLayout {
  const rows = table.map((cells) => cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell));
  const { headers, headerIndexes } = readHeader(rows);
  const bodyIndex = Math.max(-1, ...headerIndexes) + 1;
  const figureRows = rows.slice(bodyIndex).filter((cells) => !isTextRow(cells));
  const rowsByCellCount = [...groupBy(figureRows, (cells) => cells.length)];
  const [usualCellCount = 0] = findMaxBy(rowsByCellCount, ([, group]) => group.length) ?? [];
  const columns = Array.from({ length: headers.length || usualCellCount }, (_, index) => {
    const header = headers[index] ?? '';
    return {
      ...readHeaderLabel(header),
      index,
      header,
      samples: collectSamples(figureRows, index),
    };
  });
  const expectedCellCount = Math.max(headers.length, usualCellCount);
  const linkedColumns = columns.map((column, index) => linkInchColumn(column, columns[index + 1]));
  return { rows, headerIndexes, bodyIndex, columns: linkedColumns, expectedCellCount };
}
