import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Card, Column, Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';

function getExplanation(t, { mode, description: { traineeCount } }) {
  if (mode !== 'training') return t('formation.summary.rating');
  return traineeCount > 0
    ? t('formation.summary.trainees', { count: traineeCount })
    : t('formation.summary.noTrainees');
}

function getNotice(t, { departedPlayerCount, unavailableCount, emptySlotCount }) {
  if (departedPlayerCount > 0)
    return t('formation.notices.departed', { count: departedPlayerCount });
  if (unavailableCount > 0) return t('formation.notices.unavailable', { count: unavailableCount });
  return emptySlotCount > 0 ? t('formation.notices.emptySlots', { count: emptySlotCount }) : null;
}

/** The line-up's average rating and its most pressing problem. `name` is that of a saved formation. */
export function LineUpSummary({ lineUp, name }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { shape, mode, description } = lineUp;
  const notice = getNotice(t, description);
  return (
    <>
      <Card variant="highlighted" style={styles.card}>
        <Row gap="md">
          {description.averageRating !== null && (
            <Text variant="figureLarge" style={styles.rating} testID="average-rating">
              {formatNumber(description.averageRating, 1)}
            </Text>
          )}
          <Column flex gap="xxs">
            <Text variant="bodyStrong">
              {name ?? t(`formation.summary.${mode ?? 'custom'}`, { shape })}
            </Text>
            <Text variant="caption" tone="secondary">
              {getExplanation(t, lineUp)}
            </Text>
          </Column>
        </Row>
      </Card>
      {notice && <Banner tone="warning" message={notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  rating: { flexShrink: 0 },
});
