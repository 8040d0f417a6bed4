import mapValues from 'lodash/mapValues.js';
import uniq from 'lodash/uniq.js';
import { fetchJuniorLevels, fetchPlayerHistory, fetchTeamTraining } from '../game/index.js';
import { catchErrorCodes } from '../platform/index.js';
import { getTaskKey } from './backfillPlan.js';
import { addJuniorRows, addPlayerRows } from './records.js';

export const BACKFILL_BATCH_SIZE = 16;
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

/** Moves a failed task to the end, and gives it up in time, so that it cannot block the others. */
function getRemainingTasks(tasks, results) {
  const attemptedKeys = new Set(results.map(({ task }) => getTaskKey(task)));
  const retriedTasks = results
    .filter(({ error }) => error)
    .map(({ task, error }) => ({
      ...task,
      failureCount: task.failureCount + (error.code === 'game_session_expired' ? 0 : 1),
    }))
    .filter(({ failureCount }) => failureCount < MAX_FAILURE_COUNT);
  return [...tasks.filter((task) => !attemptedKeys.has(getTaskKey(task))), ...retriedTasks];
}

function listIds(results, kind) {
  return uniq(results.flatMap(({ rows }) => Object.keys(rows[kind] ?? {})));
}

function applyResults({ state, players, juniors }, results) {
  const collectRows = (kind, id) =>
    results
      .flatMap(({ rows }) => rows[kind]?.[id] ?? [])
      .filter(({ week }) => week <= state.club.lastTrainingWeek);
  return {
    state: { backfillTasks: getRemainingTasks(state.backfillTasks, results) },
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
export async function runBackfillBatch(store, game, state) {
  const tasks = state.backfillTasks.slice(0, BACKFILL_BATCH_SIZE);
  const results = await Promise.all(
    tasks.map((task) => runTask(game, task, state.club.currency.rate)),
  );
  const nextState = await store.update(
    () => ({ players: listIds(results, 'players'), juniors: listIds(results, 'juniors') }),
    (stored) => applyResults(stored, results),
  );
  const failure = results.find(({ error }) => error && error.code !== 'game_response_invalid');
  if (failure) throw failure.error;
  return nextState;
}
