import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { POSITIONS } from '../../../../functions/domain/positions.js';
import { Card, Column, Row, Text } from '../../../components';
import { colors, radii, spacing } from '../../../theme';
import { formatRating, OPPONENT_TONE, OUR_TONE } from '../matchText';

const MAX_BAR_HEIGHT = 104;

function LegendEntry({ label, tone }) {
  return (
    <Row gap="xs" style={styles.legendEntry}>
      <View style={[styles.swatch, { backgroundColor: colors[tone] }]} />
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </Row>
  );
}

function Bar({ rating, maxRating, tone }) {
  const height = ((rating ?? 0) / maxRating) * MAX_BAR_HEIGHT;
  return (
    <Column gap="xxs" align="center">
      <Text variant="figureSmall" tone={tone} maxFontSizeMultiplier={1}>
        {formatRating(rating)}
      </Text>
      <View style={[styles.bar, { height, backgroundColor: colors[tone] }]} />
    </Column>
  );
}

/** Our mean rating and theirs for each line, as pairs of columns from zero. */
export function LineRatingsChart({ analysis: { ourLines, theirLines }, opponentName }) {
  const { t } = useTranslation();
  const maxRating = Math.max(...Object.values(ourLines), ...Object.values(theirLines));
  return (
    <Card title={t('matches.opponent.linesTitle')}>
      <Row gap="xs" align="flex-end">
        {POSITIONS.map((line) => (
          <Column
            key={line}
            flex
            accessible
            role="img"
            aria-label={t('matches.opponent.lineLabel', {
              line: t(`matches.lines.${line}`),
              ourRating: formatRating(ourLines[line]),
              theirRating: formatRating(theirLines[line]),
            })}
          >
            <Row gap="xs" align="flex-end" justify="center" style={styles.pair}>
              <Bar rating={ourLines[line]} maxRating={maxRating} tone={OUR_TONE} />
              <Bar rating={theirLines[line]} maxRating={maxRating} tone={OPPONENT_TONE} />
            </Row>
            <Text
              variant="small"
              tone="secondary"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`matches.lines.${line}`)}
            </Text>
          </Column>
        ))}
      </Row>
      <Row gap="lg" justify="center">
        <LegendEntry label={t('matches.opponent.you')} tone={OUR_TONE} />
        <LegendEntry label={opponentName} tone={OPPONENT_TONE} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { borderBottomWidth: 1, borderColor: colors.divider },
  bar: { width: 20, borderTopLeftRadius: spacing.xs, borderTopRightRadius: spacing.xs },
  legendEntry: { flexShrink: 1 },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
});
