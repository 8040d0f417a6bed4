import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinFollowsWithListings } from '../../../functions/domain/alerts/follows.js';
import { LIMITS } from '../../../functions/domain/limits.js';
import {
  Banner,
  Card,
  Column,
  Content,
  EmptyState,
  ErrorState,
  List,
  Skeleton,
  Text,
} from '../../components';
import { useCollection } from '../../hooks/useCollection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { openRoute } from '../../navigation/openRoute';
import { spacing } from '../../theme';
import { useRefresh } from '../club/useRefresh';
import { DeadlineCountdown } from '../market/DeadlineCountdown';
import { RetryBanner } from '../market/RetryBanner';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useValuations } from '../valuation/useValuations';
import { AlertToggles } from './AlertToggles';
import { FollowCard } from './FollowCard';
import { PriceAlertSheet } from './PriceAlertSheet';
import { useFollowedListings, useUnfollow } from './useFollows';

function NextDeadlineCard({ follow, listing }) {
  const { t } = useTranslation();
  return (
    <Card variant="highlighted" title={t('alerts.followed.nextDeadline')}>
      <Column gap="xxs">
        <DeadlineCountdown deadline={listing.deadline} variant="figureLarge" tone="text" />
        <Text variant="bodyStrong">{follow.playerName}</Text>
      </Column>
    </Card>
  );
}

function PermissionNotice() {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = useNotificationPermission();
  if (status !== 'denied' && status !== 'undetermined') return null;
  return (
    <Banner
      tone="warning"
      message={t('alerts.followed.notificationsOff')}
      actionLabel={t('alerts.followed.turnOn')}
      onAction={status === 'denied' ? openSettings : requestPermission}
    />
  );
}

function getUnlistedStatus({ isLoading, error }) {
  if (isLoading) return 'checking';
  return error ? 'unknown' : 'notListed';
}

function FollowCards({ follows }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unfollow = useUnfollow();
  const listings = useFollowedListings(follows);
  const entries = joinFollowsWithListings(follows, listings.listingsById, useNow());
  const valuations = useValuations(
    Object.values(listings.listingsById).map(({ player }) => player),
  );
  const failedQuery = [listings, valuations].find(({ error }) => error);
  const [editedFollowId, setEditedFollowId] = useState(null);
  const editedEntry = entries.find(({ follow }) => follow.id === editedFollowId);

  const header = (
    <Column gap="md" style={styles.header}>
      {isOnline && failedQuery && (
        <RetryBanner error={failedQuery.error} onRetry={failedQuery.refetch} />
      )}
      <PermissionNotice />
      {entries[0].listing && <NextDeadlineCard {...entries[0]} />}
      <Text role="heading" variant="label" tone="secondary">
        {t('alerts.followed.usage', { followCount: follows.length, limit: LIMITS.followCount })}
      </Text>
    </Column>
  );

  function renderEntry({ item: { follow, listing } }) {
    return (
      <FollowCard
        follow={follow}
        listing={listing}
        valuation={valuations.valuationsById[follow.playerId]}
        statusText={t(`alerts.followed.status.${getUnlistedStatus(listings)}`)}
        onRemove={() => unfollow.run(follow)}
      >
        <AlertToggles follow={follow} onEditPrice={() => setEditedFollowId(follow.id)} />
      </FollowCard>
    );
  }

  return (
    <>
      <List
        data={entries}
        keyExtractor={({ follow }) => follow.id}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        {...useRefresh()}
      />
      {editedEntry && <PriceAlertSheet {...editedEntry} onClose={() => setEditedFollowId(null)} />}
    </>
  );
}

/** The followed players of a premium user, the next deadline first. */
export function FollowedList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items: follows, isLoading, error, refetch } = useCollection('follows');
  if (follows.length > 0) return <FollowCards follows={follows} />;
  return (
    <Content>
      {isLoading && <Skeleton />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!isLoading && !error && (
        <EmptyState
          icon={Star}
          title={t('alerts.followed.emptyTitle')}
          message={t('alerts.followed.emptyMessage')}
          actionLabel={t('alerts.followed.openMarket')}
          onAction={() => openRoute(navigation, 'Market')}
        />
      )}
    </Content>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
