import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';

const port = process.env.PREVIEW_PORT ?? '4173';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  // A tour visits screens and states. `e2e` checks each for accessibility; `screenshots` saves it.
  projects: [
    { name: 'e2e', testMatch: ['*.spec.ts', '*.tour.ts'] },
    { name: 'timings', testMatch: '*.timing.ts', timeout: 600_000 },
    { name: 'screenshots', testMatch: '*.tour.ts', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-small',
      testMatch: '*.tour.ts',
      grep: /@extreme/,
      use: { deviceScaleFactor: 2, viewport: { width: 360, height: 640 } },
    },
  ],
  webServer: { command: `tsx scripts/serve-preview.ts ${port}`, url: baseURL },
});
