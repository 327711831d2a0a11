import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/findChromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.test.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  reporter: 'list',
  retries: 0,
  workers: 3,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 20_000,
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
    // Dates on screen must be India's, whatever zone the phone is in.
    timezoneId: 'America/Los_Angeles',
  },
});
