import { useMemo } from 'react';
import { WEEKS_PER_SEASON } from '../../../functions/domain/calendar.js';
import { listUpcomingPops } from '../../../functions/domain/forecast/index.js';
import { usePlayers } from '../club/useClub';
import { useSquadForecasts } from './useForecasts';

export const UPCOMING_WEEK_COUNT = WEEKS_PER_SEASON;

/**
 * The squad's expected pops of the next 13 weeks as `{player, pop}`, soonest first. A player with no
 * `assignment` is left out, since his forecast uses an assumed training.
 */
export function useUpcomingPops() {
  const players = usePlayers();
  const forecastsById = useSquadForecasts();
  return useMemo(
    () =>
      listUpcomingPops(
        players.filter(({ assignment }) => assignment),
        forecastsById,
        UPCOMING_WEEK_COUNT,
      ),
    [players, forecastsById],
  );
}
