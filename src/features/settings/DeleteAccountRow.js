import Crown from 'lucide-react-native/icons/crown';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow, useToast } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserScope } from '../../hooks/useUserScope';
import { useIsPremium } from '../club/useClub';
import { useSession } from '../session/useSession';
import { Fact } from './Fact';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const scope = useUserScope();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const signOut = useSession((state) => state.signOut);
  const [isOpen, setIsOpen] = useState(false);

  async function deleteAccount() {
    await scope.callFunction('deleteAccount');
    await signOut();
    // A request that the deletion interrupted ends the session as expired, which keeps the cache.
    await scope.cache.clear();
    showToast({ message: t('settings.deletion.done') });
  }

  const deletion = useAction(deleteAccount, { isErrorInline: true });

  return (
    <>
      <ListRow
        icon={Trash}
        iconTone="negative"
        title={t('settings.deletion.title')}
        titleTone="negative"
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
        testID="delete-account"
      />
      <ConfirmSheet
        title={t('settings.deletion.question')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        isLoading={deletion.isPending}
        errorMessage={deletion.errorMessage}
        onConfirm={() => deletion.run()}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Fact icon={Trash} tone="negative" text={t('settings.deletion.removed')} />
        <Fact icon={Users} text={t('settings.deletion.kept')} />
        {isPremium && (
          <Fact icon={Crown} tone="warning" text={t('settings.deletion.subscription')} />
        )}
      </ConfirmSheet>
    </>
  );
}
