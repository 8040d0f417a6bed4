import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A title and subtitle between `icon` (or `leading`) and `trailing`, which defaults to a chevron if pressable. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconTone = 'accent',
  titleTone,
  leading,
  trailing,
  onPress,
  style,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const hasChevron = onPress && trailing === undefined;
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {icon ? <Icon icon={icon} tone={iconTone} /> : leading}
      <Column flex gap="xxs">
        <Text variant="bodyStrong" tone={titleTone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {hasChevron ? <Icon icon={ChevronRight} tone="secondary" /> : trailing}
    </Container>
  );
}

/** A row that is one switch as a whole. */
export function SwitchRow({ value, onChange, ...props }) {
  const indicator = (
    <View style={[styles.switchTrack, value && styles.switchTrackOn]}>
      <View style={[styles.switchThumb, value && styles.switchThumbOn]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={props.title}
      onPress={() => onChange(!value)}
      trailing={indicator}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  switchTrack: {
    width: 48,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.fieldBorder,
  },
  switchTrackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  switchThumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.text },
  switchThumbOn: { backgroundColor: colors.onAccent },
});
