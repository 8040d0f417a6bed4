import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import { buildCommunityTable } from '../../functions/domain/forecast/index.js';
import { addPopsToAggregates, SHARD_COUNT } from '../../functions/src/community/aggregates.js';
import { TABLE_CACHE_MS } from '../../functions/src/community/index.js';
import { assertErrorCode, createTestBackend } from './support/index.js';
import { createSyncedClub, SMALL_CLUB, syncOnce } from './support/syncedClub.js';

/** Each test has a backend of its own, since the community is shared by all its users. */
async function createCommunity(context) {
  const backend = await createTestBackend();
  context.after(backend.close);
  const { user } = await createSyncedClub(backend, {
    playerCount: 4,
    juniorCount: 2,
    historyWeekCount: 39,
  });
  return {
    backend,
    user,
    contribute: (caller = user, request = {}) => backend.call(caller, 'contributePop', request),
    async readPops() {
      return (await backend.firestore.collection('communityPops').get()).docs.map((pop) =>
        pop.data(),
      );
    },
  };
}

function createPops(popCount) {
  return range(popCount).map((index) => ({
    skill: 'passing',
    isJunior: false,
    age: 17 + (index % 10),
    fromLevel: index % 17,
    talent: 3 + (index % 7) / 2,
  }));
}

test('a contribution stores rows for seniors and juniors that hold no identity', async (context) => {
  const { contribute, readPops } = await createCommunity(context);
  await contribute();
  const pops = await readPops();
  assert.deepEqual(new Set(pops.map(({ isJunior }) => isJunior)), new Set([true, false]));
  assert.deepEqual(
    new Set(pops.flatMap(Object.keys)),
    new Set([
      'skill',
      'fromLevel',
      'age',
      'weeksSincePrev',
      'trainingType',
      'isJunior',
      'week',
      'talent',
    ]),
  );
});

test('the table equals that of the stored rows, and figures sent by the client are ignored', async (context) => {
  const { backend, user, contribute, readPops } = await createCommunity(context);
  await contribute(user, { pops: createPops(100) });
  const pops = await readPops();
  assert.ok(pops.every(({ week }) => week <= user.lastTrainingWeek));
  assert.deepEqual(
    (await backend.call(user, 'communityMedian', {})).table,
    buildCommunityTable(pops),
  );
});

test('concurrent calls count a week once', async (context) => {
  const { contribute, readPops } = await createCommunity(context);
  const results = await Promise.allSettled([contribute(), contribute()]);
  assert.deepEqual(results.map(({ reason }) => reason?.details.code).sort(), [
    'duplicate_week',
    undefined,
  ]);
  assert.equal((await readPops()).length, results.find(({ value }) => value).value.popCount);
});

test('a later contribution adds only the pops of the new weeks', async (context) => {
  const { backend, user, contribute, readPops } = await createCommunity(context);
  const first = await contribute();
  await backend.control.advanceWeek(user.teamId, 8);
  await backend.syncFully(user);
  const second = await contribute();
  const earlierPops = (await readPops()).filter(({ week }) => week <= first.week);
  assert.ok(second.popCount > 0);
  assert.equal(earlierPops.length, first.popCount);
});

test('a week stays counted after the account is deleted and made again', async (context) => {
  const { backend, user, contribute } = await createCommunity(context);
  await contribute();
  await backend.call(user, 'deleteAccount', {});
  const newUser = await backend.logIn(user);
  await backend.syncFully(newUser);
  assert.notEqual(newUser.uid, user.uid);
  await assertErrorCode(contribute(newUser), 'duplicate_week');
});

test('a user with sharing off is refused', async (context) => {
  const { backend, user, contribute } = await createCommunity(context);
  await backend.updateUser(user, { shareCommunity: false });
  await assertErrorCode(contribute(), 'sharing_disabled');
});

test('a history whose backfill is unfinished is refused', async (context) => {
  const { backend, contribute } = await createCommunity(context);
  const user = await backend.signIn(SMALL_CLUB);
  await syncOnce(backend, user);
  await assertErrorCode(contribute(user), 'sync_incomplete');
});

test('the reads of communityMedian are the same at 0, 1,000 and 100,000 pops', async (context) => {
  const { backend, user } = await createCommunity(context);
  let storedPopCount = 0;
  for (const popCount of [0, 1000, 100_000]) {
    const batch = backend.firestore.batch();
    addPopsToAggregates(backend.firestore, batch, createPops(popCount - storedPopCount));
    await batch.commit();
    storedPopCount = popCount;
    backend.clock.advance(TABLE_CACHE_MS);

    const { result, readCount } = await backend.measureUsage(() =>
      backend.call(user, 'communityMedian', {}),
    );
    assert.equal(result.table.overall?.sampleSize ?? 0, popCount);
    assert.equal(readCount, SHARD_COUNT + 1);
  }
});
