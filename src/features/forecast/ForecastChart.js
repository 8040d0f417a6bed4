import { Fragment, memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { PROJECTION_WEEKS } from '../../../functions/domain/forecast/index.js';
import { colors, radii, spacing, withAlpha } from '../../theme';
import { CHART_HEIGHT, layOutChart } from './chartLayout';
import { AxisLabel, ChartLegend, LevelGrid, LINE_WIDTH } from './chartParts';

const CHANGE_RADIUS = 4;
const MARKER_SIZE = 24;
const RANGE_COLOR = withAlpha(colors.accent, 0.16);
const LEGEND_SWATCHES = {
  pop: { shape: 'dot', color: colors.positive },
  drop: { shape: 'dot', color: colors.negative },
  projection: { shape: 'line', color: colors.accent },
  range: { shape: 'area', color: withAlpha(colors.accent, 0.3) },
};
const LABEL_Y = CHART_HEIGHT - spacing.sm;

function Axes({ layout: { plot, gridLevels, birthdays, getX, getY } }) {
  const { t } = useTranslation();
  const verticalLine = { y1: plot.top - spacing.sm, y2: plot.bottom + spacing.sm };
  return (
    <>
      <LevelGrid levels={gridLevels} getY={getY} left={plot.left} right={plot.right} />
      {birthdays.map(({ x, age, isLabelled }) => (
        <Fragment key={age}>
          <Line {...verticalLine} x1={x} x2={x} stroke={colors.divider} />
          {isLabelled && (
            <AxisLabel x={x} y={LABEL_Y} textAnchor="middle">
              {t('forecast.chart.age', { age })}
            </AxisLabel>
          )}
        </Fragment>
      ))}
      <Line {...verticalLine} x1={getX(0)} x2={getX(0)} stroke={colors.fieldBorder} />
      <AxisLabel tone="text" x={getX(0)} y={LABEL_Y} textAnchor="middle">
        {t('forecast.now')}
      </AxisLabel>
    </>
  );
}

// Memoised, so that the slider moves only the marker.
const Plot = memo(function Plot({ layout, width }) {
  const line = { fill: 'none', strokeWidth: LINE_WIDTH, strokeLinejoin: 'round' };
  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      <Axes layout={layout} />
      {layout.ranges.map((range) => (
        <Rect key={range.y} {...range} fill={RANGE_COLOR} />
      ))}
      <Path {...line} d={layout.projectionPath} stroke={colors.accent} strokeDasharray="5 4" />
      {layout.gapPath !== '' && (
        <Path
          {...line}
          d={layout.gapPath}
          stroke={colors.secondary}
          strokeDasharray="0.1 5"
          strokeLinecap="round"
        />
      )}
      <Path {...line} d={layout.historyPath} stroke={colors.text} strokeLinecap="round" />
      {layout.changes.map(({ x, y, isPop }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={CHANGE_RADIUS}
          fill={isPop ? colors.positive : colors.negative}
        />
      ))}
    </Svg>
  );
});

const Legend = memo(function Legend({ layout: { changes, ranges } }) {
  const { t } = useTranslation();
  const keys = [
    changes.some(({ isPop }) => isPop) && 'pop',
    changes.some(({ isPop }) => !isPop) && 'drop',
    'projection',
    ranges.length > 0 && 'range',
  ].filter(Boolean);
  const entries = keys.map((key) => ({
    ...LEGEND_SWATCHES[key],
    label: t(`forecast.chart.legend.${key}`),
  }));
  return <ChartLegend entries={entries} />;
});

/** One skill's `history` and projection, with a marker `weeks` ahead. */
export function ForecastChart({ history, skillForecast, weeks }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () => layOutChart({ history, skillForecast, width }),
    [history, skillForecast, width],
  );
  const { skill, level, projectedLevels } = skillForecast;
  const markerPosition = {
    left: layout.getX(weeks) - MARKER_SIZE / 2,
    top: layout.getY(projectedLevels[weeks - 1]) - MARKER_SIZE / 2,
  };
  const summary = t('forecast.chart.summary', {
    skill: t(`skills.names.${skill}`),
    level,
    weeks: PROJECTION_WEEKS,
    projectedLevel: projectedLevels[PROJECTION_WEEKS - 1],
  });

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <>
            <Plot layout={layout} width={width} />
            <View style={[styles.marker, markerPosition]} testID="forecast-marker">
              <View style={styles.markerCore} />
            </View>
          </>
        )}
      </View>
      <Legend layout={layout} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: withAlpha(colors.accent, 0.3),
  },
  markerCore: {
    width: MARKER_SIZE / 2,
    height: MARKER_SIZE / 2,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
