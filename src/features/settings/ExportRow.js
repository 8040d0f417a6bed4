import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { FREE_HISTORY_WEEK_COUNT } from '../../../functions/domain/premium.js';
import { Icon, ListRow, useToast } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useAllJuniors, useAllPlayers, useClub, useIsPremium } from '../club/useClub';
import { buildHistoryCsv } from './historyCsv';

export function ExportRow() {
  const { t } = useTranslation();
  const { fileSharing, locale } = useServices();
  const showToast = useToast();
  const club = useClub();
  const players = useAllPlayers();
  const juniors = useAllJuniors();
  const isPremium = useIsPremium();

  async function exportHistory() {
    const delimiter = locale.getLocales()[0].decimalSeparator === ',' ? ';' : ',';
    const content = buildHistoryCsv({ players, juniors, club, isPremium, delimiter, t });
    if (!content) {
      showToast({ message: t('settings.export.empty') });
      return;
    }
    await fileSharing.shareCsv({
      fileName: `squadcurve-history-${club.today.date}.csv`,
      content,
      dialogTitle: t('settings.export.title'),
    });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: exportHistory,
    onError: () => showToast({ tone: 'negative', message: t('settings.export.failed') }),
  });

  const weeks = t('common.weeks', { count: FREE_HISTORY_WEEK_COUNT });
  return (
    <ListRow
      icon={FileSpreadsheet}
      title={t('settings.export.title')}
      subtitle={isPremium ? t('settings.export.premium') : t('settings.export.free', { weeks })}
      trailing={<Icon icon={Share} tone="secondary" />}
      isDisabled={isPending}
      onPress={() => mutate()}
      testID="export-history"
    />
  );
}
