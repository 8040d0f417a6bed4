import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Card, Column, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { colors, spacing, typography } from '../../../theme';

const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 24;
const EDGE_SPACING = 8;
const SECTION_COUNT = 3;

/** The line starts from 0 points before the first round. */
function PointsChart({ summary: { points, pointsByRound } }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const plotWidth = width - AXIS_WIDTH;
  const stepValue = Math.max(1, Math.ceil(points / SECTION_COUNT));
  const totals = pointsByRound.map((entry) => entry.points);
  return (
    <View
      accessible
      role="img"
      aria-label={t('matches.summary.chartLabel', { totals: totals.join(', ') })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <LineChart
            key={`${totals}-${width}`}
            data={[{ value: 0, hideDataPoint: true }, ...totals.map((value) => ({ value }))]}
            areaChart
            showFractionalValues={false}
            roundToDigits={0}
            disableScroll
            height={PLOT_HEIGHT}
            width={plotWidth}
            spacing={(plotWidth - EDGE_SPACING) / totals.length}
            initialSpacing={0}
            endSpacing={0}
            stepValue={stepValue}
            maxValue={stepValue * SECTION_COUNT}
            noOfSections={SECTION_COUNT}
            color={colors.accent}
            thickness={2.5}
            startFillColor={colors.accent}
            endFillColor={colors.accent}
            startOpacity={0.3}
            endOpacity={0}
            dataPointsColor={colors.text}
            dataPointsRadius={3}
            rulesColor={colors.track}
            xAxisColor={colors.track}
            yAxisThickness={0}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisTextStyle={styles.axisText}
          />
        )}
      </View>
      <Row justify="space-between" style={styles.roundLabels}>
        <Text variant="small" tone="secondary">
          {t('matches.summary.chartStart')}
        </Text>
        <Text variant="small" tone="secondary">
          {t('matches.summary.chartRound', { round: pointsByRound.at(-1).round })}
        </Text>
      </Row>
    </View>
  );
}

/** The league points, and how they grew round by round. */
export function PointsCard({ summary }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { points, maxPoints, pointsPerMatch, pointsByRound } = summary;
  const hasRounds = pointsByRound.length > 0;
  return (
    <Card variant="highlighted" testID="league-points">
      <Row gap="md">
        <Text variant="figureHero" style={styles.points}>
          {points}
        </Text>
        <Column flex gap="xxs">
          <Text variant="heading">{t('matches.summary.points', { count: points })}</Text>
          <Text variant="caption" tone="secondary">
            {hasRounds
              ? t('matches.summary.pointsDetail', {
                  maxPoints,
                  average: formatNumber(pointsPerMatch, 1),
                })
              : t('matches.summary.noRounds')}
          </Text>
        </Column>
      </Row>
      {hasRounds && <PointsChart summary={summary} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  points: { flexShrink: 0 },
  plot: { height: PLOT_HEIGHT + spacing.xl, pointerEvents: 'none' },
  axisText: { ...typography.small, color: colors.secondary },
  roundLabels: { paddingLeft: AXIS_WIDTH },
});
