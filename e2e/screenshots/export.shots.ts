import { captureScreen, getOutputPath, test } from './capture';
import { SAMPLES, type Sample } from '../../dev/samples/samples';
import { routes } from '../../src/shared/navigation/routes';
import { buildCargoDraft, buildOwnCopy, buildVehicle } from '../../test/builders';
import { addPlan, navigateTo, openApp, pressButton } from '../support/app';
import { openReport, receiveReport } from '../support/reportSteps';

const ROUTE = SAMPLES['Five-stop route'];

const REPORT_SAMPLES: Record<string, Required<Sample>> = {
  'one-truck': {
    folder: { name: 'Order 4471', items: [buildCargoDraft({ qty: 120 })] },
    vehicles: [buildVehicle()],
  },
  container: SAMPLES['Container export'],
  'five-stops': ROUTE,
  partial: { ...ROUTE, vehicles: [buildOwnCopy('van-3-5-t', { available: 2 })] },
  '30-vehicles': {
    folder: {
      ...ROUTE.folder,
      items: ROUTE.folder.items.map((item) => ({ ...item, qty: item.qty * 4 })),
    },
    vehicles: [buildOwnCopy('van-3-5-t', { available: 30 })],
  },
  '5000-units': SAMPLES['5,000 units'],
};

test('export screen', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, routes.exportPlan(await addPlan(page, ROUTE)));
  await captureScreen(page, 'export-free');
});

test('generating and failed', async ({ page, t }) => {
  await openApp(page, { isPro: true });
  await navigateTo(page, routes.exportPlan(await addPlan(page, ROUTE)));
  // A capture that never finishes holds the screen in its generating state.
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toDataURL = () => new Promise(() => undefined) as never;
  });
  await pressButton(page, t('report.screen.pdf.share'));
  await captureScreen(page, 'export-generating');
  await pressButton(page, t('common.cancel'));
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toDataURL = () => {
      throw new Error('the canvas cannot be read');
    };
  });
  await pressButton(page, t('report.screen.pdf.share'));
  await page.getByText(t('report.screen.failed.title')).waitFor();
  await captureScreen(page, 'export-failed');
});

for (const [name, sample] of Object.entries(REPORT_SAMPLES)) {
  test(`report of ${name}`, async ({ page, t }) => {
    await openApp(page, { isPro: true });
    await navigateTo(page, routes.exportPlan(await addPlan(page, sample)));
    const html = await receiveReport(page, () => pressButton(page, t('report.screen.pdf.share')));
    const reportPage = await openReport(page, html);
    await reportPage.pdf({ path: getOutputPath(`report-${name}.pdf`), preferCSSPageSize: true });
  });
}
