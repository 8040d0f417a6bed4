import sumBy from 'lodash/sumBy.js';
import { TALENT_SKILLS } from '../skills.js';
import { BEST_TALENT } from '../talent/scale.js';
import { AGEING_AGE, getDefaultTalent, getLevelCost } from './costCurve.js';
import { analyzeSkillHistory, fillMissingAges, isIntervalMeasurable } from './skillHistory.js';

/** The typical player counts as this many intervals, which steadies an estimate from one or two. */
const PRIOR_INTERVAL_COUNT = 2;

/** Relative half-width of the 80% range of a talent measured from one interval. */
const SINGLE_INTERVAL_SPREAD = 0.25;

/** Whether the interval that `pop` ends measures how fast the player learns. */
export function isPopMeasurable(pop) {
  return (
    pop.toLevel - pop.fromLevel === 1 &&
    pop.interval.training > 0 &&
    isIntervalMeasurable(pop.interval, pop.week)
  );
}

/** The interval that `pop` ends, normalised by training, age and level. */
export function getIntervalTalent(pop) {
  return pop.interval.training / getLevelCost(pop.skill, pop.fromLevel);
}

/** Pools the measurable intervals among `pops` into `{talent, sampleSize}`, or null without one. */
export function poolIntervals(pops) {
  const measurablePops = pops.filter(isPopMeasurable);
  if (measurablePops.length === 0) return null;
  const youngPops = measurablePops.filter((pop) => pop.age < AGEING_AGE);
  const samples = youngPops.length > 0 ? youngPops : measurablePops;

  const prior = getDefaultTalent(samples[0].skill);
  const talent =
    (sumBy(samples, getIntervalTalent) + PRIOR_INTERVAL_COUNT * prior) /
    (samples.length + PRIOR_INTERVAL_COUNT);
  return { talent: Math.max(BEST_TALENT, talent), sampleSize: samples.length };
}

/**
 * A senior's talent: normalised weeks per pop over all skills except stamina; lower is better.
 * `talent`, `low` and `high` are null until a skill has popped twice.
 */
export function estimateTalent(history) {
  const rows = fillMissingAges(history);
  const estimate = poolIntervals(
    TALENT_SKILLS.flatMap((skill) => analyzeSkillHistory(rows, skill).pops),
  );
  if (!estimate) return { talent: null, low: null, high: null, sampleSize: 0 };

  const spread = SINGLE_INTERVAL_SPREAD / Math.sqrt(estimate.sampleSize);
  return {
    ...estimate,
    low: Math.max(BEST_TALENT, estimate.talent * (1 - spread)),
    high: estimate.talent * (1 + spread),
  };
}
