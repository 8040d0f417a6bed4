import { Content, Screen, TabHeader } from '../components';
import { SyncStatus } from '../features/club/SyncStatus';
import { useClub } from '../features/club/useClub';
import { useRefresh } from '../features/club/useRefresh';

export function HomeScreen() {
  const club = useClub();
  const refresh = useRefresh();
  return (
    <Screen testID="home-screen">
      <TabHeader title={club.name} />
      <Content {...refresh}>
        <SyncStatus onRefresh={refresh.onRefresh} />
      </Content>
    </Screen>
  );
}
