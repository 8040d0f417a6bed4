const GOOD_EFFICIENCY = 0.8;
const FAIR_EFFICIENCY = 0.5;

/** The colour of an efficiency or a score, given from 0 to 1. */
export function getEfficiencyTone(efficiency) {
  if (efficiency >= GOOD_EFFICIENCY) return 'positive';
  return efficiency >= FAIR_EFFICIENCY ? 'warning' : 'negative';
}
