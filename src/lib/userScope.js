import { createStore } from 'zustand/vanilla';
import { AppError, isSessionError } from './errors';
import { createQueryClient } from './queryClient';
import { openUserCache } from './userCache';

/** Holds the last failure of the phone's storage, until a sync is stored again. */
export function createStorageStatusStore() {
  return createStore(() => ({ storageError: null }));
}

/**
 * Everything that belongs to one signed-in user: cache, stores, queries and backend access.
 * A sign-out drops the scope, so no state can pass to the next user.
 */
export async function openUserScope({ services, session, onSessionExpired }) {
  const { uid, gameSession } = session;
  const cache = await openUserCache(services.storage, uid);
  const stores = new Map();
  let isClosed = false;

  /** Runs a backend request as this user. */
  async function runRequest(sendRequest) {
    try {
      if (!(await services.network.getIsOnline())) throw new AppError('no_connection');
      if ((await services.auth.getUid()) !== uid) throw new AppError('unauthenticated');
      return await sendRequest();
    } catch (error) {
      if (!isClosed && isSessionError(error)) await onSessionExpired();
      throw error;
    }
  }

  function callFunction(name, request = {}, options) {
    return runRequest(() => services.backend.callFunction(name, request, options));
  }

  function reportStorageError(storageError) {
    scope.getStore(createStorageStatusStore).setState({ storageError });
  }

  const scope = {
    uid,
    services,
    cache,
    queryClient: createQueryClient(cache, reportStorageError),
    runRequest,
    callFunction,
    callGameFunction: (name, request, options) =>
      callFunction(name, { ...request, gameSession }, options),
    reportStorageError,
    /** Returns this user's instance of the zustand store that `createUserStore(scope)` builds. */
    getStore(createUserStore) {
      if (!stores.has(createUserStore)) stores.set(createUserStore, createUserStore(scope));
      return stores.get(createUserStore);
    },
    /** Stops this scope from writing the cache or ending the session. */
    close() {
      isClosed = true;
      cache.close();
    },
  };
  return scope;
}
