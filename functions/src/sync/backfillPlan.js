import differenceBy from 'lodash/differenceBy.js';
import range from 'lodash/range.js';
import uniqBy from 'lodash/uniqBy.js';

// A backfill task is `{type, id, failureCount}`. Type 'player' fetches one player's whole history,
// 'junior' one junior's levels, and 'week' the whole team's report of the missed week `id`.
// A deferred task also has `retryAt`, the time from which a sync queues it again.
const MAX_WEEK_TASK_COUNT = 13;

export function getTaskKey({ type, id }) {
  return `${type}:${id}`;
}

function createTasks(type, ids) {
  return ids.map((id) => ({ type, id, failureCount: 0 }));
}

function selectIds(members, predicate) {
  return members.map(({ id }) => id).filter(predicate);
}

export function listDueDeferredTasks({ deferredTasks }, now) {
  return deferredTasks.filter(({ retryAt }) => retryAt <= now);
}

/** Returns the state's backfill fields with the tasks that `observation` makes necessary. */
export function planBackfill(state, { club, squad, academy }, now) {
  const lastSyncedWeek = state.club?.lastTrainingWeek ?? club.lastTrainingWeek;
  const missedWeeks = range(lastSyncedWeek + 1, club.lastTrainingWeek, 1);
  const needsAllPlayers = !state.club?.hasPlus || missedWeeks.length > MAX_WEEK_TASK_COUNT;
  const playerIds = selectIds(
    squad.members,
    (id) => club.hasPlus && (needsAllPlayers || !state.memberIds.players.includes(id)),
  );
  const juniorIds = selectIds(
    academy.members,
    (id) => missedWeeks.length > 0 || !state.memberIds.juniors.includes(id),
  );

  const pendingTasks = state.backfillTasks;
  const backfillTasks = uniqBy(
    [
      ...pendingTasks,
      ...createTasks('week', missedWeeks.slice(-MAX_WEEK_TASK_COUNT)),
      ...createTasks('player', playerIds),
      ...createTasks('junior', juniorIds),
      ...listDueDeferredTasks(state, now),
    ],
    getTaskKey,
  );
  const completedCount =
    pendingTasks.length > 0 ? state.backfillTotalCount - pendingTasks.length : 0;
  return {
    backfillTasks,
    backfillTotalCount: completedCount + backfillTasks.length,
    deferredTasks: differenceBy(state.deferredTasks, backfillTasks, getTaskKey),
  };
}
