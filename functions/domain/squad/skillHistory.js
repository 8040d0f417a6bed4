import orderBy from 'lodash/orderBy.js';
import range from 'lodash/range.js';
import { getSkillChanges } from '../training/index.js';

/** The changes of `week` as { skill: delta }. */
export function getSkillDeltas(history, week) {
  const changes = getSkillChanges(history, week)?.changes ?? [];
  return Object.fromEntries(changes.map(({ skill, delta }) => [skill, delta]));
}

/** Every pop and drop of `history` from `firstWeek` on, newest first. */
export function listSkillChanges(history, firstWeek) {
  return history
    .flatMap((row, index) => {
      if (index === 0 || row.week < firstWeek) return [];
      const comparison = getSkillChanges([history[index - 1], row], row.week);
      return (comparison?.changes ?? []).map((change) => ({
        ...change,
        week: row.week,
        age: row.age,
        weekCount: comparison.weekCount,
      }));
    })
    .reverse();
}

/** The result of `listSkillChanges`, with `{ isReturn: true, week, age }` for each buy-back. */
export function listHistoryEvents(history, firstWeek) {
  const returns = history
    .filter(({ isBaseline, week }, index) => isBaseline && index > 0 && week >= firstWeek)
    .map(({ week, age }) => ({ isReturn: true, week, age }));
  return orderBy([...listSkillChanges(history, firstWeek), ...returns], 'week', 'desc');
}

/**
 * The level of `skill` in every week from the first row of `history` to the last. A week without a
 * row keeps the level before it. `delta` is the pop or drop of that week, else 0.
 */
export function getWeeklyLevels(history, skill) {
  return history.flatMap((row, index) => {
    const level = row.skills[skill];
    const delta = index === 0 || row.isBaseline ? 0 : level - history[index - 1].skills[skill];
    const endWeek = history[index + 1]?.week ?? row.week + 1;
    return range(row.week, endWeek).map((week) => ({
      week,
      level,
      delta: week === row.week ? delta : 0,
    }));
  });
}
