import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { clubStore } from '../../src/features/club/clubStore';
import { createSession } from '../../src/features/session/createSession';
import { openRoute } from '../../src/navigation/openRoute';
import { buildSyncResponse } from './clubFixture';
import { createFakeServices } from './fakeServices';

export * from './clubFixture';
export { failWith, stayPending } from './fakeServices';

const SETTLE_MS = 50;

/** Lets pending promises and short timers finish. */
export async function flushEffects(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushEffects();
}

/** Mounts the app on `services` as they are, like a start of the phone app. */
export async function launchApp(services) {
  const session = createSession(services);
  const navigationRef = createNavigationContainerRef();
  render(<App services={services} session={session} navigationRef={navigationRef} />);
  // React renders when a flush ends, and the start takes three: the session, the first frame, the queries.
  await flushEffects();
  await flushEffects();
  await flushEffects();

  async function navigate(route, params) {
    act(() => openRoute(navigationRef, route, params));
    await flushEffects();
  }

  function restartApp() {
    screen.unmount();
    return launchApp(services);
  }

  return { services, session, navigationRef, navigate, restartApp };
}

async function storeSignedInUser(services, syncResponse) {
  const session = createSession(services);
  const uid = syncResponse.user.id;
  await services.auth.signIn(uid);
  await services.sessionStore.writeSession({ uid, gameSession: 'game-session' });
  const scope = await session.getState().restoreSession();
  const { applySyncResponse, completeOnboarding, userRevision } = scope
    .getStore(clubStore)
    .getState();
  await applySyncResponse(syncResponse, userRevision);
  await completeOnboarding();
  scope.close();
}

/**
 * Renders the whole app, signed in with a synced club in its cache, and opens `route`.
 * `user`, `club`, `players` and `juniors` go to `buildSyncResponse`, `functions` and `collections`
 * to `createFakeServices`. `prepareServices(services)` runs before the app starts.
 */
export async function renderApp({
  route,
  params,
  functions: handlers,
  collections,
  isSignedIn = true,
  isOffline = false,
  prepareServices,
  ...clubOptions
} = {}) {
  await AsyncStorage.clear();
  const syncResponse = buildSyncResponse(clubOptions);
  const uid = syncResponse.user.id;
  const functions = {
    gameLogin: () => ({ uid, customToken: uid, gameSession: 'game-session' }),
    sync: () => syncResponse,
    contributePop: () => ({}),
    unregisterPushToken: () => ({}),
    ...handlers,
  };
  const services = createFakeServices({ uid, functions, collections });
  if (isSignedIn) await storeSignedInUser(services, syncResponse);
  await services.network.setOffline(isOffline);
  await prepareServices?.(services);

  const app = await launchApp(services);
  if (route) await app.navigate(route, params);
  return { ...app, functions };
}
