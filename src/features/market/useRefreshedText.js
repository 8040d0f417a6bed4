import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';

/** Says when the market's prices were read from the game. */
export function useRefreshedText(refreshedAt) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormat();
  const time = isSameDay(refreshedAt, useNow())
    ? formatTime(refreshedAt)
    : formatDateTime(refreshedAt);
  return t('market.summary.refreshed', { time });
}
