import { getSkillCap } from '../skills.js';
import { getLevelCost } from './costCurve.js';

export const PROJECTION_WEEKS = 52;

/** Absorbs binary rounding error, so that 12 / 4.0 is 3 levels and 4.1 − 1.1 is 3 weeks. */
export const EPSILON = 1e-9;

export function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

/** Weeks per pop as shown and as used in both formulas: one decimal, at least 0.1. */
export function roundWeeksPerPop(weeks) {
  return Math.max(0.1, roundToTenth(weeks));
}

function getFormulaGain(weekCount, weeksPerPop) {
  return Math.floor(weekCount / weeksPerPop + EPSILON);
}

/** Whether the level projected `weekCount` weeks ahead exceeds the formula, thanks to earlier progress. */
export function isProjectionRaised({ level, projectedLevels, projectedWeeksPerPop }, weekCount) {
  const weeksPerPop = projectedWeeksPerPop[weekCount - 1];
  return (
    weeksPerPop !== null &&
    projectedLevels[weekCount - 1] > level + getFormulaGain(weekCount, weeksPerPop)
  );
}

/** The mutable state of a week-by-week simulation of one skill that starts from no progress. */
export function createProjection({ skill, level, talent }) {
  return {
    skill,
    talent,
    startLevel: level,
    cap: getSkillCap(skill),
    weekCount: 0,
    wholeLevels: 0,
    training: 0,
    levelCost: talent * getLevelCost(skill, level),
    weeksPerPop: null,
    level,
  };
}

/**
 * Adds one week with `training` and updates `weeksPerPop` and `level`. The level is
 * `start + floor(weeks / weeksPerPop)` within the cap, except that it never decreases and is at least
 * `start + 1` once `hasPopped`.
 */
export function advanceProjection(projection, training, hasPopped) {
  const { startLevel } = projection;
  projection.weekCount += 1;
  projection.training += training;
  while (projection.training >= projection.levelCost) {
    projection.training -= projection.levelCost;
    projection.wholeLevels += 1;
    projection.levelCost =
      projection.talent * getLevelCost(projection.skill, startLevel + projection.wholeLevels);
  }

  const gain = projection.wholeLevels + projection.training / projection.levelCost;
  let levelCount = 0;
  if (gain > 0) {
    projection.weeksPerPop = roundWeeksPerPop(projection.weekCount / gain);
    levelCount = getFormulaGain(projection.weekCount, projection.weeksPerPop);
  }
  const level = startLevel + (hasPopped && levelCount === 0 ? 1 : levelCount);
  if (level > projection.level && projection.level < projection.cap) {
    projection.level = Math.min(level, projection.cap);
  }
}

/**
 * The pops of a skill's projection as `{level, weeks, earliestWeeks, latestWeeks}`, in order.
 * Later pops may come sooner than projected, because the projection ignores the progress already made.
 */
export function getProjectedPops(skillForecast) {
  const { level, projectedLevels, spread, weeksSinceLastPop, earliestWeeks, latestWeeks } =
    skillForecast;
  const pops = [];
  for (let popLevel = level + 1; popLevel <= projectedLevels[PROJECTION_WEEKS - 1]; popLevel += 1) {
    const weeks = projectedLevels.findIndex((projectedLevel) => projectedLevel >= popLevel) + 1;
    const previousPop = pops[pops.length - 1];
    const earliest = previousPop
      ? Math.max(previousPop.earliestWeeks, Math.ceil(weeks * (1 - spread) - weeksSinceLastPop))
      : Math.max(1, earliestWeeks);
    const latest = previousPop
      ? Math.max(previousPop.latestWeeks, Math.ceil(weeks * (1 + spread)))
      : latestWeeks;
    pops.push({
      level: popLevel,
      weeks,
      earliestWeeks: Math.min(weeks, earliest),
      latestWeeks: Math.max(weeks, latest),
    });
  }
  return pops;
}
