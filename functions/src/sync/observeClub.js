import {
  addDaysToDate,
  DAYS_PER_WEEK,
  getLastTrainingWeek,
  TRAINING_DAY,
} from '../../domain/calendar.js';
import { POSITIONS } from '../../domain/positions.js';
import {
  fetchAssignments,
  fetchJuniors,
  fetchLatestTraining,
  fetchMatches,
  fetchSquad,
  fetchTrainers,
  fetchTrainingTypes,
} from '../game/index.js';

const TOLERATED_ERROR_CODES = [
  'game_unavailable',
  'game_response_invalid',
  'not_found',
  'plus_required',
];
const EMPTY_CLUB = {
  trainingTypes: Object.fromEntries(POSITIONS.map((position) => [position, null])),
  trainers: [],
  matches: [],
};

function getThursdayOfWeek(today, week) {
  return addDaysToDate(today.date, (week - today.week) * DAYS_PER_WEEK + TRAINING_DAY - today.day);
}

/** The report decides the week: on Thursday morning the training may not have run yet. */
function getTrainingSchedule(today, training) {
  const lastTrainingWeek = training.week ?? getLastTrainingWeek(today);
  return {
    lastTrainingWeek,
    lastTrainingDate: training.date ?? getThursdayOfWeek(today, lastTrainingWeek),
    nextTrainingDate: getThursdayOfWeek(today, Math.max(today.week, lastTrainingWeek + 1)),
  };
}

/**
 * Fetches the club as it is now. Returns `{club, squad, academy, assignments, trainingRows}`.
 * Without the game's Plus an unsynced week is lost, so a failed request that the snapshots do not
 * need does not fail the sync: a club field keeps its value from `storedClub`, and `assignments` is null.
 */
export async function observeClub({ logger }, game, { current, storedClub }) {
  const { gameUserId, isReadOnly, ...clubStatus } = current;
  const { teamId, today, currency } = current;
  const fallbacks = { ...(storedClub ?? EMPTY_CLUB), assignments: null };

  async function fallBackOnFailure(field, request) {
    try {
      return await request;
    } catch (error) {
      if (!TOLERATED_ERROR_CODES.includes(error.code)) throw error;
      logger.warn(`Kept the stored value of ${field}`, { reason: error.message });
      return fallbacks[field];
    }
  }

  const [squad, academy, training, assignments, matches, trainingTypes, trainers] =
    await Promise.all([
      fetchSquad(game, current),
      fetchJuniors(game),
      fetchLatestTraining(game, currency.rate),
      fallBackOnFailure('assignments', fetchAssignments(game)),
      fallBackOnFailure('matches', fetchMatches(game, { teamId, season: today.season })),
      fallBackOnFailure('trainingTypes', fetchTrainingTypes(game)),
      fallBackOnFailure('trainers', fetchTrainers(game, currency.rate)),
    ]);

  return {
    club: {
      ...clubStatus,
      ...getTrainingSchedule(today, training),
      trainingTypes,
      trainers,
      matches,
    },
    squad,
    academy,
    assignments,
    trainingRows: training.rowsByPlayerId,
  };
}
