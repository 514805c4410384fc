import { createFileName } from './createFileName';

test('keeps letters of any language', () => {
  expect(createFileName('Köln – Cádiz 東', 'pdf')).toBe('Köln – Cádiz 東.pdf');
});

test('a name with path separators stays one file name', () => {
  expect(createFileName('../Route 5/6: north', 'pdf')).toBe('Route 5 6 north.pdf');
});

test('a name without usable characters gets the name of the app', () => {
  expect(createFileName('???', 'pdf')).toBe('Stowline.pdf');
});

test('drops the characters that Android rejects in a file URI', () => {
  expect(createFileName('Tour [Nord] ^2', 'pdf')).toBe('Tour Nord 2.pdf');
});
