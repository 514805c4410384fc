import { captureScreen, test } from './capture';
import { navigateTo, openApp } from '../support/app';

test('unknown address', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'app-home');
  await navigateTo(page, '/no-such-screen');
  await captureScreen(page, 'app-not-found');
});
