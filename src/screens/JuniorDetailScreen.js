import Calculator from 'lucide-react-native/icons/calculator';
import Shirt from 'lucide-react-native/icons/shirt';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { getVisibleHistory } from '../../functions/domain/premium.js';
import { estimateJuniorTalent } from '../../functions/domain/talent/index.js';
import { Content, EmptyState, Header, Screen } from '../components';
import { OfflineNotice } from '../features/club/SyncStatus';
import { useIsPremium, useJunior } from '../features/club/useClub';
import { useRefresh } from '../features/club/useRefresh';
import { LockedCard } from '../features/premium/LockedCard';
import { GraduationCard } from '../features/talent/GraduationCard';
import { JuniorHeading } from '../features/talent/JuniorHeading';
import { JuniorLevelsCard } from '../features/talent/JuniorLevelsCard';
import { JuniorTalentCard } from '../features/talent/JuniorTalentCard';
import { LinkCard } from '../features/talent/LinkCard';

function JuniorDetail({ junior, navigation }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const estimate = isPremium ? estimateJuniorTalent(junior) : null;
  const history = getVisibleHistory(junior.history, {
    isPremium,
    lastWeek: junior.history.at(-1)?.week,
  });
  return (
    <>
      <JuniorHeading junior={junior} />
      {estimate?.graduation && <GraduationCard junior={junior} graduation={estimate.graduation} />}
      {history.length > 1 && (
        <JuniorLevelsCard history={history} estimate={estimate} isFormer={junior.isFormer} />
      )}
      {estimate ? <JuniorTalentCard estimate={estimate} /> : <LockedCard feature="talent" />}
      {junior.promotedPlayerId ? (
        <LinkCard
          icon={Shirt}
          title={t('talent.junior.openSenior')}
          onPress={() => navigation.navigate('PlayerDetail', { playerId: junior.promotedPlayerId })}
        />
      ) : null}
      {!junior.isFormer && !estimate?.graduation && (
        <LinkCard
          icon={Calculator}
          title={t('talent.calculator.title')}
          subtitle={t('talent.junior.openCalculator')}
          onPress={() => navigation.navigate('TalentCalculator', { juniorId: junior.id })}
        />
      )}
    </>
  );
}

export function JuniorDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const junior = useJunior(route.params.juniorId);
  const refresh = useRefresh();
  return (
    <Screen testID="junior-detail-screen">
      <Header />
      <Content {...refresh}>
        <OfflineNotice />
        {junior ? (
          <JuniorDetail junior={junior} navigation={navigation} />
        ) : (
          <EmptyState
            icon={UserX}
            title={t('talent.junior.missingTitle')}
            message={t('talent.junior.missingMessage')}
          />
        )}
      </Content>
    </Screen>
  );
}
