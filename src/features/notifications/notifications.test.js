import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { DAY_MS, HOUR_MS, WEEK_MS } from '../../../functions/domain/calendar.js';
import {
  buildJunior,
  buildPlayer,
  buildSyncResponse,
  failWith,
  flushEffects,
  LAST_TRAINING_WEEK,
  launchApp,
  NOW,
  pressElement,
  renderApp,
} from '../../../test/app';
import { createMemoryNotifications } from '../../../dev/memoryNotifications';
import { defineBackgroundSync } from '../autoSync/backgroundSync';
import { createSession } from '../session/createSession';
import { MAX_REMINDERS_PER_KIND, replaceScheduledReminders } from './reminders';
import { unregisterDevice } from './unregisterDevice';

const TRAINING_TIME = Date.parse('2027-01-07T07:00:00Z');
const WEDNESDAY = TRAINING_TIME - DAY_MS;
const UNSYNCED_CLUB = { lastTrainingWeek: LAST_TRAINING_WEEK - 1, nextTrainingDate: '2027-01-07' };
const SYNC_PUSH = { data: { type: 'sync' } };
const TRAINING_OFF = {
  notifications: { training: false, alerts: true, matches: true, deadlines: true },
};

function setPermission(permissionStatus) {
  return ({ notifications }) => notifications.store.setState({ permissionStatus });
}

const getDisplayed = ({ notifications }) => notifications.store.getState().displayed;
const getReminderTimes = ({ notifications }) =>
  notifications.store.getState().scheduled.map(({ fireAt }) => fireAt);

function getRequests({ backend }, functionName) {
  return backend.callFunction.mock.calls
    .filter(([name]) => name === functionName)
    .map(([, request]) => request);
}

async function returnToForeground() {
  const activeListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => activeListeners.forEach((listener) => listener('active')));
  await flushEffects();
}

/** Opens the app on Wednesday. From then on, a sync returns Thursday's training with three pops. */
async function renderBeforeTraining({ user, trainedSquad, ...options } = {}) {
  jest.setSystemTime(WEDNESDAY);
  const app = await renderApp({
    club: UNSYNCED_CLUB,
    user,
    prepareServices: setPermission('granted'),
    ...options,
  });
  app.functions.sync = () =>
    buildSyncResponse({
      user,
      players: [buildPlayer({ pops: { passing: [0], pace: [0] } })],
      juniors: [buildJunior({ levels: [5, 6] })],
      ...trainedSquad,
    });
  return app;
}

