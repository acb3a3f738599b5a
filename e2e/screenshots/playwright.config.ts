import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? '../../test-results',
  timeout: 300_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2, actionTimeout: 30_000 },
});
