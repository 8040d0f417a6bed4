import sumBy from 'lodash/sumBy.js';
import { MAX_LEVEL, SKILLS } from '../../../functions/domain/skills.js';
import { getVisibleSkills } from './growth.js';

const VALUE_PER_SKILL = 16_000;
const VALUE_GROWTH_PER_LEVEL = 1.35;
const SKILL_WEIGHTS = { keeper: 4, stamina: 0.2 };
const VALUE_LOSS_PER_FORM_LEVEL = 0.026;
const VALUE_STEP = 1000;
const WAGE_SHARE = 0.008;
const WAGE_STEP = 100;

function getSkillValue(skills) {
  const levels = getVisibleSkills(skills);
  return sumBy(SKILLS, (skill) => {
    const growth = VALUE_GROWTH_PER_LEVEL ** levels[skill] - 1;
    return (SKILL_WEIGHTS[skill] ?? 1) * VALUE_PER_SKILL * growth;
  });
}

/** The game's value figure in the base currency: exponential in each skill, lower in poor form. */
export function getPlayerValue({ skills, form }) {
  const formFactor = (1 - VALUE_LOSS_PER_FORM_LEVEL) ** (MAX_LEVEL - form);
  return Math.round((getSkillValue(skills) * formFactor) / VALUE_STEP) * VALUE_STEP;
}

export function getPlayerWage({ skills }) {
  return Math.ceil((getSkillValue(skills) * WAGE_SHARE) / WAGE_STEP) * WAGE_STEP;
}
