import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useAlerts } from './useAlerts';

/** The bell of a header, with the number of unread alerts. */
export function AlertsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAlerts().unreadAlerts.length;
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('alerts.openUnread', { count }) : t('alerts.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Alerts', { section: count > 0 ? 'inbox' : 'followed' })}
      testID="alerts-button"
    />
  );
}
