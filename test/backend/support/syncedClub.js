import { decodeHistory } from '../../../functions/domain/history/encoding.js';

/** Options of a club that syncs quickly and still has everything that a backfill fetches. */
export const SMALL_CLUB = { playerCount: 3, juniorCount: 1, historyWeekCount: 6 };

/** The decoded history of the player with `playerId` in a sync response. */
export function getHistory({ players }, playerId) {
  return decodeHistory(players.find(({ id }) => id === playerId).encodedHistory);
}

export function listWeeks(history) {
  return history.map(({ week }) => week);
}

/** Makes a single `sync` call. */
export function syncOnce(backend, user, cursor = null) {
  return backend.call(user, 'sync', { gameSession: user.gameSession, cursor });
}

/** Signs in to a small club and syncs it. Returns `{user, synced, playerId}`. */
export async function createSyncedClub(backend, clubOptions) {
  const user = await backend.signIn({ ...SMALL_CLUB, ...clubOptions });
  return { user, synced: await backend.syncFully(user), playerId: user.players[0].id };
}
