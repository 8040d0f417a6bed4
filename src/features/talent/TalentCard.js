import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { estimateSeniorTalent } from '../../../functions/domain/talent/index.js';
import { useIsPremium } from '../club/useClub';
import { LockedCard } from '../premium/LockedCard';
import { LinkCard } from './LinkCard';
import { TalentEstimateCard } from './TalentEstimateCard';

function SeniorTalent({ history }) {
  const { t } = useTranslation();
  const estimate = useMemo(() => estimateSeniorTalent(history), [history]);
  return (
    <TalentEstimateCard
      estimate={estimate}
      unit={t('talent.unit')}
      source={t('talent.sources.senior', { count: estimate.intervalCount })}
    />
  );
}

/** The talent of an own senior, and the way to his junior history if he was promoted. */
export function TalentCard({ player }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  return (
    <>
      {isPremium ? <SeniorTalent history={player.history} /> : <LockedCard feature="talent" />}
      {player.juniorId ? (
        <LinkCard
          icon={GraduationCap}
          title={t('talent.academy.title')}
          subtitle={t('talent.academy.subtitle')}
          onPress={() => navigation.navigate('JuniorDetail', { juniorId: player.juniorId })}
        />
      ) : null}
    </>
  );
}
