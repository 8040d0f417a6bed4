import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { useBackendQuery } from '../../hooks/useBackendQuery';

/** The listings of up to 100 players in one request. A player who is not on the market has none. */
export function useListings(playerIds) {
  const { data, isLoading, error, refetch } = useBackendQuery(
    'getListings',
    { playerIds: sortBy(playerIds) },
    { needsGameSession: true, isPersisted: true, enabled: playerIds.length > 0 },
  );
  return {
    listingsById: keyBy(data?.listings, (listing) => listing.player.id),
    isLoading,
    error: data ? null : error,
    refetch,
  };
}
