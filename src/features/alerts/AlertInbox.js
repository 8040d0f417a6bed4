import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Gavel from 'lucide-react-native/icons/gavel';
import Lock from 'lucide-react-native/icons/lock';
import Tag from 'lucide-react-native/icons/tag';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Banner,
  Card,
  CardLink,
  Column,
  Content,
  EmptyState,
  ErrorState,
  List,
  Pill,
  Row,
  Skeleton,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { useIsPremium } from '../club/useClub';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { useRefresh } from '../club/useRefresh';
import { useAlerts } from './useAlerts';

const BADGES = {
  price: { icon: Tag, tone: 'positive' },
  deadline: { icon: Timer, tone: 'warning' },
  sold: { icon: Gavel, tone: 'violet' },
};

function AlertCard({ alert, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormat();
  const { formatExactMoney } = useMoneyFormat();
  const { type, price, deadline, playerName, firedAt, read } = alert;
  const message =
    type === 'sold' && price === null
      ? t('alerts.inbox.soldWithoutPrice')
      : t(`alerts.inbox.messages.${type}`, {
          price: formatExactMoney(price),
          time: formatTime(deadline),
        });

  return (
    <Card onPress={onPress} style={styles.card} testID="alert">
      <Row gap="md">
        <Badge icon={BADGES[type].icon} tone={read ? 'secondary' : BADGES[type].tone} />
        <Column flex gap="xxs">
          <Row justify="space-between">
            <Text variant="bodyStrong">{playerName}</Text>
            {!read && <Pill label={t('alerts.inbox.new')} />}
          </Row>
          <Text variant="caption" tone={read ? 'secondary' : 'text'}>
            {message}
          </Text>
          <Text variant="small" tone="secondary">
            {formatDateTime(firedAt)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function PausedNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useIsPremium()) return null;
  return (
    <Banner
      tone="warning"
      icon={Lock}
      message={t('alerts.paused.notice')}
      actionLabel={t('market.summary.unlock')}
      onAction={() => navigation.navigate('Premium', { feature: 'alerts' })}
    />
  );
}

/** The alerts that have fired, newest first. Opening one marks it as read. */
export function AlertInbox() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const refreshProps = useRefresh();
  const { alerts, unreadAlerts, isLoading, error, refetch, markAsRead } = useAlerts();

  function openAlert(alert) {
    if (!alert.read && isOnline) markAsRead.run([alert]);
    navigation.navigate('ListedPlayer', { playerId: alert.playerId });
  }

  if (alerts.length === 0) {
    return (
      <Content {...refreshProps}>
        {isLoading && <Skeleton />}
        {error && <ErrorState error={error} onRetry={refetch} />}
        {!isLoading && !error && (
          <EmptyState
            icon={Bell}
            title={t('alerts.inbox.emptyTitle')}
            message={t('alerts.inbox.emptyMessage')}
          />
        )}
      </Content>
    );
  }

  const hasUnread = unreadAlerts.length > 0;
  const header = (
    <>
      <PausedNotice />
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="label" tone="secondary">
          {hasUnread
            ? t('alerts.inbox.unread', { count: unreadAlerts.length })
            : t('alerts.inbox.allRead')}
        </Text>
        {hasUnread && (
          <CardLink
            label={t('alerts.inbox.markAllRead')}
            isDisabled={!isOnline}
            onPress={() => markAsRead.run(unreadAlerts)}
          />
        )}
      </Row>
    </>
  );
  return (
    <List
      data={alerts}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AlertCard alert={item} onPress={() => openAlert(item)} />}
      ListHeaderComponent={header}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  header: { paddingVertical: spacing.md },
});
