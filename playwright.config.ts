import { defineConfig } from '@playwright/test';

import {
  findChromium,
  portOffset,
  previewUrl,
  reusesDevServices,
} from './e2e/support/environment';

// Covers a first build of the server's dependencies.
const STARTUP_TIMEOUT_MS = 30 * 60_000;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts' },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 1.25 },
      timeout: 600_000,
    },
  ],
  webServer: reusesDevServices
    ? undefined
    : {
        command:
          'npm run dev -- --built --reset --only server,preview,console,inbox,viewer',
        env: { DEV_PORT_OFFSET: String(portOffset) },
        wait: { stdout: /Ruri is ready/ },
        stdout: 'pipe',
        timeout: STARTUP_TIMEOUT_MS,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      },
});
