import clamp from 'lodash/clamp.js';
import mapValues from 'lodash/mapValues.js';
import sum from 'lodash/sum.js';
import { SKILLS } from '../../../functions/domain/skills.js';
import { createRandomIdentity } from '../names.js';

const MAX_TRAINER_LEVEL = 16;
const LEVEL_SPREAD = 3;
const PERCENT_PER_LEVEL = 6;
const SALARY_PER_SQUARED_LEVEL = 400;

/** A trainer whose skills lie around `level`. `assignment` is 'head', 'assistant', 'junior' or null. */
export function createRandomTrainer(
  random,
  { id, assignment = null, level = random.getInteger(6, 15) },
) {
  const createLevel = () =>
    clamp(level + random.getInteger(-LEVEL_SPREAD, LEVEL_SPREAD), 0, MAX_TRAINER_LEVEL);
  const skills = Object.fromEntries(SKILLS.map((skill) => [skill, createLevel()]));
  const meanLevel = sum(Object.values(skills)) / SKILLS.length;
  return {
    id,
    ...createRandomIdentity(random),
    age: random.getInteger(36, 64),
    assignment,
    skills,
    skillPercents: mapValues(
      skills,
      (value) => value * PERCENT_PER_LEVEL + random.getInteger(0, 4),
    ),
    salary: SALARY_PER_SQUARED_LEVEL * Math.round(meanLevel ** 2),
  };
}
