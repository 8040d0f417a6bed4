import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, DividedList, SwitchRow } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useClubStore, useUser } from '../club/useClub';
import { NOTIFICATION_KINDS } from './notificationKinds';
import { useNotificationPermission } from './useNotificationPermission';

function PermissionNotice() {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = useNotificationPermission();

  if (status === 'denied') {
    return (
      <>
        <Banner tone="warning" icon={BellOff} message={t('notifications.permission.denied')} />
        <Button
          variant="secondary"
          label={t('notifications.permission.openSettings')}
          onPress={openSettings}
        />
      </>
    );
  }
  if (status === 'undetermined') {
    return (
      <>
        <Banner icon={Bell} message={t('notifications.permission.undetermined')} />
        <Button
          variant="secondary"
          label={t('notifications.permission.turnOn')}
          onPress={requestPermission}
        />
      </>
    );
  }
  return null;
}

export function NotificationSettingsCard() {
  const { t } = useTranslation();
  const { notifications: settings } = useUser();
  const isOnline = useIsOnline();
  const updateUserSettings = useClubStore((state) => state.updateUserSettings);
  const save = useAction((changes) =>
    updateUserSettings({ notifications: { ...settings, ...changes } }),
  );

  return (
    <Card title={t('notifications.title')} testID="notification-settings">
      <PermissionNotice />
      <DividedList>
        {NOTIFICATION_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            title={t(`notifications.kinds.${kind}.name`)}
            subtitle={t(`notifications.kinds.${kind}.description`)}
            value={settings[kind]}
            isDisabled={!isOnline || save.isPending}
            onChange={(isEnabled) => save.run({ [kind]: isEnabled })}
          />
        ))}
      </DividedList>
    </Card>
  );
}
