import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Repeats a stale `query` while its screen is visible. A tab stays mounted as its auctions end. */
export function useRefetchWhenStale({ isStale, refetch }, { isPaused = false } = {}) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const shouldRefetch = isStale && isFocused && isOnline && !isPaused;
  useEffect(() => {
    if (shouldRefetch) refetch({ cancelRefetch: false });
  }, [shouldRefetch, refetch]);
}
