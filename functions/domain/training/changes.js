import findLastIndex from 'lodash/findLastIndex.js';
import { SKILLS } from '../skills.js';

/** The row of `week` and the nearest earlier one, or null when either is missing. */
function findRowPair(history, week) {
  const index = findLastIndex(history, (row) => row.week <= week);
  if (index < 1 || history[index].week !== week) return null;
  return { previous: history[index - 1], current: history[index] };
}

/**
 * A senior's skill changes in the training of `week`.
 *
 * Returns null when there is nothing to compare: no row for `week`, the first row, or a baseline
 * after a buy-back. A skill that is absent from either row has no change.
 *
 * @returns {{weekCount: number, changes: {skill: string, delta: number, level: number}[]} | null}
 *   `weekCount` is above 1 when weeks were missed, and the deltas then cover all of them.
 */
export function getSkillChanges(history, week) {
  const pair = findRowPair(history, week);
  if (!pair || pair.current.isBaseline) return null;

  const { previous, current } = pair;
  const comparableSkills = SKILLS.filter(
    (skill) =>
      Number.isFinite(previous.skills?.[skill]) && Number.isFinite(current.skills?.[skill]),
  );
  if (comparableSkills.length === 0) return null;

  const changes = comparableSkills
    .map((skill) => ({
      skill,
      delta: current.skills[skill] - previous.skills[skill],
      level: current.skills[skill],
    }))
    .filter(({ delta }) => delta !== 0);
  return { weekCount: current.week - previous.week, changes };
}

/**
 * A junior's level change in the training of `week`, or null when there is nothing to compare.
 *
 * @returns {{weekCount: number, delta: number, level: number} | null} `delta` can be 0.
 */
export function getJuniorChange(history, week) {
  const pair = findRowPair(history, week);
  if (!pair) return null;

  const { previous, current } = pair;
  return {
    weekCount: current.week - previous.week,
    delta: current.level - previous.level,
    level: current.level,
  };
}
