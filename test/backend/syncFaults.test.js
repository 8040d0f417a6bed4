import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { TASK_DEFERRAL_MS } from '../../functions/src/sync/backfill.js';
import { assertErrorCode, createTestBackend } from './support/index.js';
import { createSyncedClub, getHistory, SMALL_CLUB, syncOnce } from './support/syncedClub.js';

const VALUE_SELECTORS_BY_PATH = {
  '/trainer': ({ club }) => club.trainers,
  '/team/': ({ club }) => club.matches,
  '/training/formations': ({ club }) => club.trainingTypes,
  '/training/players': ({ players }) => players[0].assignment,
};

const backend = await createTestBackend();
const { control } = backend;
after(backend.close);

function listHistoryLengths(response, { players }) {
  return players.map(({ id }) => getHistory(response, id).length);
}

/** Asserts that a healthy sync now gives each player of `user` exactly `weekCount` rows. */
async function assertRecovery(user, weekCount, testBackend = backend) {
  await testBackend.control.clearFailures(user.teamId);
  const response = await testBackend.syncFully(user);
  assert.deepEqual(
    listHistoryLengths(response, user),
    user.players.map(() => weekCount),
  );
}

describe('sync under faults', { concurrency: 4 }, () => {
  for (const [kind, path, expectedCode] of [
    ['rateLimit', '/player', 'game_unavailable'],
    ['serverError', '/junior', 'game_unavailable'],
    ['challenge', '/training', 'game_unavailable'],
    ['truncatedJson', '/player', 'game_response_invalid'],
    ['readOnlyMode', '/current', 'game_maintenance'],
  ]) {
    test(`${kind} gives ${expectedCode}, and the next sync loses nothing`, async () => {
      const { user, synced } = await createSyncedClub(backend);
      await control.advanceWeek(user.teamId);
      await control.injectFailure(user.teamId, { kind, path });
      await assertErrorCode(syncOnce(backend, user, synced.cursor), expectedCode);
      await assertRecovery(user, SMALL_CLUB.historyWeekCount + 1);
    });
  }

  test('a timeout gives game_unavailable, and the next sync loses nothing', async (context) => {
    const shortTimeoutBackend = await createTestBackend({ gameClientOptions: { timeoutMs: 3000 } });
    context.after(shortTimeoutBackend.close);
    const user = await shortTimeoutBackend.signIn(SMALL_CLUB);
    await shortTimeoutBackend.control.injectFailure(user.teamId, {
      kind: 'timeout',
      path: '/player',
    });
    await assertErrorCode(syncOnce(shortTimeoutBackend, user), 'game_unavailable');
    await assertRecovery(user, SMALL_CLUB.historyWeekCount, shortTimeoutBackend);
  });

  test('a read that fails twice is retried and succeeds', async () => {
    const user = await backend.signIn(SMALL_CLUB);
    await control.injectFailure(user.teamId, { kind: 'serverError', path: '/player', count: 2 });
    assert.equal((await syncOnce(backend, user)).players.length, SMALL_CLUB.playerCount);
  });

  test('a read is attempted at most three times', async () => {
    const user = await backend.signIn(SMALL_CLUB);
    await control.injectFailure(user.teamId, { kind: 'serverError', path: '/player' });
    await assertErrorCode(syncOnce(backend, user), 'game_unavailable');
    assert.equal((await control.getRequestStats(user.teamId)).requestCountsByPath['/player'], 3);
  });

  test('unknown fields change nothing', async () => {
    const { user, synced } = await createSyncedClub(backend);
    await control.injectFailure(user.teamId, { kind: 'unknownField' });
    assert.deepEqual(await backend.syncFully(user), synced);
  });

  test('unknown enum values are stored as unknown, with the skills intact', async () => {
    const user = await backend.signIn(SMALL_CLUB);
    await control.injectFailure(user.teamId, { kind: 'unknownEnum' });
    const row = getHistory(await backend.syncFully(user), user.players[0].id).at(-1);
    assert.deepEqual(
      [row.skills, row.trainedSkill, row.trainingKind, row.position],
      [user.players[0].skills, null, null, null],
    );
  });

  test('a malformed player stays in the squad while the others are updated', async () => {
    const { user, playerId } = await createSyncedClub(backend);
    await control.advanceWeek(user.teamId);
    await control.injectFailure(user.teamId, { kind: 'malformedPlayer' });
    const response = await backend.syncFully(user);
    assert.equal(response.players.find(({ id }) => id === playerId).isFormer, false);
    assert.deepEqual(listHistoryLengths(response, user), [6, 7, 7]);
    await assertRecovery(user, SMALL_CLUB.historyWeekCount + 1);
  });

  test('an unreadable trainer list keeps the stored trainers and does not cost the week', async () => {
    const { user, synced } = await createSyncedClub(backend);
    await control.advanceWeek(user.teamId);
    await control.injectFailure(user.teamId, { kind: 'truncatedJson', path: '/trainer' });
    const { club } = await syncOnce(backend, user, synced.cursor);
    assert.deepEqual(
      [club.trainers, club.lastTrainingWeek],
      [synced.club.trainers, user.lastTrainingWeek + 1],
    );
  });

  for (const [path, selectValue] of Object.entries(VALUE_SELECTORS_BY_PATH)) {
    test(`a 500 from ${path} keeps the stored values and does not cost the week`, async () => {
      const { user, synced, playerId } = await createSyncedClub(backend, { hasPlus: false });
      await control.advanceWeek(user.teamId);
      await control.injectFailure(user.teamId, { kind: 'serverError', path });
      const response = await syncOnce(backend, user, synced.cursor);
      assert.deepEqual(selectValue(response), selectValue(synced));
      assert.equal(getHistory(response, playerId).at(-1).week, user.lastTrainingWeek + 1);
    });
  }

  test('a session that expires halfway resumes the backfill after a new login', async () => {
    const user = await backend.signIn(SMALL_CLUB);
    const { cursor } = await syncOnce(backend, user);
    await control.injectFailure(user.teamId, {
      kind: 'sessionExpiry',
      path: '/training/',
      afterRequestCount: 2,
      count: 1,
    });
    await assertErrorCode(syncOnce(backend, user, cursor), 'game_session_expired');
    await assertRecovery(await backend.logIn(user), SMALL_CLUB.historyWeekCount);
  });

  test('a history that is never readable does not block the backfill', async () => {
    const user = await backend.signIn(SMALL_CLUB);
    const path = `/training/${user.players[0].id}/report`;
    await control.injectFailure(user.teamId, { kind: 'truncatedJson', path });
    assert.deepEqual(listHistoryLengths(await backend.syncFully(user), user), [1, 6, 6]);
  });

  test('a response that never reached the phone is sent again for the old cursor', async () => {
    const { user, synced } = await createSyncedClub(backend);
    await control.advanceWeek(user.teamId);
    const lostResponse = await syncOnce(backend, user, synced.cursor);
    assert.deepEqual((await syncOnce(backend, user, synced.cursor)).players, lostResponse.players);
  });

  test('two phones that sync at once end with the same complete data', async () => {
    const user = await backend.signIn(SMALL_CLUB);
    const secondPhone = await backend.logIn(user);
    const [first, second] = await Promise.all([
      backend.syncFully(user),
      backend.syncFully(secondPhone),
    ]);
    assert.deepEqual(first.players, second.players);
    assert.deepEqual(listHistoryLengths(first, user), [6, 6, 6]);
  });
});

test('a deferred history is fetched by the first sync after the deferral', async () => {
  const user = await backend.signIn(SMALL_CLUB);
  const path = `/training/${user.players[0].id}/report`;
  await control.injectFailure(user.teamId, { kind: 'truncatedJson', path });
  await backend.syncFully(user);
  await control.clearFailures(user.teamId);
  assert.equal((await syncOnce(backend, user)).backfill, null);

  backend.clock.advance(TASK_DEFERRAL_MS);
  await assertRecovery(user, SMALL_CLUB.historyWeekCount);
});
