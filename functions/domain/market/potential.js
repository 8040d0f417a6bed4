import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { getSeasonWeek, WEEKS_PER_SEASON } from '../calendar.js';
import {
  AGEING_AGE,
  getAgeFactor,
  getExpectedGain,
  getLevelCost,
  getTrainingShare,
} from '../forecast/index.js';
import { SKILLS } from '../skills.js';
import { CRITERIA_RANGES } from './criteria.js';

// A listed player has no history, so his career is assumed: an academy worth ACADEMY_WEEKS of
// training, then advanced training in one skill every week from his season at START_AGE.
const ACADEMY_WEEKS = 8;
const START_AGE = 16;
const REFERENCE_SKILL = 'passing';
const ASSUMED_ASSIGNMENT = { trainedSkill: REFERENCE_SKILL, trainingKind: 'advanced' };
const TALENT_SKILLS = SKILLS.filter((skill) => skill !== 'stamina');
const WEEKLY_TRAINING = sumBy(TALENT_SKILLS, (skill) =>
  getTrainingShare(skill, ASSUMED_ASSIGNMENT),
);

function getCareerTraining(age, week) {
  const seniorWeeks = sumBy(range(START_AGE, age + 1), (seasonAge) => {
    const weekCount = seasonAge === age ? getSeasonWeek(week) : WEEKS_PER_SEASON;
    return weekCount / getAgeFactor(REFERENCE_SKILL, seasonAge);
  });
  return (ACADEMY_WEEKS + seniorWeeks) * WEEKLY_TRAINING;
}

function getSkillSetCost(skills) {
  return sumBy(TALENT_SKILLS, (skill) =>
    sumBy(range(skills[skill]), (level) => getLevelCost(skill, level)),
  );
}

/**
 * The talent that would produce `skills` by `age` in game week `week`. A player who was trained
 * badly looks less talented than he is. Null from the age at which skills can drop.
 */
export function estimateRoughTalent({ age, skills }, week) {
  if (age >= AGEING_AGE) return null;
  const talent = getCareerTraining(Math.max(age, START_AGE), week) / getSkillSetCost(skills);
  return round(clamp(talent, CRITERIA_RANGES.talent.min, CRITERIA_RANGES.talent.max), 1);
}

/**
 * The level of `skill` at the end of the player's season at `age`, with advanced training in it
 * every week after `week`. A player who is already older keeps his level.
 */
export function projectLevelAtAge({ player, roughTalent }, { skill, age }, week) {
  const level = player.skills[skill];
  const gain = getExpectedGain({
    skill,
    level,
    age: player.age,
    week,
    weekCount: (age - player.age + 1) * WEEKS_PER_SEASON - getSeasonWeek(week),
    share: getTrainingShare(skill, { ...ASSUMED_ASSIGNMENT, trainedSkill: skill }),
    talent: roughTalent,
  });
  return level + Math.floor(gain);
}
