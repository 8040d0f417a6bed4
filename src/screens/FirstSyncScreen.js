import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Content,
  ErrorState,
  Footer,
  Logo,
  Screen,
  SwitchRow,
  Text,
} from '../components';
import { startSync } from '../features/club/syncClub';
import { useClub, useClubStore, useUser } from '../features/club/useClub';
import { FirstSyncSteps } from '../features/session/FirstSyncSteps';
import { useSession } from '../features/session/useSession';
import { useAction } from '../hooks/useAction';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { useUserScope } from '../hooks/useUserScope';
import { spacing } from '../theme';

export function FirstSyncScreen() {
  const { t } = useTranslation();
  const scope = useUserScope();
  const isNarrowScreen = useIsNarrowScreen();
  const club = useClub();
  const user = useUser();
  const signOut = useSession((state) => state.signOut);
  const syncError = useClubStore((state) => state.syncError);
  const runningSync = useClubStore((state) => state.runningSync);
  const updateUserSettings = useClubStore((state) => state.updateUserSettings);
  const completeOnboarding = useClubStore((state) => state.completeOnboarding);
  const [sharingChoice, setSharingChoice] = useState(null);
  const shareCommunity = sharingChoice ?? user?.shareCommunity ?? true;

  const continuation = useAction(async () => {
    if (shareCommunity !== user.shareCommunity) await updateUserSettings({ shareCommunity });
    await runningSync;
    completeOnboarding();
    startSync(scope);
  });

  if (!club && syncError) {
    return (
      <Screen testID="first-sync-screen">
        <Content style={styles.content}>
          <ErrorState
            error={syncError}
            title={t('session.firstSync.failedTitle')}
            onRetry={() => startSync(scope)}
          >
            <Button variant="ghost" label={t('session.firstSync.signOut')} onPress={signOut} />
          </ErrorState>
        </Content>
      </Screen>
    );
  }

  return (
    <Screen testID="first-sync-screen">
      <Content style={styles.content}>
        {!isNarrowScreen && <Logo />}
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {club
            ? t('session.firstSync.doneTitle', { club: club.name })
            : t('session.firstSync.runningTitle')}
        </Text>
        <FirstSyncSteps />
        <Card title={t('session.firstSync.sharingTitle')}>
          <SwitchRow
            title={t('session.firstSync.sharingToggle')}
            value={shareCommunity}
            onChange={setSharingChoice}
            testID="first-sync-sharing"
          />
          <Text variant="caption" tone="secondary">
            {t('session.firstSync.sharingDetails')}
          </Text>
        </Card>
      </Content>
      <Footer>
        <Button
          label={t('session.firstSync.continue')}
          isDisabled={!club}
          isLoading={continuation.isPending}
          onPress={() => continuation.run()}
          testID="first-sync-continue"
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: spacing.xl },
  title: { marginVertical: spacing.md },
});
