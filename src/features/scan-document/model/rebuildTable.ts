import { findColumns, getOverlap, listOverlapping } from './findColumns';
import {
  getWordSpan,
  groupLines,
  groupRows,
  hasFigures,
  isTableLine,
  type Span,
  type TextLine,
} from './groupRows';
import { straightenWords } from './straightenWords';
import type { OcrLine } from '../../../../modules/ocr-reader/src/types';

/** The headings and one row, or two rows. */
const MIN_TABLE_LINE_COUNT = 2;

function findColumnIndex(span: Span, columns: Span[]): number {
  const overlaps = columns.map((column) => getOverlap(span, column));
  return overlaps.indexOf(Math.max(...overlaps));
}

function readCells(rowLines: TextLine[], columns: Span[]): string[] {
  const cells = columns.map((): string[] => []);
  for (const line of rowLines) {
    const isTitle = !isTableLine(line) && !hasFigures(line);
    for (const { words } of line.phrases) {
      let columnIndex = findColumnIndex(getWordSpan(words[0]), columns);
      for (const word of words) {
        // Outside titles, a phrase that reaches another column is two cells that nearly touch.
        const span = getWordSpan(word);
        const isInColumn = listOverlapping(span, columns).length > 0;
        if (isInColumn && !isTitle) columnIndex = findColumnIndex(span, columns);
        cells[columnIndex].push(word.text);
      }
    }
  }
  return cells.map((texts) => texts.join(' '));
}

/**
 * Rebuilds the rows and columns of a photographed page. Titles stay rows of their own, which the
 * import skips as it does in a file. Returns null when the page shows no table with figures.
 */
export function rebuildTable(ocrLines: OcrLine[]): string[][] | null {
  const words = straightenWords(ocrLines);
  if (words.length === 0) return null;
  const lines = groupLines(words);
  const tableLines = lines.filter(isTableLine);
  if (tableLines.length < MIN_TABLE_LINE_COUNT || !tableLines.some(hasFigures)) return null;
  const columns = findColumns(tableLines);
  return groupRows(lines).map((rowLines) => readCells(rowLines, columns));
}
