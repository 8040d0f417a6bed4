import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import { WEEKS_PER_SEASON } from '../../../functions/domain/calendar.js';
import { MAX_LEVEL } from '../../../functions/domain/skills.js';
import { createRandomIdentity } from '../names.js';

/** The youth coach's estimate is off by up to this many levels before rounding. */
const ESTIMATE_ERROR = 0.9;

function estimateLevel(random, trueLevel) {
  return clamp(
    Math.round(trueLevel + random.getFloat(-ESTIMATE_ERROR, ESTIMATE_ERROR)),
    0,
    MAX_LEVEL,
  );
}

/** A junior with `observedWeekCount` estimates, the last in `lastWeek`. */
export function createJunior(random, { lastWeek, observedWeekCount, ...fields }) {
  const junior = {
    ...createRandomIdentity(random),
    age: random.getInteger(16, 17) + Math.floor(observedWeekCount / WEEKS_PER_SEASON),
    weeksLeft: Math.max(2, random.getInteger(27, 32) - observedWeekCount),
    weeksPerLevel: random.getFloat(3.2, 8),
    ...fields,
  };
  const trueLevel = random.getFloat(2, 6) + observedWeekCount / junior.weeksPerLevel;
  const history = range(observedWeekCount - 1, -1, -1).map((weeksAgo) => ({
    week: lastWeek - weeksAgo,
    level: estimateLevel(random, trueLevel - weeksAgo / junior.weeksPerLevel),
  }));
  return { ...junior, trueLevel, history };
}

export function trainJunior(random, junior, week) {
  junior.trueLevel += 1 / junior.weeksPerLevel;
  junior.weeksLeft -= 1;
  junior.history.push({ week, level: estimateLevel(random, junior.trueLevel) });
}
