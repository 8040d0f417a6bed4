import range from 'lodash/range';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_MS = 800;

function PlaceholderRow() {
  return (
    <Row gap="md">
      <View style={[styles.block, styles.badge]} />
      <Column flex>
        <View style={[styles.block, styles.title]} />
        <View style={[styles.block, styles.subtitle]} />
      </Column>
    </Row>
  );
}

/** Pulsing placeholders: `count` cards, or `count` rows when `isCompact` (inside a card). */
export function Skeleton({ count = 3, isCompact = false }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {range(count).map((index) =>
        isCompact ? (
          <PlaceholderRow key={index} />
        ) : (
          <Card key={index}>
            <PlaceholderRow />
            <View style={[styles.block, styles.body]} />
          </Card>
        ),
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { borderRadius: radii.small, backgroundColor: colors.track },
  badge: { width: 40, height: 40, borderRadius: radii.control },
  title: { width: '60%', height: 14 },
  subtitle: { width: '35%', height: 10 },
  body: { height: 36 },
});
