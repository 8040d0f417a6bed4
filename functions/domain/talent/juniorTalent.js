import clamp from 'lodash/clamp.js';
import { MAX_LEVEL } from '../skills.js';
import { fitJuniorLevels, getFittedLevel } from './juniorFit.js';
import {
  BEST_TALENT,
  getTalentGrade,
  MIN_OBSERVED_WEEKS,
  RANGE_Z_SCORE,
  WORST_JUNIOR_TALENT,
} from './scale.js';

/** Levels per week of a typical junior: 5 weeks per level, and between 3 and 15 for nearly all. */
const PRIOR = { slope: 1 / 5, slopeError: 1 / 15 };

/**
 * Averages the fitted slope with the typical one, each weighted by its precision. A few noisy weeks
 * then cannot project a level 18, and a long history keeps its own slope.
 */
function shrinkSlope(fit) {
  const fitWeight = fit.slopeError ** -2;
  const priorWeight = PRIOR.slopeError ** -2;
  const totalWeight = fitWeight + priorWeight;
  return {
    ...fit,
    slope: (fit.slope * fitWeight + PRIOR.slope * priorWeight) / totalWeight,
    slopeError: totalWeight ** -0.5,
  };
}

function convertSlopeToTalent(slope) {
  return 1 / clamp(slope, 1 / WORST_JUNIOR_TALENT, 1 / BEST_TALENT);
}

export function roundLevel(level) {
  return clamp(Math.round(level), 0, MAX_LEVEL);
}

function projectGraduation(line, week) {
  const level = getFittedLevel(line, week);
  const standardError = Math.hypot(
    line.levelDeviation / Math.sqrt(line.observationCount),
    line.slopeError * (week - line.meanWeek),
  );
  const margin = RANGE_Z_SCORE * standardError;
  return {
    week,
    level: roundLevel(level),
    lowLevel: roundLevel(level - margin),
    highLevel: roundLevel(level + margin),
  };
}

/**
 * A junior's talent in weeks per level and his level at graduation, from his own weekly levels.
 *
 * `status` is 'insufficient' below three observed weeks, 'noProgress' when his levels do not rise,
 * else 'estimated'. Only an estimate has `talent`, its range `bestTalent` to `worstTalent`, `grade`,
 * `line` (for `getFittedLevel`) and `graduation`, which is null for a junior who has left.
 */
export function estimateJuniorTalent({ history, weeksLeft, isFormer }) {
  const observedWeekCount = history.length;
  if (observedWeekCount < MIN_OBSERVED_WEEKS) return { status: 'insufficient', observedWeekCount };

  const fit = fitJuniorLevels(history);
  if (fit.weeksPerLevel === null) return { status: 'noProgress', observedWeekCount };

  const line = shrinkSlope(fit);
  const slopeMargin = RANGE_Z_SCORE * line.slopeError;
  const talent = convertSlopeToTalent(line.slope);
  return {
    status: 'estimated',
    observedWeekCount,
    talent,
    bestTalent: convertSlopeToTalent(line.slope + slopeMargin),
    worstTalent: convertSlopeToTalent(line.slope - slopeMargin),
    grade: getTalentGrade(talent),
    line,
    graduation: isFormer ? null : projectGraduation(line, history.at(-1).week + weeksLeft),
  };
}
