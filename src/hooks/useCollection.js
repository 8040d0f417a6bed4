import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getPersistenceOptions } from '../lib/queryClient';
import { useUserScope } from './useUserScope';

const NO_ITEMS = [];

function getQueryKey(collectionName) {
  return ['documents', collectionName];
}

function createCollectionActions(scope, collectionName) {
  const { documents } = scope.services;
  const queryKey = getQueryKey(collectionName);
  const getPath = (id) => `users/${scope.uid}/${collectionName}/${id}`;

  async function commitChange(sendRequest, updateItems) {
    await scope.runRequest(sendRequest);
    const { status, fetchStatus } = scope.queryClient.getQueryState(queryKey) ?? {};
    scope.queryClient.setQueryData(queryKey, (items = NO_ITEMS) => updateItems(items));
    // A list that never loaded is incomplete, and one that is loading may predate this change.
    if (status !== 'success' || fetchStatus === 'fetching')
      scope.queryClient.invalidateQueries({ queryKey });
  }

  const omitItem = (items, id) => items.filter((item) => item.id !== id);
  return {
    createId: () => documents.createId(),
    saveItem: ({ id, ...fields }) =>
      commitChange(
        () => documents.setDocument(getPath(id), fields),
        (items) => [...omitItem(items, id), { id, ...fields }],
      ),
    updateItem: (id, changes) =>
      commitChange(
        () => documents.updateDocument(getPath(id), changes),
        (items) => items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
      ),
    removeItem: (id) =>
      commitChange(
        () => documents.deleteDocument(getPath(id)),
        (items) => omitItem(items, id),
      ),
  };
}

/**
 * The user's own documents in `collectionName`, in no order, opened from the phone's cache.
 * An action changes `items` once the server has accepted it, and rejects otherwise.
 */
export function useCollection(collectionName, queryOptions) {
  const scope = useUserScope();
  const queryKey = getQueryKey(collectionName);
  const path = `users/${scope.uid}/${collectionName}`;
  const { data, isPending, error, refetch } = useQuery({
    queryKey,
    queryFn: () => scope.runRequest(() => scope.services.documents.listDocuments(path)),
    ...getPersistenceOptions(scope.cache, queryKey),
    ...queryOptions,
  });
  const actions = useMemo(
    () => createCollectionActions(scope, collectionName),
    [scope, collectionName],
  );
  return {
    items: data ?? NO_ITEMS,
    isLoading: isPending,
    error: data ? null : error,
    refetch,
    ...actions,
  };
}
