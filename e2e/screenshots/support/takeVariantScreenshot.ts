import type { Page } from '@playwright/test';

import type { Variant } from './variants';

const MAX_HEIGHT = 1800;
const MAX_ATTEMPT_COUNT = 5;
const RETRY_DELAY_MILLISECONDS = 150;

export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.setViewportSize({ width: variant.width, height: variant.height });
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.evaluate((fontScale) => {
    if (window.previewDevice) window.previewDevice.setFontScale(fontScale);
    else document.documentElement.style.fontSize = `${fontScale * 100}%`;
  }, variant.fontScale);
}

/** Returns the hidden height of the scroll container under the center of the viewport. */
function measureOverflowHeight(): number {
  let element = document.elementFromPoint(window.innerWidth / 2, window.innerHeight / 2);
  while (element && !['auto', 'scroll'].includes(getComputedStyle(element).overflowY)) {
    element = element.parentElement;
  }
  element ??= document.documentElement;
  return element.scrollHeight - element.clientHeight;
}

/** Repeats the screenshot until two are equal, because layout settles over several frames. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previousPng: Buffer = Buffer.alloc(0);
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    await page.waitForTimeout(RETRY_DELAY_MILLISECONDS);
    const png = await page.screenshot({ animations: 'disabled' });
    if (png.equals(previousPng)) break;
    previousPng = png;
  }
  return previousPng;
}

export async function takeVariantScreenshot(page: Page, variant: Variant): Promise<Buffer> {
  await applyVariant(page, variant);
  const png = await takeStableScreenshot(page);
  const overflowHeight = variant.isFullLength ? await page.evaluate(measureOverflowHeight) : 0;
  if (overflowHeight === 0) return png;

  const height = Math.min(variant.height + overflowHeight, MAX_HEIGHT);
  await page.setViewportSize({ width: variant.width, height });
  return takeStableScreenshot(page);
}
