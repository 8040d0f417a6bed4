import Calculator from 'lucide-react-native/icons/calculator';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import {
  getJuniorMedian,
  MINIMUM_COMMUNITY_SAMPLES,
} from '../../../functions/domain/forecast/index.js';
import {
  calculateJuniorOutlook,
  estimateJuniorTalent,
} from '../../../functions/domain/talent/index.js';
import {
  Banner,
  Card,
  EmptyState,
  ErrorState,
  ProgressBar,
  Skeleton,
  Text,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsPremium } from '../club/useClub';
import { useCommunityQuery } from '../community/useCommunityTable';
import { LockedCard } from '../premium/LockedCard';
import { GraduationCard } from './GraduationCard';
import { JuniorTalentCard } from './JuniorTalentCard';
import { TalentEstimateCard } from './TalentEstimateCard';

function InsufficientSample({ sampleSize, maximumLevel }) {
  const { t } = useTranslation();
  return (
    <Card testID="insufficient-sample">
      <EmptyState
        isCompact
        icon={Users}
        title={t('talent.calculator.insufficientTitle')}
        message={t('talent.calculator.insufficientMessage', {
          sampleSize,
          required: MINIMUM_COMMUNITY_SAMPLES,
        })}
      />
      <ProgressBar progress={sampleSize / MINIMUM_COMMUNITY_SAMPLES} />
      <Text variant="caption" align="center">
        {t('talent.calculator.upperBound', { level: maximumLevel })}
      </Text>
    </Card>
  );
}

function CommunityOutlook({ junior, query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.data) {
    if (!isOnline) return <Banner message={t('talent.calculator.offline')} />;
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton count={2} />
    );
  }

  const outlook = calculateJuniorOutlook(junior, query.data.table);
  if (outlook.status === 'insufficient') return <InsufficientSample {...outlook} />;
  return (
    <>
      <GraduationCard junior={junior} graduation={outlook.graduation} />
      <TalentEstimateCard
        estimate={outlook}
        unit={t('talent.juniorUnit')}
        source={t('talent.sources.community', { count: outlook.sampleSize })}
      />
    </>
  );
}

function OwnOutlook({ junior, estimate, communityTable }) {
  const { t } = useTranslation();
  const { sampleSize } = getJuniorMedian(communityTable);
  return (
    <>
      <GraduationCard junior={junior} graduation={estimate.graduation} />
      <JuniorTalentCard estimate={estimate} />
      {communityTable && (
        <Banner icon={Users} message={t('talent.calculator.ownNote', { count: sampleSize })} />
      )}
    </>
  );
}

/**
 * The outlook of `junior` `{age, level, weeksLeft}`, which is null until the form is valid. With
 * premium, the history of a picked `ownJunior` replaces the community's median.
 */
export function CalculatorResult({ junior, ownJunior }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const query = useCommunityQuery();
  if (!junior) {
    return (
      <EmptyState
        icon={Calculator}
        title={t('talent.calculator.emptyTitle')}
        message={t('talent.calculator.emptyMessage')}
      />
    );
  }

  const ownEstimate = ownJunior && estimateJuniorTalent(ownJunior);
  const hasOwnEstimate = Boolean(ownEstimate?.graduation);
  if (hasOwnEstimate && isPremium)
    return <OwnOutlook junior={junior} estimate={ownEstimate} communityTable={query.data?.table} />;
  return (
    <>
      <CommunityOutlook junior={junior} query={query} />
      {hasOwnEstimate && <LockedCard feature="talent" />}
    </>
  );
}
