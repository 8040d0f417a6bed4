import omit from 'lodash/omit.js';
import {
  hasPremiumCriteria,
  normalizeCriteria,
  omitPremiumCriteria,
} from '../../domain/market/criteria.js';
import { projectLevelAtAge } from '../../domain/market/potential.js';
import { filterListings, getListingPage } from '../../domain/market/search.js';

/** The listing as a user sees it: the rough talent and the projected level are premium data. */
export function presentListing(listing, { isPremium, projection, week }) {
  if (!isPremium) return omit(listing, 'roughTalent');
  return projection
    ? { ...listing, projectedLevel: projectLevelAtAge(listing, projection, week) }
    : listing;
}

/** Answers a validated search `request` from `market`, the shared copy. */
export function searchMarket(market, request, { isPremium, now }) {
  const { week, isAvailable, refreshedAt } = market;
  const requestedCriteria = normalizeCriteria(request.criteria, request.kind);
  const criteria = isPremium ? requestedCriteria : omitPremiumCriteria(requestedCriteria);
  const matches = filterListings(market.listings, criteria, { now, week });
  const { listings, nextCursor } = getListingPage(matches, request);
  return {
    isAvailable,
    refreshedAt,
    totalCount: matches.length,
    listings: listings.map((listing) =>
      presentListing(listing, { isPremium, projection: criteria.projection, week }),
    ),
    nextCursor,
    arePremiumCriteriaIgnored: !isPremium && hasPremiumCriteria(requestedCriteria),
  };
}
