// Replaces the native side of the libraries that only the production entry point loads. Import it first.
import { NativeModulesProxy } from 'expo-modules-core';
import { NativeModules } from 'react-native';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const resolveTo = (value) => jest.fn(async () => value);
const eventMethods = { addListener: jest.fn(), removeListeners: jest.fn() };

export const PUSH_TOKEN = 'native-push-token';
export const TASK_EVENT = 'TaskManager.executeTask';
export const keychain = new Map();

export const notifeeModule = {
  ...eventMethods,
  createChannels: resolveTo(),
  createTriggerNotification: resolveTo(),
  displayNotification: resolveTo(),
  getInitialNotification: resolveTo(null),
  getTriggerNotificationIds: resolveTo([]),
};
Object.assign(NativeModules, {
  NotifeeApiModule: notifeeModule,
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

export const expoModules = {
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
  },
  ExpoTaskManager: {
    ...eventMethods,
    EVENT_NAME: TASK_EVENT,
    isTaskRegisteredAsync: resolveTo(false),
    notifyTaskFinishedAsync: resolveTo(),
  },
  ExpoBackgroundTask: { getStatusAsync: resolveTo(2), registerTaskAsync: resolveTo() },
  ExpoBackgroundNotificationTasksModule: { registerTaskAsync: resolveTo() },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: resolveTo({ granted: true }) },
  ExpoNotificationsHandlerModule: eventMethods,
  ExpoNotificationChannelManager: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsEmitter: {
    ...eventMethods,
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
  },
  ExpoPushTokenManager: { getDevicePushTokenAsync: resolveTo(PUSH_TOKEN) },
};
Object.assign(globalThis.expo.modules, expoModules);

// jest-expo imitates Expo Go, in which pushes and background tasks are disabled.
delete NativeModulesProxy.ExpoGo;
