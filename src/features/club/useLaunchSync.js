import { useCallback, useEffect } from 'react';
import { MINUTE_MS } from '../../../functions/domain/calendar.js';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useUserScope } from '../../hooks/useUserScope';
import { useSession } from '../session/useSession';
import { clubStore } from './clubStore';
import { startSync } from './syncClub';

const MAX_DATA_AGE_MS = 30 * MINUTE_MS;

/** Syncs after a sign-in, and whenever the app opens on data that is incomplete or old. */
export function useLaunchSync() {
  const scope = useUserScope();
  const isNewSignIn = useSession((state) => state.isNewSignIn);

  useEffect(() => {
    if (isNewSignIn) startSync(scope);
  }, [scope, isNewSignIn]);

  const syncIfStale = useCallback(() => {
    const { cursor, backfill, lastSyncedAt } = scope.getStore(clubStore).getState();
    const isIncomplete = cursor === null || backfill !== null;
    if (isIncomplete || Date.now() - lastSyncedAt > MAX_DATA_AGE_MS) startSync(scope);
  }, [scope]);
  useForegroundEffect(syncIfStale);
}
