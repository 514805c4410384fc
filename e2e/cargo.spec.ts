import type { Page } from '@playwright/test';

import { expect, openApp, openTab, pressButton, restartApp, test } from './support/app';
import {
  addItem,
  addVehicle,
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

  await openTab(page, 'Fleet');
  await expect(page.getByRole('radio', { name: 'My vehicles · 0' })).toBeChecked();
  await expect(page.getByText('Add your own vehicles')).toBeVisible();

  await openTab(page, 'Plans');
  await expect(page.getByText('No saved plans yet')).toBeVisible();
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

test('vehicles are entered, copied from the market, edited and reset', async ({ page }) => {
  await openApp(page, { settings: { currency: 'EUR' } });

  await test.step('enter a truck and confirm its preset axles', async () => {
    await addVehicle(page, {
      name: 'Rigid',
      innerSizeMm: [7200, 2450, 2450],
      payloadKg: 9500,
      costPerTrip: 420,
    });
    await pressButton(page, /^Rigid, .*Axles are estimates$/);
    await pressButton(page, 'Axles, 2 axles · estimated');
    await pressButton(page, 'Confirm figures');
    await pressButton(page, 'Save');
    await expect(getButton(page, /^Rigid, .*€420, ×1$/)).toBeVisible();
  });

  await test.step('copy a step-deck and correct an impossible deck', async () => {
    await pressButton(page, 'Add vehicle');
    await pressButton(page, /^53 ft step-deck/);
    await fillField(page, 'Name', 'Low loader');
    await fillField(page, 'Length (mm)', 3000);
    await pressButton(page, 'Save');
    await expect(page.getByText('Must be shorter than the whole trailer.')).toBeVisible();
    await fillField(page, 'Length (mm)', 13_600);
    await expect(page.getByText('Must be shorter than the whole trailer.')).toBeHidden();
    await pressButton(page, 'Save');
    await expect(getButton(page, /^Low loader, 13,600/)).toBeVisible();
  });

  const vanSwitch = page.getByRole('group', { name: '3.5 t box van' }).getByRole('switch');

  await test.step('edit a market vehicle, and find the edits after a restart', async () => {
    await page.getByRole('radio', { name: 'Market' }).click();
    await vanSwitch.click();
    await expect(vanSwitch).not.toBeChecked();
    await pressButton(page, /^3.5 t box van, .*Cost and axles are estimates$/);
    await fillField(page, 'Cost per trip (EUR)', 175);
    await pressButton(page, 'Save');
    await expect(getButton(page, /^3.5 t box van, .*175, .*Axles are estimates$/)).toBeVisible();
    await restartApp(page);
    await openTab(page, 'Fleet');
    await expect(page.getByRole('radio', { name: 'My vehicles · 2' })).toBeChecked();
    await page.getByRole('radio', { name: 'Market' }).click();
    await expect(vanSwitch).not.toBeChecked();
  });

  await test.step('reset the market vehicle', async () => {
    await pressButton(page, 'More actions for 3.5 t box van');
    await pressButton(page, 'Reset');
    await expect(page.getByText('The typical figures replace your changes.')).toBeVisible();
    await pressDialogButton(page, 'Reset');
    await expect(getButton(page, /^3.5 t box van, .*140, /)).toBeVisible();
    await expect(vanSwitch).toBeChecked();
  });
});
