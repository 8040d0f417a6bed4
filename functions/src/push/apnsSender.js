import { createHash } from 'node:crypto';
import apn from '@parse/node-apn';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'Unregistered', 'ExpiredToken'];

/** APNs rejects a background push with any other priority. */
const BACKGROUND_PRIORITY = 5;

function buildApnsNotification(bundleId, { alert, data, collapseId }) {
  const delivery = alert
    ? {
        pushType: 'alert',
        alert: { title: alert.title, body: alert.body },
        sound: 'default',
        threadId: alert.kind,
      }
    : { pushType: 'background', priority: BACKGROUND_PRIORITY, contentAvailable: true };
  return new apn.Notification({
    ...delivery,
    topic: bundleId,
    // The hash fits any id into the 64 bytes that APNs allows.
    collapseId: createHash('sha256').update(collapseId).digest('hex'),
    // expo-notifications reads custom data from the `body` key.
    payload: { body: data },
  });
}

/** Sends to iOS devices through `provider`, an `apn.Provider`. */
export function createApnsSender({ provider, bundleId }) {
  return {
    async send({ token }, message) {
      const [failure] = (await provider.send(buildApnsNotification(bundleId, message), token))
        .failed;
      if (!failure) return 'sent';
      if (INVALID_TOKEN_REASONS.includes(failure.response?.reason)) return 'invalid_token';
      throw (
        failure.error ?? new Error(`APNs answered ${failure.status}: ${failure.response?.reason}`)
      );
    },
  };
}
