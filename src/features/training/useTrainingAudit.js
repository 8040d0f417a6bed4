import mapValues from 'lodash/mapValues';
import { useMemo } from 'react';
import {
  auditTraining,
  getEfficiencyTrend,
  getTrainingWarnings,
} from '../../../functions/domain/training/index.js';
import { useNow } from '../../hooks/useNow';
import { useAllPlayers, useClub } from '../club/useClub';
import { useAllPlayerSettings } from '../playerSettings/usePlayerSettings';

/** The audit of the coming training, its warnings, and the efficiency of past trainings. */
export function useTrainingAudit() {
  const club = useClub();
  const players = useAllPlayers();
  const settingsByPlayerId = useAllPlayerSettings();
  const now = useNow();

  const { audit, trend } = useMemo(() => {
    const chosenPositions = mapValues(settingsByPlayerId, 'position');
    const { lastTrainingWeek } = club;
    return {
      audit: auditTraining({ players, club, chosenPositions }),
      trend: getEfficiencyTrend({ players, lastTrainingWeek, chosenPositions }),
    };
  }, [players, club, settingsByPlayerId]);

  return {
    audit,
    trend,
    warnings: getTrainingWarnings({ players, slots: audit.slots, club, now }),
  };
}
