import { defineConfig } from '@playwright/test';

import e2eConfig from '../e2e/playwright.config';

export default defineConfig({
  ...e2eConfig,
  timeout: 900_000,
  fullyParallel: true,
  use: { ...e2eConfig.use, actionTimeout: 20_000, contextOptions: { reducedMotion: 'reduce' } },
});
