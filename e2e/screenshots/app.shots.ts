import { captureScreen, test } from './capture';
import { SAMPLES } from '../../dev/samples/samples';
import { buildVehicle } from '../../test/builders';
import { addPlan, navigateTo, openApp, openTab, pressButton, setOutcomes } from '../support/app';

test('settings', async ({ page, t }) => {
  await openApp(page);
  await openTab(page, t('common.tabs.settings'));
  await captureScreen(page, 'settings');
  await pressButton(page, new RegExp(`^${t('settings.bulge')}`));
  await page.getByRole('textbox').fill('500');
  await captureScreen(page, 'settings-bulge-error');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, new RegExp(`^${t('settings.currency')}`));
  await captureScreen(page, 'settings-currency');
  await pressButton(page, t('common.close'));
  await page.getByText(t('settings.privacyStatement')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-privacy');
});

test('plans', async ({ page, t }) => {
  await openApp(page);
  await openTab(page, t('common.tabs.plans'));
  await captureScreen(page, 'plans-empty');
  const route = SAMPLES['Five-stop route'];
  await addPlan(page, {
    folder: { ...route.folder, name: 'Wednesday overflow for the northern depots and the airport' },
    vehicles: [
      buildVehicle({ name: '7.5 t truck', innerLMm: 5200, payloadKg: 2800, available: 2 }),
    ],
  });
  await addPlan(page, SAMPLES['Container export']);
  await addPlan(page, route);
  await captureScreen(page, 'plans');
  await pressButton(page, t('common.moreActionsFor', { name: route.folder.name }));
  await captureScreen(page, 'plans-menu');
  await pressButton(page, t('common.delete'));
  await captureScreen(page, 'plans-delete');
});

test('paywall', async ({ page, t }) => {
  await openApp(page, { usage: { trialsUsed: 5 } });
  await navigateTo(page, '/paywall?reason=trials');
  const buyLabel = t('purchase.buy', { price: '€49.99' });
  await page.getByRole('button', { name: buyLabel }).waitFor();
  await captureScreen(page, 'paywall');
  for (const purchase of ['pending', 'cancelled', 'failed'] as const) {
    await setOutcomes(page, { purchase });
    await pressButton(page, buyLabel);
    await page.getByText(t(`purchase.problem.${purchase}`)).waitFor();
    await captureScreen(page, `paywall-${purchase}`);
  }
  await pressButton(page, t('purchase.restore'));
  await page.getByText(t('purchase.problem.not-owned')).waitFor();
  await captureScreen(page, 'paywall-nothing-to-restore');
  await setOutcomes(page, { restore: 'owned' });
  await pressButton(page, t('purchase.restore'));
  await page.getByText(t('purchase.restored')).waitFor();
  await captureScreen(page, 'paywall-restored');
  await navigateTo(page, '/paywall');
  await captureScreen(page, 'paywall-already-pro');
});

for (const store of ['slow', 'unavailable'] as const) {
  test(`paywall with a store that is ${store}`, async ({ page }) => {
    await openApp(page, { outcomes: { store } });
    await navigateTo(page, '/paywall?reason=report');
    await captureScreen(page, `paywall-store-${store}`);
  });
}

test('storage error', async ({ page, context, t }) => {
  // The first tab keeps the browser's database locked.
  await openApp(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await secondPage.getByText(t('common.storageFailed.title')).waitFor();
  await captureScreen(secondPage, 'app-storage-error');
});

test('error boundary', async ({ page, t }) => {
  await openApp(page);
  await addPlan(page, SAMPLES['Container export']);
  await page.evaluate(() =>
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: undefined }),
  );
  await openTab(page, t('common.tabs.plans'));
  await page.getByText(t('common.crash.title')).waitFor();
  await captureScreen(page, 'app-error-boundary');
});

test('failures', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, '/no-such-screen');
  await captureScreen(page, 'app-not-found');
  await navigateTo(page, '/open-plan?fileIndex=0');
  await captureScreen(page, 'app-cannot-open-plan-file');
  await page.evaluate(() => localStorage.setItem('settings', '{'));
  await page.goto('/');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'app-unreadable-data');
});
