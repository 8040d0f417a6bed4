import { setTimeout as sleep } from 'node:timers/promises';
import memoize from 'lodash/memoize.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/calendar.js';
import { BackendError } from '../platform/index.js';
import { createCopyStore } from './copyStore.js';

/** A copy is refreshed after this time. */
export const COPY_TTL_MS = 5 * MINUTE_MS;
/** Up to this age, a copy is still served while it is being refreshed or the game is down. */
export const MAX_STALE_MS = HOUR_MS;
export const REFRESH_TIMEOUT_MS = 2 * MINUTE_MS;
const FAILURE_BACKOFF_MS = MINUTE_MS;
const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 90;
const OUTAGE_CODES = ['game_unavailable', 'game_maintenance', 'game_response_invalid'];

/**
 * Returns `getCopy(copyId, fetchContent)`, which resolves to the content that all users share. When
 * it has expired, one caller takes a lease and runs `fetchContent(previousContent)`; the others get
 * the previous content, or wait if there is none.
 */
export function createSharedCopies(dependencies) {
  const getStore = memoize((copyId) => createCopyStore(dependencies.firestore, copyId));

  function isYoungerThan(state, maxAgeMs) {
    return dependencies.getNow() - state.refreshedAt < maxAgeMs;
  }

  async function refreshCopy(store, state, fetchContent) {
    try {
      const refreshedAt = dependencies.getNow();
      const content = { ...(await fetchContent(await store.readContent(state))), refreshedAt };
      await store.writeContent(content);
      return content;
    } catch (error) {
      const canServeStale = OUTAGE_CODES.includes(error.code) && isYoungerThan(state, MAX_STALE_MS);
      // Holding the lease during an outage keeps every other search away from the game.
      await store.setLeaseExpiry(canServeStale ? dependencies.getNow() + FAILURE_BACKOFF_MS : 0);
      if (canServeStale) return store.readContent(state);
      throw error;
    }
  }

  return async function getCopy(copyId, fetchContent) {
    const store = getStore(copyId);
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
      const state = await store.readState();
      if (isYoungerThan(state, COPY_TTL_MS)) return store.readContent(state);

      const now = dependencies.getNow();
      if (
        state.leaseExpiresAt <= now &&
        (await store.acquireLease(state, now + REFRESH_TIMEOUT_MS))
      ) {
        return refreshCopy(store, state, fetchContent);
      }
      if (isYoungerThan(state, MAX_STALE_MS)) return store.readContent(state);
      await sleep(POLL_INTERVAL_MS);
    }
    throw new BackendError(
      'game_unavailable',
      `Timed out waiting for the refresh of copy ${copyId}.`,
    );
  };
}
