export { getAbsenceReason, isShortOfMinutes } from './availability.js';
export {
  assignPlayerToSlot,
  createLineUp,
  describeLineUp,
  LINE_UP_MODES,
  rankCandidates,
} from './lineUp.js';
export { SHAPES } from './shapes.js';
export { getFormationNameError } from './name.js';
