import { test as baseTest, expect, type Page } from '@playwright/test';
import path from 'node:path';

import { listSeriousViolations } from '../../support/accessibility';
import { writeContactSheet, type LabelledImage } from './contactSheet';
import { applyVariant, takeVariantScreenshot } from './takeVariantScreenshot';
import { describeVariant, PHONE_VARIANTS, type Variant } from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../output');

/** Chromium logs these itself for a refused request, which error and offline states cause. */
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

interface CaptureOptions {
  page?: Page;
  variants?: Variant[];
}

interface ScreenshotFixtures {
  /** Writes `output/<file>/<stateName>.png` with every variant, and runs axe in both themes. */
  captureState(stateName: string, options?: CaptureOptions): Promise<void>;
  /** The page's errors. The test fails unless it ends empty. */
  consoleErrors: string[];
}

export const test = baseTest.extend<ScreenshotFixtures>({
  consoleErrors: [
    async ({ context }, provideFixture) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(String(webError.error())));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
          errors.push(message.text());
        }
      });
      await provideFixture(errors);
      expect(errors, 'browser console errors').toEqual([]);
    },
    { auto: true },
  ],

  captureState: async ({ browser, page: defaultPage }, provideFixture, { file }) => {
    const areaName = path.basename(file, '.screenshots.ts');
    await provideFixture(
      async (stateName, { page = defaultPage, variants = PHONE_VARIANTS } = {}) => {
        const images: LabelledImage[] = [];
        const checkedColorSchemes = new Set<string>();
        for (const variant of variants) {
          const label = describeVariant(variant);
          images.push({ label, png: await takeVariantScreenshot(page, variant) });
          if (!checkedColorSchemes.has(variant.colorScheme)) {
            checkedColorSchemes.add(variant.colorScheme);
            expect.soft(await listSeriousViolations(page), `${stateName}, ${label}`).toEqual([]);
          }
        }
        await writeContactSheet(
          browser,
          images,
          path.join(OUTPUT_DIRECTORY, areaName, `${stateName}.png`),
        );
        if (variants[0]) await applyVariant(page, variants[0]);
      },
    );
  },
});
