import { useTranslation } from 'react-i18next';
import { Row, StatTile } from '../../components';
import { useMoneyFormat } from '../club/useMoneyFormat';

export function PlayerFacts({ player }) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormat();
  return (
    <Row align="stretch">
      <StatTile label={t('player.value')} value={formatMoney(player.value)} />
      <StatTile label={t('player.wage')} value={formatMoney(player.wage)} />
      <StatTile label={t('player.form')} value={player.form} />
    </Row>
  );
}
