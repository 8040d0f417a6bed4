import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { getSkillCap, MAX_LEVEL } from './skills.js';

export const POSITIONS = ['GK', 'DEF', 'MID', 'ATT'];

/** The skills that decide a player's worth in each position. */
export const KEY_SKILLS = {
  GK: ['keeper', 'pace', 'passing'],
  DEF: ['defending', 'pace'],
  MID: ['pace', 'defending', 'technique', 'playmaking', 'passing'],
  ATT: ['striker', 'pace', 'technique'],
};

// Weights in percent, as estimated by GunarsK/SokkerViewer. With form, each position adds up to 100.
const FORM_WEIGHT = 10;
const SKILL_WEIGHTS = {
  GK: { stamina: 10, keeper: 53, pace: 18, passing: 9 },
  DEF: { stamina: 10, pace: 25, defending: 30, technique: 8, playmaking: 9, passing: 8 },
  MID: { stamina: 10, pace: 17, defending: 12, technique: 17, playmaking: 17, passing: 17 },
  ATT: { stamina: 10, pace: 27, technique: 27, striker: 26 },
};

/** How well a player fits `position`, from 0 to 100. */
export function getPositionRating({ skills, form }, position) {
  const skillRating = sumBy(
    Object.entries(SKILL_WEIGHTS[position]),
    ([skill, weight]) => (weight * skills[skill]) / getSkillCap(skill),
  );
  return skillRating + (FORM_WEIGHT * form) / MAX_LEVEL;
}

/** The user's choice, else the role assigned in the game, else the position with the best rating. */
export function getPlayerPosition(player, chosenPosition = null) {
  return (
    chosenPosition ??
    player.assignment?.position ??
    maxBy(POSITIONS, (position) => getPositionRating(player, position))
  );
}
