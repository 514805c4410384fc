import { previewText, summarizeRows } from './previewText';

const HEADER = 'Name,L cm,W cm,H cm,Weight kg,Qty';
const BOX_LINE = 'Box,60,40,30,14.5,40';
const BOX = 'Box 600x400x300 14.5kg x40';

describe('rows that are not cargo', () => {
  test.each([
    ['an empty row', ',,,,,'],
    ['a note', 'Handle with care'],
    ['a signature line', 'Signed:,J. Smith,,Date:,,'],
    ['a repeated header', HEADER],
    ['a subtotal', 'Subtotal Hamburg,,,,580,40'],
    ['a carried-over sum', 'Übertrag,,,,580,40'],
    ['a subtotal without a label', ',,,,580,40'],
    ['a total that adds up the sides too', 'TOTAL:,60,40,30,14.5,40'],
  ])('skips and counts %s', (_description, line) => {
    const lines = [HEADER, BOX_LINE, line, BOX_LINE];
    expect(summarizeRows(lines)).toEqual([BOX, BOX]);
    expect(previewText(lines).skippedRows).toMatchObject([{ rowNumber: 3 }]);
  });

  test('keeps a product whose name starts with "Total"', () => {
    expect(previewText([HEADER, 'Total Quartz,60,40,30,14.5,40']).drafts).toHaveLength(1);
  });

  test('counts a sep= line as a row', () => {
    const { rows } = previewText(['sep=;', 'Name;Size cm;kg', 'Box;60x40x30;5']);
    expect(rows).toMatchObject([{ rowNumber: 3, problems: [] }]);
  });
});

describe('rows whose cells may be in other columns', () => {
  test('rejects a row that an unquoted comma splits', () => {
    expect(summarizeRows([HEADER, BOX_LINE, 'Crate,120,80,65,1,250,3'])).toEqual([
      BOX,
      'row:extraCells',
    ]);
  });

  test.each([
    [false, 'row:extraCells'],
    [true, 'Crate 1200x800x650 1250kg x3'],
  ])('accepts a corrected split row only once confirmed: %s', (isConfirmed, expected) => {
    const corrections = new Map([[2, { texts: { weight: '1250', qty: '3' }, isConfirmed }]]);
    expect(summarizeRows([HEADER, 'Crate,120,80,65,1,250,3'], { corrections })).toEqual([expected]);
  });

  test('rejects a split row whose extra cell is empty', () => {
    const lines = [`${HEADER},Notes`, `${BOX_LINE},`, 'Crate,120,80,65,1,250,3,'];
    expect(summarizeRows(lines)).toEqual([BOX, 'row:extraCells']);
  });

  test('rejects the rows under a second header with other units', () => {
    const lines = [HEADER, BOX_LINE, 'Name,L in,W in,H in,Weight lb,Qty', BOX_LINE];
    expect(summarizeRows(lines)).toEqual([BOX, 'row:otherHeader']);
  });

  test('an unbalanced quote does not hide the following rows', () => {
    expect(summarizeRows([HEADER, `"Big" ${BOX_LINE}`, BOX_LINE])).toEqual([`"Big" ${BOX}`, BOX]);
  });
});

describe('the total row', () => {
  test('confirms weights per unit', () => {
    const preview = previewText([HEADER, BOX_LINE, 'Total,,,,580,40']);
    expect(preview).toMatchObject({
      mismatch: undefined,
      questions: [],
      drafts: [{ weightKg: 14.5 }],
    });
  });

  test('suggests weights per row when it is their plain sum', () => {
    const preview = previewText([
      HEADER,
      'Box,60,40,30,580,40',
      'Bag,60,40,30,20,2',
      'Total,,,,600,42',
    ]);
    expect(preview).toMatchObject({
      questions: ['weightBasis'],
      drafts: [{ weightKg: 14.5 }, { weightKg: 10 }],
    });
  });

  test('is reported when it differs from the valid rows', () => {
    const preview = previewText([HEADER, BOX_LINE, 'Bag,60,40,30,abc,2', 'Total,,,,600,42']);
    expect(preview.mismatch).toEqual({ unitCount: 42, weightKg: 600 });
  });

  test('may be given as subtotals only', () => {
    const subtotal = 'Subtotal,,,,580,40';
    expect(previewText([HEADER, BOX_LINE, subtotal, BOX_LINE, subtotal]).mismatch).toBeUndefined();
  });
});

test('asks about a weight that is too high for one unit', () => {
  expect(previewText([HEADER, 'Box,60,40,30,580,40']).questions).toEqual(['weightBasis']);
});

describe('stops', () => {
  const createLines = (...stops) => [
    `${HEADER},Stop`,
    ...stops.map((stop) => `${BOX_LINE},${stop}`),
  ];
  const listStops = (preview) => preview.rows.map((row) => row.draft?.stop);

  test("matches the folder's names and appends new ones", () => {
    const existingStops = { stopNames: { 1: 'Harbour Street' }, lastStop: 2 };
    const preview = previewText(createLines('Mill Road', ' HARBOUR STREET '), { existingStops });
    expect(listStops(preview)).toEqual([3, 1]);
    expect(preview.stopNames).toEqual({ 1: 'Harbour Street', 3: 'Mill Road' });
  });

  test('a name does not take the number of another row', () => {
    expect(listStops(previewText(createLines('Mill Road', 'Stop 1', '2')))).toEqual([3, 1, 2]);
  });

  test('a name that only invalid rows use is not added', () => {
    expect(previewText([...createLines(), 'Box,60,40,30,abc,40,Mill Road']).stopNames).toEqual({});
  });

  test('rejects the 21st name', () => {
    const names = Array.from({ length: 21 }, (_, index) => `Depot ${index}`);
    expect(previewText(createLines(...names)).rows[20].problems).toEqual([
      { code: 'tooManyStops' },
    ]);
  });

  test('a row without a stop is invalid until the user chooses one', () => {
    const lines = createLines('2', '');
    expect(listStops(previewText(lines))).toEqual([2, undefined]);
    expect(listStops(previewText(lines, { choices: { stop: 3 } }))).toEqual([2, 3]);
  });
});

test('a correction replaces a cell', () => {
  const corrections = new Map([[2, { texts: { weight: '14,5' } }]]);
  expect(summarizeRows([HEADER, 'Box,60,40,30,abc,40'], { corrections })).toEqual([BOX]);
});

test('a correction switches off upright-only', () => {
  const corrections = new Map([[2, { texts: {}, uprightOnly: false }]]);
  const { drafts } = previewText([HEADER, 'Crate,120,80,65,300,1'], { corrections });
  expect(drafts[0].uprightOnly).toBe(false);
});
