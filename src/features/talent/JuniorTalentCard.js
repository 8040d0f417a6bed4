import { useTranslation } from 'react-i18next';
import { TalentEstimateCard } from './TalentEstimateCard';

/** The result of `estimateJuniorTalent`. */
export function JuniorTalentCard({ estimate }) {
  const { t } = useTranslation();
  return (
    <TalentEstimateCard
      estimate={estimate}
      unit={t('talent.juniorUnit')}
      source={t('talent.sources.junior', { count: estimate.observedWeekCount })}
    />
  );
}
