import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import range from 'lodash/range.js';
import { SCENARIO_JUNIORS } from '../../dev/fakeGameServer/scenario.js';
import { HOUR_MS } from '../../functions/domain/calendar.js';
import { toDisplayAmount } from '../../functions/domain/currency.js';
import { MAX_CONCURRENT_REQUESTS } from '../../functions/src/game/client.js';
import { BACKFILL_BATCH_SIZE } from '../../functions/src/sync/backfill.js';
import { assertErrorCode, createTestBackend } from './support/index.js';
import {
  createSyncedClub,
  getHistory,
  listWeeks,
  SMALL_CLUB,
  syncOnce,
} from './support/syncedClub.js';

const backend = await createTestBackend();
const { control } = backend;
after(backend.close);

describe('sync', { concurrency: 4 }, () => {
  test('the first call returns the squad, its setup and the staff before any backfill', async () => {
    const user = await backend.signIn(SMALL_CLUB);
    const response = await syncOnce(backend, user);
    const [player] = user.players;
    const { name, skills, assignment } = response.players.find(({ id }) => id === player.id);
    assert.deepEqual(
      [name, skills, assignment.position],
      [player.name, player.skills, player.position],
    );
    assert.deepEqual(listWeeks(getHistory(response, player.id)), [user.lastTrainingWeek]);
    assert.equal(response.club.trainers[0].assignment, 'head');
    assert.deepEqual(response.backfill, { completedCount: 0, totalCount: 4 });
  });

  test('the backfill stores one row per week for seniors and juniors', async () => {
    const { user, synced, playerId } = await createSyncedClub(backend);
    const lastWeek = user.lastTrainingWeek;
    assert.deepEqual(listWeeks(getHistory(synced, playerId)), range(lastWeek - 5, lastWeek + 1));
    assert.deepEqual(synced.juniors[0].history, user.juniors[0].history);
  });

  test('a backfill call runs one bounded batch, with at most 4 concurrent requests', async () => {
    const user = await backend.signIn({ ...SMALL_CLUB, playerCount: BACKFILL_BATCH_SIZE });
    await control.setLatency(user.teamId, 5);
    const { backfill } = await syncOnce(backend, user, (await syncOnce(backend, user)).cursor);
    assert.equal(backfill.completedCount, BACKFILL_BATCH_SIZE);
    assert.ok(
      (await control.getRequestStats(user.teamId)).peakConcurrency <= MAX_CONCURRENT_REQUESTS,
    );
  });

  test('a newcomer gets one snapshot, empty lists and no backfill', async () => {
    const user = await backend.signIn({ template: 'newcomer' });
    const response = await syncOnce(backend, user);
    assert.deepEqual([response.juniors, response.club.trainers, response.backfill], [[], [], null]);
    assert.equal(getHistory(response, user.players[0].id).length, 1);
  });

  test('only the records that changed since the cursor are returned', async () => {
    const { user, synced, playerId } = await createSyncedClub(backend);
    await control.updatePlayer(user.teamId, playerId, { injuryDays: 12 });
    const { club, players, juniors } = await syncOnce(backend, user, synced.cursor);
    assert.deepEqual([club, players.map(({ id }) => id), juniors], [null, [playerId], []]);
  });

  test('a cursor ahead of the stored data returns everything', async () => {
    const { user, synced } = await createSyncedClub(backend);
    assert.deepEqual((await syncOnce(backend, user, { version: 999 })).players, synced.players);
  });

  test("another manager's game session is refused", async () => {
    const [user, other] = [await backend.signIn(SMALL_CLUB), await backend.signIn(SMALL_CLUB)];
    await assertErrorCode(
      syncOnce(backend, { ...user, gameSession: other.gameSession }),
      'game_session_mismatch',
    );
  });

  test('missed weeks are backfilled with Plus', async () => {
    const { user, synced, playerId } = await createSyncedClub(backend);
    await control.advanceWeek(user.teamId, 3);
    const history = getHistory(await backend.syncFully(user, synced.cursor), playerId);
    assert.deepEqual(
      listWeeks(history).slice(-4),
      range(user.lastTrainingWeek, user.lastTrainingWeek + 4),
    );
  });

  test('without Plus, missed weeks stay a gap and the 403 is no expired session', async () => {
    const { user, synced, playerId } = await createSyncedClub(backend, { hasPlus: false });
    await control.advanceWeek(user.teamId, 3);
    const history = getHistory(await backend.syncFully(user, synced.cursor), playerId);
    assert.deepEqual(listWeeks(history), [user.lastTrainingWeek, user.lastTrainingWeek + 3]);
  });

  test('buying Plus later backfills the history', async () => {
    const { user, synced, playerId } = await createSyncedClub(backend, { hasPlus: false });
    await control.updateClub(user.teamId, { hasPlus: true });
    const history = getHistory(await backend.syncFully(user, synced.cursor), playerId);
    assert.equal(history.length, SMALL_CLUB.historyWeekCount);
  });

  test("just after the season change, Thursday's training keeps last season's age", async () => {
    const { user, synced, playerId } = await createSyncedClub(backend, {
      startDay: { seasonWeek: 13, day: 0 },
    });
    await control.updatePlayer(user.teamId, playerId, { age: 17 });
    await control.advanceSeason(user.teamId);
    const response = await backend.syncFully(user, synced.cursor);
    assert.equal(response.players.find(({ id }) => id === playerId).age, 18);
    assert.equal(getHistory(response, playerId).at(-1).age, 17);
  });

  test('a paused week leaves no gap and no duplicate', async () => {
    const { user, playerId } = await createSyncedClub(backend);
    await control.pauseWeek(user.teamId);
    await backend.syncFully(user);
    await control.advanceWeek(user.teamId);
    const weeks = listWeeks(getHistory(await backend.syncFully(user), playerId));
    assert.deepEqual(weeks, range(user.lastTrainingWeek - 5, user.lastTrainingWeek + 2));
  });

  test('a sold player becomes former, keeps his history and records no drop', async () => {
    const { user, synced, playerId } = await createSyncedClub(backend);
    await control.advanceWeek(user.teamId, 2);
    await control.sellPlayer(user.teamId, playerId);
    const response = await backend.syncFully(user, synced.cursor);
    assert.equal(response.players.find(({ id }) => id === playerId).isFormer, true);
    assert.deepEqual(getHistory(response, playerId), getHistory(synced, playerId));
  });

  test('a player bought back starts a new baseline', async () => {
    const { user, playerId } = await createSyncedClub(backend);
    await control.sellPlayer(user.teamId, playerId);
    await backend.syncFully(user);
    await control.advanceWeek(user.teamId);
    await control.buyBackPlayer(user.teamId, playerId, {
      skills: { passing: user.players[0].skills.passing + 2 },
    });
    const baselines = getHistory(await backend.syncFully(user), playerId).filter(
      ({ isBaseline }) => isBaseline,
    );
    assert.deepEqual(listWeeks(baselines), [user.lastTrainingWeek + 1]);
  });

  test('a promoted junior is linked to his new player id and keeps his history', async () => {
    const { user, synced } = await createSyncedClub(backend);
    await control.advanceWeek(user.teamId);
    const { players, juniors } = await backend.syncFully(user, synced.cursor);
    const isGraduate = ({ name }) => name === SCENARIO_JUNIORS.graduating;
    const [player, junior] = [players.find(isGraduate), juniors.find(isGraduate)];
    assert.deepEqual([player.juniorId, junior.promotedPlayerId], [junior.id, player.id]);
    assert.deepEqual(junior.history, synced.juniors[0].history);
  });

  test('clubs of different currencies store the same base amounts', async () => {
    const { synced: polish } = await createSyncedClub(backend, { countryCode: 1 });
    const { synced: irish } = await createSyncedClub(backend, { countryCode: 32 });
    assert.equal(irish.club.budget, polish.club.budget);
    assert.equal(
      toDisplayAmount(irish.club.budget, irish.club.currency.rate),
      polish.club.budget / 4,
    );
  });

  test('a country that the currency table lacks has no rate', async () => {
    const { synced } = await createSyncedClub(backend, { countryCode: 999 });
    assert.equal(synced.club.currency.rate, null);
  });
});

test('a sync with nothing new costs at most 10 reads, 2 writes and 10 KB', async () => {
  const { user, synced } = await createSyncedClub(backend, {
    playerCount: 12,
    historyWeekCount: 52,
  });
  const { result, readCount, writeCount } = await backend.measureUsage(() =>
    syncOnce(backend, user, synced.cursor),
  );
  assert.ok(readCount <= 10 && writeCount <= 2, `${readCount} reads, ${writeCount} writes`);
  assert.ok(JSON.stringify(result).length <= 10_000);
});

test('an abandoned backfill does not delay a new week', async () => {
  const user = await backend.signIn(SMALL_CLUB);
  const { cursor } = await syncOnce(backend, user);
  await control.advanceWeek(user.teamId);
  backend.clock.advance(HOUR_MS);
  assert.equal(
    (await syncOnce(backend, user, cursor)).club.lastTrainingWeek,
    user.lastTrainingWeek + 1,
  );
});

test('sync is deployed with 512 MiB and the 90 s that the app waits', () => {
  const { timeoutSeconds, availableMemoryMb } = backend.functions.sync.__endpoint;
  assert.deepEqual([timeoutSeconds, availableMemoryMb], [90, 512]);
});
