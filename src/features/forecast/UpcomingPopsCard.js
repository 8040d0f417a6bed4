import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, CardLink } from '../../components';
import { openRoute } from '../../navigation/openRoute';
import { NoUpcomingPops, UpcomingPopList } from './UpcomingPopList';
import { useUpcomingPops } from './useUpcomingPops';

const ROW_COUNT = 3;

/** The squad's next few pops, for Home. */
export function UpcomingPopsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useUpcomingPops();
  const link = (
    <CardLink
      label={t('common.seeAll')}
      onPress={() => openRoute(navigation, 'Training', { section: 'pops' })}
      testID="see-all-pops"
    />
  );
  return (
    <Card title={t('forecast.upcoming.title')} accessory={link} testID="upcoming-pops-card">
      {entries.length > 0 ? (
        <UpcomingPopList entries={entries.slice(0, ROW_COUNT)} />
      ) : (
        <NoUpcomingPops isCompact />
      )}
    </Card>
  );
}
