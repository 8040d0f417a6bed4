import { notificationStore } from './notificationStore';

const UNREGISTER_TIMEOUT_MS = 5000;

/** Stops pushes, reminders and background syncs on this phone. It never rejects, so it cannot block a sign-out. */
export async function unregisterDevice(scope) {
  const { backend, backgroundTasks, notifications } = scope.services;
  const { pushToken, cancelAll } = scope.getStore(notificationStore).getState();

  // This bypasses the scope, which would take the refusal after an account's deletion for an expired session.
  function deletePushToken() {
    return backend
      .callFunction(
        'unregisterPushToken',
        { token: pushToken },
        { timeoutMs: UNREGISTER_TIMEOUT_MS },
      )
      .catch(notifications.revokePushDevice);
  }

  await Promise.allSettled([
    cancelAll(),
    backgroundTasks.unregister(),
    pushToken && deletePushToken(),
  ]);
}
