import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Column, Icon, ProgressBar, Text, Touchable } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRecentTimeText } from '../../hooks/useRecentTimeText';
import { useUserStore } from '../../hooks/useUserScope';
import { getErrorMessage } from '../../lib/errors';
import { createStorageStatusStore } from '../../lib/userScope';
import { sizes, spacing } from '../../theme';
import { useClubStore } from './useClub';

function useLastUpdatedText() {
  return useRecentTimeText(useClubStore((state) => state.lastSyncedAt));
}

/** Shown only while the phone is offline. */
export function OfflineNotice() {
  const { t } = useTranslation();
  const time = useLastUpdatedText();
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={t('common.sync.offline', { time })}
      testID="offline-notice"
    />
  );
}

function BackfillProgress({ backfill }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const progress = backfill.completedCount / backfill.totalCount;
  const label = t('common.sync.backfill', { percent: formatPercent(progress) });
  return (
    <Column testID="backfill-progress">
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <ProgressBar progress={progress} label={label} />
    </Column>
  );
}

/** How current the data is, with the visible equivalent of pull-to-refresh and any failure. */
export function SyncStatus({ onRefresh }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const time = useLastUpdatedText();
  const isSyncing = useClubStore((state) => state.runningSync !== null);
  const backfill = useClubStore((state) => state.backfill);
  const syncError = useClubStore((state) => state.syncError);
  const storageError = useUserStore(createStorageStatusStore, (state) => state.storageError);
  const error = (isOnline && syncError) || storageError;
  const restingText = isOnline
    ? t('common.sync.updated', { time })
    : t('common.sync.offline', { time });

  if (backfill && isSyncing) return <BackfillProgress backfill={backfill} />;
  return (
    <Column gap="md">
      <Touchable aria-busy={isSyncing} onPress={onRefresh} style={styles.row} testID="refresh">
        {!isOnline && <Icon icon={WifiOff} tone="warning" size="iconSmall" />}
        <Text variant="caption" tone={isOnline ? 'secondary' : 'warning'} style={styles.status}>
          {isSyncing ? t('common.sync.running') : restingText}
        </Text>
        <Icon icon={RefreshCw} tone="accent" size="iconSmall" />
        <Text variant="caption" tone="accent">
          {t('common.sync.refresh')}
        </Text>
      </Touchable>
      {error && <Banner tone="warning" message={getErrorMessage(t, error)} testID="sync-error" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  status: { flex: 1 },
});
