import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { createKeyedHash } from './hash.js';

/**
 * A fixed-window counter that all instances share. It increments without a transaction, so
 * concurrent calls never wait for a lock, and a race can refuse early but never admit too many.
 * A TTL policy on `expiresAt` deletes past windows.
 *
 * @param {string[]} key Identifies the counter. Only its keyed hash is stored.
 */
export function createThrottle(dependencies, { key, limit, windowMs }) {
  const windowIndex = Math.floor(dependencies.getNow() / windowMs);
  const id = createKeyedHash(dependencies, 'throttle', ...key, windowIndex);
  const ref = dependencies.firestore.collection('throttles').doc(id);
  const expiresAt = Timestamp.fromMillis((windowIndex + 1) * windowMs);

  function addToCount(amount) {
    return ref.set({ count: FieldValue.increment(amount), expiresAt }, { merge: true });
  }

  return {
    /** Counts `attemptCount` attempts and returns whether they are within the limit. */
    async acquire(attemptCount = 1) {
      await addToCount(attemptCount);
      return (await ref.get()).get('count') <= limit;
    },
    /** Takes back one counted attempt. */
    release: () => addToCount(-1),
  };
}
