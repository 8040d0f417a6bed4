import { useTranslation } from 'react-i18next';
import { Pill } from '../../components';
import { useFormat } from '../../hooks/useFormat';

/** A signed, coloured change: "+1", or its `label`, or "+2 over 3 weeks" when weeks were missed. */
export function ChangePill({ delta, label, weekCount = 1 }) {
  const { t } = useTranslation();
  const { formatSigned } = useFormat();
  const change = label ?? formatSigned(delta);
  return (
    <Pill
      tone={delta > 0 ? 'positive' : 'negative'}
      label={weekCount > 1 ? t('report.span', { delta: change, count: weekCount }) : change}
    />
  );
}
