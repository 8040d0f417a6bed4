import { useQuery } from '@tanstack/react-query';
import { getPersistenceOptions } from '../lib/queryClient';
import { useUserScope } from './useUserScope';

/**
 * Reads through the backend function `name`. With `needsGameSession` the request carries the game
 * session, and with `isPersisted` the result opens from the phone's cache. Other options go to
 * `useQuery`, whose result this returns.
 */
export function useBackendQuery(
  name,
  request = {},
  { needsGameSession, isPersisted, ...options } = {},
) {
  const scope = useUserScope();
  const queryKey = [name, request];
  const callFunction = needsGameSession ? scope.callGameFunction : scope.callFunction;
  return useQuery({
    queryKey,
    queryFn: () => callFunction(name, request),
    ...(isPersisted && getPersistenceOptions(scope.cache, queryKey)),
    ...options,
  });
}
