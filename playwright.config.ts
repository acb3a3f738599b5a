import { defineConfig } from '@playwright/test';

import { findChromium, PHONE_VIEWPORT } from './e2e/support/browser';
import { E2E_PORTS } from './e2e/support/ports';

// E2E_PREVIEW_URL runs the tests against a preview that is already being served.
const previewUrl = process.env.E2E_PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/screenshots/**',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${E2E_PORTS.preview}`,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  webServer: previewUrl
    ? undefined
    : {
        cwd: __dirname,
        command: `sirv dev/preview/dist --single --quiet --port ${E2E_PORTS.preview}`,
        port: E2E_PORTS.preview,
      },
});
