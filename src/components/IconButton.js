import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

export function IconButton({ icon, label, tone, isFilled, badgeCount = 0, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon icon={icon} tone={tone} isFilled={isFilled} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="smallStrong" tone="onAccent" maxFontSizeMultiplier={1}>
            {Math.min(badgeCount, MAX_BADGE_COUNT)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xxs,
    minWidth: spacing.lg,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
