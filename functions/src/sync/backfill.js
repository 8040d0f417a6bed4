import mapValues from 'lodash/mapValues.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';
import { HOUR_MS } from '../../domain/calendar.js';
import { fetchJuniorLevels, fetchPlayerHistory, fetchTeamTraining } from '../game/index.js';
import { catchErrorCodes } from '../platform/index.js';
import { getTaskKey } from './backfillPlan.js';
import { addJuniorRows, addPlayerRows } from './records.js';

export const BACKFILL_BATCH_SIZE = 16;
export const TASK_DEFERRAL_MS = 6 * HOUR_MS;
const MAX_FAILURE_COUNT = 5;
const NO_DATA_CODES = ['plus_required', 'not_found'];

/** Each returns `{players?, juniors?}`, with arrays of rows by id. */
const ROW_FETCHERS = {
  async player(game, playerId, rate) {
    return { players: { [playerId]: await fetchPlayerHistory(game, { playerId, rate }) } };
  },
  async junior(game, juniorId) {
    return { juniors: { [juniorId]: await fetchJuniorLevels(game, juniorId) } };
  },
  async week(game, week, rate) {
    const { rowsByPlayerId } = await fetchTeamTraining(game, { week, rate });
    return { players: mapValues(rowsByPlayerId, (row) => [row]) };
  },
};

async function runTask(game, task, rate) {
  try {
    const request = ROW_FETCHERS[task.type](game, task.id, rate);
    return { task, rows: await catchErrorCodes(request, NO_DATA_CODES, {}) };
  } catch (error) {
    return { task, rows: {}, error };
  }
}

/**
 * Returns the state's task fields after a batch. A failed task moves to the end, and is deferred
 * from its MAX_FAILURE_COUNT-th failure on, so that it cannot block the others.
 */
function getRemainingTasks({ backfillTasks, deferredTasks }, results, now) {
  const attemptedKeys = new Set(results.map(({ task }) => getTaskKey(task)));
  const isUnattempted = (task) => !attemptedKeys.has(getTaskKey(task));
  const failedTasks = results
    .filter(({ error }) => error)
    .map(({ task, error }) => ({
      ...task,
      failureCount: task.failureCount + (error.code === 'game_session_expired' ? 0 : 1),
    }));
  const [retriedTasks, exhaustedTasks] = partition(
    failedTasks,
    ({ failureCount }) => failureCount < MAX_FAILURE_COUNT,
  );
  return {
    backfillTasks: [...backfillTasks.filter(isUnattempted), ...retriedTasks],
    deferredTasks: [
      ...deferredTasks.filter(isUnattempted),
      ...exhaustedTasks.map((task) => ({ ...task, retryAt: now + TASK_DEFERRAL_MS })),
    ],
  };
}

function listIds(results, kind) {
  return uniq(results.flatMap(({ rows }) => Object.keys(rows[kind] ?? {})));
}

function applyResults({ state, players, juniors }, results, now) {
  const collectRows = (kind, id) =>
    results
      .flatMap(({ rows }) => rows[kind]?.[id] ?? [])
      .filter(({ week }) => week <= state.club.lastTrainingWeek);
  return {
    state: getRemainingTasks(state, results, now),
    players: [...players.values()].map((player) =>
      addPlayerRows(player, collectRows('players', player.id)),
    ),
    juniors: [...juniors.values()].map((junior) =>
      addJuniorRows(junior, collectRows('juniors', junior.id)),
    ),
  };
}

/**
 * Runs the next batch of backfill tasks and returns the new state. What succeeded is stored even if
 * the call then fails. An unreadable response does not fail it, and is retried in a later batch.
 */
export async function runBackfillBatch({ getNow }, { store, game, state }) {
  const tasks = state.backfillTasks.slice(0, BACKFILL_BATCH_SIZE);
  const results = await Promise.all(
    tasks.map((task) => runTask(game, task, state.club.currency.rate)),
  );
  const nextState = await store.update(
    () => ({ players: listIds(results, 'players'), juniors: listIds(results, 'juniors') }),
    (stored) => applyResults(stored, results, getNow()),
  );
  const failure = results.find(({ error }) => error && error.code !== 'game_response_invalid');
  if (failure) throw failure.error;
  return nextState;
}
