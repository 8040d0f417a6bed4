import keyBy from 'lodash/keyBy.js';
import {
  createLineup,
  createMatch,
  createReport,
  createResults,
  OPPONENT_ID,
  TEAM_ID,
} from '../../../test/fixtures/matches.js';
import { analyzeOpponent } from './opponentAnalysis.js';

const OUR_MATCH_ID = 50;
const THIRD_TEAM_ID = 3;

function createTheirReport(id, side, rivalSide) {
  return createReport({
    id,
    home: { teamId: OPPONENT_ID, ...side },
    away: { teamId: THIRD_TEAM_ID, ...rivalSide },
  });
}

function analyze({ scores = ['1-0'], reports, ourRatings, ourMatches }) {
  const ourReport = createReport({ id: OUR_MATCH_ID, home: { ratings: ourRatings } });
  return analyzeOpponent({
    team: { teamId: TEAM_ID, matches: ourMatches ?? [createMatch({ id: OUR_MATCH_ID })] },
    opponent: { teamId: OPPONENT_ID, matches: createResults(scores) },
    reportsById: keyBy([ourReport, ...reports], 'id'),
  });
}

function changePlayers(changesByIndex) {
  return createLineup(OPPONENT_ID).map((player, index) => ({
    ...player,
    ...changesByIndex[index],
  }));
}

describe("a walkover in the opponent's results", () => {
  const analysis = analyze({
    scores: ['2-1', '5-0'],
    reports: [
      createTheirReport(1, { ratings: { DEF: 50 } }),
      createTheirReport(2, { ratings: { DEF: 90 } }, { players: [] }),
    ],
  });

  test('is labelled', () => {
    expect(analysis.form.map(({ isWalkover }) => isWalkover)).toEqual([false, true]);
  });

  test('is excluded from the averages', () => {
    expect(analysis).toMatchObject({
      matchCount: 1,
      theirLines: { DEF: 50 },
      goalsPerMatch: { scored: 2, conceded: 1 },
    });
  });

  test('is not the biggest win', () => {
    expect(analysis.biggestWin.id).toBe(1);
  });
});

test('an opponent with no matches has no figures', () => {
  expect(analyze({ scores: [], reports: [] })).toMatchObject({
    matchCount: 0,
    form: [],
    goalsPerMatch: null,
    usualShape: null,
    bestDuel: null,
    weakZone: null,
    keyPlayers: [],
  });
});

test('a match without a report counts in the form but not in the ratings', () => {
  const analysis = analyze({ scores: ['1-0', '0-1'], reports: [createTheirReport(1)] });
  expect([analysis.form.length, analysis.matchCount]).toEqual([2, 1]);
});

test('the usual shape is the most frequent one', () => {
  const reports = [
    createTheirReport(1),
    createTheirReport(2),
    createTheirReport(3, { players: changePlayers({ 5: { position: 'DEF' } }) }),
  ];
  expect(analyze({ scores: ['1-0', '1-0', '1-0'], reports }).usualShape).toEqual({
    shape: '4-4-2',
    matchCount: 2,
  });
});

test('the best duel sets our attack against their defence', () => {
  const analysis = analyze({
    ourRatings: { ATT: 70 },
    reports: [createTheirReport(1, { ratings: { DEF: 55, ATT: 80 } })],
  });
  expect(analysis.bestDuel).toEqual({
    line: 'ATT',
    rating: 70,
    rivalRating: 55,
    hasAdvantage: true,
  });
});

test('a stronger opponent leaves no advantage', () => {
  const reports = [createTheirReport(1, { ratings: { DEF: 80, MID: 65, ATT: 80 } })];
  expect(analyze({ reports }).bestDuel).toMatchObject({ line: 'MID', hasAdvantage: false });
});

test('a club with no matches of its own gets no duel', () => {
  expect(analyze({ ourMatches: [], reports: [createTheirReport(1)] })).toMatchObject({
    ourMatchCount: 0,
    bestDuel: null,
  });
});

test('a weak wide defender makes the flanks the weak zone', () => {
  const analysis = analyze({
    reports: [createTheirReport(1, { players: changePlayers({ 1: { rating: 40 } }) })],
  });
  expect(analysis).toMatchObject({
    weakZone: { zone: 'flanks', flankRating: 50, centerRating: 60 },
    weakestDefender: { id: 201 },
  });
});

test('goals lift a key player above a slightly better rated one', () => {
  const players = changePlayers({ 0: { rating: 65 }, 9: { goals: 2 } });
  const { keyPlayers } = analyze({ reports: [createTheirReport(1, { players })] });
  expect(keyPlayers.slice(0, 2).map(({ id }) => id)).toEqual([209, 200]);
});

test('head-to-head counts only matches against this opponent', () => {
  const ourMatches = [
    ...createResults(['2-0', '1-1'], 10),
    createMatch({ id: 12, opponentId: THIRD_TEAM_ID }),
  ];
  expect(analyze({ ourMatches, reports: [] }).headToHead).toMatchObject({
    winCount: 1,
    drawCount: 1,
    lossCount: 0,
  });
});

test('head-to-head labels a walkover', () => {
  const reports = [createReport({ id: 10, away: { players: [] } })];
  const { headToHead } = analyze({ ourMatches: createResults(['5-0'], 10), reports });
  expect(headToHead.matches[0].isWalkover).toBe(true);
});
