import { test as baseTest, expect } from '@playwright/test';
import { GAME_URL, PORTS } from '../../dev/addresses.js';
import { createGameControl } from '../../dev/fakeGameServer/controlClient.js';
import {
  getEmulatorFirestore,
  grantPremium,
  runScheduledFunction,
  signInToBackend,
} from '../../dev/stack/backendClient.js';
import { createAppDriver } from './app.js';
import { captureScreen } from './capture.js';
import { blockExternalRequests, createNetworkControl } from './network.js';
import { createPhoneControl } from './phone.js';
import { APP_URL } from './settings.js';
import { createTranslator } from './translations.js';

/** Chromium logs this for every 4xx or 5xx response, also for those that the app handles. */
const HTTP_ERROR_PREFIX = 'Failed to load resource';

function collectPageErrors(page) {
  // On Metro, React's development build reports the native props that libraries pass to DOM nodes.
  const isDevelopmentBuild = new URL(APP_URL).port === String(PORTS.metro);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() !== 'error' || message.text().startsWith(HTTP_ERROR_PREFIX)) return;
    if (isDevelopmentBuild) {
      console.warn(`console.error: ${message.text().split('\n')[0]}`);
    } else {
      errors.push(message.text());
    }
  });
  return errors;
}

export const test = baseTest.extend({
  t: async ({ locale }, use) => use(await createTranslator(locale)),
  game: createGameControl(GAME_URL),
  backend: {
    getFirestore: getEmulatorFirestore,
    signIn: signInToBackend,
    grantPremium,
    runScheduledFunction,
  },
  network: [async ({ page }, use) => use(await createNetworkControl(page)), { auto: true }],
  app: ({ page, game }, use) => use(createAppDriver({ page, game })),
  capture: ({ page }, use) => use((name, options) => captureScreen(page, name, options)),

  phone: [async ({ page }, use) => use(await createPhoneControl(page)), { auto: true }],

  /** A test that causes an error on purpose asserts on this array and then empties it. */
  pageErrors: [
    async ({ page, context }, use) => {
      const blockedUrls = await blockExternalRequests(context);
      const pageErrors = collectPageErrors(page);
      await use(pageErrors);
      expect(pageErrors, 'Errors in the browser console').toEqual([]);
      expect(blockedUrls, 'Requests to hosts other than loopback').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
