import { DAYS_PER_WEEK } from './calendar.js';

/** Weeks of training that an injury costs. A knock of up to 7 days still trains. */
export function getInjuryWeeks(injuryDays) {
  return injuryDays > DAYS_PER_WEEK ? Math.ceil(injuryDays / DAYS_PER_WEEK) : 0;
}
