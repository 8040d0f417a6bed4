import { useCallback, useEffect } from 'react';
import { MINUTE_MS } from '../../../functions/domain/calendar.js';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** While `isEnabled`, refetches a query on each return to the foreground and at an interval. */
export function usePeriodicRefetch(refetch, isEnabled) {
  const refresh = useCallback(() => {
    if (isEnabled) refetch({ cancelRefetch: false });
  }, [refetch, isEnabled]);

  useForegroundEffect(refresh);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh]);
}
