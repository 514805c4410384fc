// Steps through the real forms, in English with millimeters and kilograms.
import type { Page } from '@playwright/test';

import { expect, openTab, pressButton } from './app';

export function fillField(page: Page, label: string, value: string | number): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(String(value));
}

/** Presses a button of the open dialog, whose label the screen behind it may also have. */
export async function pressDialogButton(page: Page, name: string): Promise<void> {
  const button = page.getByRole('dialog').getByRole('button', { name, exact: true }).last();
  await button.click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Starts on a tab and ends in the new folder. */
export async function createFolder(page: Page, name: string): Promise<void> {
  await openTab(page, 'Cargo');
  await pressButton(page, 'New folder');
  await fillField(page, 'Name', name);
  await pressDialogButton(page, 'Create');
  await expect(page.getByRole('button', { name: 'Add cargo' })).toBeVisible();
}

type ItemInput = {
  name: string;
  /** Length, width and height of a box, or diameter and height of a cylinder. */
  sizeMm: [number, number, number] | [number, number];
  weightKg: number;
  qty: number;
  /** Adds the next stop under this name. Without it, the item goes to the newest item's stop. */
  newStopName?: string;
  noTopLoad?: boolean;
};

/** Starts in a folder and ends in the filled item editor. */
export async function enterItem(page: Page, item: ItemInput): Promise<void> {
  await pressButton(page, /^Add( cargo)?$/);
  await pressButton(page, /^Manual/);
  await expect(page.getByRole('heading', { name: 'New item' })).toBeVisible();
  await fillField(page, 'Name', item.name);
  const isCylinder = item.sizeMm.length === 2;
  if (isCylinder) await page.getByRole('radio', { name: 'Cylinder' }).click();
  const labels = isCylinder ? ['Diameter', 'Height'] : ['Length', 'Width', 'Height'];
  for (const [index, label] of labels.entries()) {
    await fillField(page, `${label} (mm)`, item.sizeMm[index]);
  }
  await fillField(page, 'Weight per unit (kg)', item.weightKg);
  await fillField(page, 'Quantity', item.qty);
  if (item.newStopName !== undefined) {
    await pressButton(page, /^Stop: /);
    await pressButton(page, 'New stop');
    const nameDialog = page.getByRole('dialog', { name: /^Name of stop/ });
    await nameDialog.getByRole('textbox').fill(item.newStopName);
    await pressDialogButton(page, 'Save');
  }
  if (item.noTopLoad) await page.getByRole('switch', { name: 'No top load' }).click();
}

/** Starts and ends in a folder. */
export async function addItem(page: Page, item: ItemInput): Promise<void> {
  await enterItem(page, item);
  await pressButton(page, 'Add to folder');
  await expect(page.getByRole('button', { name: 'Plan', exact: true })).toBeVisible();
}

type VehicleInput = {
  name: string;
  kind?: 'Box truck' | 'Container' | 'Flatbed';
  innerSizeMm: [length: number, width: number, height: number];
  payloadKg: number;
  costPerTrip: number;
  available?: number;
};

/** Starts on a tab and ends on the Fleet tab. The axles keep their preset. */
export async function addVehicle(page: Page, vehicle: VehicleInput): Promise<void> {
  await openTab(page, 'Fleet');
  await pressButton(page, 'Add vehicle');
  await pressButton(page, /^Enter figures/);
  await page.getByRole('radio', { name: vehicle.kind ?? 'Box truck' }).click();
  await fillField(page, 'Name', vehicle.name);
  for (const [index, label] of ['Length', 'Width', 'Height'].entries()) {
    await fillField(page, `${label} (mm)`, vehicle.innerSizeMm[index]);
  }
  await fillField(page, 'Payload (kg)', vehicle.payloadKg);
  await page.getByRole('textbox', { name: 'Cost per trip' }).fill(String(vehicle.costPerTrip));
  await fillField(page, 'Available', vehicle.available ?? 1);
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('button', { name: `More actions for ${vehicle.name}` }),
  ).toBeVisible();
}
