import { keepPreviousData } from '@tanstack/react-query';
import { useBackendQuery } from '../../hooks/useBackendQuery';
import { useClub, useIsPremium } from '../club/useClub';
import { useGetPlayerPosition } from '../playerSettings/usePlayerPosition';

const NO_VALUATIONS = {};

/** Whether the club's amounts can be compared with sales in other currencies. */
export function useHasCurrencyRate() {
  return useClub().currency.rate !== null;
}

/**
 * Values up to 100 `players` in one request. `valuationsById[id]` is null when no sale is comparable,
 * and undefined while loading, without premium and for a player whose skills are hidden.
 */
export function useValuations(players, { includesComparables = false } = {}) {
  const isPremium = useIsPremium();
  const hasCurrencyRate = useHasCurrencyRate();
  const getPosition = useGetPlayerPosition();
  const requestedPlayers = players
    .filter((player) => player.skills)
    .map((player) => ({
      id: player.id,
      age: player.age,
      skills: player.skills,
      position: getPosition(player),
    }));
  const isEnabled = isPremium && hasCurrencyRate && requestedPlayers.length > 0;
  const { data, isLoading, isPlaceholderData, error, refetch } = useBackendQuery(
    'getValuations',
    { players: requestedPlayers, includesComparables },
    { isPersisted: true, enabled: isEnabled, placeholderData: keepPreviousData },
  );
  return {
    valuationsById: (isEnabled && data?.valuationsById) || NO_VALUATIONS,
    isLoading: isLoading || (isEnabled && isPlaceholderData),
    error: data ? null : error,
    refetch,
  };
}
