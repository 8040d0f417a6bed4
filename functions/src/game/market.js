import { resolveCurrency } from '../../domain/currency.js';
import { catchErrorCodes } from '../platform/index.js';
import {
  parsePlayerListing,
  parsePlayerTransfers,
  parseTrainerEntries,
  parseTransferEntries,
} from './marketParsers.js';

/** At 200 entries a page, the market is read up to 30,000 listings. */
const MAX_PAGE_COUNT = 150;
// The game's answer to an unknown path is not known, so any of these can be a rejection of it.
const REJECTION_CODES = ['not_found', 'plus_required', 'game_session_expired'];
const OUTAGE_CODES = ['game_unavailable', 'game_response_invalid'];

/** Fetches the open player listings. `rate` converts the session's currency to the base currency. */
export async function fetchPlayerListings(game, rate) {
  const entries = await game.getAllPages('/transfer', 'transfers', {
    maxPageCount: MAX_PAGE_COUNT,
  });
  return parseTransferEntries(entries, rate);
}

/**
 * Fetches the open trainer listings, or returns null if the game rejects the request. If the
 * request has worked before (`wasAvailable`), an outage is no rejection and is thrown.
 * UNVERIFIED: the path and the response shape are assumed by analogy with the player market.
 */
export function fetchTrainerListings(game, { rate, wasAvailable }) {
  const request = game
    .getAllPages('/transfer/trainer', 'transfers')
    .then((entries) => parseTrainerEntries(entries, rate));
  return catchErrorCodes(
    request,
    wasAvailable ? REJECTION_CODES : [...REJECTION_CODES, ...OUTAGE_CODES],
  );
}

/**
 * Fetches one player with his listing. The response's own currency symbol decides the `rate`,
 * because the game also answers this request when the session has expired.
 */
export async function fetchPlayerListing(game, { playerId, countryCode }) {
  const body = await game.get(`/player/${playerId}`);
  const { rate } = resolveCurrency({
    countryCode,
    symbol: parsePlayerListing(body).currencySymbol,
  });
  return { ...parsePlayerListing(body, rate), rate };
}

/** Fetches the completed transfers of a player, `{price, soldAt}`. */
export async function fetchPlayerTransfers(game, { playerId, rate }) {
  return parsePlayerTransfers(await game.get(`/player/${playerId}/transfer`), rate);
}
