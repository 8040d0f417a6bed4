import uniqBy from 'lodash/uniqBy.js';
import { estimateRoughTalent } from '../../domain/market/potential.js';
import { verifyGameSession } from '../game/index.js';
import { fetchPlayerListings, fetchTrainerListings } from '../game/market.js';
import { BackendError } from '../platform/index.js';
import { createSharedCopies } from './sharedCopy.js';
import { collectSoldPrices } from './soldPrices.js';

export function hasKnownCurrency(user) {
  return user.currency.rate !== null;
}

/** Amounts of a country without a rate cannot be converted, so that country has its own copy. */
export function getCopyId(kind, user) {
  return hasKnownCurrency(user) ? kind : `${kind}-${user.countryCode}`;
}

/** Throws unless amounts converted by `rate` are in the currency in which `user` reads amounts. */
export function assertRateMatchesUser(rate, user) {
  if (hasKnownCurrency(user) !== (rate !== null)) {
    throw new BackendError(
      'game_response_invalid',
      `The game's currency does not match countryCode ${user.countryCode}.`,
    );
  }
}

async function fetchPlayerMarket(dependencies, { game, rate, week, previousCopy }) {
  // Offset paging repeats an entry when the market changes between two pages.
  const openListings = uniqBy(
    await fetchPlayerListings(game, rate),
    (listing) => listing.player.id,
  );
  return {
    isAvailable: true,
    listings: openListings.map((listing) => ({
      ...listing,
      roughTalent: estimateRoughTalent(listing.player, week),
    })),
    unresolvedListings:
      rate === null
        ? []
        : await collectSoldPrices(dependencies, { game, rate, previousCopy, openListings }),
  };
}

async function fetchTrainerMarket(dependencies, { game, rate, previousCopy }) {
  const listings = await fetchTrainerListings(game, {
    rate,
    wasAvailable: previousCopy?.isAvailable,
  });
  return { isAvailable: listings !== null, listings: listings ?? [] };
}

const MARKET_FETCHERS = { players: fetchPlayerMarket, trainers: fetchTrainerMarket };

/**
 * Returns `readMarket({kind, user, game})`, which resolves to the shared copy,
 * `{isAvailable, listings, week, refreshedAt}`. An expired copy is refreshed with `game`.
 */
export function createMarketReader(dependencies) {
  const getCopy = createSharedCopies(dependencies);

  return function readMarket({ kind, user, game }) {
    return getCopy(getCopyId(kind, user), async (previousCopy) => {
      // Every user reads this copy, so the rate comes from the session and not from the request.
      const { currency, today, isReadOnly } = await verifyGameSession(game, user);
      if (isReadOnly) throw new BackendError('game_maintenance', 'The game is in read-only mode.');
      assertRateMatchesUser(currency.rate, user);
      const source = { game, rate: currency.rate, week: today.week, previousCopy };
      return { ...(await MARKET_FETCHERS[kind](dependencies, source)), week: today.week };
    });
  };
}
