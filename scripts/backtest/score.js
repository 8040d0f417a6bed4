import clamp from 'lodash/clamp.js';
import mapValues from 'lodash/mapValues.js';
import mean from 'lodash/mean.js';
import { PROJECTION_WEEKS } from '../../functions/domain/forecast/index.js';
import { HORIZONS } from './origins.js';

/** "Due now" predicts the next training, and no expected pop predicts the cap. */
function clampWeeks(weeks) {
  return clamp(weeks ?? PROJECTION_WEEKS, 1, PROJECTION_WEEKS);
}

function measurePop(prediction, pop) {
  const error = Math.abs(clampWeeks(prediction.weeksUntilPop) - pop.weeks);
  if (!pop.isAssignmentUnchanged) return { nextPop: error };
  if (prediction.earliestWeeks === undefined) return { nextPop: error, nextPopUnchanged: error };
  const earliest = clampWeeks(prediction.earliestWeeks);
  const latest = clampWeeks(prediction.latestWeeks);
  return {
    nextPop: error,
    nextPopUnchanged: error,
    rangeCoverage: Number(earliest <= pop.weeks && pop.weeks <= latest),
    rangeWidth: latest - earliest,
  };
}

function measureOutcome(prediction, { pop, levels, isSelected, keptAssignments }) {
  const measures = pop ? measurePop(prediction, pop) : {};
  HORIZONS.forEach((weeks, index) => {
    if (levels[index] === null) return;
    const error = Math.abs(prediction.getLevel(weeks) - levels[index]);
    measures[`allSkills${weeks}`] = error;
    if (isSelected) measures[`selectedSkill${weeks}`] = error;
    if (isSelected && keptAssignments[index]) measures[`unchangedSkill${weeks}`] = error;
  });
  return measures;
}

/** Runs `predict` at every origin and returns `{[measure]: {value, count}}`, where value is the mean. */
export function scoreMethod(predict, origins) {
  const samples = {};
  for (const { outcomes, ...knownData } of origins) {
    const predictSkill = predict(knownData);
    for (const outcome of outcomes) {
      const measures = measureOutcome(predictSkill(outcome.skill), outcome);
      for (const [name, value] of Object.entries(measures)) (samples[name] ??= []).push(value);
    }
  }
  return mapValues(samples, (values) => ({ value: mean(values), count: values.length }));
}
