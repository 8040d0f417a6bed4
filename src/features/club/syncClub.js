import { contributeToCommunity } from '../community/contributeToCommunity';
import { clubStore } from './clubStore';

const SYNC_TIMEOUT_MS = 90_000;

async function requestChanges(scope) {
  const { cursor, userRevision, applySyncResponse } = scope.getStore(clubStore).getState();
  const response = await scope.callGameFunction('sync', { cursor }, { timeoutMs: SYNC_TIMEOUT_MS });
  await applySyncResponse(response, userRevision);
}

async function runSync(scope) {
  const store = scope.getStore(clubStore);
  try {
    await requestChanges(scope);
    // History is backfilled, and pops are shared, only after the first-sync screen.
    if (!store.getState().isOnboarded) return;
    while (store.getState().backfill) await requestChanges(scope);
    contributeToCommunity(scope);
  } catch (syncError) {
    store.setState({ syncError });
    throw syncError;
  } finally {
    store.setState({ runningSync: null });
  }
}

/** Syncs with the game until no history is left to backfill. Overlapping calls share one run. */
export function syncClub(scope) {
  const store = scope.getStore(clubStore);
  if (!store.getState().runningSync)
    store.setState({ runningSync: runSync(scope), syncError: null });
  return store.getState().runningSync;
}

/** Starts a sync whose failure screens read from `syncError`. */
export function startSync(scope) {
  syncClub(scope).catch(() => {});
}
