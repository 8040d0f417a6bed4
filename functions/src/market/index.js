import omit from 'lodash/omit.js';
import { estimateValuation } from '../../domain/market/valuation.js';
import { isPremiumActive } from '../../domain/premium.js';
import { seedEndingListings } from '../alerts/trackListing.js';
import { BackendError, defineCallable } from '../platform/index.js';
import { fetchListingDetails } from './listingDetails.js';
import { createMarketReader, hasKnownCurrency } from './marketReader.js';
import {
  getListingSchema,
  getListingsSchema,
  getValuationsSchema,
  searchMarketSchema,
} from './requestSchemas.js';
import { createSalesReader } from './salesStore.js';
import { presentListing, searchMarket } from './searchMarket.js';
import { REFRESH_TIMEOUT_MS } from './sharedCopy.js';

// These functions keep the market or its sales in memory, and a refresh must end before its lease.
const OPTIONS = { memory: '1GiB', timeoutSeconds: REFRESH_TIMEOUT_MS / 1000 };

export function createMarketFunctions(dependencies) {
  const readMarket = createMarketReader(dependencies);
  const readSales = createSalesReader(dependencies);

  async function handleSearch({ data, user, game }) {
    const market = await readMarket({ kind: data.kind, user, game });
    const now = dependencies.getNow();
    return searchMarket(market, data, { isPremium: isPremiumActive(user, now), now });
  }

  async function handleListings({ data, user, game }) {
    const market = await readMarket({ kind: 'players', user, game });
    const playerIds = new Set(data.playerIds);
    const isPremium = isPremiumActive(user, dependencies.getNow());
    const listings = market.listings.filter((listing) => playerIds.has(listing.player.id));
    // The app requests the listings of its follows, and does so again after each new follow.
    if (isPremium) await seedEndingListings(dependencies, listings, market.refreshedAt);
    return { listings: listings.map((listing) => presentListing(listing, { isPremium })) };
  }

  function handleListing({ data, user, game }) {
    return fetchListingDetails({ game, user, playerId: data.playerId, now: dependencies.getNow() });
  }

  async function handleValuations({ data, user }) {
    if (!hasKnownCurrency(user)) {
      throw new BackendError(
        'currency_unsupported',
        `countryCode ${user.countryCode} has no currency rate.`,
      );
    }
    const sales = await readSales();
    const entries = data.players.map((player) => {
      const valuation = estimateValuation(player, sales, dependencies.getNow());
      return [
        player.id,
        valuation && !data.includesComparables ? omit(valuation, 'comparables') : valuation,
      ];
    });
    return { valuationsById: Object.fromEntries(entries) };
  }

  return {
    searchMarket: defineCallable(dependencies, {
      schema: searchMarketSchema,
      options: OPTIONS,
      handler: handleSearch,
    }),
    getListings: defineCallable(dependencies, {
      schema: getListingsSchema,
      options: OPTIONS,
      handler: handleListings,
    }),
    getListing: defineCallable(dependencies, { schema: getListingSchema, handler: handleListing }),
    getValuations: defineCallable(dependencies, {
      schema: getValuationsSchema,
      requiresPremium: true,
      options: OPTIONS,
      handler: handleValuations,
    }),
  };
}
