import { expect } from '@playwright/test';
import { DROP_SILENT_PUSHES_KEY, PERMISSION_KEY } from '../../dev/fakePushInbox.js';
import { getEmulatorFirestore } from '../../dev/stack/backendClient.js';
import { readPushTokensOfUser } from '../../functions/src/push/tokens.js';

/** Controls the notification stand-in of the development app. */
export async function createPhoneControl(page) {
  function setStorageAtStart(key, value) {
    return page.addInitScript((entry) => localStorage.setItem(...entry), [key, value]);
  }

  // weeklySync pushes to every device, and must not start a sync in a test that runs beside its own.
  await setStorageAtStart(DROP_SILENT_PUSHES_KEY, 'true');

  return {
    notifications: page.getByTestId('dev-notification'),

    /** Sets 'granted', 'denied' or 'undetermined'. Call it before the app opens. */
    setNotificationPermission: (status) => setStorageAtStart(PERMISSION_KEY, status),

    /** Lets silent pushes through until the app restarts. */
    allowSilentPushes: () =>
      page.evaluate((key) => localStorage.removeItem(key), DROP_SILENT_PUSHES_KEY),

    /** Waits until the backend holds `expectedCount` push tokens of the user `uid`. */
    waitForPushTokens: (uid, expectedCount = 1) =>
      expect
        .poll(async () => (await readPushTokensOfUser(getEmulatorFirestore(), uid)).length)
        .toBe(expectedCount),
  };
}
