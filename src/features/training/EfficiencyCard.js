import { useTranslation } from 'react-i18next';
import { Card, Column, Pill, ProgressRing, Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useForecastText } from '../forecast/useForecastText';
import { getEfficiencyTone } from './efficiencyTone';

const RING_SIZE = 92;

function FindingPills({ wastedCount, freeAdvancedCount }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      {wastedCount > 0 ? (
        <Pill tone="negative" label={t('training.efficiency.wasted', { count: wastedCount })} />
      ) : (
        <Pill tone="positive" label={t('training.efficiency.noneWasted')} />
      )}
      {freeAdvancedCount > 0 && (
        <Pill
          tone="warning"
          label={t('training.efficiency.freeAdvanced', { count: freeAdvancedCount })}
        />
      )}
    </Row>
  );
}

export function EfficiencyCard({ audit, freeAdvancedCount }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { formatPercent } = useFormat();
  const { formatTrainingDate } = useForecastText();
  const { efficiency, usefulCount, totalCount, wastedSlots } = audit;
  const percent = formatPercent(efficiency);
  const pills = (
    <FindingPills wastedCount={wastedSlots.length} freeAdvancedCount={freeAdvancedCount} />
  );
  return (
    <Card variant="highlighted" testID="training-efficiency">
      <Row gap="lg">
        <ProgressRing
          size={RING_SIZE}
          progress={efficiency}
          tone={getEfficiencyTone(efficiency)}
          label={t('training.efficiency.label', { percent })}
        >
          <Text variant="figure" maxFontSizeMultiplier={1}>
            {percent}
          </Text>
        </ProgressRing>
        <Column flex>
          <Column gap="xxs">
            <Text variant="heading">
              {t('training.efficiency.useful', { useful: usefulCount, count: totalCount })}
            </Text>
            <Text variant="caption" tone="secondary">
              {t('training.efficiency.nextTraining', { date: formatTrainingDate(1) })}
            </Text>
          </Column>
          {!isNarrow && pills}
        </Column>
      </Row>
      {isNarrow && pills}
    </Card>
  );
}
