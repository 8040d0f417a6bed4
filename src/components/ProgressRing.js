import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../theme';

const STROKE_WIDTH = 8;

/** A ring gauge around `children`. `progress` is from 0 to 1, and `label` is its text summary. */
export function ProgressRing({ progress, label, tone = 'accent', size = 84, children }) {
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...circle} stroke={colors.track} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[circumference * clamp(progress, 0, 1), circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
