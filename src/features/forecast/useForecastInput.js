import { useMemo } from 'react';
import { getForecastInput } from '../../../functions/domain/forecast/index.js';
import { useClub } from '../club/useClub';

/** The `{history, trainingPlan}` that `player` is forecast from, stable until a sync changes them. */
export function useForecastInput(player) {
  const club = useClub();
  return useMemo(() => getForecastInput(player, club), [player, club]);
}
