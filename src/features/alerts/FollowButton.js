import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createFollow } from '../../../functions/domain/alerts/follows.js';
import { LIMITS } from '../../../functions/domain/limits.js';
import { IconButton, useToast } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useCollection } from '../../hooks/useCollection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsPremium } from '../club/useClub';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { LockedSheet } from '../premium/LockedSheet';
import { useUnfollow } from './useFollows';

/** The star of a header, which follows or unfollows a player. */
export function FollowButton({ playerId, playerName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const { requestPermission } = useNotificationPermission();
  const { items: follows, isLoading, saveItem } = useCollection('follows');
  const [isLockedSheetOpen, setIsLockedSheetOpen] = useState(false);
  const existingFollow = follows.find((follow) => follow.playerId === playerId);
  const openFollowed = () => navigation.navigate('Alerts', { section: 'followed' });

  const unfollow = useUnfollow();
  const follow = useAction(
    () => saveItem({ id: String(playerId), ...createFollow({ playerId, playerName }, Date.now()) }),
    {
      onSuccess() {
        showToast({
          icon: Star,
          message: t('alerts.follow.added', { name: playerName }),
          actionLabel: t('alerts.follow.setAlerts'),
          onAction: openFollowed,
        });
        requestPermission();
      },
    },
  );

  function handlePress() {
    if (!isPremium) {
      setIsLockedSheetOpen(true);
    } else if (existingFollow) {
      unfollow.run(existingFollow);
    } else if (follows.length >= LIMITS.followCount) {
      showToast({
        tone: 'warning',
        message: t('alerts.follow.limitReached', { count: LIMITS.followCount }),
        actionLabel: t('common.seeAll'),
        onAction: openFollowed,
      });
    } else {
      follow.run();
    }
  }

  const isBusy = isLoading || follow.isPending || unfollow.isPending;
  return (
    <>
      <IconButton
        icon={Star}
        tone={existingFollow ? 'warning' : 'text'}
        isFilled={Boolean(existingFollow)}
        label={
          existingFollow
            ? t('alerts.follow.remove', { name: playerName })
            : t('alerts.follow.add', { name: playerName })
        }
        isDisabled={isPremium && (!isOnline || isBusy)}
        onPress={handlePress}
        testID="follow-button"
      />
      <LockedSheet
        feature="alerts"
        isOpen={isLockedSheetOpen}
        onClose={() => setIsLockedSheetOpen(false)}
      />
    </>
  );
}
