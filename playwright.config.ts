import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/findChromium';

// This list replaces Playwright's own. The first two would load the address bar's pages for every context.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.test.ts',
  globalSetup: [
    './e2e/support/globalSetup.ts',
    './dev/testing/createSchemaTemplate.ts',
  ],
  globalTeardown: './dev/testing/dropSchemaTemplate.ts',
  reporter: 'list',
  retries: 0,
  workers: 4,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [`--disable-features=${DISABLED_FEATURES.join()}`],
    },
    screenshot: 'only-on-failure',
    // Dates on screen must be India's, whatever zone the phone is in.
    timezoneId: 'America/Los_Angeles',
  },
});
