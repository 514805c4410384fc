import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** The HTML of the report that `startExport` leads to. The browser downloads it unprinted. */
export async function receiveReport(page: Page, startExport: () => Promise<void>): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 90_000 }),
    startExport(),
  ]);
  return readFile(await download.path(), 'utf8');
}

/** Shows `html` in a new tab, whose `pdf` method prints it as a phone would. */
export async function openReport(page: Page, html: string): Promise<Page> {
  const reportPage = await page.context().newPage();
  await reportPage.setContent(html);
  return reportPage;
}
