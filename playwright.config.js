import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/stack/executables.js';
import { APP_URL, LANGUAGE, VIEWPORT } from './e2e/support/settings.js';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: VIEWPORT,
    locale: LANGUAGE,
    timezoneId: 'Europe/Warsaw',
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js', testIgnore: '**/recorded/**' },
    { name: 'recorded', testDir: 'e2e/recorded', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.shots.js',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
