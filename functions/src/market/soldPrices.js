import { findSale, planSaleLookups } from '../../domain/market/sales.js';
import { fetchPlayerTransfers } from '../game/market.js';
import { catchErrorCodes } from '../platform/index.js';
import { recordSales } from './salesStore.js';

/**
 * Records the prices of the listings that have left the market since `previousCopy`.
 * Returns the listings whose outcome is still unknown, for the next refresh.
 */
export async function collectSoldPrices(
  { firestore, getNow },
  { game, rate, previousCopy, openListings },
) {
  if (!previousCopy) return [];
  const { due, deferred } = planSaleLookups({
    seenListings: [...previousCopy.listings, ...previousCopy.unresolvedListings],
    openListings,
    now: getNow(),
  });
  const lookups = await Promise.allSettled(
    due.map(async (listing) => {
      const request = fetchPlayerTransfers(game, { playerId: listing.player.id, rate });
      return findSale(listing, await catchErrorCodes(request, ['not_found'], []));
    }),
  );
  await recordSales(firestore, lookups.map((lookup) => lookup.value).filter(Boolean));
  const failedListings = due.filter((listing, index) => lookups[index].status === 'rejected');
  return [...failedListings, ...deferred];
}
