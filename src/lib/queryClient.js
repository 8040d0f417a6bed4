import { hashKey, QueryCache, QueryClient } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import { MINUTE_MS } from '../../functions/domain/calendar.js';

const KEY_PREFIX = 'query/';
const MAX_PERSISTED_QUERY_COUNT = 150;
const DEFAULT_STALE_MS = 5 * MINUTE_MS;

/** The options that open a query from the phone's cache and keep its results there. */
export function getPersistenceOptions(cache, queryKey) {
  const entry = cache.read(KEY_PREFIX + hashKey(queryKey));
  return {
    initialData: entry?.data,
    initialDataUpdatedAt: entry?.updatedAt,
    meta: { isPersisted: true },
  };
}

function removeOldestQueries(cache) {
  const keys = cache.listKeys().filter((key) => key.startsWith(KEY_PREFIX));
  if (keys.length <= MAX_PERSISTED_QUERY_COUNT) return Promise.resolve();
  const oldestFirst = sortBy(keys, (key) => cache.read(key)?.updatedAt ?? 0);
  return cache.remove(oldestFirst.slice(0, -MAX_PERSISTED_QUERY_COUNT));
}

/** The query client of one user. `onStorageError` receives each failure of `cache`. */
export function createQueryClient(cache, onStorageError) {
  const queryCache = new QueryCache();
  queryCache.subscribe(({ action, query }) => {
    if (action?.type !== 'success' || !query.meta?.isPersisted) return;
    const entry = { data: query.state.data, updatedAt: query.state.dataUpdatedAt };
    cache
      .write({ [KEY_PREFIX + query.queryHash]: entry })
      .then(() => removeOldestQueries(cache))
      .catch(onStorageError);
  });
  return new QueryClient({
    queryCache,
    defaultOptions: {
      // An offline request fails with `no_connection`, which screens show, instead of pausing.
      queries: { networkMode: 'always', retry: false, staleTime: DEFAULT_STALE_MS },
      mutations: { networkMode: 'always' },
    },
  });
}
