import { readFileSync } from 'node:fs';
import path from 'node:path';

import { rebuildTable } from './rebuildTable';
import { SAMPLE_PAGES } from '../../../../test/ocr/samplePages';

function readFixture(name) {
  const fixturePath = path.join(__dirname, '../../../../test/ocr/fixtures', `${name}.json`);
  const { rows, ...fixture } = JSON.parse(readFileSync(fixturePath, 'utf8'));
  // tesseract reads specks and rules before a cell as these characters.
  return { ...fixture, rows: rows.map((row) => row.map((cell) => cell.replace(/^[|_~=— ]+/, ''))) };
}

function mapBoxes(lines, getBox) {
  return lines.map(({ words }) => ({
    words: words.map(({ text, box }) => ({ text, box: getBox(box) })),
  }));
}

function turnClockwise(lines) {
  return mapBoxes(lines, ({ left, top, width, height }) => ({
    left: 4000 - top - height,
    top: left,
    width: height,
    height: width,
  }));
}

/** Word boxes for text in a monospaced font. */
function typeLines(...texts) {
  return texts.map((text, lineIndex) => ({
    words: [...text.matchAll(/\S+/g)].map((match) => ({
      text: match[0],
      box: { left: match.index * 12, top: lineIndex * 30, width: match[0].length * 12, height: 18 },
    })),
  }));
}

test.each(Object.keys(SAMPLE_PAGES))('puts every word of the page %s into its cell', (name) => {
  const { lines, rows, titleCount } = readFixture(name);
  expect(rebuildTable(lines).slice(titleCount)).toEqual(rows);
});

test('keeps a title in one cell although it runs across columns', () => {
  const [titleRow] = rebuildTable(readFixture('rotated-with-titles').lines);
  expect(titleRow.filter(Boolean)).toEqual(['Packing list for Northgate Furniture Ltd']);
});

test.each([1, 2, 3])('reads a photo that is turned by %i quarters', (turnCount) => {
  const { lines, rows } = readFixture('perspective');
  const turnedLines = Array.from({ length: turnCount }).reduce(turnClockwise, lines);
  expect(rebuildTable(turnedLines)).toEqual(rows);
});

test('does not depend on the order in which lines are recognized', () => {
  const { lines, rows } = readFixture('perspective');
  expect(rebuildTable([...lines].reverse())).toEqual(rows);
});

test('separates two cells that nearly touch', () => {
  const lines = typeLines(
    'Name           Length   Qty',
    'Desk           1200     4',
    'Filing cabinet 900      2',
  );
  expect(rebuildTable(lines)[2]).toEqual(['Filing cabinet', '900', '2']);
});

test('keeps a row whose figures were not recognized apart from its neighbors', () => {
  const lines = typeLines('Desk    1200   4', 'Chair   600    8', 'Lamp', 'Shelf   900    2');
  expect(rebuildTable(lines)[2]).toEqual(['Lamp', '', '']);
});

test('never joins two rows of figures', () => {
  const lines = typeLines(
    'Desk    1200   4',
    'Oak',
    'Chair   600    8',
    'Pine',
    'Shelf   900    2',
  );
  expect(rebuildTable(lines).map((row) => row[1])).toEqual(['1200', '', '600', '', '900']);
});

test('finds no table in a photo without text', () => {
  expect(rebuildTable([])).toBeNull();
});

test('finds no table in a letter', () => {
  const lines = typeLines('Dear customer,', 'your 12 cartons leave', 'our depot on 4 May.');
  expect(rebuildTable(lines)).toBeNull();
});
