import findLast from 'lodash/findLast.js';
import { getAgeAtWeek } from '../calendar.js';
import { isInjured } from '../injury.js';
import { getAgeFactor } from './costCurve.js';
import { getTrainingShare } from './trainingShare.js';

/** Assumed only when no row of a history has an age. */
const FALLBACK_AGE = 21;

/** `history` with every missing age derived from the latest known one. */
export function fillMissingAges(history) {
  if (history.every((row) => row.age != null)) return history;
  const reference = findLast(history, (row) => row.age != null) ?? {
    age: FALLBACK_AGE,
    week: history[history.length - 1].week,
  };
  return history.map((row) => ({ ...row, age: row.age ?? getAgeAtWeek(reference, row.week) }));
}

function createInterval(startWeek, startsAtPop, training) {
  return { startWeek, startsAtPop, training, unobservedWeeks: 0, selectedWeeks: 0 };
}

/**
 * Splits the history of one skill into intervals between level changes. `training` is in full weeks
 * of a 16-year-old. A missing week is assumed to equal the next recorded one and counts as unobserved.
 *
 * @returns {{level, pops, drops, openInterval}} A pop or drop is `{skill, week, age, fromLevel,
 *   toLevel}`. A pop also has `trainingKind` and the `interval` that it ends.
 */
export function analyzeSkillHistory(history, skill) {
  const pops = [];
  const drops = [];
  let interval = null;
  let level = 0;
  let previousWeek = 0;
  let age = null;
  let ageFactor = 1;

  for (let index = 0; index < history.length; index += 1) {
    const row = history[index];
    const rowLevel = row.skills?.[skill];
    if (rowLevel == null) continue;

    if (interval === null || row.isBaseline) {
      interval = createInterval(row.week, false, 0);
    } else {
      if (row.age !== age) {
        age = row.age;
        ageFactor = getAgeFactor(skill, age);
      }
      const weekCount = row.week - previousWeek;
      const share = isInjured(row.injuryDays) ? 0 : getTrainingShare(skill, row);
      const training = (weekCount * share) / ageFactor;
      interval.unobservedWeeks += row.trainingKind == null ? weekCount : weekCount - 1;
      if (row.trainedSkill === skill && share > 0) interval.selectedWeeks += weekCount;
      interval.training += training;

      if (rowLevel !== level) {
        const change = { skill, week: row.week, age, fromLevel: level, toLevel: rowLevel };
        if (rowLevel > level) {
          // The hidden level crossed the threshold at an unknown moment of this step: on average halfway.
          const surplus = training / (2 * (rowLevel - level));
          interval.training -= surplus;
          pops.push({ ...change, trainingKind: row.trainingKind, interval });
          interval = createInterval(row.week, true, surplus);
          interval.unobservedWeeks = (weekCount - 1) / 2;
        } else {
          drops.push(change);
          interval = createInterval(row.week, false, 0);
        }
      }
    }
    level = rowLevel;
    previousWeek = row.week;
  }
  return { level, pops, drops, openInterval: interval ?? createInterval(0, false, 0) };
}

/** Whether `interval` starts at a pop and at least half of its weeks up to `endWeek` are recorded. */
export function isIntervalMeasurable(interval, endWeek) {
  return (
    interval.startsAtPop &&
    2 * interval.unobservedWeeks <= Math.max(1, endWeek - interval.startWeek)
  );
}
