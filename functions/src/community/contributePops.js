import { extractCommunityPops, extractJuniorCommunityPops } from '../../domain/forecast/index.js';
import { decodeHistory } from '../../domain/history/encoding.js';
import { BackendError, createKeyedHash } from '../platform/index.js';
import { createSyncStore } from '../sync/store.js';
import { addPopsToAggregates } from './aggregates.js';

/** Returns the team's last contributed week, or throws if `week` is already contributed. */
function assertNewWeek(contribution, week) {
  const lastWeek = contribution.get('lastWeek') ?? 0;
  if (week <= lastWeek) {
    throw new BackendError('duplicate_week', `Week ${week} has already been contributed.`);
  }
  return lastWeek;
}

async function readPops(store, memberIds) {
  const { players, juniors } = await store.readRecords(memberIds);
  return [
    ...players.flatMap(({ encodedHistory }) => extractCommunityPops(decodeHistory(encodedHistory))),
    ...juniors.flatMap(extractJuniorCommunityPops),
  ];
}

/**
 * Adds the pops of the caller's stored history, from the team's last contributed week on, to the
 * community. The record of that week is keyed by a hash of the team and outlives the account.
 */
export async function contributePops(dependencies, user) {
  const { firestore } = dependencies;
  if (!user.shareCommunity) throw new BackendError('sharing_disabled', 'shareCommunity is off.');

  const store = createSyncStore(firestore, user.id);
  const { club, memberIds, backfillTasks } = await store.readState();
  if (!club || backfillTasks.length > 0) {
    throw new BackendError('sync_incomplete', 'The sync and its backfill have not finished.');
  }
  const week = club.lastTrainingWeek;
  const contributionRef = firestore
    .collection('communityContributions')
    .doc(createKeyedHash(dependencies, 'communityTeam', club.teamId));
  // Most calls are duplicates, so they are refused before the histories are read.
  assertNewWeek(await contributionRef.get(), week);
  const pops = await readPops(store, memberIds);

  return firestore.runTransaction(async (transaction) => {
    const lastWeek = assertNewWeek(await transaction.get(contributionRef), week);
    const newPops = pops.filter((pop) => pop.week > lastWeek && pop.week <= week);
    newPops.forEach((pop) => transaction.create(firestore.collection('communityPops').doc(), pop));
    addPopsToAggregates(firestore, transaction, newPops);
    transaction.set(contributionRef, { lastWeek: week });
    return { week, popCount: newPops.length };
  });
}
