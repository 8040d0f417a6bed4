import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getDeadlineReminders,
  REMINDER_LEAD_MINUTES,
} from '../../../functions/domain/alerts/follows.js';
import { MINUTE_MS } from '../../../functions/domain/calendar.js';
import { useCollection } from '../../hooks/useCollection';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useIsPremium } from '../club/useClub';
import { useReminders } from '../notifications/useReminders';
import { useFollowedListings } from './useFollows';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** While `isEnabled`, refetches a query on each return to the foreground and at an interval. */
function usePeriodicRefetch(refetch, isEnabled) {
  const refresh = useCallback(() => {
    if (isEnabled) refetch({ cancelRefetch: false });
  }, [refetch, isEnabled]);

  useForegroundEffect(refresh);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh]);
}

/** Keeps a reminder scheduled shortly before each followed deadline, and the alert inbox current. */
export function useDeadlineReminders() {
  const { t } = useTranslation();
  const { items: follows } = useCollection('follows');
  const { listingsById, refetch } = useFollowedListings(follows);
  const hasActiveFollows = useIsPremium() && follows.length > 0;

  usePeriodicRefetch(refetch, hasActiveFollows);
  usePeriodicRefetch(useCollection('alerts').refetch, hasActiveFollows);
  useReminders(
    'deadlines',
    getDeadlineReminders(follows, listingsById).map(({ follow, fireAt }) => ({
      id: follow.id,
      fireAt,
      title: t('alerts.reminder.title', { name: follow.playerName }),
      body: t('alerts.reminder.body', { count: REMINDER_LEAD_MINUTES }),
      target: { route: 'ListedPlayer', params: { playerId: follow.playerId } },
    })),
  );
}
