import isEqual from 'lodash/isEqual.js';
import { advanceListingState, EMPTY_LISTING_STATE } from '../../domain/alerts/listingState.js';
import { getRateBySymbol, toBaseAmount } from '../../domain/currency.js';
import { getListingPrice } from '../../domain/market/listing.js';
import { parsePlayerListing } from '../game/marketParsers.js';

/** Without a session only the symbol names the currency; if it is ambiguous, the price is null. */
function toObservation({ teamId, currencySymbol, transfer }) {
  if (!transfer) return { teamId, transfer };
  const rate = getRateBySymbol(currencySymbol);
  return {
    teamId,
    transfer: {
      price: rate === null ? null : toBaseAmount(getListingPrice(transfer), rate),
      hasBid: transfer.currentBid !== null,
      deadline: transfer.deadline,
    },
  };
}

/**
 * Requests one player from the game and stores his listing state. Returns that state, or null if
 * the game did not say whether he is listed.
 */
export async function trackListing({ firestore, gameClient, getNow }, playerId) {
  const observedAt = getNow();
  const body = await gameClient.connect(null).get(`/player/${playerId}`);
  const observation = toObservation(parsePlayerListing(body));
  if (observation.transfer === undefined) return null;

  const ref = firestore.collection('followedListings').doc(String(playerId));
  // The transaction makes overlapping runs agree on the listing's id.
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(ref);
    const storedState = snapshot.get('state') ?? EMPTY_LISTING_STATE;
    if (snapshot.get('observedAt') > observedAt) return storedState;
    const state = advanceListingState(storedState, observation, observedAt);
    if (!isEqual(state, storedState)) transaction.set(ref, { state, observedAt });
    return state;
  });
}
