import map from 'lodash/map';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../functions/domain/limits.js';
import { useToast } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useCollection } from '../../hooks/useCollection';
import { useIsPremium } from '../club/useClub';
import { useListings } from '../market/useListings';

/** The listings of the followed players that the backend checks. Without premium there are none. */
export function useFollowedListings(follows) {
  const checkedFollows = sortBy(follows, 'createdAt').slice(0, LIMITS.followCount);
  return useListings(useIsPremium() ? map(checkedFollows, 'playerId') : []);
}

/** An action that removes a follow. With premium, which saving one needs, a toast offers to undo it. */
export function useUnfollow(actionOptions) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isPremium = useIsPremium();
  const { saveItem, removeItem } = useCollection('follows');
  const restore = useAction(saveItem);

  return useAction(async (follow) => {
    await removeItem(follow.id);
    showToast({
      message: t('alerts.follow.removed', { name: follow.playerName }),
      ...(isPremium && { actionLabel: t('common.undo'), onAction: () => restore.run(follow) }),
    });
  }, actionOptions);
}
