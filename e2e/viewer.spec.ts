import type { Page } from '@playwright/test';

import { addPlan, addSample, expect, navigateTo, openApp, pressButton, test } from './support/app';
import { calculateFolder } from './support/planningSteps';
import { getStagePosition, tapStage, waitForCanvas } from './support/viewerSteps';
import { SAMPLES } from '../dev/samples/samples';
import type { CargoDraft } from '../src/entities/cargo';
import { routes } from '../src/shared/navigation/routes';
import { buildCargoDraft, buildVehicle } from '../test/builders';

async function calculateAndView(page: Page, items: CargoDraft[]): Promise<void> {
  await openApp(page);
  const folder = { name: 'Route', items };
  await calculateFolder(page, await addSample(page, { folder, vehicles: [buildVehicle()] }));
  await pressButton(page, 'View in 3D');
  await waitForCanvas(page);
}

async function showView(page: Page, name: string): Promise<void> {
  await pressButton(page, 'View');
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Leaves a performance mark named "draw" for each instanced draw call. */
function markDrawCalls(page: Page) {
  return page.addInitScript(() => {
    const { prototype } = WebGL2RenderingContext;
    const drawElementsInstanced = prototype.drawElementsInstanced;
    prototype.drawElementsInstanced = function (...drawArguments) {
      performance.mark('draw');
      drawElementsInstanced.apply(this, drawArguments);
    };
  });
}

test('acceptance 8: stop 2 is loaded first, and stop 1 sits nearest the door', async ({ page }) => {
  await calculateAndView(page, [
    buildCargoDraft({ name: 'Chairs', stop: 1, qty: 48 }),
    buildCargoDraft({ name: 'Desks', stop: 2, qty: 48 }),
  ]);
  await pressButton(page, 'Replay');
  await pressButton(page, 'Previous stop');
  await pressButton(page, 'Next stop');
  await expect(page.getByText(/^Step \d+ of \d+ · Stop 2$/)).toBeVisible();

  await pressButton(page, 'Play');
  await expect(page.getByText(/^Step (\d+) of \1 · Stop 1$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await showView(page, 'From behind');
  await tapStage(page, 0.5, 0.55);
  await expect(page.getByRole('dialog', { name: 'Chairs' })).toContainText('Stop 1');
});

test('acceptance 9: nothing is above an item flagged no-top-load', async ({ page }) => {
  const floorSize = { lengthMm: 6800, widthMm: 2300, uprightOnly: true };
  await calculateAndView(page, [
    buildCargoDraft({ name: 'Glass', ...floorSize, weightKg: 300, qty: 1, noTopLoad: true }),
    buildCargoDraft({ name: 'Panels', ...floorSize, weightKg: 250, qty: 3 }),
  ]);
  await showView(page, 'From above');
  await tapStage(page);
  const sheet = page.getByRole('dialog', { name: 'Glass' });
  await expect(sheet).toContainText('layer 4');
  await expect(sheet).toContainText('None, not allowed');
});

test('dragging turns the load, a tap turns X-ray on and off, and no frame is drawn while idle', async ({
  page,
}) => {
  await markDrawCalls(page);
  await openApp(page);
  await navigateTo(page, routes.viewer(await addPlan(page, SAMPLES['Five-stop route'])));
  const readDrawCount = () => page.evaluate(() => performance.getEntriesByName('draw').length);
  const capturePicture = () => page.locator('canvas').screenshot();
  await expect.poll(readDrawCount).toBeGreaterThan(0);
  const initialPicture = await capturePicture();

  await page.mouse.move(...(await getStagePosition(page, 0.3, 0.5)));
  await page.mouse.down();
  await page.mouse.move(...(await getStagePosition(page, 0.6, 0.55)), { steps: 4 });
  await page.mouse.up();
  await expect.poll(capturePicture).not.toEqual(initialPicture);
  await expect(page.getByRole('dialog')).toBeHidden();
  const turnedPicture = await capturePicture();

  await tapStage(page);
  await expect(page.getByRole('dialog')).toContainText('Loading order');
  await expect.poll(capturePicture).not.toEqual(turnedPicture);
  await tapStage(page, 0.05, 0.05);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(capturePicture).toEqual(turnedPicture);

  const idleDrawCount = await readDrawCount();
  await capturePicture();
  expect(await readDrawCount()).toBe(idleDrawCount);
});
