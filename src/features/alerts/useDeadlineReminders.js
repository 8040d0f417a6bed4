import { useTranslation } from 'react-i18next';
import {
  getDeadlineReminders,
  REMINDER_LEAD_MINUTES,
} from '../../../functions/domain/alerts/follows.js';
import { useCollection } from '../../hooks/useCollection';
import { useIsPremium } from '../club/useClub';
import { useReminders } from '../notifications/useReminders';
import { useFollowedListings } from './useFollows';
import { usePeriodicRefetch } from './usePeriodicRefetch';

/** Keeps a reminder scheduled shortly before each followed deadline. */
export function useDeadlineReminders() {
  const { t } = useTranslation();
  const { items: follows } = useCollection('follows');
  const { listingsById, refetch } = useFollowedListings(follows);
  const hasActiveFollows = useIsPremium() && follows.length > 0;

  usePeriodicRefetch(refetch, hasActiveFollows);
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
