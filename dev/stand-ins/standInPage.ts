import type { OcrLine } from '../../modules/ocr-reader/src/types';

export const PAGE_SIZE = { width: 420, height: 520 };
export const FONT_SIZE = 11;
export const ROW_HEIGHT = 30;
export const TABLE_TOP = 120;
export const PAGE_MARGIN = 24;

/** The page is set in a monospaced font, so each word's box follows from its characters. */
const CHARACTER_WIDTH = 0.6 * FONT_SIZE;
const NUMBER_COLUMN_RIGHT_EDGES = [170, 220, 270, 312, 352, 396];

export const TABLE = [
  ['Description', 'L cm', 'W cm', 'H cm', 'kg', 'Qty', 'Stop'],
  ['Kitchen cartons', '60', '40', '40', '14', '40', '1'],
  ['Glass cabinet', '90', '45', '180', '38', '4', '1'],
  ['Floor lamps', '30', '30', '160', '6.5', '12', '2'],
  ['Flat-pack desks', '120', '60', '20', '26', '30', '2'],
  ['Chair cartons', '60', '60', '50', '19', '40', '3'],
  ['Printer paper', '50', '40', '30', '24', '48', '3'],
  ['Tile crates', '80', '60', '60', '62', '18', '4'],
  ['Grout boxes', '40', '30', '30', '12', '36', '4'],
];

function layOutLine(text: string, left: number, top: number): OcrLine {
  const words = [...text.matchAll(/\S+/g)].map((match) => ({
    text: match[0],
    box: {
      left: left + match.index * CHARACTER_WIDTH,
      top,
      width: match[0].length * CHARACTER_WIDTH,
      height: FONT_SIZE,
    },
  }));
  return { words };
}

export const TITLE_LINES = [
  layOutLine('PACKING LIST', PAGE_MARGIN, 44),
  layOutLine('Northgate Furniture, order 4471', PAGE_MARGIN, 66),
];

/** The packing list that the stand-in camera shows and the stand-in reader returns. */
export const PAGE_LINES = [
  ...TITLE_LINES,
  ...TABLE.flatMap(([name, ...figures], rowIndex) => {
    const top = TABLE_TOP + rowIndex * ROW_HEIGHT;
    return [
      layOutLine(name, PAGE_MARGIN, top),
      ...figures.map((text, index) =>
        layOutLine(text, NUMBER_COLUMN_RIGHT_EDGES[index] - text.length * CHARACTER_WIDTH, top),
      ),
    ];
  }),
];
