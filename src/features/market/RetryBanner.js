import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { getErrorMessage } from '../../lib/errors';

/** Explains why data that is still on screen could not be updated. */
export function RetryBanner({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      message={getErrorMessage(t, error)}
      actionLabel={t('common.retry')}
      onAction={() => onRetry()}
    />
  );
}
