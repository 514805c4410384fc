import { getIncomingUri, redirectIncomingFile } from './incomingFiles';

test('a content URI reaches the import screen with its escapes intact', () => {
  const uri = 'content://com.android.providers/document/primary%3ADownload%2Fa%20b';
  const address = new URL(redirectIncomingFile({ path: uri }), 'stowline://app');
  expect(getIncomingUri(Number(address.searchParams.get('fileIndex')))).toBe(uri);
});

test('any other link is unchanged', () => {
  expect(redirectIncomingFile({ path: 'stowline://plans' })).toBe('stowline://plans');
});
