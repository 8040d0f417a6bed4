import { useBackendQuery } from '../../hooks/useBackendQuery';
import { useIsPremium } from '../club/useClub';

/**
 * A cached read of a paid analysis. `isLocked` is true without premium, whether the phone knows
 * that or the server says so; a cached result must then stay hidden.
 */
export function usePremiumQuery(name, request, options) {
  const isPremium = useIsPremium();
  const { data, error, refetch } = useBackendQuery(name, request, {
    needsGameSession: true,
    isPersisted: true,
    enabled: isPremium,
    ...options,
  });
  return { data, error, refetch, isLocked: !isPremium || error?.code === 'premium_required' };
}
