import { useMemo } from 'react';
import { buildWeeklyReport, getReportWeeks } from '../../../functions/domain/training/index.js';
import { useAllJuniors, useAllPlayers } from '../club/useClub';

export function useWeeklyReport(week) {
  const players = useAllPlayers();
  const juniors = useAllJuniors();
  return useMemo(() => buildWeeklyReport({ players, juniors, week }), [players, juniors, week]);
}

/** The weeks that have a report, newest first. */
export function useReportWeeks() {
  const players = useAllPlayers();
  const juniors = useAllJuniors();
  return useMemo(() => getReportWeeks({ players, juniors }), [players, juniors]);
}
