import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../session/useSession';

export function SignOutRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const endSession = useSession((state) => state.signOut);
  const signOut = useAction(endSession, { isErrorInline: true });

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('settings.signOut.title')}
        onPress={() => setIsOpen(true)}
        testID="sign-out"
      />
      <ConfirmSheet
        title={t('settings.signOut.question')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.title')}
        isLoading={signOut.isPending}
        errorMessage={signOut.errorMessage}
        onConfirm={() => signOut.run()}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
