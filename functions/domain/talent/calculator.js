import { getAgeAtWeek, YOUNGEST_AGE } from '../calendar.js';
import { getJuniorMedian, MINIMUM_COMMUNITY_SAMPLES } from '../forecast/index.js';
import { MAX_LEVEL } from '../skills.js';
import { roundLevel } from './juniorTalent.js';
import { getTalentGrade, USUAL_TALENT_RANGE } from './scale.js';

export const CALCULATOR_LIMITS = {
  age: { min: YOUNGEST_AGE, max: 21 },
  level: { min: 0, max: MAX_LEVEL },
  weeksLeft: { min: 0, max: 40 },
};

/**
 * Parses the calculator's texts. `invalidFields` names those that hold anything but a whole number
 * within `CALCULATOR_LIMITS`, and `junior` is null while a field is empty or invalid.
 */
export function parseCalculatorInput(texts) {
  const junior = {};
  const invalidFields = [];
  let isComplete = true;
  for (const [field, { min, max }] of Object.entries(CALCULATOR_LIMITS)) {
    const text = texts[field].trim();
    const value = Number(text);
    if (/^\d+$/.test(text) && value >= min && value <= max) junior[field] = value;
    else if (text === '') isComplete = false;
    else invalidFields.push(field);
  }
  return { junior: isComplete && invalidFields.length === 0 ? junior : null, invalidFields };
}

/**
 * The community's expectation for a junior of whom one observation is known. That contains no
 * slope, so the talent is the community's median, with its 10th and 90th percentile as the range.
 *
 * `status` is 'insufficient' below the minimum sample. Only `maximumLevel`, which assumes the
 * fastest known progress, is given then.
 */
export function calculateJuniorOutlook({ level, weeksLeft }, communityTable) {
  const { weeksPerLevel, low, high, sampleSize } = getJuniorMedian(communityTable);
  const projectLevel = (talent) => roundLevel(level + weeksLeft / talent);
  if (sampleSize < MINIMUM_COMMUNITY_SAMPLES) {
    return {
      status: 'insufficient',
      sampleSize,
      maximumLevel: projectLevel(USUAL_TALENT_RANGE.best),
    };
  }

  return {
    status: 'estimated',
    sampleSize,
    talent: weeksPerLevel,
    bestTalent: low,
    worstTalent: high,
    grade: getTalentGrade(weeksPerLevel),
    graduation: {
      level: projectLevel(weeksPerLevel),
      lowLevel: projectLevel(high),
      highLevel: projectLevel(low),
    },
  };
}

/** The age of a junior after the last of his `weeksLeft` trainings. */
export function getGraduationAge({ age, weeksLeft }, { today, lastTrainingWeek }) {
  const graduationWeek = Math.max(today.week, lastTrainingWeek + weeksLeft);
  return getAgeAtWeek({ age, week: today.week }, graduationWeek);
}
