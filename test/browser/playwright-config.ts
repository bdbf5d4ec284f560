import { findProgram } from '../../dev/system/prerequisites';

export const sharedPlaywrightConfig = {
  outputDir: '../../test-results/playwright',
  reporter: 'list',
  retries: 0,
  forbidOnly: true,
  expect: { timeout: 25_000 },
  use: {
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findProgram('chromium'),
      args: ['--disable-background-networking'],
    },
  },
};
