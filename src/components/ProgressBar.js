import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';

/** `progress` is from 0 to 1. Without a `label` the bar is decorative. */
export function ProgressBar({ progress, tone = 'accent', label, style }) {
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  const accessibility = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      }
    : { 'aria-hidden': true };
  return (
    <View style={[styles.track, style]} {...accessibility}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.round },
});
