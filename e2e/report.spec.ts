import { addPlan, expect, navigateTo, openApp, pressButton, test } from './support/app';
import { openReport, receiveReport } from './support/reportSteps';
import { SAMPLES } from '../dev/samples/samples';
import { routes } from '../src/shared/navigation/routes';

/** An empty white JPEG of the pictures' size is less than half as long. */
const MIN_PICTURE_URI_LENGTH = 40_000;

test('acceptance 5: the report needs Pro, and continues after the purchase', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, routes.exportPlan(await addPlan(page, SAMPLES['Container export'])));
  await pressButton(page, 'Share PDF report');
  await expect(page.getByRole('heading', { name: /Pay once/ })).toBeVisible();

  const report = await openReport(
    page,
    await receiveReport(page, () => pressButton(page, /^Buy Pro/)),
  );
  const pictureUris = await report
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.src));
  expect(pictureUris.map((uri) => uri.length > MIN_PICTURE_URI_LENGTH)).toEqual([true, true]);
  await expect(report.locator('body')).toContainText(/\d+% Volume used/);
  const manifest = report.locator('section', { hasText: 'Loading manifest' });
  await expect(manifest.getByRole('row', { name: /Pump pallets.+layer/ }).first()).toBeVisible();
  expect((await report.pdf()).subarray(0, 5).toString()).toBe('%PDF-');
});
