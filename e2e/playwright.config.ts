import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromiumPath } from './support/chromium';
import { VIEWPORTS } from './support/viewports';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: VIEWPORTS.phone,
    hasTouch: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'screenshots', testDir: 'scenes', testMatch: '*.scenes.ts' },
    { name: 'benchmarks', testDir: 'benchmarks', testMatch: '*.bench.ts', workers: 1, timeout: 0 },
  ],
});
