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
  fetchMatches,
  fetchSquad,
  fetchTeamTraining,
  fetchTrainers,
  fetchTrainingTypes,
} from '../game/index.js';

const UNREADABLE_RESPONSE_CODES = ['game_response_invalid', 'not_found', 'plus_required'];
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
 * Without the game's Plus an unsynced week is lost, so an unreadable response that the snapshots do
 * not need keeps its value from `storedClub` and does not fail the sync.
 */
export async function observeClub({ logger }, game, { current, storedClub }) {
  const { gameUserId, isReadOnly, ...clubStatus } = current;
  const { teamId, today, currency } = current;

  async function keepIfUnreadable(field, request) {
    try {
      return await request;
    } catch (error) {
      if (!UNREADABLE_RESPONSE_CODES.includes(error.code)) throw error;
      logger.warn(`Kept the stored value of club.${field}`, { reason: error.message });
      return (storedClub ?? EMPTY_CLUB)[field];
    }
  }

  const [squad, academy, training, assignments, matches, trainingTypes, trainers] =
    await Promise.all([
      fetchSquad(game, current),
      fetchJuniors(game),
      fetchTeamTraining(game, { rate: currency.rate }),
      fetchAssignments(game),
      keepIfUnreadable('matches', fetchMatches(game, { teamId, season: today.season })),
      keepIfUnreadable('trainingTypes', fetchTrainingTypes(game)),
      keepIfUnreadable('trainers', fetchTrainers(game, currency.rate)),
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
