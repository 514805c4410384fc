import type { Locator } from '@playwright/test';

import { captureScreen, test } from './capture';
import { routes } from '../../src/shared/navigation/routes';
import { buildOwnCopy, buildVehicle } from '../../test/builders';
import { addSample, navigateTo, openApp, openTab, pressButton } from '../support/app';
import { fillField } from '../support/cargoSteps';

const VEHICLES = [
  buildOwnCopy('van-3-5-t', { available: 2, hasEstimatedAxles: false }),
  buildVehicle({ doorHMm: 2200, frontHeightLimitMm: 1900, sideHeightLimitMm: 2250 }),
  buildOwnCopy('trailer', { name: 'Curtainsider with tail lift, northern depot, second driver' }),
  buildOwnCopy('step-deck-53-ft'),
  buildOwnCopy('high-cube-40-ft', { available: 3 }),
];

const scrollToTop = (locator: Locator) => locator.evaluate((element) => element.scrollIntoView());

test('fleet', async ({ page, t }) => {
  await openApp(page);
  await openTab(page, t('common.tabs.fleet'));
  await captureScreen(page, 'fleet-empty');
  await addSample(page, { vehicles: VEHICLES });
  await captureScreen(page, 'fleet');
  await page.getByRole('radio', { name: t('fleet.market') }).click();
  await captureScreen(page, 'fleet-market');
  await page.getByRole('radio', { name: t('fleet.own') }).click();
  await pressButton(page, t('fleet.add.title'));
  await captureScreen(page, 'fleet-add');
  await pressButton(page, new RegExp(`^${t('fleet.add.blank')}`));
  await captureScreen(page, 'vehicle-new');
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'vehicle-errors');
});

test('vehicle editor', async ({ page, t }) => {
  await openApp(page);
  await addSample(page, { vehicles: VEHICLES });
  await navigateTo(page, routes.vehicleEditor({ vehicleId: 'container-20-ft' }));
  await captureScreen(page, 'vehicle-market');
  await pressButton(page, t('common.back'));

  await navigateTo(page, routes.vehicleEditor({ vehicleId: VEHICLES[1].id }));
  const clearances = page.getByRole('button', { name: t('fleet.clearances.titleWithDoor') });
  await clearances.click();
  await scrollToTop(clearances);
  await captureScreen(page, 'vehicle-clearances');
  await pressButton(page, t('common.back'));

  await navigateTo(page, routes.vehicleEditor({ vehicleId: VEHICLES[3].id }));
  await captureScreen(page, 'vehicle-step-deck');
  await fillField(page, `${t('fleet.editor.upperDeckHeight')} (mm)`, 900);
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'vehicle-deck-error');
  const axles = page.getByRole('button', { name: t('fleet.axles.title') });
  await axles.click();
  await scrollToTop(axles);
  await captureScreen(page, 'vehicle-axles');
  const emptyLoad = page.getByRole('textbox', { name: t('fleet.axles.emptyLoad') }).first();
  await emptyLoad.fill('9000');
  await scrollToTop(page.getByRole('heading', { name: t('fleet.axleNames.front') }));
  await captureScreen(page, 'vehicle-axle-error');
});
