import { defineConfig } from '@playwright/test';
import { chromiumPath } from './e2e/support/chromium';

const PORT = Number(process.env.E2E_PORT ?? 8790);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: { command: `sirv dev/dist --dev --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
});
