import { defineConfig } from '@playwright/test';

import { launchOptions } from './support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results/e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    permissions: ['notifications'],
  },
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`,
    cwd: '..',
    port,
  },
});
