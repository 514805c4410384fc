import type { Page } from '@playwright/test';

import { captureScreen, test } from './capture';
import { routes } from '../../src/shared/navigation/routes';
import { expect, pressButton } from '../support/app';
import { openCaptureScreen } from '../support/captureSteps';

const waitForText = (page: Page, text: string) => expect(page.getByText(text)).toBeVisible();

/** Longer than the stand-in takes to send its next points. */
const AIM_TIMEOUT_MS = 1000;

async function aimAtCorner(page: Page, cornerIndex: number): Promise<void> {
  // The corner sways with the camera, so it never becomes stable enough for a click.
  await page.getByTestId(`carton-corner-${cornerIndex}`).dispatchEvent('click');
  await page.waitForTimeout(AIM_TIMEOUT_MS);
}

test('AR scan', async ({ page, t }) => {
  await openCaptureScreen(page, routes.measureBox, {
    outcomes: { cameraPermission: 'undetermined' },
  });
  await waitForText(page, t('capture.permission.promptTitle'));
  await captureScreen(page, 'ar-permission-prompt');
  await pressButton(page, t('capture.permission.continue'));
  await waitForText(page, t('capture.measure.hints.boxFound'));
  await captureScreen(page, 'ar-live');
  await pressButton(page, t('capture.measure.measure'));
  await captureScreen(page, 'ar-result');
  await pressButton(page, t('capture.measure.tips.title'));
  await captureScreen(page, 'ar-tips');
});

test('AR scan with few points', async ({ page, t }) => {
  await openCaptureScreen(page, routes.measureBox, {
    isPro: true,
    outcomes: { arScene: 'few-points' },
  });
  await waitForText(page, t('capture.measure.hints.findBox'));
  await captureScreen(page, 'ar-searching');
  await pressButton(page, t('capture.measure.modes.corners'));
  for (const cornerIndex of [3, 2]) {
    await aimAtCorner(page, cornerIndex);
    await pressButton(page, t('capture.measure.markCorner'));
  }
  await aimAtCorner(page, 1);
  await captureScreen(page, 'ar-corners');
  await pressButton(page, t('capture.measure.markCorner'));
  await aimAtCorner(page, 6);
  await captureScreen(page, 'ar-corners-top');
});

test('AR scan with the quota used', async ({ page, t }) => {
  await openCaptureScreen(page, routes.measureBox, { usage: { arInputsUsed: 20 } });
  await pressButton(page, t('capture.measure.measure'));
  await captureScreen(page, 'ar-quota-used');
});

const AR_OBSTACLES = [
  ['ar-denied', { cameraPermission: 'denied' }, 'capture.permission.deniedTitle'],
  ['ar-unsupported', { arSupport: 'unsupported' }, 'capture.measure.unsupported.title'],
  ['ar-failed', { arScene: 'failed' }, 'capture.measure.failed.title'],
  ['ar-tracking-lost', { arScene: 'tracking-lost' }, 'capture.measure.hints.trackingLost'],
] as const;

for (const [name, outcomes, textKey] of AR_OBSTACLES) {
  test(name, async ({ page, t }) => {
    await openCaptureScreen(page, routes.measureBox, { outcomes });
    await waitForText(page, t(textKey));
    await captureScreen(page, name);
  });
}

test('document scan', async ({ page, t }) => {
  await openCaptureScreen(page, routes.scanDocument);
  await waitForText(page, t('capture.scan.framingHint'));
  await captureScreen(page, 'scan-framing');
  await pressButton(page, t('capture.scan.takePhoto'));
  await waitForText(page, t('capture.scan.previewSubtitle'));
  await captureScreen(page, 'scan-preview');
});

const SCAN_OUTCOMES = [
  ['scan-reading', 'slow', 'capture.scan.reading'],
  ['scan-no-table', 'no-table', 'capture.scan.noTable.title'],
  ['scan-failed', 'failed', 'capture.scan.failed.title'],
] as const;

for (const [name, documentScan, textKey] of SCAN_OUTCOMES) {
  test(name, async ({ page, t }) => {
    await openCaptureScreen(page, routes.scanDocument, { outcomes: { documentScan } });
    await pressButton(page, t('capture.scan.takePhoto'));
    await waitForText(page, t(textKey));
    await captureScreen(page, name);
  });
}
