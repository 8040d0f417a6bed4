import { isSameDay } from 'date-fns/isSameDay';
import orderBy from 'lodash/orderBy';
import { useAction } from '../../hooks/useAction';
import { useCollection } from '../../hooks/useCollection';
import { useNow } from '../../hooks/useNow';

/** The alert inbox, newest first. `markAsRead.run(alerts)` stores their read state. */
export function useAlerts(queryOptions) {
  const { items, isLoading, error, refetch, updateItem } = useCollection('alerts', queryOptions);
  const markAsRead = useAction((alerts) =>
    Promise.all(alerts.map(({ id }) => updateItem(id, { read: true }))),
  );
  const alerts = orderBy(items, 'firedAt', 'desc');
  return {
    alerts,
    unreadAlerts: alerts.filter(({ read }) => !read),
    isLoading,
    error,
    refetch,
    markAsRead,
  };
}

export function useTodayAlertCount() {
  const now = useNow();
  return useCollection('alerts').items.filter(({ firedAt }) => isSameDay(firedAt, now)).length;
}
