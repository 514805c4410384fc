import type { Page } from '@playwright/test';

import { addSample, expect, openApp, openTab, pressButton, restartApp, test } from './support/app';
import { fillField } from './support/cargoSteps';
import {
  calculateFolder,
  calculatePlan,
  openPlanSetup,
  waitForPlanResult,
} from './support/planningSteps';
import type { Sample } from '../dev/samples/samples';
import { buildCargoDraft, buildOwnCopy, buildVehicle } from '../test/builders';

const TEN_BOXES = {
  folder: { name: 'Tuesday route', items: [buildCargoDraft({ name: 'Cartons', qty: 10 })] },
  vehicles: [buildVehicle({ name: 'Blue truck' })],
} satisfies Sample;

/** Restarting also shows that the counter is stored. */
async function expectTrialsLeft(page: Page, trialCount: number) {
  await restartApp(page);
  await expect(page.getByLabel(`Trials left ${trialCount}/5`)).toBeVisible();
}

async function getHandleCenter(page: Page, stop: number) {
  const box = await page.getByTestId(`stop-handle-${stop}`).boundingBox();
  if (!box) throw new Error(`no handle for stop=${stop}`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drops `stop` once the row of `targetStop`, which is above it, has moved down. */
async function dragStopUp(page: Page, stop: number, targetStop: number) {
  await page.getByTestId(`stop-handle-${stop}`).hover();
  const target = await getHandleCenter(page, targetStop);
  await page.mouse.down();
  await expect(async () => {
    await page.mouse.move(target.x, target.y, { steps: 10 });
    expect((await getHandleCenter(page, targetStop)).y).toBeGreaterThan(target.y);
  }).toPass();
  await page.mouse.up();
}

test('acceptance 2: ten boxes on one truck give a plan and leave 4 trials', async ({ page }) => {
  await openApp(page);
  await openPlanSetup(page, await addSample(page, TEN_BOXES));
  await page.getByRole('radio', { name: 'Choose vehicles' }).click();
  await pressButton(page, 'Increase Blue truck');
  await expect(page.getByText('Uses 1 of your 5 trials.')).toBeVisible();
  await calculatePlan(page);

  await expect(page.getByText('All 10 units loaded')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Blue truck' })).toBeVisible();
  await expectTrialsLeft(page, 4);
});

test('acceptance 3: recalculating after renaming an item uses no trial', async ({ page }) => {
  await openApp(page);
  await calculateFolder(page, await addSample(page, TEN_BOXES));
  await expectTrialsLeft(page, 4);

  await pressButton(page, /^Tuesday route/);
  await pressButton(page, /^Cartons/);
  await fillField(page, 'Name', 'Books');
  await pressButton(page, 'Save');
  await pressButton(page, 'Plan');
  await expect(page.getByText('Free: you have calculated this load before.')).toBeVisible();
  await calculatePlan(page);

  await pressButton(page, /^Driver’s list/);
  await expect(page.getByText('10 × Books')).toBeVisible();
  await expectTrialsLeft(page, 4);
});

test('acceptance 4: without trials, a new input opens the paywall and creates no plan', async ({
  page,
}) => {
  await openApp(page, { usage: { trialsUsed: 5 } });
  await openPlanSetup(page, await addSample(page, TEN_BOXES));
  await pressButton(page, 'Calculate');
  await expect(page.getByText('You have used your 5 free calculations.')).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Cargo');
  await pressButton(page, /^Tuesday route/);
  await expect(page.getByRole('button', { name: 'Plan', exact: true })).toBeVisible();
  await expect(page.getByText('Last result')).toHaveCount(0);
});

test('the calculation continues after a purchase', async ({ page }) => {
  await openApp(page, { usage: { trialsUsed: 5 } });
  await openPlanSetup(page, await addSample(page, TEN_BOXES));
  await pressButton(page, 'Calculate');
  await pressButton(page, /^Buy Pro/);
  await waitForPlanResult(page);
});

test('acceptance 10: Recommend adds a market vehicle when two own vans are too few', async ({
  page,
}) => {
  const pallet = { lengthMm: 1200, widthMm: 800, heightMm: 1400, weightKg: 200, uprightOnly: true };
  await openApp(page);
  const folderId = await addSample(page, {
    folder: { name: 'Pallets', items: [buildCargoDraft({ ...pallet, qty: 16 })] },
    vehicles: [buildOwnCopy('van-3-5-t', { name: 'Our van', available: 2 })],
  });
  // High enough for the virtualized list to render every vehicle.
  await page.setViewportSize({ width: 390, height: 4000 });
  await calculateFolder(page, folderId);

  await expect(page.getByText('All 16 units loaded')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Our van' })).toHaveCount(2);
  await expect(page.getByText(/^Market · /).first()).toBeVisible();
});

test('a stop dragged to the top is delivered first', async ({ page }) => {
  await openApp(page);
  const stopNames = { 1: 'Harbor', 2: 'Depot', 3: 'Airport' };
  const items = [1, 2, 3].map((stop) => buildCargoDraft({ stop, qty: 4 + stop }));
  const folder = { name: 'Route', stopNames, items };
  await openPlanSetup(page, await addSample(page, { ...TEN_BOXES, folder }));
  await dragStopUp(page, 3, 1);
  await expect(page.getByRole('button', { name: '1. Airport, 7 units' })).toBeVisible();

  await calculatePlan(page);
  await page.getByRole('radio', { name: 'After 1' }).click();
  await expect(page.getByText('11 units on board')).toBeVisible();
});
