import { useMemo } from 'react';
import { forecastPlayer, getForecastInput } from '../../../functions/domain/forecast/index.js';
import { useClub, usePlayers } from '../club/useClub';
import { useCommunityTable } from '../community/useCommunityTable';

// Keyed by the player object, which a sync replaces, so every screen shares one calculation.
const cachedForecasts = new WeakMap();

function getCachedForecast(player, club, communityTable) {
  const cached = cachedForecasts.get(player);
  if (cached?.club === club && cached.communityTable === communityTable) return cached.forecast;
  const forecast = forecastPlayer({ ...getForecastInput(player, club), communityTable });
  cachedForecasts.set(player, { club, communityTable, forecast });
  return forecast;
}

/** The result of `forecastPlayer` for an own or a listed player. */
export function usePlayerForecast(player) {
  return getCachedForecast(player, useClub(), useCommunityTable());
}

/** The forecasts of `players`, by player id. `players` should keep its identity between renders. */
export function useForecasts(players) {
  const club = useClub();
  const communityTable = useCommunityTable();
  return useMemo(
    () =>
      Object.fromEntries(
        players.map((player) => [player.id, getCachedForecast(player, club, communityTable)]),
      ),
    [players, club, communityTable],
  );
}

/** The forecasts of the current seniors, by player id. */
export function useSquadForecasts() {
  return useForecasts(usePlayers());
}
