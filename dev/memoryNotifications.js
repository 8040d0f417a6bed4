import { createStore } from 'zustand/vanilla';
import { createTapQueue } from '../src/services/tapQueue.js';

/**
 * The notification service's interface on a store that plays the operating system.
 *
 * @param options.permissionStatus The status before any prompt.
 * @param options.promptAnswer The status after the permission prompt.
 */
export function createMemoryNotifications({
  permissionStatus = 'undetermined',
  promptAnswer = 'granted',
  token = 'memory-token',
} = {}) {
  const store = createStore(() => ({
    permissionStatus,
    channels: [],
    displayed: [],
    scheduled: [],
  }));
  const taps = createTapQueue();
  const pushListeners = new Set();

  function remove(listName, id) {
    store.setState((state) => ({
      [listName]: state[listName].filter((notification) => notification.id !== id),
    }));
  }

  function add(listName, notification) {
    remove(listName, notification.id);
    store.setState((state) => ({ [listName]: [...state[listName], notification] }));
  }

  async function display(notification) {
    if (store.getState().permissionStatus === 'granted') add('displayed', notification);
  }

  return {
    getPermissionStatus: async () => store.getState().permissionStatus,
    async requestPermission() {
      if (store.getState().permissionStatus === 'undetermined')
        store.setState({ permissionStatus: promptAnswer });
      return store.getState().permissionStatus;
    },
    openSettings: async () => store.setState({ permissionStatus: 'granted' }),
    createChannels: async (channels) => store.setState({ channels }),
    display,
    schedule: async (notification) => add('scheduled', notification),
    getScheduledIds: async () => store.getState().scheduled.map(({ id }) => id),
    cancelScheduled: async (id) => remove('scheduled', id),
    cancelAll: async () => store.setState({ displayed: [], scheduled: [] }),
    onTap: taps.subscribe,
    onPushReceived(listener) {
      pushListeners.add(listener);
      return () => pushListeners.delete(listener);
    },
    getPushDevice: async () => ({ token, platform: 'android' }),
    onPushDeviceChange: () => () => {},
    revokePushDevice: async () => {},

    // The rest is the operating system's side.
    store,
    dismiss: (id) => remove('displayed', id),
    tap({ id, target }) {
      remove('displayed', id);
      taps.push(target);
    },
    displayDue(now) {
      for (const notification of store.getState().scheduled.filter(({ fireAt }) => fireAt <= now)) {
        remove('scheduled', notification.id);
        display(notification);
      }
    },
    onPush: (listener) => pushListeners.add(listener),
    /** Takes a message as the backend's `pushSender` gets it. */
    async receivePush({ alert, data, collapseId }) {
      if (alert) await display({ ...alert, id: collapseId, target: data.target });
      await Promise.all([...pushListeners].map((listener) => listener(data)));
    },
  };
}
