import type { Page } from '@playwright/test';

import { captureScreen, test } from './capture';
import { SAMPLES, type Sample } from '../../dev/samples/samples';
import { routes } from '../../src/shared/navigation/routes';
import { buildCargoDraft, buildCargoItem, buildOwnCopy, buildVehicle } from '../../test/builders';
import { buildPlanDocument } from '../../test/buildPlanDocument';
import {
  addPlan,
  addSample,
  expect,
  navigateTo,
  openApp,
  openTab,
  pressButton,
} from '../support/app';

const ROUTE = SAMPLES['Five-stop route'];
const LONG_RUN_TIMEOUT_MS = 120_000;

const steelBeams = buildCargoDraft({ name: 'Steel beams', lengthMm: 15_000, qty: 2, stop: 2 });

async function openSetup(page: Page, sample: Sample) {
  await navigateTo(page, routes.planSetup(await addSample(page, sample)));
}

async function openResult(page: Page, sample: Required<Sample>) {
  await navigateTo(page, routes.planResult(await addPlan(page, sample)));
}

/** Captures the top of the screen, then `scrollCount` further screenfuls. */
async function captureScrolled(page: Page, name: string, scrollCount = 1) {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  await captureScreen(page, name);
  for (let index = 1; index <= scrollCount; index++) {
    await page.mouse.move(width / 2, height / 2);
    await page.mouse.wheel(0, height - 200);
    await captureScreen(page, `${name}-${index + 1}`);
  }
}

test('setup and result of a route', async ({ page, t }) => {
  await openApp(page);
  await openSetup(page, ROUTE);
  await captureScreen(page, 'setup-recommend');
  await page.getByRole('button', { name: /Northgate store/ }).click();
  await captureScreen(page, 'setup-move-stop');
  await pressButton(page, t('common.close'));

  await page.getByRole('radio', { name: t('planSetup.mode.selected.title') }).click();
  await captureScreen(page, 'setup-no-vehicles');
  await pressButton(page, t('common.increase', { label: '18 t rigid' }));
  await pressButton(page, t('planSetup.vehicles.addMarket'));
  await captureScreen(page, 'setup-market');
  await pressButton(page, t('common.increase', { label: t('fleet.catalog.van-3-5-t') }));
  await pressButton(page, t('common.close'));
  await captureScreen(page, 'setup-selected');

  await pressButton(page, t('planSetup.calculate'));
  await expect(page.getByRole('heading', { name: t('planResult.title') })).toBeVisible();
  await captureScrolled(page, 'result-route');
  await page.mouse.wheel(0, -3000);
  await page.getByRole('radio', { name: t('plan.leg.after', { stop: 2 }) }).click();
  await captureScreen(page, 'result-leg');
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'result-save');
  await pressButton(page, t('common.cancel'));
  await page.getByRole('button', { name: t('planResult.driverList.title') }).click();
  await captureScrolled(page, 'result-driver-list');
});

test('setup problems', async ({ page }) => {
  await openApp(page, { usage: { trialsUsed: 5 } });
  await openSetup(page, {
    folder: { ...ROUTE.folder, items: [...ROUTE.folder.items, steelBeams] },
  });
  await captureScreen(page, 'setup-oversize');
  await openSetup(page, { folder: { name: 'Parcels', items: [buildCargoDraft({ qty: 6200 })] } });
  await captureScreen(page, 'setup-too-many-units');
  const items = Array.from({ length: 20 }, (_, index) => buildCargoDraft({ stop: index + 1 }));
  await openSetup(page, { folder: { name: 'Milk run', items } });
  await page.mouse.move(100, 300);
  await captureScreen(page, 'setup-twenty-stops');
  await page.mouse.wheel(0, 3000);
  await captureScreen(page, 'setup-twenty-stops-2');
});

test('calculation states', async ({ page, t }) => {
  await page.clock.install();
  await openApp(page);
  await openSetup(page, SAMPLES['Container export']);
  await page.route('/engine', () => undefined);
  await pressButton(page, t('planSetup.calculate'));
  await captureScreen(page, 'setup-progress');
  await page.clock.fastForward(LONG_RUN_TIMEOUT_MS);
  await captureScreen(page, 'setup-long-run');
  await pressButton(page, t('common.cancel'));

  await page.route('/engine', (route) => route.fulfill({ status: 500 }));
  await pressButton(page, t('planSetup.calculate'));
  await captureScreen(page, 'setup-failed');
});

test('result states', async ({ page }) => {
  await openApp(page);
  const trucks = buildOwnCopy('truck-7-5-t', { available: 2, hasEstimatedCost: true });
  await openResult(page, { folder: ROUTE.folder, vehicles: [trucks] });
  await captureScrolled(page, 'result-partial', 2);

  const press = { name: 'Press', lengthMm: 7000, widthMm: 1200, heightMm: 1500, weightKg: 9400 };
  const items = [buildCargoDraft({ ...press, qty: 1, uprightOnly: true })];
  const axles = [
    { posMm: -700, maxKg: 7500, emptyKg: 5000 },
    { posMm: 4700, maxKg: 9000, emptyKg: 3500 },
  ];
  await openResult(page, {
    folder: { name: 'Press move', items },
    vehicles: [buildVehicle({ axles })],
  });
  await captureScreen(page, 'result-overloaded');

  await openResult(page, SAMPLES['Container export']);
  await captureScreen(page, 'result-container');
  await openResult(page, SAMPLES['5,000 units']);
  await captureScrolled(page, 'result-trailer');
  await openResult(page, { ...ROUTE, folder: { name: 'Beams', items: [steelBeams] } });
  await captureScreen(page, 'result-nothing-loaded');
});

test('an imported plan that is off center and splits a stop', async ({ page, t }) => {
  const crate = { name: 'Crates', lengthMm: 1200, widthMm: 800, heightMm: 1000, weightKg: 900 };
  const items = [
    buildCargoItem({ ...crate, id: 'a', qty: 1, stop: 1 }),
    buildCargoItem({ ...crate, id: 'b', qty: 3, stop: 2 }),
  ];
  const document = buildPlanDocument({
    items,
    stopNames: ROUTE.folder.stopNames,
    loads: [
      { placements: [{ itemId: 'b' }, { itemId: 'a', xMm: 2000 }] },
      {
        vehicle: buildOwnCopy('van-3-5-t', { origin: 'market', hasEstimatedCost: true }),
        placements: [
          { itemId: 'b', yMm: 600 },
          { itemId: 'b', xMm: 1205, yMm: 600 },
        ],
      },
    ],
  });
  await openApp(page);
  await openTab(page, t('common.tabs.plans'));
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: t('plans.import') })
    .first()
    .click();
  const buffer = Buffer.from(JSON.stringify(document));
  await (await fileChooser).setFiles({ name: 'a.loadplan', mimeType: 'application/json', buffer });
  await page.waitForURL(/viewer/);
  const [, , planId] = new URL(page.url()).pathname.split('/');
  await navigateTo(page, routes.planResult(planId));
  await captureScrolled(page, 'result-imported');
  await pressButton(page, t('planResult.summary.overLimit', { count: 1 }));
  await captureScreen(page, 'result-over-payload');
});
