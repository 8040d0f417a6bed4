import {
  createFixture,
  createMatch,
  createResults,
  SEASON,
} from '../../../test/fixtures/matches.js';
import { summarizeSeason } from './seasonSummary.js';

const summarize = (matches, filter) => summarizeSeason({ matches, season: SEASON, filter });

test('W, W, L, W, W, W has a longest win streak of 3', () => {
  const matches = createResults(['1-0', '2-0', '0-1', '3-1', '1-0', '2-1']);
  expect(summarize(matches).longestWinStreak).toBe(3);
});

test('a draw ends a win streak and extends an unbeaten streak', () => {
  expect(summarize(createResults(['1-0', '1-1', '2-0', '0-1', '1-0']))).toMatchObject({
    longestWinStreak: 1,
    longestUnbeatenStreak: 3,
  });
});

test('streaks follow the kick-off order, not the list order', () => {
  const [first, second, third] = createResults(['1-0', '0-1', '1-0']);
  expect(summarize([first, third, second]).longestWinStreak).toBe(1);
});

test('a tie for the biggest win goes to the latest match', () => {
  expect(summarize(createResults(['5-2', '3-0', '1-0'])).biggestWin.id).toBe(2);
});

test('a walkover earns points but is not the biggest win', () => {
  const matches = [
    createMatch({ id: 1, goalsFor: 2 }),
    createMatch({ id: 2, goalsFor: 5, isWalkover: true }),
  ];
  expect(summarize(matches)).toMatchObject({ points: 6, biggestWin: { id: 1 } });
});

test('other seasons and unplayed matches do not count', () => {
  const matches = [
    createMatch({ id: 1, season: SEASON - 1 }),
    createMatch({ id: 2 }),
    createFixture({ id: 3 }),
  ];
  expect(summarize(matches).matches.map(({ id }) => id)).toEqual([2]);
});

describe('with every competition', () => {
  const matches = ['league', 'cup', 'friendly', 'other'].map((competition, index) =>
    createMatch({ id: index + 1, competition }),
  );

  test.each([
    [undefined, [1, 2, 4]],
    ['league', [1]],
    ['cup', [2]],
    ['friendly', [3]],
  ])('filter %s counts matches %j', (filter, expectedIds) => {
    expect(summarize(matches, filter).matches.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('points come from the league only', () => {
    expect(summarize(matches, 'cup').points).toBe(3);
  });
});

test('points accumulate by round as 3, 1 and 0', () => {
  expect(summarize(createResults(['1-0', '1-1', '0-1'])).pointsByRound).toEqual([
    { round: 1, points: 3 },
    { round: 2, points: 4 },
    { round: 3, points: 4 },
  ]);
});

test('a season without matches has zeros and no biggest win', () => {
  expect(summarize([])).toMatchObject({ points: 0, longestWinStreak: 0, biggestWin: null });
});
