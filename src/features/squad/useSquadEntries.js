import { useMemo } from 'react';
import { getNextPop } from '../../../functions/domain/forecast/index.js';
import { useAllJuniors, useAllPlayers } from '../club/useClub';
import { useSquadForecasts } from '../forecast/useForecasts';
import { useGetPlayerPosition } from '../playerSettings/usePlayerPosition';

/** The list entries ({ type, record, position?, nextPop? }) of each section of the Squad screen. */
export function useSquadEntries() {
  const players = useAllPlayers();
  const juniors = useAllJuniors();
  const forecasts = useSquadForecasts();
  const getPosition = useGetPlayerPosition();

  return useMemo(() => {
    const seniorEntries = players.map((record) => ({
      type: 'senior',
      record,
      position: getPosition(record),
      nextPop: (forecasts[record.id] && getNextPop(forecasts[record.id])) ?? undefined,
    }));
    // A promoted junior continues as a senior, whose screen links to his academy years.
    const juniorEntries = juniors
      .filter((record) => !record.promotedPlayerId)
      .map((record) => ({ type: 'junior', record }));
    return {
      seniors: seniorEntries.filter(({ record }) => !record.isFormer),
      juniors: juniorEntries.filter(({ record }) => !record.isFormer),
      former: [...seniorEntries, ...juniorEntries].filter(({ record }) => record.isFormer),
    };
  }, [players, juniors, forecasts, getPosition]);
}
