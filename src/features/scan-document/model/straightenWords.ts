import type { OcrLine } from '../../../../modules/ocr-reader/src/types';
import { findMaxBy, sumBy } from '../../../shared/collections/collections';
import { findBestStep, getMedian } from '../../../shared/collections/statistics';

/** `x` and `y` are the center. Lengths are in text heights, from the center of the text. */
export type Word = { text: string; x: number; y: number; width: number };

type PixelWord = Word & { height: number };

/** Slopes up to 0.14, which is 8°. */
const COARSE_SLOPE_SEARCH = { step: 0.007, stepCount: 20 };
const FINE_SLOPE_SEARCH = { step: 0.0015, stepCount: 4 };
/** How much the slope changes from one end of the text to the other, when the phone is tilted. */
const COARSE_FAN_SEARCH = { step: 0.025, stepCount: 5 };
const FINE_FAN_SEARCH = { step: 0.006, stepCount: 3 };
const COLUMN_FAN_SEARCH = { step: 0.005, stepCount: 40 };
const BINS_PER_TEXT_HEIGHT = 2;

/** OCR engines read the lines of a table, and specks between its cells, as these characters. */
const STRAY_MARKS = /^[|_~=—]+|[|_~=—]+$/g;

function listWords({ words }: OcrLine): PixelWord[] {
  return words
    .map(({ text, box: { left, top, width, height } }) => ({
      text: text.replace(STRAY_MARKS, '').trim(),
      x: left + width / 2,
      y: top + height / 2,
      width,
      height,
    }))
    .filter(({ text }) => text !== '');
}

function turnQuarter(word: PixelWord): PixelWord {
  return { ...word, x: word.y, y: -word.x, width: word.height, height: word.width };
}

/** A phone held flat over a page cannot tell which way is up, but lines read from left to right. */
function turnUpright(lines: PixelWord[][]): PixelWord[] {
  const turns = [lines];
  while (turns.length < 4) turns.push(turns[turns.length - 1].map((line) => line.map(turnQuarter)));
  const getAdvance = (line: PixelWord[]) => line[line.length - 1].x - line[0].x;
  return (findMaxBy(turns, (turn) => sumBy(turn, getAdvance)) ?? lines).flat();
}

function convertToTextHeights(words: PixelWord[]): Word[] {
  const textHeight = getMedian(words.map(({ height }) => height));
  const centerX = getMedian(words.map(({ x }) => x));
  const centerY = getMedian(words.map(({ y }) => y));
  return words.map(({ text, x, y, width }) => ({
    text,
    x: (x - centerX) / textHeight,
    y: (y - centerY) / textHeight,
    width: width / textHeight,
  }));
}

/** Grows with the number of `values` that coincide. */
function scoreAlignment(values: number[]): number {
  const min = Math.min(...values);
  const counts = new Float64Array(
    Math.ceil((Math.max(...values) - min) * BINS_PER_TEXT_HEIGHT) + 2,
  );
  for (const value of values) {
    // A value is shared between two bins, so that the score does not jump at their border.
    const position = (value - min) * BINS_PER_TEXT_HEIGHT;
    const index = Math.floor(position);
    counts[index] += 1 - (position - index);
    counts[index + 1] += position - index;
  }
  return counts.reduce((sum, count) => sum + count * count, 0);
}

function getSpan(values: number[]): number {
  return Math.max(1, Math.max(...values) - Math.min(...values));
}

function levelRows(words: Word[]): Word[] {
  const textSpan = getSpan(words.map(({ y }) => y));
  const getLevelYs = (slope: number, fan: number) =>
    words.map(({ x, y }) => (y - x * slope) / (1 + (x * fan) / textSpan));
  const score = (slope: number, fan: number) => scoreAlignment(getLevelYs(slope, fan));
  const findSlope = (fan: number) =>
    findBestStep({ center: 0, ...COARSE_SLOPE_SEARCH }, (slope) => score(slope, fan));

  const coarseFan = findBestStep({ center: 0, ...COARSE_FAN_SEARCH }, (candidate) =>
    score(findSlope(candidate), candidate),
  );
  const slope = findBestStep({ center: findSlope(coarseFan), ...FINE_SLOPE_SEARCH }, (candidate) =>
    score(candidate, coarseFan),
  );
  const fan = findBestStep({ center: coarseFan, ...FINE_FAN_SEARCH }, (candidate) =>
    score(slope, candidate),
  );
  const levelYs = getLevelYs(slope, fan);
  return words.map((word, index) => ({ ...word, x: word.x + word.y * slope, y: levelYs[index] }));
}

/** Makes columns parallel that converge toward the far end of the page. */
function alignColumns(words: Word[]): Word[] {
  const textSpan = getSpan(words.map(({ x }) => x));
  const applyFan = (fan: number) =>
    words.map((word) => {
      const scale = 1 + (word.y * fan) / textSpan;
      return { ...word, x: word.x / scale, width: word.width / scale };
    });
  const fan = findBestStep({ center: 0, ...COLUMN_FAN_SEARCH }, (candidate) => {
    const alignedWords = applyFan(candidate);
    // Columns are aligned on their left edges, their centers or their right edges.
    return sumBy([-0.5, 0, 0.5], (anchor) =>
      scoreAlignment(alignedWords.map(({ x, width }) => x + anchor * width)),
    );
  });
  return applyFan(fan);
}

/** Undoes the rotation and perspective of the photo, so that rows are level and columns upright. */
export function straightenWords(ocrLines: OcrLine[]): Word[] {
  const lines = ocrLines.map(listWords).filter((words) => words.length > 0);
  if (lines.length === 0) return [];
  return alignColumns(levelRows(convertToTextHeights(turnUpright(lines))));
}
