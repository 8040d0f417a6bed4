import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from '../../../functions/domain/calendar.js';
import { useBackendQuery } from '../../hooks/useBackendQuery';

/**
 * The live `{player, teamName, listing, recentSale}` of a player, renewed each minute while his open
 * auction is on screen. `knownListing`, from a search, is shown until the first response.
 */
export function useListingDetails(playerId, knownListing) {
  const isFocused = useIsFocused();
  const { data, error, refetch } = useBackendQuery(
    'getListing',
    { playerId },
    {
      needsGameSession: true,
      isPersisted: true,
      staleTime: 0,
      refetchInterval: ({ state }) => (isFocused && state.data?.listing ? MINUTE_MS : false),
    },
  );
  const knownDetails = knownListing && {
    player: knownListing.player,
    teamName: knownListing.sellerName,
    listing: knownListing,
  };
  return { details: data ?? knownDetails, error, refetch };
}
