import { StyleSheet, View } from 'react-native';
import { colors, getTint, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INSET = 3;

const canWrap = ({ label }) => label.includes(' ');

/** Switches between the views named by `options` ({ value, label, testID? }). */
export function SegmentedControl({ options, value, onChange }) {
  // A one-word label would break mid-word, so the labels that can wrap give up their width instead.
  const hasWrappingLabel = options.some(canWrap);
  return (
    <View role="tablist" style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasWrappingLabel && !canWrap(option) && styles.rigid]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                tone={isSelected ? 'accent' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: INSET },
  rigid: { flexShrink: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control - INSET,
  },
  selected: { backgroundColor: getTint('accent') },
});
