import { createHash } from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import union from 'lodash/union.js';
import { applyObservation } from './applyObservation.js';
import { listDueDeferredTasks, planBackfill } from './backfillPlan.js';
import { observeClub } from './observeClub.js';

const NO_RECORDS = { players: [], juniors: [] };

/** A digest of all that the records depend on, so that an unchanged squad reads none of them. */
function computeSquadDigest({ club, ...squadObservation }) {
  const content = JSON.stringify([club.today.week, club.lastTrainingWeek, squadObservation]);
  return createHash('sha256').update(content).digest('base64');
}

function listIds(records) {
  return records.map(({ id }) => id);
}

function listCurrentIds(records) {
  return listIds(records.filter(({ isFormer }) => !isFormer));
}

/** Stores the club as the game shows it now, plans the backfill and returns the new state. */
export async function refreshClub(dependencies, { store, game, current, state: initialState }) {
  const observedAt = dependencies.getNow();
  const observation = await observeClub(dependencies, game, {
    current,
    storedClub: initialState.club,
  });
  const { club, squad, academy } = observation;
  const squadDigest = computeSquadDigest(observation);
  const isSquadStored = (state) => state.squadDigest === squadDigest;
  const isUpToDate = (state) =>
    isSquadStored(state) &&
    isEqual(state.club, club) &&
    listDueDeferredTasks(state, observedAt).length === 0;
  if (isUpToDate(initialState)) return initialState;

  function selectIds(state) {
    if (isSquadStored(state)) return NO_RECORDS;
    return {
      players: union(state.memberIds.players, listIds(squad.members)),
      juniors: union(state.memberIds.juniors, listIds(academy.members)),
    };
  }

  function computeChange(stored) {
    // An overlapping call may have stored this observation, or a later one.
    if (isUpToDate(stored.state) || stored.state.observedAt > observedAt) return null;
    const state = {
      club,
      squadDigest,
      observedAt,
      ...planBackfill(stored.state, observation, observedAt),
    };
    if (isSquadStored(stored.state)) return { state, ...NO_RECORDS };
    const { players, juniors } = applyObservation(stored, observation);
    const memberIds = { players: listCurrentIds(players), juniors: listCurrentIds(juniors) };
    return { state: { ...state, memberIds }, players, juniors };
  }

  return store.update(selectIds, computeChange);
}
