import { createStore } from 'zustand/vanilla';
import { AppError } from '../../lib/errors';
import { removeOtherCaches } from '../../lib/userCache';
import { openUserScope } from '../../lib/userScope';
import { unregisterDevice } from '../notifications/unregisterDevice';

const SIGN_IN_TIMEOUT_MS = 10_000;

/**
 * Who is signed in. The entry point creates one of these, for the screens and the background task.
 * `scope` is the user's scope, or null when signed out.
 */
export function createSession(services) {
  const { auth, backend, network, notifications, sessionStore, storage } = services;
  let restoration = null;

  return createStore((set, get) => {
    function openScope(session) {
      return openUserScope({
        services,
        session,
        onSessionExpired: () => endSession({ hasExpired: true }),
      });
    }

    async function endSession({ hasExpired }) {
      const { scope } = get();
      if (!scope) return;
      scope.close();
      if (!hasExpired) await unregisterDevice(scope);
      // A step that fails must not keep the others from running, or the user signed in.
      await Promise.allSettled([
        sessionStore.clearSession(),
        auth.signOut(),
        !hasExpired && scope.cache.clear(),
      ]);
      set({ scope: null, hasExpired });
    }

    async function readStoredSession() {
      try {
        const session = await sessionStore.readSession();
        set({ scope: session && (await openScope(session)), isRestored: true });
      } catch {
        // The keychain is unreadable before the phone's first unlock, so the next caller retries.
        restoration = null;
        set({ isRestored: true });
      }
    }

    return {
      isRestored: false,
      scope: null,
      hasExpired: false,
      isNewSignIn: false,

      /** Opens the stored session without any network request. Resolves to its scope or null. */
      async restoreSession() {
        restoration ??= readStoredSession();
        await restoration;
        return get().scope;
      },

      async signIn(credentials) {
        if (!(await network.getIsOnline())) throw new AppError('no_connection');
        const { uid, customToken, gameSession } = await backend.callFunction(
          'gameLogin',
          credentials,
          { timeoutMs: SIGN_IN_TIMEOUT_MS },
        );
        await auth.signIn(customToken);
        const hadOtherUser = await removeOtherCaches(storage, uid);
        if (hadOtherUser) await notifications.cancelAll();
        await sessionStore.writeSession({ uid, gameSession });
        restoration = Promise.resolve();
        set({ scope: await openScope({ uid, gameSession }), hasExpired: false, isNewSignIn: true });
      },

      /** Ends the session and erases the user's cache. An expired session keeps the cache. */
      signOut: () => endSession({ hasExpired: false }),

      /** Erases the user's cache and reopens the scope, which makes the next sync a full one. */
      async rebuildCache() {
        const { scope } = get();
        scope.close();
        await scope.cache.clear();
        set({ scope: await openScope(await sessionStore.readSession()) });
      },
    };
  });
}
