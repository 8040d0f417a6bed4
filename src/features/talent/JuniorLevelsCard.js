import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text } from '../../components';
import { colors, radii, spacing } from '../../theme';
import { JuniorChart } from './JuniorChart';

function LegendItem({ label, swatchStyle }) {
  return (
    <Row>
      <View style={swatchStyle} />
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </Row>
  );
}

/** The chart of a junior's `history` of two or more weeks. Without an `estimate` it has no trend. */
export function JuniorLevelsCard({ history, estimate, isFormer }) {
  const { t } = useTranslation();
  const { line, graduation } = estimate ?? {};
  const summary = [
    t('talent.chart.summary', {
      first: history[0].level,
      last: history.at(-1).level,
      count: history.length,
    }),
    graduation && t('talent.chart.projection', { level: graduation.level }),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Card title={t('talent.chart.title')} testID="junior-levels">
      <JuniorChart
        history={history}
        line={line}
        graduation={graduation}
        isFormer={isFormer}
        summary={summary}
      />
      <Row wrap gap="lg">
        <LegendItem label={t('talent.chart.estimates')} swatchStyle={styles.dot} />
        {line && <LegendItem label={t('talent.chart.trend')} swatchStyle={styles.line} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  line: { width: spacing.lg, height: 3, borderRadius: radii.round, backgroundColor: colors.accent },
});
