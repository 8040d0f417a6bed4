import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useUserStore } from '../../hooks/useUserScope';
import { openRoute } from '../../navigation/openRoute';
import { createChannels } from './notificationKinds';
import { notificationStore } from './notificationStore';

/** Without a registration the phone misses pushes but still syncs periodically, and the next start tries again. */
function ignoreRegistrationError() {}

function usePushRegistration() {
  const { notifications } = useServices();
  const registerDevice = useUserStore(notificationStore, (state) => state.registerDevice);
  const language = useTranslation().i18n.resolvedLanguage;
  const isOnline = useIsOnline();
  const [{ token, platform }, setDevice] = useState({});

  useEffect(() => {
    if (!isOnline) return undefined;
    notifications.getPushDevice().then(setDevice, ignoreRegistrationError);
    return notifications.onPushDeviceChange(setDevice);
  }, [notifications, isOnline]);

  useEffect(() => {
    if (token && isOnline)
      registerDevice({ token, platform }, language).catch(ignoreRegistrationError);
  }, [registerDevice, token, platform, language, isOnline]);
}

/** Keeps the channels, the permission status and the push token current, and opens the screen of a tapped notification. */
export function useNotificationEffects() {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const { t } = useTranslation();

  usePushRegistration();
  useForegroundEffect(useUserStore(notificationStore, (state) => state.refreshPermission));

  useEffect(() => {
    createChannels(notifications, t);
  }, [notifications, t]);

  useEffect(
    () => notifications.onTap(({ route, params }) => openRoute(navigation, route, params)),
    [notifications, navigation],
  );
}
