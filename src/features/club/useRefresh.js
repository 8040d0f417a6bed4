import { useAction } from '../../hooks/useAction';
import { useUserScope } from '../../hooks/useUserScope';
import { syncClub } from './syncClub';

/**
 * The `onRefresh` and `isRefreshing` props of a pull-to-refresh that syncs. A failure is a toast,
 * unless `isErrorInline` says that the screen shows `syncError` itself.
 */
export function useRefresh({ isErrorInline } = {}) {
  const scope = useUserScope();
  const { run, isPending } = useAction(
    async () => {
      await syncClub(scope);
      await scope.queryClient.invalidateQueries();
    },
    { isErrorInline },
  );
  return { onRefresh: () => run(), isRefreshing: isPending };
}
