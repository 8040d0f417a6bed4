import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useClubStore, useUser } from '../club/useClub';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

/** On only when a reminder will arrive: the setting is on and the phone allows notifications. */
export function ReminderSwitch() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { notifications: settings } = useUser();
  const updateUserSettings = useClubStore((state) => state.updateUserSettings);
  const { status, requestPermission, openSettings } = useNotificationPermission();
  const { run: setEnabled, isPending } = useAction(async (isEnabled) => {
    if (isEnabled !== settings.matches) {
      await updateUserSettings({ notifications: { ...settings, matches: isEnabled } });
    }
    if (isEnabled && status === 'undetermined') await requestPermission();
    if (isEnabled && status === 'denied') await openSettings();
  });
  return (
    <SwitchRow
      icon={Bell}
      title={t('matches.reminder.switch')}
      subtitle={status === 'denied' && t('matches.reminder.blocked')}
      value={settings.matches && status === 'granted'}
      isDisabled={!isOnline || isPending}
      onChange={(isEnabled) => setEnabled(isEnabled)}
    />
  );
}
