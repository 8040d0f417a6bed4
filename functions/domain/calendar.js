export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;
export const WEEK_MS = DAYS_PER_WEEK * DAY_MS;
export const WEEKS_PER_SEASON = 13;

/** A game day starts at about 05:00 UTC. */
export const GAME_DAY_START_MS = 5 * HOUR_MS;

/** Every player and junior is at least this old. */
export const YOUNGEST_AGE = 16;

/** Index of Thursday in a game week, which starts on Saturday with index 0. */
export const TRAINING_DAY = 5;

/** Seasons have had 13 weeks since this one. */
const REFERENCE_SEASON = { season: 61, firstWeek: 976 };

export function getSeason(week) {
  return (
    REFERENCE_SEASON.season + Math.floor((week - REFERENCE_SEASON.firstWeek) / WEEKS_PER_SEASON)
  );
}

/** The number of `week` within its season, from 1 to 13. */
export function getSeasonWeek(week) {
  return ((week - 1) % WEEKS_PER_SEASON) + 1;
}

/** The age in `targetWeek` of a player who is `age` in `week`. Everyone ages at the season change. */
export function getAgeAtWeek({ age, week }, targetWeek) {
  return age + getSeason(targetWeek) - getSeason(week);
}

export function getLastTrainingWeek(today) {
  return today.day >= TRAINING_DAY ? today.week : today.week - 1;
}

/** Adds `dayCount` days to a 'YYYY-MM-DD' date. */
export function addDaysToDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The date of the training `weekCount` weeks ahead. Both 0 and 1 are the next training. */
export function getTrainingDate(club, weekCount) {
  return addDaysToDate(club.nextTrainingDate, Math.max(0, weekCount - 1) * DAYS_PER_WEEK);
}
