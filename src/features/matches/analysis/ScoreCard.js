import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getResult, getScore } from '../../../../functions/domain/matches/fixtures.js';
import { Card, Column, Pill, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { RESULT_TONES } from '../matchText';
import { TeamBadge } from '../TeamBadge';

function Team({ name, tone }) {
  return (
    <Column flex align="center">
      <TeamBadge name={name} tone={tone} size="large" />
      <Text variant="captionStrong" align="center">
        {name}
      </Text>
    </Column>
  );
}

/** The final score. `teams` has the `name` and `tone` of the `home` and the `away` side. */
export function ScoreCard({ match, teams }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const result = getResult(match);
  return (
    <Card variant="highlighted" style={styles.card}>
      <Row align="flex-start" gap="xs">
        <Team {...teams.home} />
        <Column gap="xs" align="center">
          <Text variant="figureHero" maxFontSizeMultiplier={1} testID="final-score">
            {t('matches.score', getScore(match))}
          </Text>
          <Pill label={t(`matches.results.${result}`)} tone={RESULT_TONES[result]} />
          <Text variant="small" tone="secondary">
            {formatDate(match.kickoffAt)}
          </Text>
        </Column>
        <Team {...teams.away} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.sm } });
