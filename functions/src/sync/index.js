import { z } from 'zod';
import { MINUTE_MS } from '../../domain/calendar.js';
import { gameSessionSchema, verifyGameSession } from '../game/index.js';
import { BackendError, defineCallable } from '../platform/index.js';
import { runBackfillBatch } from './backfill.js';
import { refreshClub } from './refreshClub.js';
import { createSyncStore } from './store.js';

/** A call within this time of the last continues the backfill; a later one refreshes the club first. */
const BACKFILL_CONTINUATION_MS = 2 * MINUTE_MS;

// The app waits 90 s for a sync.
const OPTIONS = { timeoutSeconds: 90, memory: '512MiB' };

const requestSchema = z.object({
  gameSession: gameSessionSchema,
  cursor: z.object({ version: z.int().min(0), backfillUntil: z.number().nullish() }).nullish(),
});

async function readChanges(store, state, cursor) {
  // A cursor ahead of the state belongs to data that no longer exists, so everything is sent.
  const sinceVersion = cursor && cursor.version <= state.version ? cursor.version : 0;
  if (sinceVersion === state.version) return { club: null, players: [], juniors: [] };
  const [players, juniors] = await Promise.all([
    store.readChangedRecords('players', sinceVersion),
    store.readChangedRecords('juniors', sinceVersion),
  ]);
  return {
    club: state.clubVersion > sinceVersion ? state.club : null,
    players: players.map(({ departureWeeks, ...player }) => player),
    juniors,
  };
}

function getBackfillProgress({ backfillTasks, backfillTotalCount: totalCount }) {
  if (backfillTasks.length === 0) return null;
  return { completedCount: totalCount - backfillTasks.length, totalCount };
}

async function syncClub(dependencies, { data: { cursor }, user, game }) {
  const { firestore, getNow } = dependencies;
  const store = createSyncStore(firestore, user.id);
  const [current, storedState] = await Promise.all([
    verifyGameSession(game, user),
    store.readState(),
  ]);
  if (current.isReadOnly)
    throw new BackendError('game_maintenance', 'The game is in read-only mode.');

  const continuesBackfill =
    cursor?.backfillUntil > getNow() && storedState.backfillTasks.length > 0;
  const state = continuesBackfill
    ? await runBackfillBatch(dependencies, { store, game, state: storedState })
    : await refreshClub(dependencies, { store, game, current, state: storedState });

  const backfill = getBackfillProgress(state);
  return {
    cursor: {
      version: state.version,
      backfillUntil: backfill ? getNow() + BACKFILL_CONTINUATION_MS : null,
    },
    user,
    ...(await readChanges(store, state, cursor)),
    backfill,
  };
}

export function createSyncFunctions(dependencies) {
  return {
    sync: defineCallable(dependencies, {
      schema: requestSchema,
      options: OPTIONS,
      handler: (request) => syncClub(dependencies, request),
    }),
  };
}
