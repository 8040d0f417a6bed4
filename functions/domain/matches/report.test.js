import { createLineup, createReport } from '../../../test/fixtures/matches.js';
import { getPitchCoordinates } from './pitchLayout.js';
import { getLineRatings, getShape, isWalkover } from './report.js';
import { buildTimeline } from './timeline.js';

const [keeper, defender] = createLineup(1);

test('a line rating weights players by minutes and ignores unused substitutes', () => {
  const players = [
    { ...defender, rating: 80, minuteOut: 60 },
    { ...defender, rating: 50, minuteIn: 60 },
    { ...defender, rating: 0, minuteOut: 0 },
  ];
  expect(getLineRatings({ players })).toEqual({ GK: null, DEF: 70, MID: null, ATT: null });
});

test('the shape counts starters only', () => {
  const bench = [
    { ...defender, minuteIn: 70 },
    { ...defender, rating: 0, minuteOut: 0 },
  ];
  expect(getShape({ players: [...createLineup(1), ...bench] })).toBe('4-4-2');
});

test.each([
  ['no players', [], true],
  ['only unrated players', [{ ...keeper, rating: 0 }], true],
  ['a rated player', [keeper], false],
])('detects a walkover for a side with %s', (_, players, expected) => {
  expect(isWalkover(createReport({ away: { players } }))).toBe(expected);
});

test('the timeline pairs two substitutions of one minute in order', () => {
  const events = [
    ['subOut', 101],
    ['subOut', 102],
    ['subIn', 103],
    ['subIn', 104],
  ].map(([type, playerId]) => ({ minute: 60, side: 'home', type, playerId }));
  expect(buildTimeline(createReport({ events }))).toMatchObject([
    { type: 'substitution', player: { id: 103 }, replacedPlayer: { id: 101 } },
    { type: 'substitution', player: { id: 104 }, replacedPlayer: { id: 102 } },
  ]);
});

test('a line stands from left to right around the centre of the pitch', () => {
  const [left, , center, right] = getPitchCoordinates(['MID', 'GK', 'MID', 'MID']);
  expect(center.x).toBe(0.5);
  expect(left.x).toBeLessThan(0.5);
  expect(left.x + right.x).toBeCloseTo(1);
});

test('a line of ten stays on the pitch', () => {
  const coordinates = getPitchCoordinates(Array(10).fill('DEF'));
  expect(coordinates.filter(({ x }) => x <= 0 || x >= 1)).toEqual([]);
});
