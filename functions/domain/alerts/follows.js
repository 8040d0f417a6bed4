import sortBy from 'lodash/sortBy.js';
import { MINUTE_MS } from '../calendar.js';
import { CRITERIA_RANGES } from '../market/criteria.js';

export const REMINDER_LEAD_MINUTES = 5;

/** A new follow. The price alert is off until the user gives a threshold. */
export function createFollow({ playerId, playerName }, createdAt) {
  return {
    playerId,
    playerName,
    alertPriceUnder: null,
    alertDeadline: true,
    alertSold: true,
    createdAt,
  };
}

/** Whether `amount`, in the base currency, can be the threshold of a price alert. */
export function isValidPriceThreshold(amount) {
  return amount > 0 && amount <= CRITERIA_RANGES.price.max;
}

/** Pairs each follow with its open listing or null: the next deadline first, then the newest follow. */
export function joinFollowsWithListings(follows, listingsById, now) {
  const entries = follows.map((follow) => {
    const listing = listingsById[follow.playerId];
    return { follow, listing: listing?.deadline > now ? listing : null };
  });
  return sortBy(entries, [
    ({ listing }) => listing?.deadline ?? Infinity,
    ({ follow }) => -follow.createdAt,
  ]);
}

/** `{follow, fireAt}` for each listed player whose deadline alert is on. */
export function getDeadlineReminders(follows, listingsById) {
  return follows
    .filter(({ playerId, alertDeadline }) => alertDeadline && listingsById[playerId])
    .map((follow) => ({
      follow,
      fireAt: listingsById[follow.playerId].deadline - REMINDER_LEAD_MINUTES * MINUTE_MS,
    }));
}
