import { useTranslation } from 'react-i18next';
import { Card, Column, Pill, ProgressRing, Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { getEfficiencyTone } from './efficiencyTone';

export function EfficiencyCard({ audit, freeAdvancedCount, nextTrainingDate }) {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormat();
  const { efficiency, usefulCount, totalCount, wastedSlots } = audit;
  const percent = formatPercent(efficiency);
  return (
    <Card variant="highlighted" testID="training-efficiency">
      <Row gap="lg">
        <ProgressRing
          size={92}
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
              {t('training.efficiency.nextTraining', { date: formatDate(nextTrainingDate) })}
            </Text>
          </Column>
          <Row wrap gap="xs">
            {wastedSlots.length > 0 ? (
              <Pill
                tone="negative"
                label={t('training.efficiency.wasted', { count: wastedSlots.length })}
              />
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
        </Column>
      </Row>
    </Card>
  );
}
