import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import once from 'lodash/once';
import { DROP_SILENT_PUSHES_KEY, PERMISSION_KEY, takeInboxMessages } from './fakePushInbox';
import { createMemoryNotifications } from './memoryNotifications';

const POLL_INTERVAL_MS = 2000;
const TOKEN_KEY = 'dev.pushToken';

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
    const dropsSilentPushes = await AsyncStorage.getItem(DROP_SILENT_PUSHES_KEY);
    messages.filter(({ alert }) => alert || !dropsSilentPushes).forEach(notifications.receivePush);
    setTimeout(() => poll(token), POLL_INTERVAL_MS);
  }

  const getPushDevice = once(async () => {
    const token = await restoreToken();
    poll(token);
    return { token, platform: 'android' };
  });

  return { ...notifications, getPushDevice };
}
