import { defineConfig } from '@playwright/test';

import { sharedPlaywrightConfig } from '../browser/playwright-config';

export default defineConfig({
  ...sharedPlaywrightConfig,
  globalSetup: '../browser/global-setup.ts',
  fullyParallel: true,
  timeout: 180_000,
});
