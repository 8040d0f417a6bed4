import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { inspect } from 'node:util';
import range from 'lodash/range.js';
import {
  FAILED_LOGIN_LIMITS,
  FAILED_LOGIN_WINDOW_MS,
} from '../../functions/src/auth/loginThrottle.js';
import { dumpFirestore } from './support/dumpFirestore.js';
import { assertErrorCode, createTestBackend } from './support/index.js';
import { SMALL_CLUB, syncOnce } from './support/syncedClub.js';

const backend = await createTestBackend();
const { control, clock } = backend;
after(backend.close);
beforeEach(() => clock.advanceToNextWindow(FAILED_LOGIN_WINDOW_MS));

const createClub = () => control.createClub(SMALL_CLUB);

function failLogin(username, callerAddress) {
  const credentials = { username, password: 'wrong' };
  return backend
    .call(null, 'gameLogin', credentials, { callerAddress })
    .catch((error) => error.details.code);
}

async function countLoginRequests({ teamId }) {
  return (await control.getRequestStats(teamId)).requestCountsByPath['/auth/login'];
}

test('neither the credentials nor the game session reach Firestore or a log', async () => {
  const user = await backend.signIn(SMALL_CLUB);
  await failLogin(user.username);
  await control.injectFailure(user.teamId, { kind: 'truncatedJson', path: '/trainer' });
  await backend.syncFully(user);
  await control.injectFailure(user.teamId, { kind: 'serverError' });
  const errors = await Promise.allSettled([backend.logIn(user), syncOnce(backend, user)]);

  const output = inspect([await dumpFirestore(backend.firestore), backend.logs, errors], {
    depth: null,
    maxStringLength: null,
  });
  assert.ok(backend.logs.length > 0);
  for (const secret of [
    user.username,
    user.password,
    user.gameSession.match(/PHPSESSID=(\w+)/)[1],
  ]) {
    assert.ok(!output.includes(secret), `Found "${secret}"`);
  }
});

test('a first login creates a free account under a random uid', async () => {
  const user = await backend.signIn(SMALL_CLUB);
  const account = (await backend.firestore.doc(`users/${user.uid}`).get()).data();
  assert.match(user.uid, /^[0-9a-f-]{36}$/);
  assert.deepEqual(
    [account.gameUserId, account.teamId, account.isPremium, account.shareCommunity],
    [user.gameUserId, user.teamId, false, true],
  );
});

test('concurrent first logins share one account', async () => {
  const club = await createClub();
  const [first, second] = await Promise.all([backend.logIn(club), backend.logIn(club)]);
  assert.equal(first.uid, second.uid);
});

test('a later login keeps the settings of the account', async () => {
  const user = await backend.signIn(SMALL_CLUB);
  await backend.updateUser(user, { shareCommunity: false });
  assert.equal((await syncOnce(backend, await backend.logIn(user))).user.shareCommunity, false);
});

test('spaces around the username are ignored', async () => {
  const user = await backend.signIn(SMALL_CLUB);
  assert.equal((await backend.logIn({ ...user, username: ` ${user.username} ` })).uid, user.uid);
});

test('a wrong password gives wrong_credentials', async () => {
  assert.equal(await failLogin((await createClub()).username), 'wrong_credentials');
});

for (const [kind, expectedCode] of [
  ['challenge', 'game_unavailable'],
  ['serverError', 'game_unavailable'],
  ['rateLimit', 'game_unavailable'],
  ['loginRefusal', 'login_refused'],
]) {
  test(`a login answered by ${kind} gives ${expectedCode} and is not retried`, async () => {
    const club = await createClub();
    await control.injectFailure(club.teamId, { kind });
    await assertErrorCode(backend.logIn(club), expectedCode);
    assert.equal(await countLoginRequests(club), 1);
  });
}

test('a username is throttled after its failures, in any letter case, until the window ends', async () => {
  const club = await createClub();
  await Promise.all(
    range(FAILED_LOGIN_LIMITS.username).map(() => failLogin(club.username.toUpperCase())),
  );
  await assertErrorCode(backend.logIn(club), 'too_many_attempts');
  clock.advance(FAILED_LOGIN_WINDOW_MS);
  assert.ok((await backend.logIn(club)).customToken);
});

test('concurrent failures do not exceed the limit of a username', async () => {
  const club = await createClub();
  const codes = await Promise.all(
    range(FAILED_LOGIN_LIMITS.username * 2).map(() => failLogin(club.username)),
  );
  assert.ok(
    codes.filter((code) => code === 'wrong_credentials').length <= FAILED_LOGIN_LIMITS.username,
  );
});

test('a caller is throttled across usernames, whatever it prepends to X-Forwarded-For', async () => {
  await Promise.all(
    range(FAILED_LOGIN_LIMITS.caller).map((index) =>
      failLogin(`user${index}`, `forged${index}, caller-a`),
    ),
  );
  assert.equal(await failLogin('another', 'caller-a'), 'too_many_attempts');
  assert.equal(await failLogin('another', 'caller-b'), 'wrong_credentials');
});

test('all callers are throttled once the total is reached', async () => {
  await Promise.all(
    range(FAILED_LOGIN_LIMITS.total).map((index) => failLogin(`user${index}`, `caller${index}`)),
  );
  await assertErrorCode(backend.logIn(await createClub()), 'too_many_attempts');
});

test('successful logins do not count as failures', async () => {
  const club = await createClub();
  for (let index = 0; index <= FAILED_LOGIN_LIMITS.username; index += 1) await backend.logIn(club);
  assert.equal(await countLoginRequests(club), FAILED_LOGIN_LIMITS.username + 1);
});
