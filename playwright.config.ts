import { defineConfig } from '@playwright/test';
import { DESKTOP, chromiumOptions } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    reducedMotion: 'reduce',
    ...DESKTOP,
    screenshot: 'only-on-failure',
  },
});
