import { QueryClientProvider } from '@tanstack/react-query';
import { useClubStore } from '../features/club/useClub';
import { useLaunchSync } from '../features/club/useLaunchSync';
import { useSession } from '../features/session/useSession';
import { useLanguage } from '../hooks/useLanguage';
import { UserScopeContext } from '../hooks/useUserScope';
import { FirstSyncScreen } from '../screens/FirstSyncScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { MainNavigator } from './MainNavigator';

function SignedOut() {
  useLanguage(null);
  return <SignInScreen />;
}

function SignedIn({ navigationRef }) {
  const isOnboarded = useClubStore((state) => state.isOnboarded);
  useLanguage(useClubStore((state) => state.user?.language ?? null));
  useLaunchSync();
  return isOnboarded ? <MainNavigator navigationRef={navigationRef} /> : <FirstSyncScreen />;
}

export function RootNavigator({ navigationRef }) {
  const scope = useSession((state) => state.scope);
  if (!scope) return <SignedOut />;
  return (
    <UserScopeContext key={scope.uid} value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        <SignedIn navigationRef={navigationRef} />
      </QueryClientProvider>
    </UserScopeContext>
  );
}
