import type { Page } from '@playwright/test';

import { captureScreen, test } from './capture';
import { SAMPLES, type Sample } from '../../dev/samples/samples';
import { routes } from '../../src/shared/navigation/routes';
import { buildCargoDraft, buildCylinderDraft, buildOwnCopy } from '../../test/builders';
import { addPlan, navigateTo, openApp, pressButton } from '../support/app';
import { tapStage, waitForCanvas } from '../support/viewerSteps';

const MACHINERY = {
  name: 'Machinery to site',
  items: [
    buildCargoDraft({
      name: 'Generators',
      lengthMm: 2400,
      widthMm: 1100,
      heightMm: 1500,
      weightKg: 1400,
      qty: 6,
      uprightOnly: true,
      stop: 2,
    }),
    buildCylinderDraft({
      name: 'Pipes',
      diameterMm: 500,
      heightMm: 4200,
      weightKg: 260,
      qty: 9,
      uprightOnly: false,
    }),
  ],
};

const VEHICLE_SAMPLES: Record<string, Required<Sample>> = {
  container: SAMPLES['Container export'],
  '5000-units': SAMPLES['5,000 units'],
  flatbed: { folder: MACHINERY, vehicles: [buildOwnCopy('flatbed-48-ft')] },
  'step-deck': { folder: MACHINERY, vehicles: [buildOwnCopy('step-deck-53-ft')] },
  vans: { ...SAMPLES['Five-stop route'], vehicles: [buildOwnCopy('van-3-5-t', { available: 3 })] },
};

async function openViewer(page: Page, sample: Required<Sample>) {
  await openApp(page);
  await navigateTo(page, routes.viewer(await addPlan(page, sample)));
}

test('five-stop route', async ({ page, t }) => {
  await openViewer(page, SAMPLES['Five-stop route']);
  await waitForCanvas(page);
  await captureScreen(page, 'viewer-finished');
  await tapStage(page, 0.5, 0.45);
  await captureScreen(page, 'viewer-x-ray');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('viewer.previousStop'));
  await pressButton(page, t('viewer.previousStop'));
  await pressButton(page, t('viewer.play'));
  await captureScreen(page, 'viewer-loading');
  await pressButton(page, t('viewer.stepList'));
  await captureScreen(page, 'viewer-steps');
  await pressButton(page, t('common.close'));
  await page.getByRole('radio', { name: t('viewer.mode.unloading') }).click();
  await pressButton(page, t('viewer.nextStop'));
  await pressButton(page, t('viewer.views.title'));
  await page.getByRole('radio', { name: t('viewer.views.top') }).click();
  await captureScreen(page, 'viewer-unloading');
  await pressButton(page, t('viewer.stops.title'));
  await captureScreen(page, 'viewer-stops');
  await page.getByRole('radio', { name: 'Northgate store' }).click();
  await pressButton(page, t('viewer.views.title'));
  await page.getByRole('radio', { name: t('viewer.views.left') }).click();
  await captureScreen(page, 'viewer-one-stop');
});

for (const [name, sample] of Object.entries(VEHICLE_SAMPLES)) {
  test(name, async ({ page }) => {
    await openViewer(page, sample);
    await waitForCanvas(page);
    await captureScreen(page, `viewer-${name}`);
  });
}

test('nothing loaded', async ({ page }) => {
  await openViewer(page, {
    folder: MACHINERY,
    vehicles: [buildOwnCopy('van-3-5-t', { innerLMm: 2000 })],
  });
  await captureScreen(page, 'viewer-nothing-loaded');
});
