import { useMemo } from 'react';
import { buildWeeklyReport, getReportWeeks } from '../../../functions/domain/training/index.js';
import { useAllJuniors, useAllPlayers, useClubStore } from '../club/useClub';

export function useWeeklyReport(week) {
  const players = useAllPlayers();
  const juniors = useAllJuniors();
  return useMemo(() => buildWeeklyReport({ players, juniors, week }), [players, juniors, week]);
}

/** Whether earlier weeks are being downloaded, so that a missing report may still appear. */
export function useIsBackfilling() {
  return useClubStore(({ backfill, runningSync }) => Boolean(backfill && runningSync));
}

/** The weeks that have a report, newest first. */
export function useReportWeeks() {
  const players = useAllPlayers();
  const juniors = useAllJuniors();
  return useMemo(() => getReportWeeks({ players, juniors }), [players, juniors]);
}
