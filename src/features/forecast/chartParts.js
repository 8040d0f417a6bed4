import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Text as SvgText } from 'react-native-svg';
import { Row, Text } from '../../components';
import { colors, radii, spacing, typography } from '../../theme';

export const LINE_WIDTH = 2.5;

export function AxisLabel({ tone = 'secondary', ...props }) {
  const { fontFamily, fontSize } = typography.small;
  return <SvgText fill={colors[tone]} fontFamily={fontFamily} fontSize={fontSize} {...props} />;
}

/** A dashed line from `left` to `right` for each of `levels`, labelled at the chart's left edge. */
export function LevelGrid({ levels, getY, left, right }) {
  return levels.map((level) => {
    const y = getY(level);
    return (
      <Fragment key={level}>
        <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.track} strokeDasharray="3 4" />
        <AxisLabel x={0} y={y + spacing.xs}>
          {level}
        </AxisLabel>
      </Fragment>
    );
  });
}

/** `entries` are `{label, color, shape}`, where `shape` is 'dot', 'line' or 'area'. */
export function ChartLegend({ entries }) {
  return (
    <Row aria-hidden wrap gap="md" justify="center" style={styles.legend}>
      {entries.map(({ label, color, shape }) => (
        <Row key={label} gap="xs">
          <View style={[styles[shape], { backgroundColor: color }]} />
          <Text variant="small" tone="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: spacing.xs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
  line: { width: spacing.md, height: LINE_WIDTH },
  area: { width: spacing.md, height: spacing.sm },
});