/** Closes the app and loads it as the system does for a task: with no screen and a new session. */
async function closeAppBeforeTraining(options) {
  const { services, functions } = await renderBeforeTraining(options);
  screen.unmount();
  jest.spyOn(services.notifications, 'display');
  defineBackgroundSync({ services, session: createSession(services) });
  jest.setSystemTime(TRAINING_TIME);
  return { services, functions };
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('background sync', () => {
  test('the push syncs a closed app and announces the pops', async () => {
    const { services } = await closeAppBeforeTraining();
    await services.notifications.receivePush(SYNC_PUSH);
    expect(getDisplayed(services)).toMatchObject([
      { title: '3 new pops', body: 'Who popped: Wilk, Sanz' },
    ]);
  });

  test('the periodic task makes up for a dropped push', async () => {
    const { services } = await closeAppBeforeTraining();
    await services.backgroundTasks.runPeriodicTask();
    expect(getDisplayed(services)).toMatchObject([{ title: '3 new pops' }]);
  });

  test('the periodic task makes no request before the training', async () => {
    const { services } = await closeAppBeforeTraining();
    jest.setSystemTime(TRAINING_TIME - HOUR_MS);
    await services.backgroundTasks.runPeriodicTask();
    expect(getRequests(services, 'sync')).toEqual([]);
  });

  test('overlapping and repeated triggers notify once', async () => {
    const { services } = await closeAppBeforeTraining();
    await Promise.all([
      services.notifications.receivePush(SYNC_PUSH),
      services.backgroundTasks.runPeriodicTask(),
    ]);
    await services.notifications.receivePush(SYNC_PUSH);
    expect(services.notifications.display).toHaveBeenCalledTimes(1);
  });

  test('an alert push starts no sync', async () => {
    const { services } = await closeAppBeforeTraining();
    await services.notifications.receivePush({ data: { target: { route: 'Alerts' } } });
    expect(getRequests(services, 'sync')).toEqual([]);
  });

  test('a paused game week is not announced', async () => {
    const { services } = await closeAppBeforeTraining({ trainedSquad: { club: UNSYNCED_CLUB } });
    await services.notifications.receivePush(SYNC_PUSH);
    expect(getDisplayed(services)).toEqual([]);
  });

  test('a week without pops says so', async () => {
    const { services } = await closeAppBeforeTraining({
      trainedSquad: { players: [buildPlayer()], juniors: [] },
    });
    await services.notifications.receivePush(SYNC_PUSH);
    expect(getDisplayed(services)).toMatchObject([{ title: 'No pops this week' }]);
  });

  test('a long list of names is cut after three', async () => {
    const players = ['A', 'B', 'C', 'D', 'E'].map((name, index) =>
      buildPlayer({ id: index + 1, name, pops: { pace: [0] } }),
    );
    const { services } = await closeAppBeforeTraining({ trainedSquad: { players, juniors: [] } });
    await services.notifications.receivePush(SYNC_PUSH);
    expect(getDisplayed(services)).toMatchObject([{ body: 'Who popped: A, B, C and 2 more' }]);
  });

  test('with training notifications off, the week is synced silently', async () => {
    const { services } = await closeAppBeforeTraining({ user: TRAINING_OFF });
    await services.notifications.receivePush(SYNC_PUSH);
    expect(getRequests(services, 'sync')).toHaveLength(1);
    expect(getDisplayed(services)).toEqual([]);
  });

  test('a failed sync is reported to the system and keeps the reminder', async () => {
    const { services, functions } = await closeAppBeforeTraining();
    functions.sync = failWith('game_unavailable');
    expect(await services.backgroundTasks.runPeriodicTask()).toBe(false);
    expect(getReminderTimes(services)).toContain(TRAINING_TIME + DAY_MS);
  });

  test('an expired game session asks once for a sign-in', async () => {
    const { services, functions } = await closeAppBeforeTraining();
    functions.sync = failWith('game_session_expired');
    await services.notifications.receivePush(SYNC_PUSH);
    await services.backgroundTasks.runPeriodicTask();
    expect(services.notifications.display.mock.calls).toMatchObject([
      [{ title: 'Sign in to see who popped' }],
    ]);
  });

  test('a tap opens the report from a cold start', async () => {
    const { services } = await closeAppBeforeTraining();
    await services.notifications.receivePush(SYNC_PUSH);
    services.notifications.tap(getDisplayed(services)[0]);
    const { navigationRef } = await launchApp(services);
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Training',
      params: { section: 'report' },
    });
  });
});

describe('sync reminder', () => {
  test('appears a day after an unsynced training and warns a user without Plus', async () => {
    const { services } = await closeAppBeforeTraining({
      club: { ...UNSYNCED_CLUB, hasPlus: false },
    });
    services.notifications.displayDue(TRAINING_TIME + DAY_MS);
    expect(getDisplayed(services)).toMatchObject([
      { body: expect.stringContaining('missing from your history') },
    ]);
  });

  test('moves to the next week after a background sync', async () => {
    const { services } = await closeAppBeforeTraining();
    await services.notifications.receivePush(SYNC_PUSH);
    expect(Math.min(...getReminderTimes(services))).toBe(TRAINING_TIME + WEEK_MS + DAY_MS);
  });
});

describe('foreground', () => {
  test('returning after the training syncs', async () => {
    const { services } = await renderBeforeTraining();
    jest.setSystemTime(TRAINING_TIME);
    await returnToForeground();
    expect(getRequests(services, 'sync')).toHaveLength(1);
  });

  test('returning before the training does not sync', async () => {
    const { services } = await renderBeforeTraining();
    await returnToForeground();
    expect(getRequests(services, 'sync')).toEqual([]);
  });
});

