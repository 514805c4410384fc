import { parseTable, readFileTable } from './readTable';

test.each([
  ['semicolons with decimal commas', 'Box;0,6x0,4x0,4;14,5', ['Box', '0,6x0,4x0,4', '14,5']],
  ['commas with semicolons in a cell', 'Box,600,400,a;b;c', ['Box', '600', '400', 'a;b;c']],
  [
    'tabs below an address',
    'ACME, Dock 4, Leeds\nBox\t600\t400\t300\t5',
    ['Box', '600', '400', '300', '5'],
  ],
  ['mixed line ends', 'a,b\r\nc,d\re,f\n', ['e', 'f']],
])('splits %s', (_description, text, expectedLastRow) => {
  expect(parseTable(text).table.at(-1)).toEqual(expectedLastRow);
});

test.each([
  ['white space', ' \n', 'empty'],
  ['one column', 'Kitchen cartons\nTile crates', 'noTable'],
  ['a workbook', 'PK\x03\x04\x14\x00', 'binary'],
  ['a PDF', '%PDF-1.7\n1 0 obj', 'binary'],
  ['a web page saved as a workbook', '<html><table>', 'binary'],
  ['too many rows', 'a,1\n'.repeat(10_002), 'tooManyRows'],
])('refuses %s', (_description, text, failure) => {
  expect(parseTable(text)).toEqual({ failure });
});

test('refuses a file over 5 MB without reading it', async () => {
  const file = { name: 'list.csv', sizeBytes: 6_000_000, readBytes: jest.fn() };
  expect(await readFileTable(file)).toEqual({ failure: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});
