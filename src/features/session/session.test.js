import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../functions/domain/calendar.js';
import {
  buildPlayer,
  buildSyncResponse,
  failWith,
  flushEffects,
  launchApp,
  NOW,
  pressElement,
  renderApp,
  stayPending,
} from '../../../test/app';
import cacheVersion1 from '../../../test/fixtures/cacheVersion1.json';

const KEY_PREFIX = 'cache/user-1/v1/';

async function submitSignIn(username = 'manager', password = 'secret') {
  fireEvent.changeText(screen.getByLabelText('Game username'), username);
  fireEvent.changeText(screen.getByLabelText('Game password'), password);
  await pressElement(screen.getByTestId('sign-in-submit'));
}

const refreshHome = () => pressElement(screen.getByTestId('refresh'));

function listRequests(services, functionName) {
  return services.backend.callFunction.mock.calls
    .filter(([name]) => name === functionName)
    .map(([, request]) => request);
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('Sign-in', () => {
  const renderSignIn = (options) => renderApp({ isSignedIn: false, ...options });

  test('an empty field gets its message and nothing is sent', async () => {
    const { services } = await renderSignIn();
    await submitSignIn('  ', 'secret');
    expect(screen.getByText('Enter your game username.')).toBeVisible();
    expect(listRequests(services, 'gameLogin')).toEqual([]);
  });

  test('the username is trimmed and the password is not', async () => {
    const { services } = await renderSignIn();
    await submitSignIn(' manager ', ' secret ');
    expect(listRequests(services, 'gameLogin')).toEqual([
      { username: 'manager', password: ' secret ' },
    ]);
  });

  test.each([
    ['wrong_credentials', 'Wrong game username or password'],
    ['no_connection', 'No connection – try again'],
    ['game_unavailable', /The game is not responding/],
    ['too_many_attempts', /Too many failed attempts/],
    ['login_refused', /The game refused this sign-in/],
    ['a_future_code', /Something went wrong/],
  ])('the failure %s has its message', async (code, expectedMessage) => {
    await renderSignIn({ functions: { gameLogin: failWith(code) } });
    await submitSignIn();
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('the toggle reveals the password', async () => {
    await renderSignIn();
    await pressElement(screen.getByLabelText('Show password'));
    expect(screen.getByLabelText('Game password')).toHaveProp('secureTextEntry', false);
  });

  test('the password is stored nowhere', async () => {
    const { services } = await renderSignIn();
    await submitSignIn('manager', 'secret-password');
    expect(await services.sessionStore.readSession()).toEqual({
      uid: 'user-1',
      gameSession: 'game-session',
    });
    expect(await readStorage()).not.toMatch(/secret-password|game-session/);
  });

  test('Continue waits for the first sync', async () => {
    await renderSignIn({ functions: { sync: stayPending } });
    await submitSignIn();
    expect(screen.getByTestId('first-sync-continue')).toBeDisabled();
  });

  test('a failed first sync can be retried', async () => {
    const { functions } = await renderSignIn({ functions: { sync: failWith('game_maintenance') } });
    await submitSignIn();
    functions.sync = () => buildSyncResponse();
    await pressElement(screen.getByText('Try again'));
    expect(screen.getByText('Welcome, Riverside Athletic')).toBeVisible();
  });

  test('pops are shared only after Continue', async () => {
    const { services } = await renderSignIn();
    await submitSignIn();
    expect(listRequests(services, 'contributePop')).toHaveLength(0);
    await pressElement(screen.getByTestId('first-sync-continue'));
    expect(listRequests(services, 'contributePop')).toHaveLength(1);
  });

  test('turning sharing off is saved before the Dashboard opens', async () => {
    const { services } = await renderSignIn();
    await submitSignIn();
    await pressElement(screen.getByTestId('first-sync-sharing'));
    await pressElement(screen.getByTestId('first-sync-continue'));
    expect(services.documents.updateDocument).toHaveBeenCalledWith('users/user-1', {
      shareCommunity: false,
    });
  });
});

describe('Sync', () => {
  test('the Dashboard opens from the cache while no request answers', async () => {
    const { restartApp } = await renderApp({ functions: { sync: stayPending } });
    jest.setSystemTime(NOW + HOUR_MS);
    await restartApp();
    expect(screen.getByText('Riverside Athletic')).toBeVisible();
  });

  test('a backfill shows its progress', async () => {
    const sync = jest
      .fn(stayPending)
      .mockReturnValueOnce(buildSyncResponse({ backfill: { completedCount: 1, totalCount: 4 } }));
    await renderApp({ functions: { sync } });
    await refreshHome();
    expect(screen.getByText('Fetching training history · 25%')).toBeVisible();
  });

  test('two refreshes at once make one request', async () => {
    const { services } = await renderApp({ functions: { sync: stayPending } });
    await refreshHome();
    await refreshHome();
    expect(listRequests(services, 'sync')).toHaveLength(1);
  });

  test.each([
    ['game_maintenance', /The game is being updated/],
    ['game_response_invalid', /something we couldn’t read/],
    ['no_connection', /No connection/],
  ])('the failure %s is shown over the cached club', async (code, expectedMessage) => {
    await renderApp({ functions: { sync: failWith(code) } });
    await refreshHome();
    expect(screen.getByTestId('sync-error')).toHaveTextContent(expectedMessage);
    expect(screen.getByText('Riverside Athletic')).toBeVisible();
  });

  test('a failure that the Dashboard shows is not repeated as a toast', async () => {
    await renderApp({ functions: { sync: failWith('game_maintenance') } });
    await refreshHome();
    expect(screen.getAllByText(/The game is being updated/)).toHaveLength(1);
  });

  test('an expired game session returns to Sign-in and keeps the cache', async () => {
    await renderApp({ functions: { sync: failWith('game_session_expired') } });
    await refreshHome();
    expect(screen.getByText(/Your game session has ended/)).toBeVisible();
    expect(await readStorage()).toContain('Tomasz Wilk');
  });

  test('a second user on the phone gets none of the first one’s data', async () => {
    const { functions } = await renderApp({
      functions: { sync: failWith('game_session_expired') },
    });
    await refreshHome();
    functions.gameLogin = () => ({ uid: 'user-2', customToken: 'user-2', gameSession: 'other' });
    functions.sync = stayPending;
    await submitSignIn();
    expect(screen.getByText('Fetching your club')).toBeVisible();
    expect(await readStorage()).not.toContain('Tomasz Wilk');
  });

  test('a sign-out completes even if the cache cannot be erased', async () => {
    const { session } = await renderApp();
    AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('disk I/O error'));
    await act(() => session.getState().signOut());
    expect(screen.getByTestId('sign-in-screen')).toBeVisible();
  });

  test('a sync that ends after a sign-out stores nothing', async () => {
    let resolveSync;
    const { session } = await renderApp({
      functions: { sync: () => new Promise((resolve) => (resolveSync = resolve)) },
    });
    await refreshHome();
    await act(() => session.getState().signOut());
    resolveSync(buildSyncResponse());
    await flushEffects();
    expect(await readStorage()).not.toContain('Tomasz Wilk');
  });
});

describe('Cache', () => {
  const changedResponse = buildSyncResponse({
    cursor: 2,
    players: [buildPlayer({ name: 'Tomasz Nowy' })],
  });

  test.each(['club', 'player/1'])('a corrupt "%s" entry is rebuilt by a full sync', async (key) => {
    const { services } = await renderApp({
      prepareServices: () => AsyncStorage.setItem(KEY_PREFIX + key, '{"trunc'),
    });
    expect(listRequests(services, 'sync')[0].cursor).toBeNull();
    expect(await readStorage()).toContain('Tomasz Wilk');
  });

  test('a kill during a cache write repeats the sync from the old cursor', async () => {
    const { services, restartApp } = await renderApp({
      functions: { sync: () => changedResponse },
    });
    AsyncStorage.multiSet.mockImplementationOnce(stayPending);
    await refreshHome();
    await restartApp();
    await refreshHome();
    expect(listRequests(services, 'sync').map(({ cursor }) => cursor)).toEqual([1, 1]);
  });

  test('full storage is reported', async () => {
    await renderApp({ functions: { sync: () => changedResponse } });
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
    await refreshHome();
    expect(screen.getByTestId('sync-error')).toHaveTextContent(/storage is full/);
  });

  test('what full storage refused is stored by the next sync', async () => {
    const { functions } = await renderApp({ functions: { sync: () => changedResponse } });
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
    await refreshHome();
    functions.sync = () => ({ ...changedResponse, players: [] });
    await refreshHome();
    expect(await readStorage()).toContain('Tomasz Nowy');
  });

  test('a cache of format version 1 opens whole', async () => {
    const { services } = await renderApp({ isOffline: true });
    screen.unmount();
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(
      Object.entries(cacheVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
    );

    const { navigate } = await launchApp(services);
    expect(screen.getByText('Renew the scout')).toBeVisible();
    await navigate('Squad');
    expect(screen.getByText('Juniors 1')).toBeVisible();
    await navigate('PlayerDetail', { playerId: 7 });
    await pressElement(screen.getByTestId('player-history'));
    expect(screen.getByText('Passing 9 → 10')).toBeVisible();
  });

  test('a render error offers to download the data again', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({ club: { currency: null }, functions: { sync: () => buildSyncResponse() } });
    await pressElement(screen.getByText('Download my data again'));
    expect(screen.getByText('Welcome, Riverside Athletic')).toBeVisible();
    consoleError.mockRestore();
  });
});
