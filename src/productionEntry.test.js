import { ID_TOKEN, requests, responses } from '../test/production/fakeFirebase';
import {
  expoModules,
  keychain,
  notifeeModule,
  PUSH_TOKEN,
  TASK_EVENT,
} from '../test/production/nativeModules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import {
  buildPlayer,
  buildSyncResponse,
  flushEffects,
  LAST_TRAINING_WEEK,
  pressElement,
} from '../test/app';

const NOTIFEE_EVENT = 'app.notifee.notification-event';
const NOTIFEE_PRESS = 1;

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const Root = registerComponent.mock.calls.at(-1)[1]();

async function startApp() {
  render(<Root />);
  await flushEffects();
}

async function emitNativeEvent(name, payload) {
  await act(async () => DeviceEventEmitter.emit(name, payload));
  await flushEffects();
}

// The entry point is loaded once, as on a phone, so these tests continue from one another.
describe('the production entry point', () => {
  test('defines the background tasks before any screen is mounted', () => {
    expect(['periodic-sync', 'push-sync'].map(isTaskDefined)).toEqual([true, true]);
  });

  test('signs in through the Firebase SDK and reaches Home', async () => {
    responses.sync.result = buildSyncResponse({
      club: { lastTrainingWeek: LAST_TRAINING_WEEK - 1 },
    });
    await startApp();
    fireEvent.changeText(screen.getByTestId('sign-in-username'), 'manager');
    fireEvent.changeText(screen.getByTestId('sign-in-password'), 'secret');
    await pressElement(screen.getByTestId('sign-in-submit'));
    await pressElement(await screen.findByTestId('first-sync-continue'));
    expect(await screen.findByTestId('home-screen')).toBeOnTheScreen();
  });

  test('calls the project of the environment with the ID token', () => {
    expect(requests.sync).toMatchObject({
      url: 'https://us-central1-project-id.cloudfunctions.net/sync',
      headers: { Authorization: `Bearer ${ID_TOKEN}` },
    });
  });

  test('keeps the game session in the keychain', () => {
    expect(JSON.parse(keychain.get('session'))).toEqual({
      uid: 'user-1',
      gameSession: 'game-session',
    });
  });

  test('registers the native push token', () => {
    expect(requests.registerPushToken.body.data).toEqual({
      token: PUSH_TOKEN,
      platform: Platform.OS,
      language: 'en',
    });
  });

  test('registers both tasks with the system', () => {
    expect(expoModules.ExpoBackgroundTask.registerTaskAsync).toHaveBeenCalledWith(
      'periodic-sync',
      expect.anything(),
    );
    expect(
      expoModules.ExpoBackgroundNotificationTasksModule.registerTaskAsync,
    ).toHaveBeenCalledWith('push-sync');
  });

  test("schedules reminders that pass Notifee's validation", () => {
    expect(notifeeModule.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Thursday’s training has not been synced' }),
      expect.objectContaining({ timestamp: Date.parse('2027-01-15T07:00:00Z') }),
    );
  });

  test('answers the weekly push with a notification while no screen is mounted', async () => {
    responses.sync.result = buildSyncResponse({
      players: [buildPlayer({ pops: { passing: [0] } })],
    });
    await emitNativeEvent(TASK_EVENT, {
      data: { data: { dataString: '{"type":"sync"}' } },
      executionInfo: { eventId: 'event-1', taskName: 'push-sync' },
    });
    expect(notifeeModule.displayNotification.mock.calls).toMatchObject([[{ title: '1 new pop' }]]);
  });

  test('opens the report for a tap that precedes the first screen', async () => {
    const [[notification]] = notifeeModule.displayNotification.mock.calls;
    await emitNativeEvent(NOTIFEE_EVENT, {
      type: NOTIFEE_PRESS,
      detail: { notification },
      headless: false,
    });
    await startApp();
    expect(screen.getByTestId('tab-Training')).toBeSelected();
  });
});
