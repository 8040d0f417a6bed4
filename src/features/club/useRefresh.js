import { useAction } from '../../hooks/useAction';
import { useUserScope } from '../../hooks/useUserScope';
import { syncClub } from './syncClub';

/** The `onRefresh` and `isRefreshing` props of a pull-to-refresh that syncs. A failure is a toast. */
export function useRefresh() {
  const scope = useUserScope();
  const { run, isPending } = useAction(async () => {
    await syncClub(scope);
    await scope.queryClient.invalidateQueries();
  });
  return { onRefresh: () => run(), isRefreshing: isPending };
}
