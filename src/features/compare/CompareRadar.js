import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RadarChart } from 'react-native-gifted-charts';
import { getRadarSkills } from '../../../functions/domain/compare/comparison.js';
import { MAX_LEVEL } from '../../../functions/domain/skills.js';
import { colors, fonts, spacing, withAlpha } from '../../theme';
import { SERIES_TONES } from './series';

const MAX_CONTAINER_SIZE = 320;
// Room around the chart, without which its own bounds clip the axis labels.
const LABEL_MARGIN = 10;
const RING_COUNT = 3;
// The distance of the axis labels from the outer ring.
const LABEL_OFFSET_LEVELS = 3.5;
const GRID = {
  showGradient: false,
  fill: colors.transparent,
  stroke: colors.track,
  strokeWidth: 1,
};

export function CompareRadar({ kind, records }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const containerSize = Math.min(MAX_CONTAINER_SIZE, width - 2 * spacing.xxl);
  const skills = getRadarSkills(kind, records);
  const summary = t('compare.radarSummary', { names: records.map(({ name }) => name).join(', ') });
  const polygons = SERIES_TONES.slice(0, records.length).map((tone) => ({
    stroke: colors[tone],
    strokeWidth: 2,
    fill: withAlpha(colors[tone], 0.14),
    showGradient: false,
    opacity: 1,
  }));

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart} testID="compare-radar">
      <RadarChart
        dataSet={records.map((record) => skills.map((skill) => record.skills[skill]))}
        labels={skills.map((skill) => t(`skills.short.${skill}`))}
        maxValue={MAX_LEVEL}
        noOfSections={RING_COUNT}
        chartSize={containerSize - 2 * LABEL_MARGIN}
        chartContainerProps={{
          width: containerSize,
          height: containerSize,
          shiftX: LABEL_MARGIN,
          shiftY: LABEL_MARGIN,
        }}
        startAngle={90}
        isClockWise
        labelsPositionOffset={LABEL_OFFSET_LEVELS}
        labelConfig={{ stroke: colors.secondary, fontSize: 12, fontFamily: fonts.medium }}
        gridConfig={GRID}
        asterLinesConfig={{ stroke: colors.track, strokeWidth: 1 }}
        polygonConfigArray={polygons}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { alignItems: 'center', pointerEvents: 'none' } });
