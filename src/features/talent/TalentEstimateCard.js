import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { MIN_OBSERVED_WEEKS } from '../../../functions/domain/talent/index.js';
import { Card, Column, EmptyState, Pill, Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { TalentGauge } from './TalentGauge';

const GRADE_TONES = {
  exceptional: 'positive',
  good: 'positive',
  average: 'accent',
  modest: 'warning',
  slow: 'negative',
};

function UnavailableCard({ estimate: { status, observedWeekCount } }) {
  const { t } = useTranslation();
  return (
    <Card title={t('talent.title')} testID="talent-card">
      <EmptyState
        isCompact
        icon={Hourglass}
        title={t(`talent.unavailable.${status}.title`)}
        message={t(`talent.unavailable.${status}.message`, {
          observed: observedWeekCount,
          required: MIN_OBSERVED_WEEKS,
        })}
      />
    </Card>
  );
}

/** A senior's, a junior's or the community's talent `estimate`. `source` says where it comes from. */
export function TalentEstimateCard({ estimate, unit, source }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  if (estimate.status !== 'estimated') return <UnavailableCard estimate={estimate} />;

  const tone = GRADE_TONES[estimate.grade];
  const values = {
    talent: formatNumber(estimate.talent, 1),
    low: formatNumber(estimate.bestTalent, 1),
    high: formatNumber(estimate.worstTalent, 1),
  };
  return (
    <Card
      title={t('talent.title')}
      testID="talent-card"
      accessory={<Pill tone={tone} label={t(`talent.grades.${estimate.grade}`)} />}
    >
      <Row gap="md">
        <Text variant="figureHero">{values.talent}</Text>
        <Column flex gap="xxs">
          <Text variant="bodyStrong">{unit}</Text>
          <Text variant="caption" tone="secondary">
            {t('talent.range', values)}
          </Text>
        </Column>
      </Row>
      <TalentGauge estimate={estimate} tone={tone} label={t('talent.gaugeSummary', values)} />
      <Text variant="caption" tone="secondary">
        {source}
      </Text>
    </Card>
  );
}
