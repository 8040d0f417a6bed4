import keyBy from 'lodash/keyBy.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { DAY_MS, WEEK_MS } from '../calendar.js';

const SALE_LOOKUPS_PER_REFRESH = 20;
export const MAX_UNRESOLVED_COUNT = 500;
const MAX_UNRESOLVED_AGE_MS = WEEK_MS;

/** An auction lasts 2 days, so a transfer within 1 day of a deadline belongs to that auction. */
const SALE_TIME_TOLERANCE_MS = DAY_MS;

/**
 * Splits the listings that have left the market into those whose outcome is looked up now (`due`)
 * and those kept for a later refresh (`deferred`). Listings with a bid come first: they have sold.
 */
export function planSaleLookups({ seenListings, openListings, now }) {
  const openListingsById = keyBy(openListings, (listing) => listing.player.id);
  const closedListings = seenListings.filter(
    (listing) =>
      openListingsById[listing.player.id]?.sellerId !== listing.sellerId &&
      now - listing.deadline <= MAX_UNRESOLVED_AGE_MS,
  );
  const [expired, unexpired] = partition(
    sortBy(closedListings, [
      (listing) => listing.currentBid === null,
      (listing) => -listing.deadline,
    ]),
    (listing) => listing.deadline < now,
  );
  return {
    due: expired.slice(0, SALE_LOOKUPS_PER_REFRESH),
    deferred: [...expired.slice(SALE_LOOKUPS_PER_REFRESH), ...unexpired].slice(
      0,
      MAX_UNRESOLVED_COUNT,
    ),
  };
}

/** The sale that ended `listing`, among the player's `transfers` (`{price, soldAt}`), or null. */
export function findSale({ player, deadline }, transfers) {
  const getOffset = (transfer) => Math.abs(transfer.soldAt - deadline);
  const transfer = minBy(transfers, getOffset);
  if (!transfer || getOffset(transfer) > SALE_TIME_TOLERANCE_MS) return null;
  return {
    playerId: player.id,
    playerName: player.name,
    age: player.age,
    skills: player.skills,
    price: transfer.price,
    soldAt: transfer.soldAt,
  };
}
