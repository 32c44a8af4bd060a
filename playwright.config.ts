import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8790);

export default defineConfig({
  testDir: 'test',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screens/screenshots.ts' },
  ],
  fullyParallel: true,
  // The default, half of the cores, would be one worker on a 2-core runner.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    // Wide enough for the control panel beside the phone frame.
    viewport: { width: 1000, height: 900 },
    locale: 'en-US',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `sirv dev/preview/dist --quiet --host localhost --port ${port}`,
    port,
    // PREVIEW_PORT can name a running `npm run dev`, to test without an export.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
  },
});
