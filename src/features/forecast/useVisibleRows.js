import { useMemo } from 'react';
import { getVisibleHistory } from '../../../functions/domain/premium.js';
import { useClub, useIsPremium } from '../club/useClub';

/** The `rows` (each with a `week`) that the user's plan shows: all with premium, else the last 8 weeks. */
export function useVisibleRows(rows) {
  const isPremium = useIsPremium();
  const lastWeek = useClub().lastTrainingWeek;
  return useMemo(
    () => getVisibleHistory(rows, { isPremium, lastWeek }),
    [rows, isPremium, lastWeek],
  );
}
