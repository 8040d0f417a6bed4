import mapValues from 'lodash/mapValues';
import { useMemo } from 'react';
import { useUserStore } from '../../hooks/useUserScope';
import { usePlayers } from '../club/useClub';
import { useForecasts } from '../forecast/useForecasts';
import { compareStore } from './compareStore';

const NO_PLAYERS = [];

/** The compared records. Own players are as last synced, and players' skills are `horizonWeeks` ahead. */
export function useComparedRecords(horizonWeeks) {
  const { kind, records } = useUserStore(compareStore);
  const squad = usePlayers();
  const players = useMemo(
    () =>
      kind === 'players'
        ? records.map((record) => squad.find(({ id }) => id === record.id) ?? record)
        : NO_PLAYERS,
    [kind, records, squad],
  );
  const forecasts = useForecasts(players);

  if (kind === 'trainers') return records;
  if (horizonWeeks === 0) return players;
  return players.map((player) => ({
    ...player,
    skills: mapValues(
      forecasts[player.id],
      ({ projectedLevels }) => projectedLevels[horizonWeeks - 1],
    ),
  }));
}
