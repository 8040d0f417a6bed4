import { getAgeAtWeek } from '../../domain/calendar.js';
import { decodeHistory, encodeHistory } from '../../domain/history/encoding.js';
import { markBaselines, mergeRowsByWeek } from '../../domain/history/merge.js';

/**
 * Merges weekly rows into a player record. Ages are derived from `knownAge` (`{age, week}`, by
 * default the latest stored row), because after a season change the game reports today's age with
 * last Thursday's training.
 */
export function addPlayerRows(player, rows, knownAge) {
  const history = decodeHistory(player.encodedHistory);
  const agedRows = rows.map((row) => ({
    ...row,
    age: getAgeAtWeek(knownAge ?? history.at(-1), row.week),
  }));
  const mergedRows = markBaselines(mergeRowsByWeek(history, agedRows), player.departureWeeks);
  return { ...player, encodedHistory: encodeHistory(mergedRows) };
}

export function addJuniorRows(junior, rows) {
  return { ...junior, history: mergeRowsByWeek(junior.history, rows) };
}

/** The row of a week that has no report: today's skills, with the training unknown. */
function createProfileRow({ skills, form, value, injuryDays }, week) {
  return { week, skills, form, value, injuryDays };
}

/**
 * Returns the record of a current player, given his stored record, if any. If `assignments` is null,
 * he keeps his stored assignment.
 */
export function updatePlayer(storedPlayer, profile, { club, assignments, trainingRows }) {
  const week = club.lastTrainingWeek;
  const player = {
    juniorId: null,
    encodedHistory: '',
    departureWeeks: [],
    ...storedPlayer,
    ...profile,
    isFormer: false,
    assignment: (assignments ? assignments[profile.id] : storedPlayer?.assignment) ?? null,
  };
  const lastStoredWeek = decodeHistory(player.encodedHistory).at(-1)?.week;
  if (storedPlayer?.isFormer) {
    player.departureWeeks = [...player.departureWeeks, Math.min(lastStoredWeek, week - 1)];
  }
  const reportedRow = trainingRows[profile.id];
  if (!reportedRow && lastStoredWeek >= week) return player;
  const row = reportedRow ?? createProfileRow(profile, week);
  return addPlayerRows(player, [row], { age: profile.age, week: club.today.week });
}

/** Returns the record of a current junior, given his stored record, if any. */
export function updateJunior(storedJunior, profile, { club }) {
  const junior = {
    history: [],
    promotedPlayerId: null,
    ...storedJunior,
    ...profile,
    isFormer: false,
  };
  return addJuniorRows(junior, [{ week: club.lastTrainingWeek, level: profile.level }]);
}
