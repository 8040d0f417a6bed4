import clamp from 'lodash/clamp.js';
import { YOUNGEST_AGE } from '../../../functions/domain/calendar.js';
import { KEY_SKILLS } from '../../../functions/domain/positions.js';
import { MAX_LEVEL, SKILLS } from '../../../functions/domain/skills.js';
import { createRandomIdentity } from '../names.js';

const STARTING_KEY_LEVEL = 5;
const PEAK_KEY_LEVEL = 14;
const KEY_LEVEL_SPREAD = 2;
const STAMINA_PER_YEAR = 1.3;

export const MINUTES = {
  none: { official: 0, friendly: 0, national: 0 },
  substitute: { official: 25, friendly: 0, national: 0 },
  friendly: { official: 0, friendly: 90, national: 0 },
  oneMatch: { official: 90, friendly: 0, national: 0 },
  matchAndFriendly: { official: 90, friendly: 90, national: 0 },
  twoMatches: { official: 180, friendly: 0, national: 0 },
};

/** Whole levels of stamina that a player has gathered by `age`. The display caps them. */
export function getTypicalStamina(age) {
  return 2 + Math.floor((age - YOUNGEST_AGE) * STAMINA_PER_YEAR);
}

function createRandomLevel(random, skill, { age, position, keyLevel }) {
  if (skill === 'stamina') return getTypicalStamina(age) + random.getFloat();
  if (KEY_SKILLS[position].includes(skill)) {
    return clamp(keyLevel + random.getFloat(1 - KEY_LEVEL_SPREAD, KEY_LEVEL_SPREAD), 0, MAX_LEVEL);
  }
  return skill === 'keeper' ? random.getFloat(0, 2) : random.getFloat(2, 3 + keyLevel / 2);
}

/** A player whose key skills lie around `keyLevel`, by default a level that suits his age. */
export function createRandomPlayer(random, { id, age, position, keyLevel }) {
  const typicalKeyLevel = Math.min(PEAK_KEY_LEVEL, STARTING_KEY_LEVEL + age - YOUNGEST_AGE);
  const profile = { age, position, keyLevel: keyLevel ?? typicalKeyLevel };
  return {
    id,
    ...createRandomIdentity(random),
    age,
    position,
    skills: Object.fromEntries(
      SKILLS.map((skill) => [skill, createRandomLevel(random, skill, profile)]),
    ),
    form: random.getInteger(8, 17),
    talent: random.getFloat(3.2, 6),
    isAdvanced: false,
    minutes: MINUTES.oneMatch,
    injuryDays: 0,
    cards: { yellow: 0, red: 0 },
    reports: [],
  };
}
