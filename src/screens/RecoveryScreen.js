import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { Button, Content, EmptyState, Screen } from '../components';
import { useSession } from '../features/session/useSession';

/** Replaces the app after a render error. */
export function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const isSignedIn = useSession((state) => state.scope !== null);
  const rebuildCache = useSession((state) => state.rebuildCache);

  return (
    <Screen testID="recovery-screen">
      <Content style={{ justifyContent: 'center' }}>
        <EmptyState
          icon={LifeBuoy}
          tone="warning"
          title={t('common.recovery.title')}
          message={t('common.recovery.message')}
        />
        <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
        {isSignedIn && (
          <Button
            variant="ghost"
            label={t('common.recovery.rebuild')}
            onPress={() => rebuildCache().finally(resetErrorBoundary)}
          />
        )}
      </Content>
    </Screen>
  );
}
