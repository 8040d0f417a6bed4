import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Pill, Row } from '../../components';
import { useCriteriaLabels } from './useCriteriaLabels';

/** One pill for each criterion. A premium criterion of a free user is marked as ignored. */
export function CriteriaPills({ criteria, testID }) {
  const { t } = useTranslation();
  const getCriteriaLabels = useCriteriaLabels();
  return (
    <Row wrap gap="xs" testID={testID}>
      {getCriteriaLabels(criteria).map(({ key, label, isIgnored }) =>
        isIgnored ? (
          <Pill
            key={key}
            icon={Lock}
            tone="warning"
            label={t('market.criteria.ignored', { label })}
          />
        ) : (
          <Pill key={key} label={label} />
        ),
      )}
    </Row>
  );
}
