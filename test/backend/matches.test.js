import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createLeagueControl } from '../../dev/fakeGameServer/league/controlClient.js';
import { MAX_WALKOVER_CHECK_COUNT } from '../../functions/domain/matches/fixtures.js';
import { assertErrorCode, createTestBackend } from './support/index.js';

const RESULTS = [
  { goalsFor: 3, goalsAgainst: 1 },
  { isWalkover: true },
  { goalsFor: 5, goalsAgainst: 0 },
];
// Mid-season, so that the club has a next match and its opponent has played.
const CLUB_OPTIONS = { historyWeekCount: 1, startDay: { seasonWeek: 5, day: 3 } };

let backend;
before(async () => {
  backend = await createTestBackend();
});
after(() => backend.close());

/** A signed-in manager whose club has played RESULTS. */
async function createManager({ isPremium = false } = {}) {
  const user = await backend.signIn(CLUB_OPTIONS);
  if (isPremium) await backend.setPremium(user);
  const league = createLeagueControl(backend.gameServer.url, user.teamId);
  const { matchIds } = await league.setResults(RESULTS);
  const nextMatch = await league.getNextMatch();
  const call = (name, data) => backend.call(user, name, { gameSession: user.gameSession, ...data });
  const analyzeOpponent = () =>
    call('getOpponentAnalysis', { opponentId: nextMatch.opponentId, season: user.today.season });
  return { user, league, matchIds, nextMatch, call, analyzeOpponent };
}

async function countReportRequests({ user }) {
  const { requestCountsByPath } = await backend.control.getRequestStats(user.teamId);
  return Object.entries(requestCountsByPath)
    .filter(([path]) => path.startsWith('/match/'))
    .reduce((total, [, requestCount]) => total + requestCount, 0);
}

describe('sync', () => {
  test('follows a rescheduled match', async () => {
    const { user, league, nextMatch } = await createManager();
    const { cursor } = await backend.syncFully(user);
    const kickoffAt = nextMatch.kickoffAt + 3_600_000;
    await league.reschedule(nextMatch.matchId, kickoffAt);
    const { club } = await backend.syncFully(user, cursor);
    assert.equal(club.matches.find(({ id }) => id === nextMatch.matchId).kickoffAt, kickoffAt);
  });
});

describe('getMatchReport', () => {
  test('fetches a report from the game once and then serves it from storage', async () => {
    const manager = await createManager();
    const request = { matchId: manager.matchIds[0] };
    const report = await manager.call('getMatchReport', request);
    assert.deepEqual([report.home.goals, report.away.goals], [3, 1]);
    assert.deepEqual(await manager.call('getMatchReport', request), report);
    assert.equal(await countReportRequests(manager), 1);
  });

  test('stores nothing for a match that is not over', async () => {
    const { user, call, nextMatch } = await createManager();
    const request = { matchId: nextMatch.matchId };
    await assertErrorCode(call('getMatchReport', request), 'not_found');
    await backend.control.advanceWeek(user.teamId);
    assert.equal((await call('getMatchReport', request)).id, nextMatch.matchId);
  });

  test('recovers after a truncated response', async () => {
    const { user, call, matchIds } = await createManager();
    await backend.control.injectFailure(user.teamId, {
      kind: 'truncatedJson',
      path: '/match',
      count: 1,
    });
    await assertErrorCode(
      call('getMatchReport', { matchId: matchIds[0] }),
      'game_response_invalid',
    );
    assert.equal((await call('getMatchReport', { matchId: matchIds[0] })).home.goals, 3);
  });
});

describe('premium', () => {
  test("refuses a free user's direct call for a debrief", async () => {
    const { call, matchIds } = await createManager();
    await assertErrorCode(call('getMatchDebrief', { matchId: matchIds[0] }), 'premium_required');
  });

  test("refuses a free user's direct call for an opponent analysis", async () => {
    await assertErrorCode((await createManager()).analyzeOpponent(), 'premium_required');
  });

  test('refuses a debrief once premium has expired', async () => {
    const { user, call, matchIds } = await createManager();
    await backend.setPremium(user, backend.clock.getNow() - 1);
    await assertErrorCode(call('getMatchDebrief', { matchId: matchIds[0] }), 'premium_required');
  });
});

describe('getMatchDebrief', () => {
  test("explains the match from the caller's side", async () => {
    const { call, matchIds } = await createManager({ isPremium: true });
    const { verdict, factors } = await call('getMatchDebrief', { matchId: matchIds[0] });
    assert.equal(verdict.outcome, 'win');
    assert.deepEqual(new Set(factors.map(({ favors }) => favors)), new Set(['us']));
  });

  test('refuses a match of two other clubs', async () => {
    const { call, league, nextMatch } = await createManager({ isPremium: true });
    const { matchIds } = await league.setOpponentResults(nextMatch.opponentId, RESULTS);
    await assertErrorCode(call('getMatchDebrief', { matchId: matchIds[0] }), 'not_found');
  });
});

describe('getOpponentAnalysis', () => {
  test('labels a walkover and leaves it out of the figures', async () => {
    const { league, nextMatch, analyzeOpponent } = await createManager({ isPremium: true });
    await league.setOpponentResults(nextMatch.opponentId, RESULTS.slice(0, 2));
    const { form, matchCount, biggestWin } = await analyzeOpponent();
    assert.deepEqual(
      form.map(({ isWalkover }) => isWalkover),
      [false, true],
    );
    assert.deepEqual([matchCount, biggestWin.goalsFor], [1, 3]);
  });

  test('answers for an opponent with no matches', async () => {
    const { league, nextMatch, analyzeOpponent } = await createManager({ isPremium: true });
    await league.setOpponentResults(nextMatch.opponentId, []);
    assert.deepEqual((await analyzeOpponent()).form, []);
  });

  test('fetches no report twice', async () => {
    const manager = await createManager({ isPremium: true });
    await manager.analyzeOpponent();
    await backend.control.resetRequestStats(manager.user.teamId);
    await manager.analyzeOpponent();
    assert.equal(await countReportRequests(manager), 0);
  });

  test('reports an expired game session', async () => {
    const { user, analyzeOpponent } = await createManager({ isPremium: true });
    await backend.control.expireSession(user.teamId);
    await assertErrorCode(analyzeOpponent(), 'game_session_expired');
  });
});

describe('checkWalkovers', () => {
  test('tells a walkover from a real 5-0', async () => {
    const { call, matchIds } = await createManager();
    const { isWalkoverByMatchId } = await call('checkWalkovers', { matchIds });
    assert.deepEqual(
      matchIds.map((id) => isWalkoverByMatchId[id]),
      [false, true, false],
    );
  });

  test('refuses more ids than the limit', async () => {
    const { call } = await createManager();
    const matchIds = Array(MAX_WALKOVER_CHECK_COUNT + 1).fill(1);
    await assertErrorCode(call('checkWalkovers', { matchIds }), 'invalid_request');
  });
});
