import type { Page } from '@playwright/test';

import { expect, navigateTo, pressButton } from './app';
import { routes } from '../../src/shared/navigation/routes';

/** The real engine shares the machine with the browser and the dev server. */
const CALCULATION_TIMEOUT_MS = 90_000;

export async function openPlanSetup(page: Page, folderId: string): Promise<void> {
  await navigateTo(page, routes.planSetup(folderId));
  await expect(page.getByRole('heading', { name: 'Plan setup' })).toBeVisible();
}

export function waitForPlanResult(page: Page): Promise<void> {
  return expect(page.getByRole('heading', { name: 'Plan result' })).toBeVisible({
    timeout: CALCULATION_TIMEOUT_MS,
  });
}

/** From Plan setup, through Calculate, to the result. */
export async function calculatePlan(page: Page): Promise<void> {
  await pressButton(page, 'Calculate');
  await waitForPlanResult(page);
}

/** From any screen to the result of the folder, with its stored vehicle choice. */
export async function calculateFolder(page: Page, folderId: string): Promise<void> {
  await openPlanSetup(page, folderId);
  await calculatePlan(page);
}
