import type { Span, TextLine } from './groupRows';

type Column = Span & { lines: Set<TextLine> };

/** Negative when the spans are apart. */
export function getOverlap(first: Span, second: Span): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function listOverlapping<Other extends Span>(span: Span, others: Other[]): Other[] {
  return others.filter((other) => getOverlap(span, other) > 0);
}

function extendColumn(column: Column, { left, right, lines }: Column): void {
  column.left = Math.min(column.left, left);
  column.right = Math.max(column.right, right);
  for (const line of lines) column.lines.add(line);
}

/** A left-aligned heading may not overlap its right-aligned figures, but shares no line with them. */
function joinComplementaryColumns(columns: Column[]): Column[] {
  const joinedColumns: Column[] = [];
  for (const column of columns) {
    const previous = joinedColumns.at(-1);
    const isComplementary = previous && ![...column.lines].some((line) => previous.lines.has(line));
    if (isComplementary) extendColumn(previous, column);
    else joinedColumns.push(column);
  }
  return joinedColumns;
}

/** The horizontal range of each column, from left to right. */
export function findColumns(tableLines: TextLine[]): Span[] {
  const columns: Column[] = [];
  // The fullest lines lay out the columns, so that text across several of them cannot join them.
  const fullestFirst = [...tableLines].sort(
    (first, second) => second.phrases.length - first.phrases.length,
  );
  for (const line of fullestFirst) {
    const matches = line.phrases.map((phrase) => listOverlapping(phrase, columns));
    line.phrases.forEach(({ left, right }, index) => {
      const cell = { left, right, lines: new Set([line]) };
      if (matches[index].length === 0) columns.push(cell);
      if (matches[index].length === 1) extendColumn(matches[index][0], cell);
    });
  }
  return joinComplementaryColumns(columns.sort((first, second) => first.left - second.left));
}
