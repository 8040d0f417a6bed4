/** The trainable skills, in the game's display order. */
export const SKILLS = [
  'stamina',
  'keeper',
  'pace',
  'defending',
  'technique',
  'playmaking',
  'passing',
  'striker',
];

export const MAX_LEVEL = 18;
const MAX_STAMINA_LEVEL = 11;

export function getSkillCap(skill) {
  return skill === 'stamina' ? MAX_STAMINA_LEVEL : MAX_LEVEL;
}
