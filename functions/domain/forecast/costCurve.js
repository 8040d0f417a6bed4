import { WEEKS_PER_SEASON, YOUNGEST_AGE, getSeasonWeek } from '../calendar.js';
import { getSkillCap } from '../skills.js';

// The cost curve is the community estimate of terri0n/sokker. docs/forecast.md explains it.
const BASE_WEEKS = 0.47;
const LEVEL_GROWTH = 1.094;
const AGE_GROWTH = 1.094;
const PACE_AGE_GROWTH = 1.1;
const LEVEL_OFFSETS = {
  pace: 4.5,
  defending: 5.5,
  striker: 5.5,
  technique: 6,
  passing: 6.8,
  playmaking: 6.8,
  keeper: 6.8,
};

/** The talent of a typical player. Lower is faster. */
export const DEFAULT_TALENT = 5;

/** Stamina ignores talent, age and level, so its "talent" is plain weeks per pop. */
const DEFAULT_STAMINA_WEEKS = 10;

/** From this age skills can drop, which hides part of the training received. */
export const AGEING_AGE = 28;

export function getDefaultTalent(skill) {
  return skill === 'stamina' ? DEFAULT_STAMINA_WEEKS : DEFAULT_TALENT;
}

/** Full weeks that a 16-year-old of talent 1 needs to leave `level`. */
export function getLevelCost(skill, level) {
  return skill === 'stamina' ? 1 : BASE_WEEKS * LEVEL_GROWTH ** (level - LEVEL_OFFSETS[skill]);
}

/** How many times longer a level takes at `age` than at 16. */
export function getAgeFactor(skill, age) {
  if (skill === 'stamina') return 1;
  return (skill === 'pace' ? PACE_AGE_GROWTH : AGE_GROWTH) ** (age - YOUNGEST_AGE);
}

/** Weeks of advanced training at full intensity that a player needs to leave `level`. */
export function getFullWeeksPerLevel({ skill, level, age, talent = DEFAULT_TALENT }) {
  return talent * getLevelCost(skill, level) * getAgeFactor(skill, age);
}

/**
 * Fractional levels gained in the `weekCount` trainings after `week`, from no progress, with dearer
 * levels and birthdays. `age` is the age in `week`; `share` comes from `getTrainingShare`.
 * The time is proportional to seasons plus levels, not to weeks.
 */
export function getExpectedGain({ skill, level, age, week, weekCount, share, talent }) {
  let training = 0;
  let remainingWeeks = weekCount;
  let seasonWeeks = WEEKS_PER_SEASON - getSeasonWeek(week);
  for (let seasonAge = age; remainingWeeks > 0; seasonAge += 1) {
    training += (Math.min(seasonWeeks, remainingWeeks) * share) / getAgeFactor(skill, seasonAge);
    remainingWeeks -= seasonWeeks;
    seasonWeeks = WEEKS_PER_SEASON;
  }

  const skillTalent = skill === 'stamina' ? DEFAULT_STAMINA_WEEKS : (talent ?? DEFAULT_TALENT);
  const cap = getSkillCap(skill);
  for (let reachedLevel = level; reachedLevel < cap; reachedLevel += 1) {
    const cost = skillTalent * getLevelCost(skill, reachedLevel);
    if (training < cost) return reachedLevel - level + training / cost;
    training -= cost;
  }
  return Math.max(0, cap - level);
}
