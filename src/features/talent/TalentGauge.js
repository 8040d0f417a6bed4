import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { USUAL_TALENT_RANGE } from '../../../functions/domain/talent/index.js';
import { Column, Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, spacing, withAlpha } from '../../theme';

const TRACK_HEIGHT = 8;
const MARKER_SIZE = 16;

function getAxisPercent(talent) {
  const { best, worst } = USUAL_TALENT_RANGE;
  return 100 * clamp((talent - best) / (worst - best), 0, 1);
}

/** The talent as a marker, and its range as a band, on the scale that players are known to cover. */
export function TalentGauge({ estimate, tone, label }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const band = {
    left: `${getAxisPercent(estimate.bestTalent)}%`,
    right: `${100 - getAxisPercent(estimate.worstTalent)}%`,
    backgroundColor: withAlpha(colors[tone], 0.45),
  };
  const marker = { left: `${getAxisPercent(estimate.talent)}%`, borderColor: colors[tone] };
  return (
    <Column accessible role="img" aria-label={label}>
      <View style={styles.track}>
        <View style={[styles.band, band]} />
        <View style={[styles.marker, marker]} />
      </View>
      <Row justify="space-between">
        <Text variant="small" tone="secondary">
          {t('talent.gauge.best', { value: formatNumber(USUAL_TALENT_RANGE.best, 1) })}
        </Text>
        <Text variant="small" tone="secondary">
          {t('talent.gauge.worst', { value: formatNumber(USUAL_TALENT_RANGE.worst, 1) })}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    height: TRACK_HEIGHT,
    marginTop: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  band: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: radii.round },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
