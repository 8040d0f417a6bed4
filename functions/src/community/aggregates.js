import { FieldValue } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import sampleSize from 'lodash/sampleSize.js';
import range from 'lodash/range.js';
import {
  buildTableFromCounts,
  countCommunityPops,
  mergeCommunityCounts,
} from '../../domain/forecast/index.js';

// Contributions increment random shards without reading them, so they do not contend on Thursdays.
export const SHARD_COUNT = 32;
// Firestore allows 500 field transforms per document and commit. All counters fit in the shards.
const MAX_COUNTERS_PER_WRITE = 500;

function getShardRef(firestore, shardIndex) {
  return firestore.collection('communityShards').doc(String(shardIndex));
}

/** Adds `pops` to the aggregates through `writer`, a transaction or a batch. */
export function addPopsToAggregates(firestore, writer, pops) {
  const counterGroups = chunk(Object.entries(countCommunityPops(pops)), MAX_COUNTERS_PER_WRITE);
  const shardIndexes = sampleSize(range(SHARD_COUNT), counterGroups.length);
  counterGroups.forEach((counters, groupIndex) => {
    const counts = Object.fromEntries(
      counters.map(([key, count]) => [key, FieldValue.increment(count)]),
    );
    writer.set(getShardRef(firestore, shardIndexes[groupIndex]), { counts }, { merge: true });
  });
}

/** Builds the community table from SHARD_COUNT reads, whatever the number of pops. */
export async function readCommunityTable(firestore) {
  const shards = await firestore.getAll(
    ...range(SHARD_COUNT).map((shardIndex) => getShardRef(firestore, shardIndex)),
  );
  return buildTableFromCounts(
    mergeCommunityCounts(shards.map((shard) => shard.get('counts') ?? {})),
  );
}
