import fc from 'fast-check';
import { createReport } from '../../../test/fixtures/matches.js';
import { buildDebrief } from './debrief.js';

const debriefHome = (report) => buildDebrief(createReport(report), 'home');
const findFactor = (debrief, type) => debrief.factors.find((factor) => factor.type === type);

describe('verdict', () => {
  test.each([
    ['a deserved win', { goals: 2, shots: 15 }, { shots: 5 }, 'win', 'dominant'],
    ['an undeserved win', { goals: 1, shots: 4 }, { shots: 16 }, 'win', 'outplayed'],
    ['an even draw', { goals: 1 }, { goals: 1 }, 'draw', 'even'],
    ['an undeserved loss', { shots: 16 }, { goals: 1, shots: 4 }, 'loss', 'dominant'],
    ['a 0-0', {}, {}, 'goalless', 'even'],
  ])('reads %s', (_, home, away, outcome, balance) => {
    expect(debriefHome({ home, away }).verdict).toMatchObject({ outcome, balance });
  });

  test('a walkover has none', () => {
    expect(debriefHome({ home: { goals: 5 }, away: { players: [] } })).toEqual({
      verdict: null,
      factors: [],
    });
  });
});

describe('factors', () => {
  test('nothing stands out in an even draw', () => {
    expect(debriefHome({ home: { goals: 1 }, away: { goals: 1 } }).factors).toEqual([]);
  });

  test('finishing cites the goals and shots of both sides', () => {
    const debrief = debriefHome({ home: { goals: 3, shots: 9 }, away: { goals: 1, shots: 12 } });
    expect(debrief.factors).toMatchObject([
      {
        type: 'finishing',
        favors: 'us',
        figures: { goals: 3, shots: 9, rivalGoals: 1, rivalShots: 12 },
      },
    ]);
  });

  test('a win at equal conversion rates is explained by chances, not finishing', () => {
    const debrief = debriefHome({ home: { goals: 4, shots: 16 }, away: { goals: 1, shots: 4 } });
    expect(debrief.factors.map(({ type }) => type)).toEqual(['chances']);
  });

  test('a one-sided 0-0 is explained by missed chances', () => {
    expect(debriefHome({ home: { shots: 17 }, away: { shots: 3 } }).factors).toMatchObject([
      { type: 'missedChances', favors: 'them', figures: { shots: 3, rivalShots: 17 } },
    ]);
  });

  test('a loss is not explained by what the loser did well', () => {
    const debrief = debriefHome({
      home: { possession: 65, ratings: { MID: 80 } },
      away: { goals: 1 },
    });
    expect(debrief.factors.map(({ favors }) => favors)).toEqual(['them']);
  });

  test('midfield control cites possession and both ratings', () => {
    const debrief = debriefHome({ home: { goals: 1, possession: 61, ratings: { MID: 72 } } });
    expect(findFactor(debrief, 'midfield').figures).toEqual({
      possession: 61,
      rating: 72,
      rivalRating: 60,
    });
  });

  test.each([
    ['attack', { ATT: 75 }],
    ['defence', { DEF: 75 }],
  ])('%s is compared with the line that it plays against', (type, ratings) => {
    const debrief = debriefHome({ home: { goals: 1, ratings } });
    expect(findFactor(debrief, type).figures).toEqual({ rating: 75, rivalRating: 60 });
  });

  test('a defence that conceded three is not praised', () => {
    const debrief = debriefHome({ home: { goals: 4, ratings: { DEF: 90 } }, away: { goals: 3 } });
    expect(findFactor(debrief, 'defence')).toBeUndefined();
  });

  test('a red card cites the score at the time and the goals after it', () => {
    const debrief = debriefHome({
      home: { goals: 2 },
      away: { goals: 1 },
      events: [
        { minute: 10, type: 'goal', side: 'away', score: { home: 0, away: 1 } },
        { minute: 61, type: 'redCard', side: 'away' },
        { minute: 70, type: 'goal', side: 'home', score: { home: 1, away: 1 } },
        { minute: 80, type: 'goal', side: 'home', score: { home: 2, away: 1 } },
      ],
    });
    expect(findFactor(debrief, 'redCard').figures).toEqual({
      minute: 61,
      homeGoals: 0,
      awayGoals: 1,
      goals: 2,
      rivalGoals: 0,
    });
  });

  test.each([
    [15, { minute: 15, player: 'Player109' }],
    [85, undefined],
  ])('a severe injury in minute %i gives %j', (minute, expectedFigures) => {
    const events = [{ minute, type: 'severeInjury', side: 'home', playerId: 109 }];
    expect(findFactor(debriefHome({ away: { goals: 1 }, events }), 'injury')?.figures).toEqual(
      expectedFigures,
    );
  });

  test.each([
    ['penaltyGoal', 'home'],
    ['penaltyMiss', 'away'],
    ['woodwork', 'away'],
  ])('one %s decides a one-goal win but not a rout', (type, side) => {
    const events = [{ minute: 50, type, side }];
    expect(findFactor(debriefHome({ home: { goals: 1 }, events }), type).figures).toEqual({
      count: 1,
    });
    expect(findFactor(debriefHome({ home: { goals: 4 }, events }), type)).toBeUndefined();
  });

  test('any match has at most three finite factors, largest first', () => {
    const ratingArbitrary = fc.integer({ min: 1, max: 99 });
    const sideArbitrary = fc.record({
      goals: fc.nat(8),
      shots: fc.nat(30),
      possession: fc.nat(100),
      ratings: fc.record({ DEF: ratingArbitrary, MID: ratingArbitrary, ATT: ratingArbitrary }),
    });
    fc.assert(
      fc.property(sideArbitrary, sideArbitrary, (home, away) => {
        const sizes = debriefHome({ home, away }).factors.map(({ size }) => size);
        expect(sizes).toEqual(
          sizes
            .filter(Number.isFinite)
            .sort((a, b) => b - a)
            .slice(0, 3),
        );
      }),
      { seed: 1 },
    );
  });
});
