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
import { assertErrorCode, createTestBackend } from './support/index.js';
import { SMALL_CLUB, syncOnce } from './support/syncedClub.js';

const PUBLIC_FUNCTIONS = ['gameLogin'];
const FUNCTIONS_FOR_DELETED_ACCOUNTS = ['deleteAccount'];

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
  const definition = { schema: z.object({ gameSession: gameSessionSchema }), handler: () => null };
  const otherUser = await backend.signIn(SMALL_CLUB);
  backend.clock.advanceToNextWindow(MINUTE_MS);
  await Promise.all(range(GAME_CALLS_PER_MINUTE).map(() => runCallable(definition, user)));

  await assertErrorCode(syncOnce(backend, user), 'rate_limited');
  assert.ok((await syncOnce(backend, otherUser)).club);
  backend.clock.advance(MINUTE_MS);
  assert.ok((await syncOnce(backend, user)).club);
});
