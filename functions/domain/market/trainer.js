import maxBy from 'lodash/maxBy.js';
import mean from 'lodash/mean.js';
import { SKILLS } from '../skills.js';

/** A trainer's strongest skill, and the mean of his skill percentages as a fraction. */
export function summarizeTrainer({ skillPercents }) {
  return {
    bestSkill: maxBy(SKILLS, (skill) => skillPercents[skill]),
    averageFraction: mean(Object.values(skillPercents)) / 100,
  };
}
