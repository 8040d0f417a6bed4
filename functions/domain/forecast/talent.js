import sumBy from 'lodash/sumBy.js';
import { SKILLS, getSkillCap } from '../skills.js';
import { AGEING_AGE, DEFAULT_STAMINA_WEEKS, DEFAULT_TALENT, getLevelCost } from './costCurve.js';
import { analyseSkillHistory, fillMissingAges, isIntervalMeasurable } from './skillHistory.js';

export const TALENT_SKILLS = SKILLS.filter((skill) => skill !== 'stamina');

const MINIMUM_TALENT = 1;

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

  const prior = samples[0].skill === 'stamina' ? DEFAULT_STAMINA_WEEKS : DEFAULT_TALENT;
  const talent =
    (sumBy(samples, getIntervalTalent) + PRIOR_INTERVAL_COUNT * prior) /
    (samples.length + PRIOR_INTERVAL_COUNT);
  return { talent: Math.max(MINIMUM_TALENT, talent), sampleSize: samples.length };
}

/** Training that has produced no pop yet shows that the talent is no better than this. */
function getTalentLowerBound(skill, { level, openInterval }) {
  const isInformative = level < getSkillCap(skill) && openInterval.unobservedWeeks === 0;
  return isInformative ? openInterval.training / getLevelCost(skill, level) : 0;
}

/**
 * A senior's talent: normalised weeks per pop over all skills except stamina; lower is better.
 * `talent`, `low` and `high` are null until a skill has popped twice.
 */
export function estimateTalent(history) {
  const rows = fillMissingAges(history);
  const analyses = TALENT_SKILLS.map((skill) => analyseSkillHistory(rows, skill));
  const estimate = poolIntervals(analyses.flatMap((analysis) => analysis.pops));
  const lowerBound = Math.max(
    ...TALENT_SKILLS.map((skill, index) => getTalentLowerBound(skill, analyses[index])),
  );
  const evidence = {
    observedWeeks: rows.length,
    minimumTalent: lowerBound > MINIMUM_TALENT ? lowerBound : null,
  };
  if (!estimate) return { talent: null, low: null, high: null, sampleSize: 0, ...evidence };

  const spread = SINGLE_INTERVAL_SPREAD / Math.sqrt(estimate.sampleSize);
  return {
    ...estimate,
    low: Math.max(MINIMUM_TALENT, estimate.talent * (1 - spread)),
    high: estimate.talent * (1 + spread),
    ...evidence,
  };
}
