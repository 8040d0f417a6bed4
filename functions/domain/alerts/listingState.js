import { DAY_MS } from '../calendar.js';

/** What is known of a player's auctions: the open listing and the latest sale, each or null. */
export const EMPTY_LISTING_STATE = { listing: null, sale: null };

/**
 * The game has no listing id, and an auction can end and start again between two checks. Auctions
 * last two days, so a deadline that jumps by a day after it has passed belongs to a new one.
 */
function isSameListing(listing, { teamId, transfer }, now) {
  const isRelisted = listing.deadline <= now && transfer.deadline - listing.deadline >= DAY_MS;
  const hasLostBid = listing.hasBid && !transfer.hasBid;
  return listing.sellerId === teamId && !isRelisted && !hasLostBid;
}

/**
 * Returns the state after `observation`, `{teamId, transfer}`, where `transfer` is `{price, hasBid,
 * deadline}`, or null if the player is not listed. A listing's `id` is the time at which it was
 * first seen, so it stays when the deadline moves.
 */
export function advanceListingState(state, observation, now) {
  const { teamId, transfer } = observation;
  const { listing } = state;
  const isSold = listing !== null && listing.sellerId !== teamId;
  const sale = isSold ? { ...listing, seenSoldAt: now } : state.sale;
  if (transfer === null) return { listing: null, sale };

  const id = listing && isSameListing(listing, observation, now) ? listing.id : now;
  return { listing: { id, sellerId: teamId, ...transfer }, sale };
}
