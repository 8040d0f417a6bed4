import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import once from 'lodash/once';
import { takeInboxMessages } from './fakePushInbox';
import { createMemoryNotifications } from './memoryNotifications';

const POLL_INTERVAL_MS = 2000;
const TOKEN_KEY = 'dev.pushToken';
const PERMISSION_KEY = 'dev.notificationPermission';

async function restoreToken() {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `dev-${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

async function persistPermission(store) {
  const permissionStatus = await AsyncStorage.getItem(PERMISSION_KEY);
  if (permissionStatus) store.setState({ permissionStatus });
  store.subscribe((state) => AsyncStorage.setItem(PERMISSION_KEY, state.permissionStatus));
}

/** Notifications for the development app: it polls the fake push sender's inbox on `host` and fires due reminders. */
export function createFakeNotifications({ host }) {
  const notifications = createMemoryNotifications();
  persistPermission(notifications.store);

  async function poll(token) {
    notifications.displayDue(Date.now());
    // Offline, the messages wait in the inbox as they would at the provider.
    const messages = await takeInboxMessages({ host, token }).catch(() => []);
    messages.forEach(notifications.receivePush);
    setTimeout(() => poll(token), POLL_INTERVAL_MS);
  }

  const getPushDevice = once(async () => {
    const token = await restoreToken();
    poll(token);
    return { token, platform: 'android' };
  });

  return { ...notifications, getPushDevice };
}
