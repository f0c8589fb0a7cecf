import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';
import { PHONE_VIEWPORT } from './dev/drive/drive-app';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, because WebGL runs in software, and nothing here is a test of speed.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: PHONE_VIEWPORT,
    launchOptions: chromiumOptions(),
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
