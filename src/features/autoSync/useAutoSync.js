import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isTrainingUnsynced } from '../../../functions/domain/autoSync.js';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserScope } from '../../hooks/useUserScope';
import { clubStore } from '../club/clubStore';
import { startSync } from '../club/syncClub';
import { useClub } from '../club/useClub';
import { useReminders } from '../notifications/useReminders';
import { buildSyncReminders } from './trainingNotifications';

/** Registers the background tasks, syncs a missed training when the app opens, and reminds the user if neither happens. */
export function useAutoSync() {
  const { t } = useTranslation();
  const scope = useUserScope();
  const isOnline = useIsOnline();

  useReminders('training', buildSyncReminders(t, useClub()));

  useEffect(() => {
    scope.services.backgroundTasks
      .register()
      .catch((error) => console.warn('Could not register the background tasks', error));
  }, [scope]);

  const syncMissedTraining = useCallback(() => {
    const { club } = scope.getStore(clubStore).getState();
    if (isOnline && isTrainingUnsynced(club, Date.now())) startSync(scope);
  }, [scope, isOnline]);
  useForegroundEffect(syncMissedTraining);
}
