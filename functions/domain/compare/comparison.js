import { SKILLS, TALENT_SKILLS } from '../skills.js';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

const MIN_GOALKEEPER_LEVEL = 6;

/**
 * Why `record` of `kind` ('players' or 'trainers') cannot join `comparison` ({ kind, records }):
 * 'mixed', 'full', or null if it can or already has.
 */
export function getRefusalReason(comparison, kind, record) {
  const { records } = comparison;
  if (records.length > 0 && comparison.kind !== kind) return 'mixed';
  const isIncluded = records.some(({ id }) => id === record.id);
  return !isIncluded && records.length >= MAX_COMPARED_COUNT ? 'full' : null;
}

/** For each of `values`, whether it is the best. When all are equal, none is. */
export function markBestValues(values, { isLowerBetter = false } = {}) {
  const best = isLowerBetter ? Math.min(...values) : Math.max(...values);
  const areAllEqual = values.every((value) => value === best);
  return values.map((value) => !areAllEqual && value === best);
}

/** The `{ index, bestSkillCount }` of the record that is best in the most skills, or null on a tie. */
export function findSkillLeader(records) {
  const flagsBySkill = SKILLS.map((skill) =>
    markBestValues(records.map(({ skills }) => skills[skill])),
  );
  const counts = records.map((_, index) => flagsBySkill.filter((flags) => flags[index]).length);
  const bestSkillCount = Math.max(...counts);
  const index = counts.indexOf(bestSkillCount);
  return index === counts.lastIndexOf(bestSkillCount) ? { index, bestSkillCount } : null;
}

/** The radar's axes. For players, stamina has another scale, and keeper matters only with a goalkeeper. */
export function getRadarSkills(kind, records) {
  if (kind === 'trainers') return SKILLS;
  const hasGoalkeeper = records.some(({ skills }) => skills.keeper >= MIN_GOALKEEPER_LEVEL);
  return TALENT_SKILLS.filter((skill) => hasGoalkeeper || skill !== 'keeper');
}
