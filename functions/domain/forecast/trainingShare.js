export const FULL_INTENSITY = 100;

/** Intensity when none is recorded: 90 official minutes (advanced), 90 friendly minutes (formation). */
export const DEFAULT_INTENSITIES = { advanced: 96, formation: 70, none: 0 };

const SELECTED_SHARES = { advanced: 1, formation: 0.27 };
const GENERAL_SHARE = 0.15;

/** These skills get the selected share in one training position only. */
export const REQUIRED_POSITIONS = {
  keeper: 'GK',
  defending: 'DEF',
  playmaking: 'MID',
  striker: 'ATT',
};

/** Whether `assignment` gives `skill` more than general training. An unknown position allows it. */
export function isSelectedSkill(skill, { trainedSkill, position }) {
  return (
    skill === trainedSkill && (!position || (REQUIRED_POSITIONS[skill] ?? position) === position)
  );
}

/**
 * The fraction of a full advanced week that `skill` receives under
 * `assignment` = `{trainedSkill, trainingKind, position?, intensity?}`.
 */
export function getTrainingShare(skill, assignment) {
  const trainingKind = assignment.trainingKind ?? 'formation';
  const intensity = assignment.intensity ?? DEFAULT_INTENSITIES[trainingKind];
  if (trainingKind === 'none' || intensity <= 0) return 0;
  if (skill === 'stamina') return 1;
  if (isSelectedSkill(skill, assignment)) {
    return (SELECTED_SHARES[trainingKind] * intensity) / FULL_INTENSITY;
  }
  if (skill === 'keeper' && assignment.position !== 'GK') return 0;
  return (GENERAL_SHARE * intensity) / FULL_INTENSITY;
}
