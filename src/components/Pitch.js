import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';
import { colors, getTint, radii, shadows, sizes, spacing, withAlpha } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Lengths are in percent of the pitch's width.
const PITCH_WIDTH = 100;
const MARGIN = 3;
const PENALTY_AREA = { width: 48, depth: 22 };
const CENTER_CIRCLE_RADIUS = 13;
const STRIPE_COUNT = 10;
const DEFAULT_ASPECT_RATIO = 0.69;
const DEFAULT_MARKER_WIDTH = 0.19;

const toPercent = (fraction) => `${fraction * 100}%`;

function Markings({ height }) {
  const stripeHeight = height / STRIPE_COUNT;
  const penaltyAreaTops = [MARGIN, height - MARGIN - PENALTY_AREA.depth];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${PITCH_WIDTH} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      {range(0, STRIPE_COUNT, 2).map((index) => (
        <Rect
          key={index}
          y={index * stripeHeight}
          width={PITCH_WIDTH}
          height={stripeHeight}
          fill={withAlpha(colors.positive, 0.035)}
        />
      ))}
      <G fill="none" stroke={withAlpha(colors.text, 0.16)} strokeWidth={0.4}>
        <Rect
          x={MARGIN}
          y={MARGIN}
          width={PITCH_WIDTH - 2 * MARGIN}
          height={height - 2 * MARGIN}
          rx={1}
        />
        <Line x1={MARGIN} x2={PITCH_WIDTH - MARGIN} y1={height / 2} y2={height / 2} />
        <Circle cx={PITCH_WIDTH / 2} cy={height / 2} r={CENTER_CIRCLE_RADIUS} />
        {penaltyAreaTops.map((top) => (
          <Rect
            key={top}
            x={(PITCH_WIDTH - PENALTY_AREA.width) / 2}
            y={top}
            width={PENALTY_AREA.width}
            height={PENALTY_AREA.depth}
          />
        ))}
      </G>
    </Svg>
  );
}

/** An upright striped pitch that fills the available width. Its children are `PitchMarker`s. */
export function Pitch({ aspectRatio = DEFAULT_ASPECT_RATIO, children, ...props }) {
  return (
    <View style={[styles.pitch, { aspectRatio }]} {...props}>
      <Markings height={PITCH_WIDTH / aspectRatio} />
      {children}
    </View>
  );
}

/**
 * A ring with a short `label`, centred on `x` and `y`, with `name` below. `x`, `y` and `width` are
 * fractions of the pitch. `tone` is a key of `colors`, and `badge` sits on the ring's top right.
 */
export function PitchMarker({
  x,
  y,
  width = DEFAULT_MARKER_WIDTH,
  label,
  name,
  tone = 'accent',
  badge,
  isSelected = false,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const placement = { left: toPercent(x - width / 2), top: toPercent(y), width: toPercent(width) };
  const selection = isSelected && { backgroundColor: getTint(tone), boxShadow: shadows.thumb };
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'img'}
      onPress={onPress}
      style={[styles.marker, placement]}
      {...props}
    >
      <View style={[styles.ring, { borderColor: colors[tone] }, selection]}>
        <Text variant="figureSmall" maxFontSizeMultiplier={1}>
          {label}
        </Text>
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
      <Text
        variant="smallStrong"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        style={styles.name}
      >
        {name}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  pitch: {
    width: '100%',
    borderRadius: radii.card,
    backgroundColor: colors.pitch,
    overflow: 'hidden',
  },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    gap: spacing.xxs,
    marginTop: -sizes.touchTarget / 2,
  },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  badge: { position: 'absolute', top: -spacing.sm, right: -spacing.sm },
  name: { alignSelf: 'stretch', fontSize: 11 },
});
