import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { getSeason, getSeasonWeek } from '../../../functions/domain/calendar.js';
import { Row, Text } from '../../components';
import { colors, spacing, typography } from '../../theme';

const PLOT_HEIGHT = 150;
const AXIS_WIDTH = 24;
const EDGE_SPACING = 8;
const SECTION_COUNT = 4;

/** A scale of whole levels that holds `levels` and stays above 0. */
function getLevelScale(levels) {
  const offset = Math.max(0, Math.min(...levels) - 1);
  const step = Math.max(1, Math.ceil((Math.max(...levels) - offset) / SECTION_COUNT));
  return {
    yAxisOffset: offset,
    stepValue: step,
    maxValue: step * SECTION_COUNT,
    noOfSections: SECTION_COUNT,
  };
}

/** The step line of one skill. `weeks` comes from `getWeeklyLevels` and has at least two entries. */
export function HistoryChart({ skill, weeks }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const formatWeek = ({ week }) =>
    t('player.history.week', { season: getSeason(week), week: getSeasonWeek(week) });
  const [first, last] = [weeks[0], weeks.at(-1)];
  const plotWidth = width - AXIS_WIDTH;
  const summary = t('player.history.chartSummary', {
    skill: t(`skills.names.${skill}`),
    from: first.level,
    to: last.level,
    firstWeek: formatWeek(first),
    lastWeek: formatWeek(last),
  });
  const data = weeks.map(({ level, delta }) => ({
    value: level,
    hideDataPoint: delta === 0,
    dataPointColor: delta > 0 ? colors.positive : colors.negative,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <LineChart
            key={`${skill}-${weeks.length}`}
            data={data}
            {...getLevelScale(weeks.map(({ level }) => level))}
            stepChart
            edgePosition="after"
            disableScroll
            height={PLOT_HEIGHT}
            width={plotWidth}
            spacing={(plotWidth - 2 * EDGE_SPACING) / (weeks.length - 1)}
            initialSpacing={EDGE_SPACING}
            endSpacing={0}
            color={colors.accent}
            thickness={2.5}
            dataPointsRadius={4.5}
            rulesColor={colors.track}
            xAxisColor={colors.track}
            showFractionalValues={false}
            yAxisThickness={0}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisTextStyle={styles.axisText}
          />
        )}
      </View>
      <Row justify="space-between" style={styles.weekLabels}>
        {[first, last].map((entry) => (
          <Text key={entry.week} variant="small" tone="secondary">
            {formatWeek(entry)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + spacing.xl, pointerEvents: 'none' },
  axisText: { ...typography.small, color: colors.secondary },
  weekLabels: { paddingLeft: AXIS_WIDTH },
});
