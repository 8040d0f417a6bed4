import { estimateTalent } from '../forecast/index.js';
import { getTalentGrade, MIN_OBSERVED_WEEKS } from './scale.js';

/**
 * A senior's talent as the forecast measures it, in the shape of `estimateJuniorTalent`.
 *
 * `status` is 'insufficient' below three observed weeks, 'noInterval' until a skill has popped
 * twice, else 'estimated'. `intervalCount` is the number of intervals between pops behind it.
 */
export function estimateSeniorTalent(history) {
  const observedWeekCount = history.length;
  if (observedWeekCount < MIN_OBSERVED_WEEKS) return { status: 'insufficient', observedWeekCount };

  const { talent, low, high, sampleSize } = estimateTalent(history);
  if (talent === null) return { status: 'noInterval', observedWeekCount };

  return {
    status: 'estimated',
    observedWeekCount,
    talent,
    bestTalent: low,
    worstTalent: high,
    grade: getTalentGrade(talent),
    intervalCount: sampleSize,
  };
}
