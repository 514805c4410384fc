import type { Page } from '@playwright/test';

import { expect, openApp, pressButton, restartApp, setOutcomes, test } from './support/app';

const BUY_LABEL = 'Buy Pro · €49.99';

function getProCard(page: Page) {
  return page.getByText('Stowline Pro', { exact: true });
}

test('a purchase unlocks Pro, which survives a restart without the store', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Unlock Pro');
  await pressButton(page, BUY_LABEL);
  await expect(getProCard(page)).toBeVisible();

  await setOutcomes(page, { store: 'unavailable' });
  await restartApp(page);
  await expect(getProCard(page)).toBeVisible();
});

test('Restore purchase unlocks Pro', async ({ page }) => {
  await openApp(page, { outcomes: { restore: 'owned' } });
  await pressButton(page, 'Unlock Pro');
  await pressButton(page, 'Restore purchase');
  await expect(getProCard(page)).toBeVisible();
});

test('each failed outcome has its message and unlocks nothing', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Unlock Pro');
  for (const [purchase, message] of [
    ['cancelled', 'You were not charged'],
    ['failed', 'The store could not complete this'],
    ['pending', 'waiting for approval'],
    ['unavailable', 'The store cannot be reached'],
  ] as const) {
    await setOutcomes(page, { purchase });
    await pressButton(page, BUY_LABEL);
    await expect(page.getByText(message)).toBeVisible();
  }
  await pressButton(page, 'Restore purchase');
  await expect(page.getByText('no Pro purchase to restore')).toBeVisible();

  await restartApp(page);
  await expect(page.getByLabel('Trials left 5/5')).toBeVisible();
});
