import type { Page } from '@playwright/test';

export function waitForCanvas(page: Page): Promise<void> {
  return page.locator('canvas').waitFor();
}

/** A position in the 3D view, from shares of its width and height. */
export async function getStagePosition(page: Page, xRatio: number, yRatio: number) {
  const box = await page.locator('canvas').boundingBox();
  if (!box) throw new Error('the canvas is not visible');
  return [box.x + box.width * xRatio, box.y + box.height * yRatio] as const;
}

export async function tapStage(page: Page, xRatio = 0.5, yRatio = 0.5): Promise<void> {
  await page.mouse.click(...(await getStagePosition(page, xRatio, yRatio)));
}
