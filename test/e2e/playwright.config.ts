import { defineConfig } from '@playwright/test';

import { API_LOG_PATH, API_URL, findChromium, PREVIEW_URL } from './environment';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    launchOptions: { executablePath: findChromium() },
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'apiUrl', value: API_URL }] }],
    },
  },
  webServer: [
    {
      // The development entry prints sign-in mail, which the tests read from the log.
      command: `mkdir -p ../.cache && exec .venv/bin/python -u -m dev --temporary-database --port ${new URL(API_URL).port} > "${API_LOG_PATH}" 2>&1`,
      cwd: '../../server',
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `npm run --silent build:preview && npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${new URL(PREVIEW_URL).port}`,
      cwd: '../..',
      url: PREVIEW_URL,
      timeout: 600_000,
    },
  ],
});
