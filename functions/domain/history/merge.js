import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import { SKILLS } from '../skills.js';

/** Training changes a skill by at most this much in a week, and by at most 1 a week over longer. */
const MAX_WEEKLY_CHANGE = 3;

/** Merges rows into one per week, ascending. An incoming row replaces the stored one of its week. */
export function mergeRowsByWeek(storedRows, incomingRows) {
  return sortBy(Object.values(keyBy([...storedRows, ...incomingRows], 'week')), 'week');
}

function isBeyondTraining(previousRow, row) {
  const maxChange = Math.max(MAX_WEEKLY_CHANGE, row.week - previousRow.week);
  return SKILLS.some(
    (skill) => Math.abs(row.skills[skill] - previousRow.skills[skill]) > maxChange,
  );
}

/**
 * Sets `isBaseline` on each row that follows a spell at another club: the first row after one of
 * `departureWeeks`, or a row with a change that training cannot explain, which reveals a sale and
 * a buy-back that no sync observed.
 */
export function markBaselines(rows, departureWeeks) {
  return rows.map((row, index) => {
    if (index === 0) return { ...row, isBaseline: false };
    const previousRow = rows[index - 1];
    const followsDeparture = departureWeeks.some(
      (week) => previousRow.week <= week && week < row.week,
    );
    return { ...row, isBaseline: followsDeparture || isBeyondTraining(previousRow, row) };
  });
}
