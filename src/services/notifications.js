import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import * as ExpoNotifications from 'expo-notifications';
import once from 'lodash/once';
import { Linking } from 'react-native';
import { colors } from '../theme';
import { createTapQueue } from './tapQueue';

/** The drawable that the expo-notifications config plugin generates. */
const ANDROID_ICON = 'notification_icon';

function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toNotifeeNotification({ id, kind, title, body, target }) {
  return {
    id,
    title,
    body,
    data: { target: JSON.stringify(target) },
    android: {
      channelId: kind,
      smallIcon: ANDROID_ICON,
      color: colors.accent,
      pressAction: { id: 'default' },
    },
    ios: { threadId: kind, sound: 'default' },
  };
}

function toDevice({ data, type }) {
  return { token: data, platform: type };
}

function readLocalTarget(notification) {
  const target = notification?.data?.target;
  return target ? JSON.parse(target) : null;
}

function readPushTarget(response) {
  return response?.notification.request.content.data?.target;
}

/** Merges the taps on local notifications (Notifee) and on pushes (expo-notifications) into one subscription. */
function createTapSubscription() {
  const taps = createTapQueue();

  async function handleNotifeeEvent({ type, detail }) {
    if (type === EventType.PRESS) taps.push(readLocalTarget(detail.notification));
  }
  notifee.onForegroundEvent(handleNotifeeEvent);
  notifee.onBackgroundEvent(handleNotifeeEvent);
  ExpoNotifications.addNotificationResponseReceivedListener((response) =>
    taps.push(readPushTarget(response)),
  );

  // Deferred to the first subscriber, because a background task loads this module before any tap.
  const readLaunchTap = once(async () => {
    taps.push(readPushTarget(ExpoNotifications.getLastNotificationResponse()));
    ExpoNotifications.clearLastNotificationResponse();
    taps.push(readLocalTarget((await notifee.getInitialNotification())?.notification));
  });

  return (listener) => {
    const unsubscribe = taps.subscribe(listener);
    readLaunchTap();
    return unsubscribe;
  };
}

/**
 * Local notifications, their permission and the device's push token. Create it at module scope, so that it
 * receives events while the app has no screen. A notification is `{id, kind, title, body, target}`, where
 * `kind` is also its Android channel and `target` is the `{route, params}` that a tap opens.
 */
export function createNotificationService() {
  ExpoNotifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isVisible = Boolean(request.content.title);
      return {
        shouldShowBanner: isVisible,
        shouldShowList: isVisible,
        shouldPlaySound: isVisible,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermissionStatus: async () =>
      toPermissionStatus(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () =>
      toPermissionStatus(await ExpoNotifications.requestPermissionsAsync()),
    openSettings: () => Linking.openSettings(),

    createChannels: (channels) =>
      notifee.createChannels(
        channels.map((channel) => ({
          ...channel,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        })),
      ),
    display: (notification) => notifee.displayNotification(toNotifeeNotification(notification)),

    /** Replaces any scheduled notification of the same id. */
    schedule: (notification) =>
      notifee.createTriggerNotification(toNotifeeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.fireAt,
        // An inexact alarm fires in Doze and needs no exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      }),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelScheduled: (id) => notifee.cancelTriggerNotification(id),
    cancelAll: () =>
      Promise.all([
        notifee.cancelAllNotifications(),
        ExpoNotifications.dismissAllNotificationsAsync(),
      ]),
    onTap: createTapSubscription(),
    /** Calls `listener` for each push that arrives while the app is in the foreground. */
    onPushReceived(listener) {
      const subscription = ExpoNotifications.addNotificationReceivedListener(() => listener());
      return () => subscription.remove();
    },

    /** Resolves to `{token, platform}`. It needs no permission, and neither does a silent push. */
    getPushDevice: async () => toDevice(await ExpoNotifications.getDevicePushTokenAsync()),
    onPushDeviceChange(listener) {
      const subscription = ExpoNotifications.addPushTokenListener((pushToken) =>
        listener(toDevice(pushToken)),
      );
      return () => subscription.remove();
    },
    /** Makes the provider reject the current token. */
    revokePushDevice: () => ExpoNotifications.unregisterForNotificationsAsync(),
  };
}
