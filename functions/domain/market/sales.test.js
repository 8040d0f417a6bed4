import range from 'lodash/range.js';
import { buildListing, MARKET_NOW } from '../../../test/fixtures/market.js';
import { DAY_MS, MINUTE_MS, WEEK_MS } from '../calendar.js';
import { findSale, MAX_UNRESOLVED_COUNT, planSaleLookups } from './sales.js';

const buildExpired = (fields) => buildListing({ deadline: MARKET_NOW - MINUTE_MS, ...fields });
const planLookups = (seenListings, openListings = []) =>
  planSaleLookups({ seenListings, openListings, now: MARKET_NOW });

describe('planSaleLookups', () => {
  test('looks up 20 listings and defers the rest', () => {
    const { due, deferred } = planLookups(range(25).map((id) => buildExpired({ id })));
    expect([due.length, deferred.length]).toEqual([20, 5]);
  });

  test('bounds the deferred listings', () => {
    const { deferred } = planLookups(
      range(2 * MAX_UNRESOLVED_COUNT).map((id) => buildExpired({ id })),
    );
    expect(deferred).toHaveLength(MAX_UNRESOLVED_COUNT);
  });

  test('looks up a listing with a bid first', () => {
    const withBid = buildExpired({ id: 2, currentBid: 5 });
    expect(planLookups([buildExpired(), withBid]).due[0]).toBe(withBid);
  });

  test('waits for the deadline of a listing that left early', () => {
    expect(planLookups([buildListing()])).toEqual({ due: [], deferred: [buildListing()] });
  });

  test('skips a listing whose deadline moved', () => {
    expect(planLookups([buildExpired()], [buildListing()])).toEqual({ due: [], deferred: [] });
  });

  test('looks up a player whom his buyer has listed again', () => {
    expect(planLookups([buildExpired()], [buildListing({ sellerId: 8 })]).due).toHaveLength(1);
  });

  test('drops a listing that ended over a week ago', () => {
    expect(planLookups([buildExpired({ deadline: MARKET_NOW - WEEK_MS - 1 })])).toEqual({
      due: [],
      deferred: [],
    });
  });
});

describe('findSale', () => {
  const earlierTransfer = { price: 1, soldAt: MARKET_NOW - 3 * DAY_MS };

  test('takes the transfer at the deadline, with the skills seen in the listing', () => {
    const listing = buildExpired();
    const sale = findSale(listing, [{ price: 2, soldAt: MARKET_NOW }, earlierTransfer]);
    expect(sale).toMatchObject({ price: 2, skills: listing.player.skills });
  });

  test('does not take an earlier transfer for this sale', () => {
    expect(findSale(buildExpired(), [earlierTransfer])).toBeNull();
  });
});
