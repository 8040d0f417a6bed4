import apn from '@parse/node-apn';
import { getMessaging } from 'firebase-admin/messaging';
import { defineJsonSecret } from 'firebase-functions/params';
import once from 'lodash/once.js';
import { createApnsSender } from './apnsSender.js';
import { createFcmSender } from './fcmSender.js';

/** JSON of `{key, keyId, teamId, bundleId, isSandbox?}`, where `key` is the content of the .p8 file. */
const apnsCredentials = defineJsonSecret('APNS_CREDENTIALS');

/** The secrets that a function needs in order to send a push. */
export const pushSecrets = [apnsCredentials];

/** The `pushSender` of a deployment: FCM for Android and APNs for iOS. */
export function createPushSender() {
  // A secret has no value while the CLI loads the code, so each client is built on first use.
  const getSenderByPlatform = {
    android: once(() => createFcmSender(getMessaging())),
    ios: once(() => {
      const { key, keyId, teamId, bundleId, isSandbox } = apnsCredentials.value();
      const provider = new apn.Provider({ token: { key, keyId, teamId }, production: !isSandbox });
      return createApnsSender({ provider, bundleId });
    }),
  };
  return {
    send: (device, message) => getSenderByPlatform[device.platform]().send(device, message),
  };
}
