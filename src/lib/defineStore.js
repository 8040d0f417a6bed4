import pick from 'lodash/pick';
import { createStore } from 'zustand/vanilla';

/**
 * Defines a per-user store for `useUserStore` and `scope.getStore`. The `persistedKeys` of its
 * state are kept in the phone's cache. `createActions({ set, get, scope })` returns its actions.
 */
export function defineStore({ name, initialState, persistedKeys = [], createActions }) {
  const cacheKey = `store/${name}`;
  return function createUserStore(scope) {
    const store = createStore((set, get) => ({
      ...initialState,
      ...pick(scope.cache.read(cacheKey), persistedKeys),
      ...createActions?.({ set, get, scope }),
    }));
    store.subscribe((state, previousState) => {
      if (persistedKeys.every((key) => state[key] === previousState[key])) return;
      scope.cache.write({ [cacheKey]: pick(state, persistedKeys) }).catch(scope.reportStorageError);
    });
    return store;
  };
}
