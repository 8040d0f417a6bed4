import { useUserScope } from '../../hooks/useUserScope';
import { unregisterDevice } from '../notifications/unregisterDevice';
import { useSession } from '../session/useSession';

/** Returns a function that leaves nothing of the user on the phone: no session, cache or reminder. */
export function useSignOut() {
  const scope = useUserScope();
  const signOut = useSession((state) => state.signOut);
  return async () => {
    await unregisterDevice(scope);
    await signOut();
    // A request that was refused meanwhile has ended the session as expired, which keeps the cache.
    await scope.cache.clear();
  };
}
