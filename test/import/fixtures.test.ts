import { readFileSync } from 'node:fs';
import path from 'node:path';

import expectedByFileName from './fixtures/expected.json';
import { previewTable } from './previewTable';
import { readFileTable } from '../../src/features/import-cargo/model/readTable';

test.each(Object.entries(expectedByFileName))('imports %s', async (name, expected) => {
  const bytes = readFileSync(path.join(__dirname, 'fixtures', name));
  const file = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
  const { drafts, rows } = previewTable((await readFileTable(file)).table);
  expect({
    items: drafts.map((draft) => ({ ...draft, weightKg: Number(draft.weightKg.toFixed(2)) })),
    errorRows: rows.filter((row) => !row.draft).map((row) => row.rowNumber),
  }).toMatchObject(expected);
});