describe('reminders', () => {
  const buildReminder = (id, fireAt) => ({ id, fireAt });

  test('replacing one kind leaves the others', async () => {
    const notifications = createMemoryNotifications();
    await replaceScheduledReminders(notifications, 'matches', [buildReminder(1, NOW + DAY_MS)]);
    await replaceScheduledReminders(notifications, 'deadlines', [buildReminder(1, NOW + DAY_MS)]);
    await replaceScheduledReminders(notifications, 'matches', [buildReminder(2, NOW + DAY_MS)]);
    expect(await notifications.getScheduledIds()).toEqual(['deadlines/1', 'matches/2']);
  });

  test('only the soonest future reminders are scheduled', async () => {
    const notifications = createMemoryNotifications();
    const times = Array.from(
      { length: MAX_REMINDERS_PER_KIND + 5 },
      (_, index) => NOW + index * HOUR_MS,
    );
    await replaceScheduledReminders(
      notifications,
      'matches',
      times.map((time) => buildReminder(time, time)).reverse(),
    );
    expect(getReminderTimes({ notifications })).toEqual(times.slice(1, MAX_REMINDERS_PER_KIND + 1));
  });
});

describe('device registration', () => {
  const functions = { registerPushToken: () => ({}) };

  test('the token is registered once, without asking for permission', async () => {
    const { services } = await renderApp({ functions });
    expect(getRequests(services, 'registerPushToken')).toEqual([
      { token: 'memory-token', platform: 'android', language: 'en' },
    ]);
    expect(await services.notifications.getPermissionStatus()).toBe('undetermined');
  });

  test('a phone that starts offline registers when it connects', async () => {
    const { services } = await renderApp({ functions, isOffline: true });
    await act(async () => services.network.setOffline(false));
    await flushEffects();
    expect(getRequests(services, 'registerPushToken')).toHaveLength(1);
  });

  test('unregistering removes the token and the reminders', async () => {
    const { services, session } = await renderApp({
      functions,
      prepareServices: setPermission('granted'),
    });
    await unregisterDevice(session.getState().scope);
    expect(getRequests(services, 'unregisterPushToken')).toEqual([{ token: 'memory-token' }]);
    expect(getReminderTimes(services)).toEqual([]);
  });

  test('unregistering without the backend revokes the token on the phone', async () => {
    const { services, session } = await renderApp({
      functions: { ...functions, unregisterPushToken: failWith('no_connection') },
    });
    jest.spyOn(services.notifications, 'revokePushDevice');
    await unregisterDevice(session.getState().scope);
    expect(services.notifications.revokePushDevice).toHaveBeenCalled();
  });
});

describe('permission prompt on Home', () => {
  test('accepting it schedules the reminders', async () => {
    const { services } = await renderApp();
    await pressElement(screen.getByRole('button', { name: 'Notify me' }));
    expect(getReminderTimes(services)).not.toEqual([]);
  });

  test('dismissing it lasts across a restart', async () => {
    const { restartApp } = await renderApp();
    await pressElement(screen.getByRole('button', { name: 'Not now' }));
    await restartApp();
    expect(screen.queryByTestId('notification-prompt')).toBeNull();
  });
});

describe('settings', () => {
  const renderSettings = (options) =>
    renderApp({ route: 'Settings', prepareServices: setPermission('granted'), ...options });
  const getTrainingSwitch = () => screen.getByRole('switch', { name: 'Weekly training' });

  test('turning a kind off saves it and cancels its reminders', async () => {
    const { services } = await renderSettings();
    await pressElement(getTrainingSwitch());
    expect(services.documents.documentsByPath.get('users/user-1')).toEqual(TRAINING_OFF);
    expect(getReminderTimes(services)).toEqual([]);
  });

  test('a failed save is shown and leaves the switch on', async () => {
    const { services } = await renderSettings();
    services.documents.updateDocument.mockImplementation(failWith('no_connection'));
    await pressElement(getTrainingSwitch());
    expect(screen.getByTestId('toast')).toBeOnTheScreen();
    expect(getTrainingSwitch()).toBeChecked();
  });

  test('the switches are disabled offline', async () => {
    await renderSettings({ isOffline: true });
    expect(getTrainingSwitch()).toBeDisabled();
  });

  test("the denied notice goes once the phone's settings allow notifications", async () => {
    await renderSettings({ prepareServices: setPermission('denied') });
    await pressElement(screen.getByRole('button', { name: 'Open phone settings' }));
    await returnToForeground();
    expect(screen.queryByText(/blocks notifications/)).toBeNull();
  });
});
