import { LIMITS } from '../limits.js';
import { getRequiredTextError } from '../text.js';

export function getFormationNameError(name) {
  return getRequiredTextError(name, LIMITS.formationNameLength);
}
