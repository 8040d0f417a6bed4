import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { getSeasonWeek, WEEKS_PER_SEASON, YOUNGEST_AGE } from '../calendar.js';
import {
  AGEING_AGE,
  getAgeFactor,
  getExpectedGain,
  getLevelCost,
  getTrainingShare,
} from '../forecast/index.js';
import { TALENT_SKILLS } from '../skills.js';
import { USUAL_TALENT_RANGE } from '../talent/scale.js';

// A listed player has no history, so his career is assumed: an academy worth ACADEMY_WEEKS of
// training, then advanced training in one skill every week from his season at YOUNGEST_AGE.
const ACADEMY_WEEKS = 8;
const REFERENCE_SKILL = 'passing';
const ASSUMED_ASSIGNMENT = { trainedSkill: REFERENCE_SKILL, trainingKind: 'advanced' };
const WEEKLY_TRAINING = sumBy(TALENT_SKILLS, (skill) =>
  getTrainingShare(skill, ASSUMED_ASSIGNMENT),
);

function getCareerTraining(age, week) {
  const seniorWeeks = sumBy(range(YOUNGEST_AGE, age + 1), (seasonAge) => {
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
  const talent = getCareerTraining(Math.max(age, YOUNGEST_AGE), week) / getSkillSetCost(skills);
  return round(clamp(talent, USUAL_TALENT_RANGE.best, USUAL_TALENT_RANGE.worst), 1);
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
