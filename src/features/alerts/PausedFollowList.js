import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Column, ConfirmSheet, List } from '../../components';
import { useCollection } from '../../hooks/useCollection';
import { spacing } from '../../theme';
import { LockedCard } from '../premium/LockedCard';
import { FollowCard } from './FollowCard';
import { useUnfollow } from './useFollows';

/** What a user without premium sees: the offer, and any follows kept from an earlier subscription. */
export function PausedFollowList() {
  const { t } = useTranslation();
  const { items: follows } = useCollection('follows');
  // Restoring a follow needs premium, so a removal cannot be undone and asks first.
  const [followToRemove, setFollowToRemove] = useState(null);
  const closeSheet = () => setFollowToRemove(null);
  const unfollow = useUnfollow({ isErrorInline: true, onSuccess: closeSheet });

  const header = (
    <Column gap="md" style={styles.header}>
      <LockedCard feature="alerts" variant="full" />
      {follows.length > 0 && <Banner message={t('alerts.paused.notice')} />}
    </Column>
  );

  return (
    <>
      <List
        data={sortBy(follows, 'playerName')}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <FollowCard
            follow={item}
            statusText={t('alerts.paused.status')}
            onRemove={() => setFollowToRemove(item)}
          />
        )}
      />
      <ConfirmSheet
        isOpen={followToRemove !== null}
        title={t('alerts.follow.remove', { name: followToRemove?.playerName })}
        message={t('alerts.paused.removeMessage')}
        confirmLabel={t('alerts.paused.removeConfirm')}
        isLoading={unfollow.isPending}
        errorMessage={unfollow.errorMessage}
        onConfirm={() => unfollow.run(followToRemove)}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
