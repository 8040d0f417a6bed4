import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '../../components';
import { colors, radii, spacing, withAlpha } from '../../theme';
import { useMoneyFormat } from '../club/useMoneyFormat';

/** The axis extends by this fraction beyond its lowest and its highest amount. */
const AXIS_MARGIN = 0.12;
const TRACK_HEIGHT = 6;
const MARKER_SIZE = 16;
const TICK_WIDTH = 3;

/** The range of `valuation` as a band with a tick at the estimate, and a marker at `price` if given. */
export function ValuationRange({ valuation: { low, estimate, high }, price, priceTone }) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormat();
  const axisStart = Math.min(low, price ?? low) * (1 - AXIS_MARGIN);
  const axisEnd = Math.max(high, price ?? high, 1) * (1 + AXIS_MARGIN);
  const toPercent = (amount) => `${(100 * amount) / (axisEnd - axisStart)}%`;
  const getOffset = (amount) => toPercent(amount - axisStart);
  const range = t('valuation.range', { low: formatMoney(low), high: formatMoney(high) });

  return (
    <Column gap="xs">
      <View aria-hidden style={styles.axis}>
        <View style={styles.track} />
        <View style={[styles.band, { left: getOffset(low), width: toPercent(high - low) }]} />
        <View style={[styles.tick, { left: getOffset(estimate) }]} />
        {price !== undefined && (
          <View
            style={[styles.marker, { left: getOffset(price), borderColor: colors[priceTone] }]}
          />
        )}
      </View>
      <Row wrap justify="space-between">
        <Row gap="xs">
          <View style={styles.bandKey} />
          <Text variant="caption" tone="secondary">
            {range}
          </Text>
        </Row>
        {price !== undefined && (
          <Row gap="xs">
            <View style={[styles.markerKey, { borderColor: colors[priceTone] }]} />
            <Text variant="caption" tone="secondary">
              {t('valuation.currentPrice', { price: formatMoney(price) })}
            </Text>
          </Row>
        )}
      </Row>
    </Column>
  );
}

const bar = { height: TRACK_HEIGHT, borderRadius: radii.round };
const bandColor = withAlpha(colors.accent, 0.6);
const dot = { borderRadius: radii.round, backgroundColor: colors.text };

const styles = StyleSheet.create({
  axis: { height: spacing.xl, justifyContent: 'center' },
  track: { ...bar, backgroundColor: colors.track },
  band: { ...bar, position: 'absolute', backgroundColor: bandColor },
  bandKey: { ...bar, width: spacing.md, backgroundColor: bandColor },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    height: '100%',
    marginLeft: -TICK_WIDTH / 2,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  marker: {
    ...dot,
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 4,
  },
  markerKey: { ...dot, width: spacing.md, height: spacing.md, borderWidth: 3 },
});
