import { getInboxPath } from '../fakePushInbox.js';

/** The fake provider rejects tokens with this prefix, as FCM and APNs do after an uninstall. */
export const INVALID_TOKEN_PREFIX = 'invalid-';

/** A `pushSender` that stores each message in the emulator, where the development app and the tests read it. */
export function createFakePushSender(firestore) {
  return {
    async send({ token }, message) {
      if (token.startsWith(INVALID_TOKEN_PREFIX)) return 'invalid_token';
      await firestore
        .collection(getInboxPath(token))
        .add({ json: JSON.stringify(message), sentAt: Date.now() });
      return 'sent';
    },

    async getMessages(token) {
      const { docs } = await firestore.collection(getInboxPath(token)).orderBy('sentAt').get();
      return docs.map((document) => JSON.parse(document.get('json')));
    },
  };
}
