import { useAction } from '../../hooks/useAction';

/** The `onRefresh` and `isRefreshing` props that repeat one query. A failure is a toast. */
export function usePullToRefetch(refetch) {
  const { run, isPending } = useAction(() => refetch({ throwOnError: true }));
  return { onRefresh: () => run(), isRefreshing: isPending };
}
