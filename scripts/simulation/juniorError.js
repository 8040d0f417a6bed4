// Measures the junior estimate on simulated juniors of known talent: node scripts/simulation/juniorError.js
import clamp from 'lodash/clamp.js';
import meanBy from 'lodash/meanBy.js';
import times from 'lodash/times.js';
import { createRandom } from '../../dev/fakeGameServer/random.js';
import { DEFAULT_TALENT } from '../../functions/domain/forecast/costCurve.js';
import { MAX_LEVEL } from '../../functions/domain/skills.js';
import { fitJuniorLevels, getFittedLevel } from '../../functions/domain/talent/juniorFit.js';
import { estimateJuniorTalent, roundLevel } from '../../functions/domain/talent/juniorTalent.js';
import { printTable } from '../bench/measure.js';

const SEED = 'junior-error';
const JUNIOR_COUNT = 5000;
const OBSERVED_WEEK_COUNTS = [5, 10, 20];
const GRADUATION_WEEK = 28;
const TALENT_RANGE = [3, 9];
const START_LEVEL_RANGE = [2, 7];
const MAX_COACH_ERROR = 2;

function simulateJunior(random, observedWeekCount) {
  const talent = random.getFloat(...TALENT_RANGE);
  const startLevel = random.getFloat(...START_LEVEL_RANGE);
  const getTrueLevel = (week) => startLevel + week / talent;
  // The sum of two uniform values is triangular: small errors are common and large ones rare.
  const getCoachError = () =>
    (random.getFloat(-1, 1) + random.getFloat(-1, 1)) * (MAX_COACH_ERROR / 2);
  const history = times(observedWeekCount, (index) => ({
    week: index + 1,
    level: clamp(Math.floor(getTrueLevel(index + 1) + getCoachError()), 0, MAX_LEVEL),
  }));
  return {
    talent,
    graduationLevel: Math.floor(getTrueLevel(GRADUATION_WEEK)),
    history,
    weeksLeft: GRADUATION_WEEK - observedWeekCount,
  };
}

function measureErrors(observedWeekCount) {
  const random = createRandom(SEED);
  const cases = times(JUNIOR_COUNT, () => simulateJunior(random, observedWeekCount))
    .map((junior) => ({ ...junior, estimate: estimateJuniorTalent(junior) }))
    .filter(({ estimate }) => estimate.status === 'estimated');

  const formatError = (truthKey, predict) =>
    meanBy(cases, (item) => Math.abs(predict(item) - item[truthKey])).toFixed(2);
  const formatShare = (count, total) => `${Math.round((100 * count) / total)}%`;
  const coveredCases = cases.filter(
    ({ talent, estimate }) => talent >= estimate.bestTalent && talent <= estimate.worstTalent,
  );

  return {
    weeks: observedWeekCount,
    estimated: formatShare(cases.length, JUNIOR_COUNT),
    'talent error': formatError('talent', ({ estimate }) => estimate.talent),
    'constant talent': formatError('talent', () => DEFAULT_TALENT),
    'in range': formatShare(coveredCases.length, cases.length),
    'level error': formatError('graduationLevel', ({ estimate }) => estimate.graduation.level),
    'plain line': formatError('graduationLevel', ({ history }) =>
      roundLevel(getFittedLevel(fitJuniorLevels(history), GRADUATION_WEEK)),
    ),
  };
}

printTable(
  `Mean absolute error on ${JUNIOR_COUNT} simulated juniors`,
  OBSERVED_WEEK_COUNTS.map(measureErrors),
);
