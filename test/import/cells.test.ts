import { previewText, summarizeRows } from './previewText';

const DEFAULT_CELLS = { name: 'Box', 'size cm': '60x40x30', 'kg each': '5', qty: '2' };

function createLines(cells) {
  const row = { ...DEFAULT_CELLS, ...cells };
  return [Object.keys(row).join('\t'), Object.values(row).join('\t')];
}

const previewRow = (cells) => previewText(createLines(cells)).rows[0];

test.each([
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1 250,5', 1250.5],
  ['1\u202F250', 1250],
  ["1'250.5", 1250.5],
  ['0,250', 0.25],
  ['.5', 0.5],
  ['1.45E+01', 14.5],
  ['１４．５', 14.5],
  ['14,5 KGS.', 14.5],
  ['1.250 t', 1250],
  ['100 lbs', 45.359],
])('reads the weight %s', (text, weightKg) => {
  expect(previewRow({ 'kg each': text }).draft.weightKg).toBe(weightKg);
});

test.each([
  'abc',
  'about 14',
  '10-12',
  '1,2,3',
  '12 5',
  '14.5²',
  '5 lb 3 oz',
  '14 cm',
  '#REF!',
  '03.04.2026',
  'NaN',
  '0x10',
  '50%',
])('rejects the weight %s', (text) => {
  expect(previewRow({ 'kg each': text }).problems).toEqual([
    { code: 'notNumber', field: 'weight', text },
  ]);
});

test.each([
  ['1,2 x 0,8 x 1,05 m', [1200, 800, 1050]],
  ['1.2m x 80cm x 500mm', [1200, 800, 500]],
  ['48" x 40" x 50"', [1219, 1016, 1270]],
  ['48 × 40 × 50 (in)', [1219, 1016, 1270]],
  ["4' 6\" x 3' x 2 ft 1 in", [1372, 914, 635]],
  ['30 1/2 x 20¼ x 10-1/2 in', [775, 514, 267]],
  ['H100 x W80 x L120', [1200, 800, 1000]],
  ['100H x 80W x 120L cm', [1200, 800, 1000]],
  ['1.200x800x1.500 mm', [1200, 800, 1500]],
])('reads the size %s', (text, sidesMm) => {
  const { lengthMm, widthMm, heightMm } = previewRow({ 'size cm': text }).draft;
  expect([lengthMm, widthMm, heightMm]).toEqual(sidesMm);
});

test.each([
  '60x40',
  '2x60x40x30',
  '60x40x30-50',
  '60x40x30 / 50x40x20',
  'EUR pallet',
  '60x40x30 yd',
])('rejects the size %s', (text) => {
  expect(previewRow({ 'size cm': text }).problems).toEqual([
    { code: 'notSize', field: 'size', text },
  ]);
});

test.each([
  ['40 ctns', 40],
  ['40 Stück', 40],
  ['40x', 40],
  ['40.0', 40],
  ['1,380', 1380],
])('reads the quantity %s', (text, qty) => {
  expect(previewRow({ qty: text }).draft.qty).toBe(qty);
});

test.each(['', '0', '-3', '2.5', '2 x 20', '3 dozen', '40 kg', '3,000'])(
  'rejects the quantity "%s"',
  (text) => {
    expect(previewRow({ qty: text }).problems).toMatchObject([{ field: 'qty' }]);
  },
);

test.each([
  [['Name,Size cm,kg', 'Drum,Ø58x88,180']],
  [['Name,Size cm,kg', 'Drum,58 dia x 88,180']],
  [['Name,Ø x H cm,kg', 'Drum,58x88,180']],
  [['Name,Diameter cm,Height cm,kg', 'Drum,58,88,180']],
  [['Name,Ø cm,Length cm,kg', 'Drum,58,88,180']],
  [['Name,L cm,W cm,H cm,Dia cm,kg', 'Drum,,-,88,58,180']],
  [['Name,L cm,W cm,H cm,Dia cm,kg', 'Drum,58,58,88,58,180']],
])('reads a cylinder from %j', (lines) => {
  expect(summarizeRows(lines)).toEqual(['Drum Ø580x880 180kg x1']);
});

test('a row without a diameter is a box', () => {
  expect(summarizeRows(['Name,L cm,W cm,H cm,Dia cm,kg', 'Box,60,40,30,,5'])).toEqual([
    'Box 600x400x300 5kg x1',
  ]);
});

test.each([
  [{ Stackable: 'No' }, { noTopLoad: true }],
  [{ Stapelbar: 'ja' }, { noTopLoad: false }],
  [{ Stackable: 'non-stackable' }, { noTopLoad: true }],
  [{ 'No apilable': 'Sí' }, { noTopLoad: true }],
  [{ 'Max stack': '3' }, { maxStack: 3 }],
  [{ 'This side up': 'x' }, { uprightOnly: true }],
  [{ Upright: 'no', 'kg each': '80' }, { uprightOnly: false }],
])('reads the constraint %j', (cells, expected) => {
  expect(previewRow(cells).draft).toMatchObject(expected);
});

test('rejects a constraint that is neither yes nor no', () => {
  expect(previewRow({ Stackable: 'maybe' }).problems).toMatchObject([{ code: 'notFlag' }]);
});

test('an empty cell among ticked stackable cells means not stackable', () => {
  const { drafts } = previewText(['Name,Size cm,kg,Stackable', 'A,6x4x3,5,x', 'B,6x4x3,5,']);
  expect(drafts.map((draft) => draft.noTopLoad)).toEqual([false, true]);
});

describe('a number that can be thousands or decimals', () => {
  const header = 'Name;Size cm;kg;Code';

  test('is asked about, and its row is invalid until then', () => {
    const preview = previewText([header, 'Box;60x40x30;1.250;8471.30']);
    expect(preview).toMatchObject({ questions: ['decimalSeparator'], drafts: [] });
  });

  test.each([
    ['.', 1.25],
    [',', 1250],
  ])('follows the answer "%s"', (decimalSeparator, weightKg) => {
    const { drafts } = previewText([header, 'Box;60x40x30;1.250'], {
      choices: { decimalSeparator },
    });
    expect(drafts[0].weightKg).toBe(weightKg);
  });

  test.each([
    ['a decimal comma in another row', [header, 'Box;60x40x30;1.250', 'Bag;60x40x30;2,5'], 1250],
    ['a decimal point in the volume', ['Name;Size cm;kg;CBM', 'Box;60x40x30;1.250;0.072'], 1.25],
    ['grouped millimeters', ['Name;Size mm;kg', 'Box;1.200x800x650;1.250'], 1250],
  ])('follows %s', (_description, lines, weightKg) => {
    expect(previewText(lines).drafts[0].weightKg).toBe(weightKg);
  });

  test.each([
    ['lighter than air', 'Pallet;120,5x100x120;1,100'],
    ['denser than metal', 'Crate;1.200x80x65;1250.5'],
  ])(
    'is asked about when the separator of the other cells makes its row %s',
    (_description, line) => {
      expect(previewText([header, line]).questions).toEqual(['decimalSeparator']);
    },
  );

  test('is asked about when the table uses both separators', () => {
    const lines = [header, 'A;60x40x30;1.250', 'B;60x40x30;2,5', 'C;60x40x30;2.5'];
    expect(previewText(lines).questions).toEqual(['decimalSeparator']);
  });
});
