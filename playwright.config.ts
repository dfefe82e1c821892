import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from '@/test/browser/support/chromium';
import { TEST_APP_PORTS } from '@/test/support/addresses';

/** The emulator takes seconds to start a function for the first time. */
const PATIENCE_MS = 20_000;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${TEST_APP_PORTS[0]}`,
  // Every test empties its worker's emulators. test/run.ts asks for a worker per stack.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: PATIENCE_MS },
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: PATIENCE_MS,
    screenshot: 'only-on-failure',
  },
});
