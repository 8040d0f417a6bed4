import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getSquadIndicators } from '../../../functions/domain/squad/indicators.js';
import { Row, StatTile } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { openRoute } from '../../navigation/openRoute';
import { useClub, usePlayers } from '../club/useClub';
import { useMoneyFormat } from '../club/useMoneyFormat';

export function ClubIndicators() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const { formatMoney } = useMoneyFormat();
  const { budget } = useClub();
  const { averageForm, injuredCount } = getSquadIndicators(usePlayers());
  const openSquad = () => openRoute(navigation, 'Squad');
  return (
    <Row align="stretch">
      <StatTile
        label={t('home.averageForm')}
        value={averageForm === null ? '–' : formatNumber(averageForm, 1)}
        onPress={openSquad}
      />
      <StatTile
        label={t('home.injured')}
        value={injuredCount}
        tone={injuredCount > 0 ? 'warning' : 'text'}
        onPress={openSquad}
      />
      <StatTile
        label={t('home.budget')}
        value={formatMoney(budget)}
        tone={budget < 0 ? 'negative' : 'text'}
        onPress={() => openRoute(navigation, 'Market')}
      />
    </Row>
  );
}
