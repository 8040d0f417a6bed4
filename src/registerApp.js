import { focusManager } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';
import { App } from '../App';
import { defineBackgroundSync } from './features/autoSync/backgroundSync';
import { createSession } from './features/session/createSession';
import { applyLanguage } from './locales/i18n';

/** Starts the app on `services`, with `overlay` drawn above it. Call it at module scope. */
export function registerApp(services, overlay = null) {
  // Before the first render, so that a recovery screen at start is translated too.
  applyLanguage(null, services.locale.getLocales());
  const session = createSession(services);
  defineBackgroundSync({ services, session });
  // Stale queries reload when the app returns to the foreground.
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  preventAutoHideAsync();
  registerRootComponent(function Root() {
    return (
      <>
        <App services={services} session={session} />
        {overlay}
      </>
    );
  });
}
