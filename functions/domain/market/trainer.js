import mean from 'lodash/mean.js';
import { SKILLS } from '../skills.js';

/** A trainer's highest level, the skills that have it, and his mean skill percentage as a fraction. */
export function summarizeTrainer({ skills, skillPercents }) {
  const bestLevel = Math.max(...Object.values(skills));
  return {
    bestLevel,
    bestSkills: SKILLS.filter((skill) => skills[skill] === bestLevel),
    averageFraction: mean(Object.values(skillPercents)) / 100,
  };
}
