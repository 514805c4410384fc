import type { Word } from './straightenWords';
import { getMedian, getQuantile, sortNumbers } from '../../../shared/collections/statistics';

/** A title has one or two runs of text in a line; a cargo row has at least a size and a weight. */
const MIN_COLUMN_COUNT = 3;

/** In text heights, between the centers of two words that follow each other from top to bottom. */
const MAX_LINE_STEP = 0.5;
/** A gap this many times as wide as the page's usual space separates two cells. */
const CELL_GAP_RATIO = 1.7;
/** In character widths, from a narrow font to a monospaced one. */
const SPACE_WIDTH_RANGE = { min: 0.55, max: 1.5 };
/** The lines of one wrapped cell are closer together than this share of the distance of rows. */
const MAX_WRAP_RATIO = 0.85;
/** In text heights. Keeps a title apart from the headings of a table with tall rows. */
const MAX_WRAP_DISTANCE = 2.2;
const ROW_DISTANCE_QUANTILE = 0.4;
/** The middle one of three wrapped lines is about equally near to both others. */
const EQUAL_DISTANCE_RATIO = 1.15;

export type Span = { left: number; right: number };

/** Words with only spaces between them. */
type Phrase = Span & { words: Word[] };

export type TextLine = { y: number; phrases: Phrase[] };

export function getWordSpan({ x, width }: Word): Span {
  return { left: x - width / 2, right: x + width / 2 };
}

/** Splits `values` between each two neighbors for which `isBreak` is true. */
function splitRuns<Value>(values: Value[], isBreak: (previous: Value, next: Value) => boolean) {
  const runs: Value[][] = [];
  values.forEach((value, index) => {
    if (index === 0 || isBreak(values[index - 1], value)) runs.push([value]);
    else runs[runs.length - 1].push(value);
  });
  return runs;
}

function getGap(previous: Word, next: Word): number {
  return getWordSpan(next).left - getWordSpan(previous).right;
}

/** The usual gap between two words of a name, which depends on the font. */
function estimateSpaceWidth(wordLines: Word[][]): number {
  const characterWidth = getMedian(wordLines.flat().map(({ text, width }) => width / text.length));
  const minWidth = SPACE_WIDTH_RANGE.min * characterWidth;
  const maxWidth = SPACE_WIDTH_RANGE.max * characterWidth;
  const spaceWidths = wordLines
    .flatMap((words) => words.slice(1).map((word, index) => [words[index], word]))
    .filter((pair) => pair.every(({ text }) => !/\d/.test(text)))
    .map(([previous, next]) => getGap(previous, next))
    .filter((gap) => gap < maxWidth);
  return spaceWidths.length > 0 ? Math.max(minWidth, getMedian(spaceWidths)) : minWidth;
}

function createPhrase(words: Word[]): Phrase {
  const [firstSpan, lastSpan] = [words[0], words[words.length - 1]].map(getWordSpan);
  return { words, left: firstSpan.left, right: lastSpan.right };
}

/** The printed lines, from top to bottom. */
export function groupLines(pageWords: Word[]): TextLine[] {
  const wordLines = splitRuns(
    [...pageWords].sort((first, second) => first.y - second.y),
    (previous, next) => next.y - previous.y > MAX_LINE_STEP,
  ).map((words) => words.sort((first, second) => first.x - second.x));
  const minCellGap = CELL_GAP_RATIO * estimateSpaceWidth(wordLines);
  const isCellBorder = (previous: Word, next: Word) => getGap(previous, next) > minCellGap;
  return wordLines.map((words) => ({
    y: getMedian(words.map(({ y }) => y)),
    phrases: splitRuns(words, isCellBorder).map(createPhrase),
  }));
}

export function isTableLine({ phrases }: TextLine): boolean {
  return phrases.length >= MIN_COLUMN_COUNT;
}

/** Whether the line has a cell that starts with a digit, other than its first. */
export function hasFigures({ phrases }: TextLine): boolean {
  return phrases.slice(1).some(({ words }) => /^\d/.test(words[0].text));
}

/** Errs toward the shorter distances, because wrapped and unrecognized rows lengthen some. */
function estimateRowDistance(lines: TextLine[]): number {
  const figureYs = lines.filter(hasFigures).map(({ y }) => y);
  const distances = figureYs.slice(1).map((y, index) => y - figureYs[index]);
  return distances.length > 0 ? getQuantile(sortNumbers(distances), ROW_DISTANCE_QUANTILE) : 0;
}

/** Joins each line of a wrapped name or heading to the other lines of its row. */
export function groupRows(lines: TextLine[]): TextLine[][] {
  const maxWrapDistance = Math.min(MAX_WRAP_DISTANCE, MAX_WRAP_RATIO * estimateRowDistance(lines));

  function isContinuation(line: TextLine, neighbor: TextLine): boolean {
    // The headings never continue a row of figures.
    if (hasFigures(line) || (isTableLine(line) && hasFigures(neighbor))) return false;
    const getDistance = (other?: TextLine) => (other ? Math.abs(other.y - line.y) : Infinity);
    const index = lines.indexOf(line);
    const nearestDistance = Math.min(getDistance(lines[index - 1]), getDistance(lines[index + 1]));
    return (
      getDistance(neighbor) <= Math.min(maxWrapDistance, EQUAL_DISTANCE_RATIO * nearestDistance)
    );
  }

  const rows = splitRuns(
    lines,
    (above, below) => !isContinuation(above, below) && !isContinuation(below, above),
  );
  // Two lines of figures in one cell could be misread as one number.
  return rows.flatMap((row) =>
    row.filter(hasFigures).length > 1 ? row.map((line) => [line]) : [row],
  );
}
