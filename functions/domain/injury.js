import { DAYS_PER_WEEK } from './calendar.js';

/** Whether `injuryDays` rules out training. A knock of up to 7 days still trains. */
export function isInjured(injuryDays) {
  return injuryDays > DAYS_PER_WEEK;
}

/** The length of an injury in weeks, rounded up; 0 for a knock. */
export function getInjuryWeeks(injuryDays) {
  return isInjured(injuryDays) ? Math.ceil(injuryDays / DAYS_PER_WEEK) : 0;
}

/** Trainings missed with `injuryDays` left at the first one. The injury's last week is a knock. */
export function getMissedTrainingCount(injuryDays) {
  return Math.max(0, getInjuryWeeks(injuryDays) - 1);
}
