import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { getSeasonWeek } from '../../functions/domain/calendar.js';
import { AfterFirstPaint, Content, IconButton, Screen, TabHeader } from '../components';
import { AlertsButton } from '../features/alerts/AlertsButton';
import { useTodayAlertCount } from '../features/alerts/useAlerts';
import { SyncStatus } from '../features/club/SyncStatus';
import { useClub } from '../features/club/useClub';
import { useRefresh } from '../features/club/useRefresh';
import { UpcomingPopsCard } from '../features/forecast/UpcomingPopsCard';
import { ClubIndicators } from '../features/home/ClubIndicators';
import { MarketCard } from '../features/market/MarketCard';
import { NextMatchCard } from '../features/matches/NextMatchCard';
import { NotificationPromptCard } from '../features/notifications/NotificationPromptCard';
import { LatestTrainingCard } from '../features/report/LatestTrainingCard';
import { TasksCard } from '../features/tasks/TasksCard';
import { useIsOnline } from '../hooks/useIsOnline';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, today } = useClub();
  const refresh = useRefresh({ isErrorInline: useIsOnline() });
  const alertCount = useTodayAlertCount();

  return (
    <Screen testID="home-screen">
      <TabHeader
        title={name}
        eyebrow={t('home.gameWeek', { season: today.season, week: getSeasonWeek(today.week) })}
      >
        <AlertsButton />
        <IconButton
          icon={Settings}
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
          testID="open-settings"
        />
      </TabHeader>
      <Content {...refresh}>
        <SyncStatus onRefresh={refresh.onRefresh} />
        <LatestTrainingCard alertCount={alertCount} />
        <ClubIndicators />
        <NextMatchCard />
        <UpcomingPopsCard />
        <AfterFirstPaint>
          <NotificationPromptCard />
          <TasksCard />
          <MarketCard />
        </AfterFirstPaint>
      </Content>
    </Screen>
  );
}
