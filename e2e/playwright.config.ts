import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/dev/runner/server-environment';

import { findChromium } from './harness/chromium';
import { VIEWPORTS } from './harness/viewports';

// Workers evaluate this file again and inherit the id, which keeps simultaneous runs apart.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './harness/global-setup.ts',
  outputDir: path.join(ROOT_DIRECTORY, 'build/e2e', process.env.E2E_RUN_ID, 'results'),
  preserveOutput: 'failures-only',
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
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'screenshots', testDir: 'screenshots', timeout: 180_000, use: { deviceScaleFactor: 2 } },
  ],
});
