import { useEffect } from 'react';
import { useUserStore } from '../../hooks/useUserScope';
import { useClubStore } from '../club/useClub';
import { notificationStore } from './notificationStore';
import { useNotificationPermission } from './useNotificationPermission';

/**
 * Keeps the scheduled notifications of `kind` equal to `reminders`, or to none while the user has turned `kind` off.
 *
 * @param reminders `[{id, fireAt, title, body, target}]`, compared by content.
 */
export function useReminders(kind, reminders) {
  const { status } = useNotificationPermission();
  const isEnabled = useClubStore((state) => state.user?.notifications[kind]);
  const replaceReminders = useUserStore(notificationStore, (state) => state.replaceReminders);
  const remindersJson = JSON.stringify(isEnabled && status === 'granted' ? reminders : []);

  useEffect(() => {
    if (status !== null) replaceReminders(kind, JSON.parse(remindersJson));
  }, [replaceReminders, kind, remindersJson, status]);
}
