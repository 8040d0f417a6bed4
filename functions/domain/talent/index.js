export {
  CALCULATOR_LIMITS,
  calculateJuniorOutlook,
  getGraduationAge,
  parseCalculatorInput,
} from './calculator.js';
export { getFittedLevel } from './juniorFit.js';
export { estimateJuniorTalent } from './juniorTalent.js';
export { getTalentGrade, MIN_OBSERVED_WEEKS, TALENT_GRADES, USUAL_TALENT_RANGE } from './scale.js';
export { estimateSeniorTalent } from './seniorTalent.js';
