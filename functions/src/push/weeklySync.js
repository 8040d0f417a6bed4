import { createHash } from 'node:crypto';
import { FieldPath } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { SYNC_PUSH_TYPE } from '../../domain/autoSync.js';
import { countFailures, sendPushToDevice } from './sendPush.js';
import { getPushTokensRef } from './tokens.js';

export const DEVICES_PER_TASK = 25;
const ENQUEUE_CONCURRENCY = 50;
const SHARD_PREFIX_LENGTH = 8;
const SHARD_PREFIX_COUNT = 16 ** SHARD_PREFIX_LENGTH;

const DUPLICATE_TASK_CODE = 'functions/task-already-exists';
const SYNC_MESSAGE = { data: { type: SYNC_PUSH_TYPE }, collapseId: SYNC_PUSH_TYPE };

/**
 * Enqueues a shard unless an earlier attempt of the run at `scheduleTime` has. The id includes
 * `shardCount`, which moves the shard's range, and is hashed because Cloud Tasks needs uniform ids.
 */
async function enqueueShard(enqueueTask, shard, scheduleTime) {
  const id = createHash('sha256')
    .update(JSON.stringify([scheduleTime, shard]))
    .digest('hex');
  try {
    await enqueueTask('sendSyncPushes', shard, { id });
  } catch (error) {
    if (error.code !== DUPLICATE_TASK_CODE) throw error;
  }
}

/** Enqueues one `sendSyncPushes` task per range of token ids, without reading the tokens. */
export async function enqueueSyncPushes({ firestore, enqueueTask }, scheduleTime) {
  const deviceCount = (await getPushTokensRef(firestore).count().get()).data().count;
  const shardCount = Math.ceil(deviceCount / DEVICES_PER_TASK);
  const shards = Array.from({ length: shardCount }, (_, shardIndex) => ({
    shardIndex,
    shardCount,
  }));
  const limit = pLimit(ENQUEUE_CONCURRENCY);
  await Promise.all(shards.map((shard) => limit(enqueueShard, enqueueTask, shard, scheduleTime)));
}

function getShardStartId(shardIndex, shardCount) {
  const prefix = Math.floor((shardIndex * SHARD_PREFIX_COUNT) / shardCount);
  return prefix.toString(16).padStart(SHARD_PREFIX_LENGTH, '0');
}

function buildShardQuery(firestore, { shardIndex, shardCount }) {
  const query = getPushTokensRef(firestore)
    .orderBy(FieldPath.documentId())
    .startAt(getShardStartId(shardIndex, shardCount));
  return shardIndex + 1 < shardCount
    ? query.endBefore(getShardStartId(shardIndex + 1, shardCount))
    : query;
}

/**
 * Sends the silent push that starts a background sync to each device of a shard. It throws after a
 * delivery failure so that the queue retries; a device that gets the push twice still notifies once.
 */
export async function sendSyncPushesToShard(dependencies, shard) {
  const { docs } = await buildShardQuery(dependencies.firestore, shard).get();
  const outcomes = await Promise.all(
    docs.map((document) => sendPushToDevice(dependencies, document.data(), SYNC_MESSAGE)),
  );
  const failedCount = countFailures(outcomes);
  if (failedCount > 0) {
    throw new Error(`${failedCount} of ${docs.length} pushes failed in shard ${shard.shardIndex}.`);
  }
}
