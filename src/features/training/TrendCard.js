import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSeasonWeek } from '../../../functions/domain/calendar.js';
import { Card, Column, Pill, Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { colors, spacing, withAlpha } from '../../theme';

const BAR_HEIGHT = 64;
const BAR_WIDTH = 16;

function toPercent(efficiency) {
  return Math.round(efficiency * 100);
}

function TrendBar({ efficiency, label, isNext = false }) {
  const tone = isNext ? 'accent' : 'secondary';
  return (
    <Column gap="xs" align="center">
      <Text variant="smallStrong" tone={isNext ? 'accent' : 'text'} maxFontSizeMultiplier={1}>
        {toPercent(efficiency)}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, isNext && styles.nextBar, { height: BAR_HEIGHT * efficiency }]} />
      </View>
      <Text variant="small" tone={tone} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Column>
  );
}

function DirectionPill({ previousEfficiency, nextEfficiency }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const difference = toPercent(nextEfficiency) - toPercent(previousEfficiency);
  const previous = formatPercent(previousEfficiency);
  if (difference > 0) return <Pill tone="positive" label={t('training.trend.up', { previous })} />;
  if (difference < 0)
    return <Pill tone="negative" label={t('training.trend.down', { previous })} />;
  return <Pill tone="secondary" label={t('training.trend.level')} />;
}

/** The efficiency of the past trainings in `trend` beside that of the next one. */
export function TrendCard({ trend, nextEfficiency }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const summary = t('training.trend.summary', {
    values: trend.map(({ efficiency }) => formatPercent(efficiency)).join(', '),
    next: formatPercent(nextEfficiency),
  });
  return (
    <Card
      title={t('training.trend.title')}
      testID="efficiency-trend"
      accessory={
        <DirectionPill
          previousEfficiency={trend.at(-1).efficiency}
          nextEfficiency={nextEfficiency}
        />
      }
    >
      <Row accessible role="img" aria-label={summary} gap="xxs" justify="space-around">
        {trend.map(({ week, efficiency }) => (
          <TrendBar key={week} efficiency={efficiency} label={getSeasonWeek(week)} />
        ))}
        <TrendBar isNext efficiency={nextEfficiency} label={t('training.trend.next')} />
      </Row>
      <Text variant="caption" tone="secondary">
        {t('training.trend.axis')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    width: BAR_WIDTH,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: spacing.xs,
    backgroundColor: colors.divider,
  },
  bar: { borderRadius: spacing.xs, backgroundColor: withAlpha(colors.accent, 0.4) },
  nextBar: { backgroundColor: colors.accent },
});
