import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, getTint, gradients, radii, shadows, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = { primary: 'onAccent', secondary: 'accent', ghost: 'accent', danger: 'negative' };

/** `variant` is 'primary', 'secondary', 'ghost' or 'danger'. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled,
  onPress,
  style,
  ...props
}) {
  const tone = TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={gradients.primary}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.gradient}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!isLoading && icon && <Icon icon={icon} tone={tone} size="iconSmall" />}
      <Text variant="bodyStrong" tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  gradient: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    zIndex: -1,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.glow, zIndex: 0 },
  secondary: { borderWidth: 1, borderColor: colors.borderStrong, backgroundColor: colors.card },
  ghost: { minHeight: sizes.touchTarget },
  danger: { backgroundColor: getTint('negative') },
});
