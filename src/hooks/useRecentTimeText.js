import { isSameDay } from 'date-fns/isSameDay';
import { useFormat } from './useFormat';
import { useNow } from './useNow';

/** "09:12" for a `time` of today, and the date with it for any other day. */
export function useRecentTimeText(time) {
  const { formatTime, formatDateTime } = useFormat();
  return isSameDay(time, useNow()) ? formatTime(time) : formatDateTime(time);
}
