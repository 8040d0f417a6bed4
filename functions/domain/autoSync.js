import { DAY_MS, HOUR_MS, WEEK_MS } from './calendar.js';

/** `data.type` of the silent push that starts a background sync. */
export const SYNC_PUSH_TYPE = 'sync';

/** The game's day changes at about 05:00 UTC. The exact time of its training is unknown, so this leaves a margin. */
export const TRAINING_READY_HOUR_UTC = 7;

const SYNC_REMINDER_COUNT = 3;

/** The time from which the club's next training can be synced. */
function getNextTrainingTime(club) {
  return Date.parse(club.nextTrainingDate) + TRAINING_READY_HOUR_UTC * HOUR_MS;
}

/** Whether a training has taken place since `club` was synced. */
export function isTrainingUnsynced(club, now) {
  return now >= getNextTrainingTime(club);
}

/** A day after each of the next trainings. A sync moves `nextTrainingDate`, and these times with it. */
export function getSyncReminderTimes(club) {
  return Array.from(
    { length: SYNC_REMINDER_COUNT },
    (_, weekIndex) => getNextTrainingTime(club) + DAY_MS + weekIndex * WEEK_MS,
  );
}
