import { getFullWeeksPerLevel, getAgeFactor } from './costCurve.js';
import { EPSILON, roundToTenth, roundWeeksPerPop } from './projection.js';
import { isIntervalMeasurable } from './skillHistory.js';

// The likely range is the weeks per pop ± a fraction, which shrinks as own intervals accumulate.
const BASE_SPREAD = 0.15;
const TALENT_SPREAD = 0.1;

/** With unknown progress, the range leaves out this fraction of the possible values at each end. */
const UNKNOWN_PROGRESS_TAIL = 0.1;

export const NO_POP = {
  weeksPerPop: null,
  weeksSinceLastPop: null,
  progress: null,
  weeksUntilPop: null,
  earliestWeeks: null,
  latestWeeks: null,
};

export function getSpread({ source, sampleSize }) {
  return BASE_SPREAD + TALENT_SPREAD / Math.sqrt(source === 'own' ? sampleSize + 1 : 1);
}

/** Progress is known when the open interval starts at a pop and is mostly recorded. */
export function isProgressKnown(openInterval, week) {
  return isIntervalMeasurable(openInterval, week);
}

/**
 * When `skill` next pops if it gets `share` every week, after `missedWeeks` of injury.
 * `weeksUntilPop` is `max(0, weeksPerPop − weeksSinceLastPop)` rounded up: 1 is the next training.
 */
export function predictPop({
  skill,
  level,
  age,
  talent,
  share,
  spread,
  openInterval,
  week,
  missedWeeks,
}) {
  const weeksPerPop = roundWeeksPerPop(getFullWeeksPerLevel({ skill, level, age, talent }) / share);
  const observedWeeks = (openInterval.training * getAgeFactor(skill, age)) / share;
  const unknownWeeks = isProgressKnown(openInterval, week)
    ? 0
    : Math.max(0, weeksPerPop - observedWeeks);
  const weeksSinceLastPop = roundToTenth(observedWeeks + unknownWeeks / 2);

  const countWeeks = (remainingWeeks) => {
    const trainingCount = Math.max(0, Math.ceil(remainingWeeks - EPSILON));
    return missedWeeks > 0 ? missedWeeks + Math.max(1, trainingCount) : trainingCount;
  };
  const remainingWeeks = weeksPerPop - weeksSinceLastPop;
  const margin = Math.hypot(weeksPerPop * spread, unknownWeeks * (0.5 - UNKNOWN_PROGRESS_TAIL));
  return {
    weeksPerPop,
    weeksSinceLastPop,
    progress: Math.min(1, weeksSinceLastPop / weeksPerPop),
    weeksUntilPop: countWeeks(remainingWeeks),
    earliestWeeks: countWeeks(Math.min(remainingWeeks, Math.max(1, remainingWeeks - margin))),
    // An overdue pop is still ahead, so its range keeps the full margin.
    latestWeeks: countWeeks(Math.max(0, remainingWeeks) + margin),
  };
}
