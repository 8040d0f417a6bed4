import { DAY_MS, HOUR_MS, MINUTE_MS } from '../calendar.js';
import { getDueAlerts } from './dueAlerts.js';
import { createFollow, getDeadlineReminders, joinFollowsWithListings } from './follows.js';
import { advanceListingState, EMPTY_LISTING_STATE } from './listingState.js';

const NOW = Date.UTC(2027, 0, 11);
const SELLER_ID = 1;
const BUYER_ID = 2;
const TRANSFER = { price: 500_000, hasBid: true, deadline: NOW + 2 * HOUR_MS };
const FOLLOW = createFollow({ playerId: 7, playerName: 'Jan Kos' }, NOW);
const OPEN_STATE = advanceListingState(
  EMPTY_LISTING_STATE,
  { teamId: SELLER_ID, transfer: TRANSFER },
  NOW,
);
const SOLD_STATE = advanceListingState(
  OPEN_STATE,
  { teamId: BUYER_ID, transfer: null },
  NOW + 3 * HOUR_MS,
);

describe('advanceListingState', () => {
  test.each([
    ['a higher bid', { price: 600_000 }, NOW + HOUR_MS, true],
    ['a deadline moved before it passed', { deadline: NOW + 2 * DAY_MS }, NOW + HOUR_MS, true],
    [
      'a deadline extended by late bids',
      { deadline: NOW + 3 * HOUR_MS },
      TRANSFER.deadline + MINUTE_MS,
      true,
    ],
    [
      'a new auction between two checks',
      { deadline: NOW + 2 * DAY_MS },
      TRANSFER.deadline + MINUTE_MS,
      false,
    ],
    ['a bid that is gone', { hasBid: false }, NOW + HOUR_MS, false],
  ])('after %s (%j at %i), the listing is the same: %s', (_, changes, now, isSame) => {
    const observation = { teamId: SELLER_ID, transfer: { ...TRANSFER, ...changes } };
    const { listing } = advanceListingState(OPEN_STATE, observation, now);
    expect(listing.id === OPEN_STATE.listing.id).toBe(isSame);
  });

  test('an unlisted player of the same team is withdrawn', () => {
    expect(advanceListingState(OPEN_STATE, { teamId: SELLER_ID, transfer: null }, NOW)).toEqual(
      EMPTY_LISTING_STATE,
    );
  });

  test('a listing by the buyer is both a sale and a new listing', () => {
    const { sale, listing } = advanceListingState(
      OPEN_STATE,
      { teamId: BUYER_ID, transfer: TRANSFER },
      NOW + 1,
    );
    expect([sale.id, listing.id]).toEqual([NOW, NOW + 1]);
  });
});

describe('getDueAlerts', () => {
  const soldAt = SOLD_STATE.sale.seenSoldAt;

  test.each([
    ['a price equal to the threshold', { alertPriceUnder: 500_000 }, OPEN_STATE, NOW, ['price']],
    ['a price above the threshold', { alertPriceUnder: 499_999 }, OPEN_STATE, NOW, []],
    ['a deadline exactly an hour away', {}, OPEN_STATE, NOW + HOUR_MS, []],
    ['a deadline under an hour away', {}, OPEN_STATE, NOW + HOUR_MS + 1, ['deadline']],
    ['a deadline alert that is off', { alertDeadline: false }, OPEN_STATE, NOW + HOUR_MS + 1, []],
    ['a deadline that has passed', { alertPriceUnder: 500_000 }, OPEN_STATE, TRANSFER.deadline, []],
    ['a sale', {}, SOLD_STATE, soldAt, ['sold']],
    ['a sold alert that is off', { alertSold: false }, SOLD_STATE, soldAt, []],
    ['a sale before the follow', { createdAt: soldAt + 1 }, SOLD_STATE, soldAt + 2, []],
    ['a sale long ago', {}, SOLD_STATE, soldAt + DAY_MS, []],
  ])('%s', (_, settings, state, now, expectedTypes) => {
    expect(getDueAlerts({ ...FOLLOW, ...settings }, state, now).map(({ type }) => type)).toEqual(
      expectedTypes,
    );
  });
});

describe('follows', () => {
  const follows = [1, 2, 3].map((playerId) => ({ ...FOLLOW, playerId }));
  const listingsById = {
    1: { deadline: NOW - 1 },
    2: { deadline: NOW + DAY_MS },
    3: { deadline: NOW + HOUR_MS },
  };

  test('are ordered by deadline, with ended listings last', () => {
    expect(
      joinFollowsWithListings(follows, listingsById, NOW).map(({ follow }) => follow.playerId),
    ).toEqual([3, 2, 1]);
  });

  test('get a reminder 5 minutes before the deadline only if listed with the deadline alert on', () => {
    const mutedFollow = { ...follows[1], alertDeadline: false };
    expect(getDeadlineReminders([FOLLOW, mutedFollow, follows[2]], listingsById)).toEqual([
      { follow: follows[2], fireAt: NOW + 55 * MINUTE_MS },
    ]);
  });
});
