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

/** The skills whose growth depends on talent, age and level. */
export const TALENT_SKILLS = SKILLS.filter((skill) => skill !== 'stamina');

export const MAX_LEVEL = 18;
const MAX_STAMINA_LEVEL = 11;

export function getSkillCap(skill) {
  return skill === 'stamina' ? MAX_STAMINA_LEVEL : MAX_LEVEL;
}
