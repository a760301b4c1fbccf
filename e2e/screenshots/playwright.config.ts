import { defineConfig } from '@playwright/test';

import endToEndConfig from '../playwright.config';

export default defineConfig(endToEndConfig, {
  testMatch: '*.screenshots.ts',
  outputDir: `../${endToEndConfig.outputDir}`,
  timeout: 600_000,
  use: { actionTimeout: 30_000, contextOptions: { reducedMotion: 'reduce' } },
});
