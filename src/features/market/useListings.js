import { keepPreviousData } from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { useBackendQuery } from '../../hooks/useBackendQuery';

/** The listings of up to 100 players in one request. A player who is not on the market has none. */
export function useListings(playerIds) {
  const isEnabled = playerIds.length > 0;
  const { data, isLoading, isPlaceholderData, error, refetch } = useBackendQuery(
    'getListings',
    { playerIds: sortBy(playerIds) },
    {
      needsGameSession: true,
      isPersisted: true,
      enabled: isEnabled,
      placeholderData: keepPreviousData,
    },
  );
  return {
    listingsById: keyBy(data?.listings, (listing) => listing.player.id),
    isLoading: isLoading || (isEnabled && isPlaceholderData),
    error: data ? null : error,
    refetch,
  };
}
