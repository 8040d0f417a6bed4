import { StyleSheet } from 'react-native';
// Inside a sheet on Android, React Native's own ScrollView loses the drag to the sheet.
import { ScrollView } from 'react-native-gesture-handler';
import { colors, radii, sizes, spacing } from '../theme';
import { Row } from './Layout';
import { Pill } from './Pill';
import { Touchable } from './Touchable';

/** A pill that can be pressed. */
export function Chip({ label, icon, tone = 'accent', isSelected = false, ...props }) {
  return (
    <Touchable style={styles.target} {...props}>
      <Pill
        label={label}
        icon={icon}
        tone={isSelected ? tone : 'secondary'}
        style={[styles.pill, { borderColor: isSelected ? colors[tone] : colors.transparent }]}
      />
    </Touchable>
  );
}

/** One choice among `options` ({ value, label }), on one scrolling line or wrapped. */
export function ChipGroup({ label, options, value, onChange, wrap = false }) {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrap} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  group: { rowGap: 0 },
  scroll: { flexGrow: 0, flexShrink: 0 },
});
