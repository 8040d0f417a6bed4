import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Card, ListRow } from '../../components';
import { colors, sizes } from '../../theme';
import { useClub, useJuniors, usePlayers } from '../club/useClub';

export function FirstSyncSteps() {
  const { t } = useTranslation();
  const club = useClub();
  const counts = { seniorCount: usePlayers().length, juniorCount: useJuniors().length };
  const spinner = (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.accent}
      style={{ width: sizes.icon }}
    />
  );

  return (
    <Card variant="highlighted">
      <View>
        <ListRow icon={CircleCheck} iconTone="positive" title={t('session.firstSync.signedIn')} />
        {club ? (
          <ListRow
            icon={CircleCheck}
            iconTone="positive"
            title={t('session.firstSync.squadDone', counts)}
          />
        ) : (
          <ListRow leading={spinner} title={t('session.firstSync.squadRunning')} />
        )}
        {club && (
          <ListRow
            icon={History}
            title={t('session.firstSync.history')}
            subtitle={
              club.hasPlus
                ? t('session.firstSync.historyWithPlus')
                : t('session.firstSync.historyWithoutPlus')
            }
          />
        )}
      </View>
    </Card>
  );
}
