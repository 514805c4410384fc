import path from 'node:path';

import type { Page } from '@playwright/test';

import { createTranslator, type Translate } from '../../src/shared/i18n/translator';
import { test as flowTest } from '../support/app';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Longer than the app's slowest transition. */
const TRANSITION_TIMEOUT_MS = 600;

/** Adds `t`, with which a script finds controls in the language of each project. */
export const test = flowTest.extend<{ t: Translate }>({
  t: ({ locale }, runTest) => runTest(createTranslator(locale ?? 'en').t),
});

export function getOutputPath(fileName: string): string {
  return path.join(OUTPUT_DIRECTORY, test.info().project.name, fileName);
}

/** Saves screenshots/<project>/<name>.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await page.screenshot({ path: getOutputPath(`${name}.png`) });
}
