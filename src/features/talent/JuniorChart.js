import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';
import { MAX_LEVEL } from '../../../functions/domain/skills.js';
import { getFittedLevel } from '../../../functions/domain/talent/index.js';
import { colors, getTint } from '../../theme';
import { AxisLabel, LevelGrid, LINE_WIDTH } from '../forecast/chartParts';

const HEIGHT = 190;
const MARGINS = { top: 10, right: 12, bottom: 28, left: 28 };
const MAX_GRID_INTERVALS = 5;
const DOT_RADIUS = 3.5;
const LABEL_OFFSET = 4;
const MIN_LABEL_DISTANCE = 64;

/** Maps weeks and levels to points. The level axis holds `levels` with one level of room. */
function createScale({ width, firstWeek, lastWeek, levels }) {
  const lowestLevel = Math.max(0, Math.min(...levels) - 1);
  const highestLevel = Math.min(MAX_LEVEL, Math.max(...levels) + 1);
  const gridStep = Math.ceil((highestLevel - lowestLevel) / MAX_GRID_INTERVALS);
  const plotWidth = width - MARGINS.left - MARGINS.right;
  const plotHeight = HEIGHT - MARGINS.top - MARGINS.bottom;
  return {
    gridLevels: range(lowestLevel, highestLevel + 1, gridStep),
    getX: (week) => MARGINS.left + (plotWidth * (week - firstWeek)) / (lastWeek - firstWeek),
    getY: (level) =>
      MARGINS.top + plotHeight * clamp((highestLevel - level) / (highestLevel - lowestLevel), 0, 1),
  };
}

/** The first and the last label always show; the one between them only where it has room. */
function WeekLabels({ labels, scale }) {
  const [firstX, lastX] = [labels[0], labels.at(-1)].map(({ week }) => scale.getX(week));
  return labels.map(({ week, text }, index) => {
    const x = scale.getX(week);
    const anchor = { [labels.length - 1]: 'end', 0: 'start' }[index] ?? 'middle';
    if (anchor === 'middle' && Math.min(x - firstX, lastX - x) < MIN_LABEL_DISTANCE) return null;
    return (
      <AxisLabel key={week} x={x} y={HEIGHT - LABEL_OFFSET} textAnchor={anchor}>
        {text}
      </AxisLabel>
    );
  });
}

function Projection({ scale, start, graduation }) {
  const x = scale.getX(graduation.week);
  const y = scale.getY(graduation.level);
  const bandPoints = [
    [start.x, start.y],
    [x, scale.getY(graduation.highLevel)],
    [x, scale.getY(graduation.lowLevel)],
  ];
  return (
    <>
      <Polygon points={bandPoints.join(' ')} fill={getTint('accent')} />
      <Line
        x1={start.x}
        x2={start.x}
        y1={MARGINS.top}
        y2={HEIGHT - MARGINS.bottom}
        stroke={colors.fieldBorder}
      />
      <Line
        x1={start.x}
        y1={start.y}
        x2={x}
        y2={y}
        stroke={colors.accent}
        strokeWidth={LINE_WIDTH}
        strokeDasharray={[5, 5]}
      />
      <Circle cx={x} cy={y} r={3 * DOT_RADIUS} fill={getTint('accent')} />
      <Circle cx={x} cy={y} r={1.5 * DOT_RADIUS} fill={colors.accent} />
    </>
  );
}

function Trend({ scale, history, line, graduation }) {
  const [start, end] = [history[0], history.at(-1)].map(({ week }) => ({
    x: scale.getX(week),
    y: scale.getY(getFittedLevel(line, week)),
  }));
  return (
    <G testID="junior-trend">
      {graduation && <Projection scale={scale} start={end} graduation={graduation} />}
      <Line
        x1={start.x}
        y1={start.y}
        x2={end.x}
        y2={end.y}
        stroke={colors.accent}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
      />
    </G>
  );
}

/** A junior's weekly levels as dots, with the fitted `line` and its `graduation` where given. */
export function JuniorChart({ history, line, graduation, isFormer, summary }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const firstWeek = history[0].week;
  const currentWeek = history.at(-1).week;
  const futureGraduation = graduation?.week > currentWeek ? graduation : null;
  const levels = history.map(({ level }) => level);
  if (futureGraduation) levels.push(graduation.lowLevel, graduation.highLevel);

  const scale = createScale({
    width,
    firstWeek,
    lastWeek: futureGraduation?.week ?? currentWeek,
    levels,
  });
  const points = history.map(({ week, level }) => [scale.getX(week), scale.getY(level)]);
  const labels = [
    {
      week: firstWeek,
      text: t('talent.chart.firstWeek', { weeks: currentWeek - firstWeek }),
    },
    { week: currentWeek, text: isFormer ? t('talent.chart.lastWeek') : t('talent.chart.now') },
    futureGraduation && {
      week: graduation.week,
      text: t('talent.chart.graduation', { weeks: graduation.week - currentWeek }),
    },
  ].filter(Boolean);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <LevelGrid
            levels={scale.gridLevels}
            getY={scale.getY}
            left={MARGINS.left}
            right={width}
          />
          <WeekLabels labels={labels} scale={scale} />
          {!line && (
            <Polyline
              points={points.join(' ')}
              fill="none"
              stroke={colors.fieldBorder}
              strokeWidth={2}
            />
          )}
          {line && (
            <Trend scale={scale} history={history} line={line} graduation={futureGraduation} />
          )}
          {points.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={DOT_RADIUS} fill={colors.text} />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
