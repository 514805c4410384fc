import type { Page } from '@playwright/test';

/** Runs `openPicker` and answers the file picker with a file of this content. */
export async function chooseFile(
  page: Page,
  openPicker: () => Promise<void>,
  file: { name: string; content: string },
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles({
    name: file.name,
    mimeType: 'text/csv',
    buffer: Buffer.from(file.content),
  });
}

export async function copyToClipboard(page: Page, text: string): Promise<void> {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((content) => navigator.clipboard.writeText(content), text);
}
