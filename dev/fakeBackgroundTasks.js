/** The background task service's interface. It runs the push task for each push that `notifications` receives. */
export function createFakeBackgroundTasks(notifications) {
  let handlers = null;
  let isRegistered = false;
  notifications.onPush((data) => isRegistered && handlers?.onPush(data));

  return {
    define(newHandlers) {
      handlers = newHandlers;
    },
    async register() {
      isRegistered = true;
    },
    async unregister() {
      isRegistered = false;
    },

    /** Runs the periodic task, as the operating system does every few hours. */
    runPeriodicTask: async () => isRegistered && handlers.onInterval(),
  };
}
