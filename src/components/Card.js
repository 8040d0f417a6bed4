import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, sizes, spacing, withAlpha } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * `variant` is 'plain', 'highlighted' (one per screen) or 'premium'. `accessory` stands beside
 * `title`. With `onPress` the whole card is one button and must contain no other control.
 */
export function Card({ title, accessory, variant = 'plain', onPress, style, children, ...props }) {
  const Container = onPress ? Touchable : View;
  const isHighlighted = variant === 'highlighted';
  return (
    <Container onPress={onPress} style={[styles.card, styles[variant], style]} {...props}>
      {isHighlighted && (
        <LinearGradient
          colors={gradients.highlight}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.8, y: 0.9 }}
          style={styles.gradient}
        />
      )}
      {title && (
        <Row justify="space-between">
          <Text role="heading" variant="label" tone={isHighlighted ? 'accent' : 'secondary'}>
            {title}
          </Text>
          {accessory}
        </Row>
      )}
      {children}
    </Container>
  );
}

/** A text link for a card's `accessory`. Its touch target does not enlarge the title row. */
export function CardLink({ label, ...props }) {
  return (
    <Touchable style={styles.link} {...props}>
      <Text variant="caption" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
    zIndex: 0,
  },
  plain: { borderColor: colors.border },
  highlighted: { borderColor: colors.borderStrong },
  premium: { borderColor: withAlpha(colors.warning, 0.35) },
  gradient: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: -1 },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    margin: -spacing.md,
    paddingHorizontal: spacing.md,
  },
});
