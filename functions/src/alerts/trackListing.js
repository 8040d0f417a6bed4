import isEqual from 'lodash/isEqual.js';
import { advanceListingState, EMPTY_LISTING_STATE } from '../../domain/alerts/listingState.js';
import { MINUTE_MS } from '../../domain/calendar.js';
import { getRateBySymbol, toBaseAmount } from '../../domain/currency.js';
import { getListingPrice } from '../../domain/market/listing.js';
import { parsePlayerListing } from '../game/marketParsers.js';

/** Two intervals of `alertsCheck`. An auction with more time left is seen by a scheduled run. */
const MAX_SEEDED_TIME_LEFT_MS = 20 * MINUTE_MS;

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

/** Stores `getNextState(storedState)` unless the stored state is newer than `observedAt`. */
function updateListingState(firestore, { playerId, observedAt }, getNextState) {
  const ref = firestore.collection('followedListings').doc(String(playerId));
  // The transaction makes overlapping runs agree on the listing's id.
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(ref);
    const storedState = snapshot.get('state') ?? EMPTY_LISTING_STATE;
    if (snapshot.get('observedAt') > observedAt) return storedState;
    const state = getNextState(storedState);
    if (!isEqual(state, storedState)) transaction.set(ref, { state, observedAt });
    return state;
  });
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
  return updateListingState(firestore, { playerId, observedAt }, (state) =>
    advanceListingState(state, observation, observedAt),
  );
}

/**
 * Starts tracking those of the market copy's `listings` that may end before the next `alertsCheck`,
 * which detects a sale only for a listing whose seller it knows. A tracked listing is left unchanged.
 */
export async function seedEndingListings({ firestore, getNow }, listings, observedAt) {
  function seedListing(listing) {
    const { player, sellerId, currentBid, deadline } = listing;
    const transfer = { price: getListingPrice(listing), hasBid: currentBid !== null, deadline };
    return updateListingState(firestore, { playerId: player.id, observedAt }, (state) =>
      state.listing
        ? state
        : advanceListingState(state, { teamId: sellerId, transfer }, observedAt),
    );
  }

  const now = getNow();
  const isEnding = ({ deadline }) => deadline > now && deadline - now < MAX_SEEDED_TIME_LEFT_MS;
  await Promise.all(listings.filter(isEnding).map(seedListing));
}
