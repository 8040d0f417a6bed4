import { isInjured } from '../injury.js';
import { getSkillCap } from '../skills.js';

const IRRELEVANT_SKILLS = {
  GK: ['defending', 'technique', 'playmaking', 'striker'],
  DEF: ['keeper', 'striker'],
  MID: ['keeper', 'striker'],
  ATT: ['keeper', 'defending'],
};

export function isSkillRelevant(skill, position) {
  return !IRRELEVANT_SKILLS[position]?.includes(skill);
}

/**
 * Why training `skill` achieves nothing, or null when the slot is useful. `level` and `injuryDays`
 * are the values on the day of the training. A lasting reason takes precedence over an injury.
 *
 * @returns {'maximum' | 'irrelevant' | 'injured' | null}
 */
export function getWasteReason({ skill, level, position, injuryDays }) {
  if (level >= getSkillCap(skill)) return 'maximum';
  if (!isSkillRelevant(skill, position)) return 'irrelevant';
  if (isInjured(injuryDays)) return 'injured';
  return null;
}

/** Useful slots divided by all slots. `efficiency` is null when there is no slot. */
export function getEfficiency(slots) {
  const usefulCount = slots.filter(({ reason }) => reason === null).length;
  return {
    usefulCount,
    totalCount: slots.length,
    efficiency: slots.length > 0 ? usefulCount / slots.length : null,
  };
}
