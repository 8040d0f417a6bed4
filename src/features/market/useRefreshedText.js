import { useTranslation } from 'react-i18next';
import { useRecentTimeText } from '../../hooks/useRecentTimeText';

/** Says when the market's prices were read from the game. */
export function useRefreshedText(refreshedAt) {
  const { t } = useTranslation();
  const time = useRecentTimeText(refreshedAt);
  return t('market.summary.refreshed', { time });
}
