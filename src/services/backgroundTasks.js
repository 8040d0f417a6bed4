import * as BackgroundTask from 'expo-background-task';
import * as ExpoNotifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

const PERIODIC_TASK = 'periodic-sync';
const PUSH_TASK = 'push-sync';
const PERIODIC_INTERVAL_MINUTES = 4 * 60;

function readPushData(payload) {
  const dataString = payload?.data?.dataString;
  return dataString ? JSON.parse(dataString) : {};
}

/** Work that the operating system starts, also while the app is closed. */
export function createBackgroundTaskService() {
  return {
    /**
     * Must be called at module scope: the system loads the bundle and runs a task without mounting a component.
     * Each handler resolves to whether it succeeded.
     */
    define({ onInterval, onPush }) {
      TaskManager.defineTask(PERIODIC_TASK, async () => {
        const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
        return (await onInterval()) ? Success : Failed;
      });
      TaskManager.defineTask(PUSH_TASK, async ({ data }) => {
        const { NewData, Failed } = ExpoNotifications.BackgroundNotificationTaskResult;
        return (await onPush(readPushData(data))) ? NewData : Failed;
      });
    },

    register: () =>
      Promise.all([
        BackgroundTask.registerTaskAsync(PERIODIC_TASK, {
          minimumInterval: PERIODIC_INTERVAL_MINUTES,
        }),
        ExpoNotifications.registerTaskAsync(PUSH_TASK),
      ]),

    unregister: () => TaskManager.unregisterAllTasksAsync(),
  };
}
