import type { Page } from '@playwright/test';
import type { Href } from 'expo-router';

import { addSample, navigateTo, openApp } from './app';

/** Opens the app, and the screen at `getRoute` for a new, empty folder. */
export async function openCaptureScreen(
  page: Page,
  getRoute: (folderId: string) => Href,
  state?: Parameters<typeof openApp>[1],
): Promise<void> {
  await openApp(page, state);
  const folderId = await addSample(page, { folder: { name: 'Showroom restock', items: [] } });
  await navigateTo(page, getRoute(folderId));
}
