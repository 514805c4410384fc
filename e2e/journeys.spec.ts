// Whole jobs from an empty app, through the screens alone and on the real engine.
import type { Page } from '@playwright/test';

import { addPlan, expect, openApp, openTab, pressButton, restartApp, test } from './support/app';
import { addItem, addVehicle, createFolder, pressDialogButton } from './support/cargoSteps';
import { calculatePlan } from './support/planningSteps';
import { openReport, receiveReport } from './support/reportSteps';
import { waitForCanvas } from './support/viewerSteps';
import { SAMPLES } from '../dev/samples/samples';

const PACKING_LIST = [
  'Description\tCartons\tSize (cm)\tGross weight per carton (kg)',
  'Pump crates\t18\t120x100x110\t640',
  'Valve cartons\t260\t60x40x35\t22',
].join('\n');

function addTruck(page: Page) {
  return addVehicle(page, {
    name: 'Our truck',
    innerSizeMm: [7200, 2450, 2450],
    payloadKg: 9500,
    costPerTrip: 420,
  });
}

test('ten boxes and a truck become a 3D plan that is still there after a restart', async ({
  page,
}) => {
  await openApp(page);
  await addTruck(page);
  await createFolder(page, 'Monday');
  await addItem(page, { name: 'Boxes', sizeMm: [800, 600, 500], weightKg: 30, qty: 10 });
  await pressButton(page, 'Plan');
  await calculatePlan(page);
  await expect(page.getByText('All 10 units loaded')).toBeVisible();
  await pressButton(page, 'Save');
  await pressDialogButton(page, 'Save');
  await pressButton(page, 'View in 3D');
  await waitForCanvas(page);

  await restartApp(page);
  await expect(page.getByRole('button', { name: /^Monday.*10 units/ })).toBeVisible();
  await openTab(page, 'Plans');
  await pressButton(page, /^Monday.*Our truck/);
  await expect(page.getByText('All 10 units loaded')).toBeVisible();
});

test('a dispatcher plans a five-stop route and plays the unloading', async ({ page }) => {
  await openApp(page);
  await addTruck(page);
  await createFolder(page, 'North route');
  const pallets = { sizeMm: [1200, 800, 1400] as [number, number, number], weightKg: 450, qty: 3 };
  await addItem(page, { ...pallets, name: 'Flour' });
  for (const newStopName of ['Mill Road', 'Northgate', 'Airport', 'Lakeside']) {
    await addItem(page, { ...pallets, name: `Goods for ${newStopName}`, newStopName });
  }
  await pressButton(page, 'Plan');
  await calculatePlan(page);
  await expect(page.getByRole('radio', { name: /^After 4/ })).toBeVisible();

  await pressButton(page, 'View in 3D');
  await page.getByRole('radio', { name: 'Unloading' }).click();
  await pressButton(page, 'Next step');
  await expect(page.getByText(/^Step 1 of \d+ · Stop 1$/)).toBeVisible();
  await pressButton(page, 'Play');
  await expect(page.getByText(/^Step (\d+) of \1 · Lakeside$/)).toBeVisible();
});

test('a forwarder turns a pasted packing list into the PDF of a 40 ft container', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, { isPro: true });
  await page.evaluate((text) => navigator.clipboard.writeText(text), PACKING_LIST);
  await createFolder(page, 'Rotterdam');
  await pressButton(page, 'Add cargo');
  await pressButton(page, /^Paste/);
  await pressButton(page, 'Import 2 rows');
  await pressButton(page, 'Plan');
  await page.getByRole('radio', { name: 'Containers' }).click();
  await calculatePlan(page);
  await pressButton(page, 'Export');

  const html = await receiveReport(page, () => pressButton(page, 'Share PDF report'));
  await expect((await openReport(page, html)).locator('body')).toContainText(
    /40 ft.+Valve cartons/s,
  );
});

test('acceptance 12: an exported plan file opens and plays on a second device without the engine', async ({
  page,
  browser,
}) => {
  await openApp(page);
  await addPlan(page, SAMPLES['Five-stop route']);
  await openTab(page, 'Plans');
  await pressButton(page, 'More actions for Tuesday north route');
  await pressButton(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share plan file'),
  ]);
  expect(download.suggestedFilename()).toBe('Tuesday north route.loadplan');

  const secondDevice = await browser.newContext();
  const loaderPage = await secondDevice.newPage();
  await openApp(loaderPage, { usage: { trialsUsed: 5 } });
  await secondDevice.setOffline(true);
  await openTab(loaderPage, 'Plans');
  const [fileChooser] = await Promise.all([
    loaderPage.waitForEvent('filechooser'),
    pressButton(loaderPage, 'Import'),
  ]);
  await fileChooser.setFiles(await download.path());
  await waitForCanvas(loaderPage);
  await pressButton(loaderPage, 'Replay');
  await expect(loaderPage.getByText(/^Step [2-9] of \d+ · /)).toBeVisible();
  await secondDevice.close();
});
