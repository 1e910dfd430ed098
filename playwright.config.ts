import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORT = 4173;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'dist/playwright',
  fullyParallel: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    hasTouch: true,
    actionTimeout: 20_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim(),
      // Phones lay text out without hinting.
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'checks', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `serve dist/preview --single --no-clipboard --listen tcp://localhost:${PORT}`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
  },
});
