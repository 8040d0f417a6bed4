import { createPassingHistory, simulateHistory } from '../../test/fixtures/forecast.js';
import { findMissedLimits } from './limits.js';
import { METHODS } from './methods.js';
import { listOrigins } from './origins.js';
import { scoreMethod } from './score.js';

test('a prediction does not change with the later weeks of any player', () => {
  const createPlayers = (weekCount) =>
    Array.from({ length: 12 }, (_, playerId) => ({
      playerId,
      weeks: simulateHistory({ weekCount, talent: 3 }),
    }));
  const [origin] = listOrigins(createPlayers(1));
  const predictPassing = (players) => METHODS.shipped(players)(origin)('passing').projectedLevels;
  expect(predictPassing(createPlayers(40))).toEqual(predictPassing(createPlayers(1)));
});

test('the next-pop error is the mean over the origins with an observed pop', () => {
  const players = [{ playerId: 1, weeks: createPassingHistory([8, 8, 9, 9]) }];
  // The constant method predicts 4 weeks; the pop came after 2 and after 1.
  expect(scoreMethod(METHODS.constant(), listOrigins(players)).nextPop).toEqual({
    value: 2.5,
    count: 2,
  });
});

test('a range that holds too many pops misses its limit', () => {
  expect(findMissedLimits({ rangeCoverage: { value: 0.95 } }).map(({ name }) => name)).toContain(
    'rangeCoverage',
  );
});

test('a measure within its limit is not reported', () => {
  expect(
    findMissedLimits({ rangeCoverage: { value: 0.85 } }).map(({ name }) => name),
  ).not.toContain('rangeCoverage');
});
