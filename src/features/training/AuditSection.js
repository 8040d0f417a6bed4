import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useTranslation } from 'react-i18next';
import { AfterFirstPaint, EmptyState } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useClub, useIsPremium } from '../club/useClub';
import { LockedCard } from '../premium/LockedCard';
import { EfficiencyCard } from './EfficiencyCard';
import { PlayerScoresCard } from './PlayerScoresCard';
import { SuggestionsCard } from './SuggestionsCard';
import { TrainingTypes } from './TrainingTypes';
import { TrendCard } from './TrendCard';
import { useTrainingAudit } from './useTrainingAudit';
import { WarningsCard } from './WarningsCard';
import { WastedSlotsCard } from './WastedSlotsCard';

/** The audit of the coming training. `onRefresh` syncs the club. */
export function AuditSection({ onRefresh }) {
  const { t } = useTranslation();
  const club = useClub();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const { audit, warnings, trend } = useTrainingAudit();

  if (audit.totalCount === 0) {
    return (
      <EmptyState
        icon={Dumbbell}
        title={t('training.empty.title')}
        message={t('training.empty.message')}
        actionLabel={isOnline && t('common.sync.refresh')}
        onAction={onRefresh}
      />
    );
  }

  return (
    <>
      <EfficiencyCard audit={audit} freeAdvancedCount={warnings.freeAdvancedCount} />
      <TrainingTypes trainingTypes={club.trainingTypes} />
      <WastedSlotsCard wastedSlots={audit.wastedSlots} />
      <WarningsCard warnings={warnings} />
      <AfterFirstPaint>
        {isPremium ? <SuggestionsCard slots={audit.slots} /> : <LockedCard feature="suggestions" />}
        {trend.length > 0 && <TrendCard trend={trend} nextEfficiency={audit.efficiency} />}
        <PlayerScoresCard slots={audit.slots} />
      </AfterFirstPaint>
    </>
  );
}
