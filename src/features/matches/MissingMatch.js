import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import { openRoute } from '../../navigation/openRoute';

/** Stands in for a match that a sync removed from the club's list. */
export function MissingMatch() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={CalendarDays}
      title={t('matches.missing.title')}
      message={t('matches.missing.message')}
      actionLabel={t('matches.missing.action')}
      onAction={() => openRoute(navigation, 'Matches')}
    />
  );
}
