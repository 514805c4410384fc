import type { Page } from '@playwright/test';

import { expect, pressButton, restartApp, test } from './support/app';
import { openCaptureScreen } from './support/captureSteps';
import { routes } from '../src/shared/navigation/routes';

/** The stand-in's carton. */
const CARTON_SIZE_MM = { Length: 600, Width: 400, Height: 350 };
const TOLERANCE_MM = 15;

const getUseButton = (page: Page) => page.getByRole('button', { name: 'Use', exact: true });

async function readDimensionMm(page: Page, name: string): Promise<number> {
  const label = await page.getByLabel(new RegExp(`^${name} \\d+\\smm$`)).getAttribute('aria-label');
  return Number(label?.replace(/\D/g, ''));
}

async function measureCarton(page: Page): Promise<void> {
  await pressButton(page, 'Measure');
  await expect(page.getByText('Measured', { exact: true })).toBeVisible();
}

test('acceptance 6: with 20 AR inputs used, Measure shows the size and Use is disabled', async ({
  page,
}) => {
  await openCaptureScreen(page, routes.measureBox, { usage: { arInputsUsed: 20 } });
  await measureCarton(page);
  for (const [name, expectedMm] of Object.entries(CARTON_SIZE_MM)) {
    expect(Math.abs((await readDimensionMm(page, name)) - expectedMm)).toBeLessThan(TOLERANCE_MM);
  }
  await expect(getUseButton(page)).toBeDisabled();
});

test('acceptance 7: a denied camera shows an explanation and manual entry', async ({ page }) => {
  await openCaptureScreen(page, routes.measureBox, { outcomes: { cameraPermission: 'denied' } });
  await expect(page.getByText('Stowline needs the camera to measure a box')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await pressButton(page, 'Enter manually');
  await expect(page.getByRole('heading', { name: 'New item' })).toBeVisible();
});

test('Use fills the item editor and costs one AR input', async ({ page }) => {
  await openCaptureScreen(page, routes.measureBox);
  await measureCarton(page);
  const lengthMm = await readDimensionMm(page, 'Length');
  await getUseButton(page).click();
  await expect(page.getByRole('textbox', { name: 'Length' })).toHaveValue(String(lengthMm));
  await restartApp(page);
  await expect(page.getByLabel('AR inputs 19/20')).toBeVisible();
});

test('a scanned packing list is imported into the folder', async ({ page }) => {
  await openCaptureScreen(page, routes.scanDocument);
  await pressButton(page, 'Take photo');
  await expect(page.getByText('Flat-pack desks')).toBeVisible();
  await pressButton(page, 'Import 8 rows');
  await expect(page.getByRole('button', { name: /^Showroom restock.*8 items/ })).toBeVisible();
});
