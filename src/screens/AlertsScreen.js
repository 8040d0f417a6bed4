import { useTranslation } from 'react-i18next';
import { Header, Screen, SegmentedControl, Toolbar } from '../components';
import { AlertInbox } from '../features/alerts/AlertInbox';
import { FollowedList } from '../features/alerts/FollowedList';
import { PausedFollowList } from '../features/alerts/PausedFollowList';
import { useAlerts } from '../features/alerts/useAlerts';
import { OfflineNotice } from '../features/club/SyncStatus';
import { useIsPremium } from '../features/club/useClub';

export function AlertsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { alerts, unreadAlerts } = useAlerts({ staleTime: 0 });
  const hasInbox = isPremium || alerts.length > 0;
  const section = (hasInbox && route.params?.section) || 'followed';
  const FollowList = isPremium ? FollowedList : PausedFollowList;
  const count = unreadAlerts.length;
  const sections = [
    { value: 'followed', label: t('alerts.sections.followed'), testID: 'section-followed' },
    {
      value: 'inbox',
      label: count > 0 ? t('alerts.sections.inboxUnread', { count }) : t('alerts.sections.inbox'),
      testID: 'section-inbox',
    },
  ];

  return (
    <Screen testID="alerts-screen">
      <Header title={t('alerts.title')} />
      <Toolbar>
        <OfflineNotice />
        {hasInbox && (
          <SegmentedControl
            options={sections}
            value={section}
            onChange={(value) => navigation.setParams({ section: value })}
          />
        )}
      </Toolbar>
      {section === 'inbox' ? <AlertInbox /> : <FollowList />}
    </Screen>
  );
}
