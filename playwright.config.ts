import { defineConfig } from '@playwright/test';

const PORT = 8091;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 1200, height: 960 },
    actionTimeout: 15_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium' },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    port: PORT,
    // CI turns off file watching, which would refresh the page on each screenshot.
    env: { BROWSER: 'none', EXPO_OFFLINE: '1', CI: '1' },
    reuseExistingServer: !process.env.CI,
  },
});
