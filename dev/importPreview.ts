// Usage: npm run --silent import:preview -- FILE
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { describeProblem } from '../src/features/import-cargo/model/describeProblem';
import { readFileTable, TABLE_LIMITS } from '../src/features/import-cargo/model/readTable';
import { createTranslator } from '../src/shared/i18n/translator';
import { createFormatter } from '../src/shared/units/formatter';
import { previewTable, SETTINGS } from '../test/import/previewTable';

const { t } = createTranslator('en');
const formatter = createFormatter({ locale: 'en', ...SETTINGS });

async function previewFile(filePath: string) {
  const result = await readFileTable({
    name: path.basename(filePath),
    sizeBytes: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  });
  if ('failure' in result) {
    const message = t(`importCargo.failure.${result.failure}.message`, TABLE_LIMITS);
    return { items: [], errors: [{ row: 1, message }] };
  }
  const { rows, questions } = previewTable(result.table);
  if (rows.length === 0) {
    return { items: [], errors: [{ row: 1, message: t('importCargo.noRows.message') }] };
  }
  if (questions.length > 0) console.error(`The app would ask about: ${questions.join(', ')}`);
  return {
    items: rows.flatMap(({ draft }, index) =>
      draft ? [{ id: `item-${index + 1}`, folderId: 'preview', ...draft }] : [],
    ),
    errors: rows.flatMap(({ rowNumber, problems }) =>
      problems.map((problem) => ({
        row: rowNumber,
        message: describeProblem(problem, t, formatter),
      })),
    ),
  };
}

async function main([filePath]: string[]): Promise<void> {
  if (!filePath) throw new Error('usage: npm run --silent import:preview -- FILE');
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const preview = await previewFile(path.resolve(process.env.INIT_CWD ?? '.', filePath));
  console.log(JSON.stringify(preview, null, 2));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
