import { defineConfig } from '@playwright/test';
import which from 'which';

const DEV_SERVER_URL = `http://localhost:${process.env.RCT_METRO_PORT ?? 8081}`;

export default defineConfig({
  // The first page load waits for Metro to bundle the app.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: 'capture.ts' },
  ],
  use: {
    baseURL: DEV_SERVER_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: { command: 'npm run dev', url: DEV_SERVER_URL, reuseExistingServer: !process.env.CI, timeout: 120_000 },
});
