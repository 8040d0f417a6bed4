import { defineStore } from '../../lib/defineStore';
import { replaceScheduledReminders } from './reminders';

/** This phone's notification state for the signed-in user. */
export const notificationStore = defineStore({
  name: 'notifications',
  initialState: {
    /** 'granted', 'denied' or 'undetermined'; null until the phone has been asked. */
    permissionStatus: null,
    isPromptDismissed: false,
    /** The push token that this phone last sent to the backend. */
    pushToken: null,
  },
  persistedKeys: ['isPromptDismissed', 'pushToken'],
  createActions({ set, scope }) {
    const { notifications } = scope.services;
    let lastUpdate = Promise.resolve();

    /** Runs updates of the schedule in order, so that the last one wins. A failed one is repeated at the next start. */
    function enqueueUpdate(update) {
      lastUpdate = lastUpdate
        .then(update)
        .catch((error) => console.warn('Could not update the scheduled notifications', error));
      return lastUpdate;
    }

    return {
      refreshPermission: async () =>
        set({ permissionStatus: await notifications.getPermissionStatus() }),
      requestPermission: async () =>
        set({ permissionStatus: await notifications.requestPermission() }),
      dismissPrompt: () => set({ isPromptDismissed: true }),
      replaceReminders: (kind, reminders) =>
        enqueueUpdate(() => replaceScheduledReminders(notifications, kind, reminders)),
      cancelAll: () => enqueueUpdate(notifications.cancelAll),

      async registerDevice(device, language) {
        // Stored first: the backend may keep a token whose response never arrives.
        set({ pushToken: device.token });
        await scope.callFunction('registerPushToken', { ...device, language });
      },
    };
  },
});
