import { createFixture, createMatch, createResults } from '../../../test/fixtures/matches.js';
import { getNextMatch, getRecentMatches, isPossibleWalkover } from './fixtures.js';

const getIds = (matches) => matches.map(({ id }) => id);

test('the next match skips one that has kicked off since the last sync', () => {
  const matches = [createFixture({ id: 3 }), createFixture({ id: 2 }), createFixture({ id: 1 })];
  expect(getNextMatch(matches, matches[2].kickoffAt).id).toBe(2);
});

test('there is no next match once all are played', () => {
  expect(getNextMatch(createResults(['1-0']), 0)).toBeNull();
});

test('recent matches are the last five competitive ones', () => {
  const matches = [
    ...createResults(Array(6).fill('1-0')),
    createMatch({ id: 7, competition: 'friendly' }),
  ];
  expect(getIds(getRecentMatches(matches))).toEqual([2, 3, 4, 5, 6]);
});

test('friendlies are recent matches when there is nothing else', () => {
  expect(getIds(getRecentMatches([createMatch({ competition: 'friendly' })]))).toEqual([1]);
});

test('only a win or a loss to nil can be a walkover', () => {
  const matches = [...createResults(['5-0', '0-5', '0-0', '5-1']), createFixture({ id: 5 })];
  expect(getIds(matches.filter(isPossibleWalkover))).toEqual([1, 2]);
});
