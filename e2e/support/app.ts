import { test as base, expect, type Page } from '@playwright/test';
import type { Href } from 'expo-router';

import type { Sample } from '../../dev/samples/samples';
import { OUTCOMES_STORAGE_KEY, type Outcomes } from '../../dev/stand-ins/standInOutcomes';
import type { Usage } from '../../src/entities/entitlement';
import type { Settings } from '../../src/entities/settings';

export { expect };

/** Fails a flow in which the page throws or reaches beyond the dev server. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(`${baseURL}/`)) problems.push(url);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

type DeviceState = {
  isPro?: boolean;
  usage?: Partial<Usage>;
  settings?: Partial<Settings>;
  outcomes?: Partial<Outcomes>;
};

function createStorageEntries({ isPro, usage, settings, outcomes }: DeviceState) {
  const records = {
    'entitlement.purchase': isPro && { version: 1, purchaseReceipt: 'e2e-receipt' },
    'entitlement.usage': usage && {
      ...{ version: 1, trialsUsed: 0, arInputsUsed: 0, usedHashes: [] },
      ...usage,
    },
    settings: settings && {
      ...{ version: 1, lengthUnit: 'mm', weightUnit: 'kg', currency: 'EUR', defaultBulgeMm: 5 },
      language: null,
      ...settings,
    },
    [OUTCOMES_STORAGE_KEY]: outcomes,
  };
  return Object.entries(records).filter(([, record]) => record);
}

async function waitUntilReady(page: Page): Promise<void> {
  await page.waitForFunction(() => globalThis.stowlineAutomation !== undefined);
  await page.addStyleTag({ content: '[aria-label="Developer panel"] { display: none }' });
}

/** Opens the app as a fresh install, apart from `state`. */
export async function openApp(page: Page, state: DeviceState = {}): Promise<void> {
  await page.addInitScript((entries) => {
    for (const [key, record] of entries) {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(record));
    }
  }, createStorageEntries(state));
  await restartApp(page);
}

/** Closes the app and opens it again on its first tab. */
export async function restartApp(page: Page): Promise<void> {
  await page.goto('/');
  await waitUntilReady(page);
}

export function setOutcomes(page: Page, outcomes: Partial<Outcomes>): Promise<void> {
  return page.evaluate(([key, json]) => localStorage.setItem(key, json), [
    OUTCOMES_STORAGE_KEY,
    JSON.stringify(outcomes),
  ] as const);
}

/** Stores the sample and returns the id of its folder, or an empty string without one. */
export async function addSample(page: Page, sample: Sample): Promise<string> {
  return (await page.evaluate((data) => stowlineAutomation.addSample(data), sample)) ?? '';
}

/** Calculates the sample with the real engine, saves the plan, and returns its id. */
export function addPlan(page: Page, sample: Required<Sample>): Promise<string> {
  return page.evaluate((data) => stowlineAutomation.addPlan(data), sample);
}

export function navigateTo(page: Page, href: Href): Promise<void> {
  return page.evaluate((target) => stowlineAutomation.navigate(target), href);
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
