import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Card, SwitchRow } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useClubStore, useUser } from '../club/useClub';
import { Fact } from './Fact';

export function CommunityCard() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { shareCommunity } = useUser();
  const update = useAction(useClubStore((state) => state.updateUserSettings));

  return (
    <Card title={t('settings.community.title')}>
      <SwitchRow
        icon={Users}
        title={t('settings.community.toggle')}
        value={shareCommunity}
        isDisabled={!isOnline || update.isPending}
        onChange={(value) => update.run({ shareCommunity: value })}
      />
      {shareCommunity ? (
        <>
          <Fact icon={Check} tone="positive" text={t('settings.community.shared')} />
          <Fact icon={EyeOff} text={t('settings.community.notShared')} />
        </>
      ) : (
        <Fact icon={Info} text={t('settings.community.off')} />
      )}
    </Card>
  );
}
