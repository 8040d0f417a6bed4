import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import range from 'lodash/range.js';
import { MINUTE_MS } from '../../functions/domain/calendar.js';
import {
  defineCallable,
  GAME_CALLS_PER_MINUTE,
  MAX_REQUEST_BYTES,
} from '../../functions/src/platform/defineCallable.js';
import { z } from 'zod';
import { gameSessionSchema } from '../../functions/src/game/index.js';
import { MAX_CONCURRENT_REQUESTS } from '../../functions/src/game/client.js';
import { assertErrorCode, createTestBackend } from './support/index.js';
import { SMALL_CLUB, syncOnce } from './support/syncedClub.js';

const PUBLIC_FUNCTIONS = ['gameLogin'];
const FUNCTIONS_FOR_DELETED_ACCOUNTS = ['deleteAccount'];
const GAME_REQUESTS_BY_FUNCTION = {
  sync: {},
  searchMarket: { kind: 'players' },
  getListings: { playerIds: [1] },
  getListing: { playerId: 1 },
  getMatchReport: { matchId: 1 },
  getMatchDebrief: { matchId: 1 },
  getOpponentAnalysis: { opponentId: 1, season: 1 },
  checkWalkovers: { matchIds: [] },
};
const gameRequestSchema = z.object({ gameSession: gameSessionSchema });

const backend = await createTestBackend();
after(backend.close);
const user = await backend.signIn(SMALL_CLUB);
await backend.setPremium(user);

const callableNames = Object.keys(backend.functions).filter(
  (name) => backend.functions[name].__endpoint.callableTrigger,
);

function runCallable(definition, data) {
  return defineCallable(backend.dependencies, definition).run({ auth: { uid: user.uid }, data });
}

/** Starts a new rate limit window in which `user` has already made `callCount` calls. */
function startWindowWithCalls(callCount) {
  backend.clock.advanceToNextWindow(MINUTE_MS);
  return runCallable(
    { schema: gameRequestSchema, getCallCost: () => callCount, handler: () => null },
    user,
  );
}

function callWithSession(name, request) {
  return backend.call(user, name, { gameSession: user.gameSession, ...request });
}

for (const name of callableNames) {
  if (!PUBLIC_FUNCTIONS.includes(name)) {
    test(`${name} refuses a call without a token`, () =>
      assertErrorCode(backend.call(null, name, {}), 'unauthenticated'));
  }

  if (![...PUBLIC_FUNCTIONS, ...FUNCTIONS_FOR_DELETED_ACCOUNTS].includes(name)) {
    test(`${name} refuses the token of a deleted account`, () =>
      assertErrorCode(backend.call({ uid: 'deleted' }, name, {}), 'unauthenticated'));
  }

  test(`${name} refuses a request of the wrong type`, () =>
    assertErrorCode(backend.call(user, name, 'text'), 'invalid_request'));

  test(`${name} refuses an oversized request`, () =>
    assert.rejects(backend.call(user, name, { padding: 'x'.repeat(MAX_REQUEST_BYTES) }), {
      details: { code: 'invalid_request' },
      message: new RegExp(`the limit is ${MAX_REQUEST_BYTES}`),
    }));
}

test('a field of the wrong type is named in the error', () =>
  assert.rejects(syncOnce(backend, user, { version: 'one' }), { message: /cursor\.version/ }));

test('a game session with a line break is refused', () =>
  assertErrorCode(syncOnce(backend, { ...user, gameSession: 'a=b\r\nc: d' }), 'invalid_request'));

test('an unexpected error reaches the caller without its message', () =>
  assert.rejects(runCallable({ handler: () => Promise.reject(new Error('private detail')) }), {
    details: { code: 'internal' },
    message: 'An unexpected error occurred.',
  }));

test('calls that reach the game share a limit per user and minute', async () => {
  const definition = { schema: gameRequestSchema, handler: () => null };
  const otherUser = await backend.signIn(SMALL_CLUB);
  backend.clock.advanceToNextWindow(MINUTE_MS);
  await Promise.all(range(GAME_CALLS_PER_MINUTE).map(() => runCallable(definition, user)));

  await assertErrorCode(syncOnce(backend, user), 'rate_limited');
  assert.ok((await syncOnce(backend, otherUser)).club);
  backend.clock.advance(MINUTE_MS);
  assert.ok((await syncOnce(backend, user)).club);
});

for (const [name, request] of Object.entries(GAME_REQUESTS_BY_FUNCTION)) {
  test(`${name} refuses a call beyond the rate limit`, async () => {
    await startWindowWithCalls(GAME_CALLS_PER_MINUTE);
    await assertErrorCode(callWithSession(name, request), 'rate_limited');
  });
}

test('checkWalkovers counts as one call per match id', async () => {
  await startWindowWithCalls(GAME_CALLS_PER_MINUTE - 3);
  await callWithSession('checkWalkovers', { matchIds: [1, 2, 3] });
  await assertErrorCode(syncOnce(backend, user), 'rate_limited');
});

test('all game sessions of a user share one concurrency limit', async () => {
  const definition = {
    schema: gameRequestSchema,
    handler: ({ game }) => game,
  };
  const secondPhone = await backend.logIn(user);
  backend.clock.advanceToNextWindow(MINUTE_MS);
  const games = await Promise.all(
    [user, secondPhone].map((phone) => runCallable(definition, phone)),
  );
  await backend.control.setLatency(user.teamId, 50);
  await backend.control.resetRequestStats(user.teamId);
  await Promise.all(
    games.flatMap((game) => range(MAX_CONCURRENT_REQUESTS).map(() => game.get('/current'))),
  );
  const { peakConcurrency } = await backend.control.getRequestStats(user.teamId);
  assert.ok(peakConcurrency <= MAX_CONCURRENT_REQUESTS, `peakConcurrency is ${peakConcurrency}`);
});
