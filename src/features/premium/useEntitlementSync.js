import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { isPremiumActive } from '../../../functions/domain/premium.js';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useUserScope } from '../../hooks/useUserScope';
import { useClubStore, useUser } from '../club/useClub';
import { refreshEntitlement } from './entitlement';

const QUERY_NAME = 'entitlement';

/**
 * Keeps the server's entitlement equal to the store's: at start, on reconnection, on return to the
 * foreground and when the paid period ends. This is how a renewal, a refund, an approved pending
 * purchase or an unconfirmed one arrives. A failure changes nothing and is retried at the next event.
 */
export function useEntitlementSync() {
  const scope = useUserScope();
  const isOnline = useIsOnline();
  const user = useUser();
  const mergeUser = useClubStore((state) => state.mergeUser);
  const isActive = isPremiumActive(user, useNow());
  const hasLapsed = user.isPremium && !isActive;

  useQuery({
    queryKey: [QUERY_NAME, user.premiumExpiresAt, isActive],
    queryFn: () => refreshEntitlement(scope),
    enabled: isOnline,
  });

  const refetchIfStale = useCallback(() => {
    scope.queryClient.refetchQueries(
      { queryKey: [QUERY_NAME], type: 'active', stale: true },
      { cancelRefetch: false },
    );
  }, [scope]);
  useForegroundEffect(refetchIfStale);

  // Open screens lock only when the store changes, and the passing of time does not change it.
  useEffect(() => {
    if (hasLapsed) mergeUser({ isPremium: false });
  }, [hasLapsed, mergeUser]);
}
