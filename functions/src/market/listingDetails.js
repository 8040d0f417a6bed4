import maxBy from 'lodash/maxBy.js';
import { WEEK_MS } from '../../domain/calendar.js';
import { fetchPlayerListing, fetchPlayerTransfers } from '../game/market.js';
import { BackendError } from '../platform/index.js';
import { assertRateMatchesUser } from './marketReader.js';

const RECENT_SALE_MS = 2 * WEEK_MS;

async function fetchRecentSale(game, { playerId, rate, now }) {
  const transfers = await fetchPlayerTransfers(game, { playerId, rate });
  return (
    maxBy(
      transfers.filter(({ soldAt }) => now - soldAt <= RECENT_SALE_MS),
      'soldAt',
    ) ?? null
  );
}

/**
 * Fetches the live state of one player: `{player, teamName, listing, recentSale}`. `listing` is
 * null once he has left the market; `recentSale` is then `{price, soldAt}`, or null if he was unsold.
 */
export async function fetchListingDetails({ game, user, playerId, now }) {
  const { player, teamId, teamName, transfer, rate } = await fetchPlayerListing(game, {
    playerId,
    countryCode: user.countryCode,
  });
  assertRateMatchesUser(rate, user);
  if (transfer === undefined || (transfer !== null && player.skills === null)) {
    throw new BackendError(
      'game_response_invalid',
      `/player/${playerId} lacks the transfer key, or the skills of a listed player.`,
    );
  }
  if (transfer === null) {
    return {
      player,
      teamName,
      listing: null,
      recentSale: await fetchRecentSale(game, { playerId, rate, now }),
    };
  }
  const { askingPrice, currentBid, deadline } = transfer;
  const listing = {
    player,
    sellerId: teamId,
    sellerName: teamName,
    askingPrice,
    currentBid,
    deadline,
  };
  return { player, teamName, listing, recentSale: null };
}
