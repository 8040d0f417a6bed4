import { isInjured } from '../injury.js';

const SUSPENSION_YELLOW_CARD_COUNT = 3;

/** The intensity of formation training after one full competitive match. */
const FULL_MATCH_INTENSITY = 93;

/** The game reports cards, not suspensions. */
function isProbablySuspended({ cards }) {
  return cards.red > 0 || cards.yellow >= SUSPENSION_YELLOW_CARD_COUNT;
}

/** Why the automatic line-up leaves `player` out: 'injured', 'suspended' or null. */
export function getAbsenceReason(player) {
  if (isInjured(player.injuryDays)) return 'injured';
  return isProbablySuspended(player) ? 'suspended' : null;
}

/** Whether `player` has a training role and has not yet earned the intensity of a full match. */
export function isShortOfMinutes({ assignment }) {
  return Boolean(assignment?.position) && assignment.intensity < FULL_MATCH_INTENSITY;
}
