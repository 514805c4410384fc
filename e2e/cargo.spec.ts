import type { Page } from '@playwright/test';

import { expect, openApp, openTab, pressButton, restartApp, test } from './support/app';
import {
  addItem,
  createFolder,
  enterItem,
  fillField,
  pressDialogButton,
} from './support/cargoSteps';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test('acceptance 1: a fresh install shows the full quota and empty lists', async ({ page }) => {
  await openApp(page);
  await expect(page.getByLabel('Trials left 5/5')).toBeVisible();
  await expect(page.getByLabel('AR inputs 20/20')).toBeVisible();
  await expect(page.getByText('Start with a shipment')).toBeVisible();

  await pressButton(page, 'Library');
  await expect(page.getByText('Your library is empty')).toBeVisible();
  await pressButton(page, 'Back');
});

test('cargo is entered, edited in a batch, reused and cleared', async ({ page }) => {
  await openApp(page);
  await createFolder(page, 'Tuesday route');

  await test.step('enter items for two stops', async () => {
    await addItem(page, { name: 'Cartons', sizeMm: [600, 400, 400], weightKg: 14, qty: 10 });
    await enterItem(page, {
      name: 'Drums',
      sizeMm: [585, 880],
      weightKg: 180,
      qty: 4,
      newStopName: 'Mill Road',
    });
    await pressButton(page, 'Save to library');
    await expect(page.getByText('“Drums” saved to the library')).toBeVisible();
    await pressButton(page, 'Add to folder');
    await expect(getButton(page, 'Drums, 4 units, Ø 585 × 880 mm · 180 kg, Upright')).toBeVisible();
    await expect(getButton(page, 'Mill Road, 4 units · 720 kg')).toBeVisible();
  });

  await test.step('move one item to the other stop', async () => {
    await getButton(page, /^Cartons/).click({ delay: 900 });
    await pressButton(page, 'Move to stop');
    await page.getByRole('radio', { name: 'Mill Road' }).click();
    await expect(getButton(page, 'Mill Road, 14 units · 860 kg')).toBeVisible();
  });

  await test.step('set one flag on all items and keep their other flags', async () => {
    await pressButton(page, 'More actions');
    await pressButton(page, 'Select items');
    await pressButton(page, 'Select all');
    await pressButton(page, 'Handling');
    await page.getByRole('switch', { name: 'No top load' }).click();
    await pressDialogButton(page, 'Apply');
    await expect(getButton(page, /^Cartons.*kg, No top load$/)).toBeVisible();
    await expect(getButton(page, /^Drums.*kg, Upright, No top load$/)).toBeVisible();
  });

  await test.step('clear the folder', async () => {
    await pressButton(page, 'More actions');
    await pressButton(page, 'Clear all');
    await expect(page.getByText('2 items and the stop names are deleted.')).toBeVisible();
    await pressDialogButton(page, 'Clear all');
    await expect(getButton(page, 'Add cargo')).toBeVisible();
  });

  await test.step('add a copy from the library, and find it after a restart', async () => {
    await pressButton(page, 'Add cargo');
    await pressButton(page, /^Library, /);
    await pressButton(page, /^Drums/);
    await fillField(page, 'Quantity', 7);
    await pressDialogButton(page, 'Add to folder');
    await restartApp(page);
    await expect(getButton(page, 'Tuesday route, 1 item · 7 units')).toBeVisible();
  });
});
