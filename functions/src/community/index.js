import { MINUTE_MS } from '../../domain/calendar.js';
import { defineCallable } from '../platform/index.js';
import { readCommunityTable } from './aggregates.js';
import { contributePops } from './contributePops.js';

export const TABLE_CACHE_MS = 10 * MINUTE_MS;

export function createCommunityFunctions(dependencies) {
  let cache = null;

  async function getCommunityTable() {
    const now = dependencies.getNow();
    if (!cache || cache.expiresAt <= now) {
      const table = await readCommunityTable(dependencies.firestore);
      cache = { table, expiresAt: now + TABLE_CACHE_MS };
    }
    return cache.table;
  }

  return {
    contributePop: defineCallable(dependencies, {
      handler: ({ user }) => contributePops(dependencies, user),
    }),
    communityMedian: defineCallable(dependencies, {
      handler: async () => ({ table: await getCommunityTable() }),
    }),
  };
}
