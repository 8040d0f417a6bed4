import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ToastProvider } from './src/components';
import { SessionContext } from './src/features/session/useSession';
import { ConnectionProvider } from './src/hooks/useIsOnline';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RecoveryScreen } from './src/screens/RecoveryScreen';
import { colors } from './src/theme';
import { fontFiles } from './src/theme/fontFiles';

/** `services` and `session` come from the entry point. `navigationRef` receives the navigator. */
export function App({ services, session, navigationRef }) {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const isRestored = useStore(session, (state) => state.isRestored);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    session.getState().restoreSession();
  }, [session]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <SessionContext value={session}>
            <ConnectionProvider>
              <ToastProvider>
                <ErrorBoundary FallbackComponent={RecoveryScreen}>
                  {isReady && <RootNavigator navigationRef={navigationRef} />}
                </ErrorBoundary>
              </ToastProvider>
            </ConnectionProvider>
          </SessionContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
