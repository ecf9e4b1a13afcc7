import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';
import { VARIANTS } from './e2e/support/variants';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  // Each worker runs its own backend and database.
  workers: Number(process.env.E2E_WORKER_COUNT ?? 2),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  forbidOnly: true,
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    hasTouch: true,
    isMobile: true,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: './e2e', testIgnore: 'gallery/**', use: VARIANTS['en-light'] },
    ...Object.entries(VARIANTS).map(([name, variant]) => ({
      name: `gallery-${name}`,
      testDir: './e2e/gallery',
      use: { ...variant, variantName: name, deviceScaleFactor: 1.5 },
    })),
  ],
});
