import { useEffect } from 'react';
import { useCollection } from '../../hooks/useCollection';
import { useServices } from '../../hooks/useServices';
import { useIsPremium } from '../club/useClub';
import { usePeriodicRefetch } from './usePeriodicRefetch';

/** Refetches the alert inbox when a push arrives, and periodically because a push can be lost or turned off. */
export function useInboxUpdates() {
  const { notifications } = useServices();
  const { refetch } = useCollection('alerts');
  const { items: follows } = useCollection('follows');
  const hasActiveFollows = useIsPremium() && follows.length > 0;

  usePeriodicRefetch(refetch, hasActiveFollows);
  useEffect(() => {
    if (!hasActiveFollows) return undefined;
    return notifications.onPushReceived(() => refetch());
  }, [notifications, refetch, hasActiveFollows]);
}
