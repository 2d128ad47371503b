import { existsSync } from 'node:fs';
import { defineConfig } from '@playwright/test';
import { findChromiumPath } from '../server/src/modules/reports/chromium-path';

if (existsSync('.env')) process.loadEnvFile('.env');

export default defineConfig({
  globalSetup: './global-setup.ts',
  outputDir: 'test-results',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath(process.env.CHROMIUM_PATH) },
  },
});
