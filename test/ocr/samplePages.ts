/** A page to print and photograph. `tableCss` styles the table, and `transform` tilts the page. */
export type SamplePage = {
  titles: string[];
  rows: string[][];
  tableCss: string;
  transform: string;
};

const ENGLISH_ROWS = [
  ['Description', 'Length (cm)', 'Width (cm)', 'Height (cm)', 'Weight (kg)', 'Qty', 'Stop'],
  ['Kitchen cartons', '60', '40', '40', '14.5', '40', 'Harbour Street'],
  ['Glass cabinet, tall', '90', '45', '180', '38', '14', 'Harbour Street'],
  ['Floor lamps', '30', '30', '160', '', '12', 'Mill Road'],
  ['Flat-pack desks in oak', '120', '60', '20', '26', '30', ''],
  ['Chair cartons', '60', '60', '50', '19', '140', 'Northgate'],
  ['Pump on pallet', '120', '100', '95', '1,250', '', 'Airport unit'],
  ['Tile crates', '80', '60', '60', '62', '18', 'Lakeside'],
];

const GERMAN_ROWS = [
  ['Pos', 'Bezeichnung', 'Abmessungen (mm)', 'Gewicht', 'Menge', 'Stapelbar'],
  ['10', 'Karton mit Schrauben', '600 x 400 x 400', '14,5', '40', ''],
  ['20', 'Schaltschrank', '900 x 450 x 1800', '138', '24', 'nein'],
  ['30', 'Kiste mit Ersatzteilen', '1200 x 800 x 950', '1.020', '12', ''],
  ['40', 'Kabeltrommel', '700 x 700 x 500', '86', '16', ''],
  ['50', 'Leuchten', '300 x 300 x 1600', '6,25', '120', ''],
];

const NUMBERS_RIGHT = 'td.number { text-align: right }';
const PLAIN_CSS = `table { font: 15px Liberation Sans } td { padding: 7px 12px } ${NUMBERS_RIGHT}`;

export const SAMPLE_PAGES: Record<string, SamplePage> = {
  'rotated-with-titles': {
    titles: ['Packing list for Northgate Furniture Ltd', 'Order 4471 of 12 March'],
    rows: ENGLISH_ROWS,
    tableCss: PLAIN_CSS,
    transform: 'rotate(3deg)',
  },
  perspective: {
    titles: [],
    rows: ENGLISH_ROWS,
    tableCss: PLAIN_CSS,
    transform: 'perspective(1500px) rotateX(14deg) rotateY(9deg) rotate(-1deg)',
  },
  'ruled-with-combined-size': {
    titles: ['Packliste'],
    rows: GERMAN_ROWS,
    tableCss: `table { font: 17px Liberation Serif } td { padding: 8px 12px; border: 1px solid #bbb } ${NUMBERS_RIGHT}`,
    transform: 'rotate(-2deg)',
  },
  'wrapped-names-and-headings': {
    titles: [],
    rows: ENGLISH_ROWS,
    tableCss: `table { font: 15px Liberation Sans; width: 560px } td { padding: 9px 12px; vertical-align: top } ${NUMBERS_RIGHT}`,
    transform: 'rotate(1deg)',
  },
  'headings-beside-their-figures': {
    titles: [],
    rows: [['Name', 'Len', 'Wid', 'Hgt', 'Kg', 'Qty', 'Stop'], ...ENGLISH_ROWS.slice(1)],
    tableCss: `table { font: 14px DejaVu Sans } td { padding: 6px 12px; min-width: 72px; white-space: nowrap } ${NUMBERS_RIGHT}`,
    transform: 'rotate(-1deg)',
  },
  monospaced: {
    titles: ['DELIVERY NOTE 20417'],
    rows: GERMAN_ROWS,
    tableCss: `table { font: 15px Liberation Mono } td { padding: 2px 14px } ${NUMBERS_RIGHT}`,
    transform: 'rotate(1.5deg)',
  },
};
