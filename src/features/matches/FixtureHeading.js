import { useTranslation } from 'react-i18next';
import { Column, Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { formatCompetitionAndVenue } from './matchText';
import { TeamBadge } from './TeamBadge';

/** The opponent, the competition and the kick-off of a fixture, in the phone's time zone. */
export function FixtureHeading({ match }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <Row gap="md">
      <TeamBadge name={match.opponentName} size="large" />
      <Column flex gap="xxs">
        <Text variant="heading">{match.opponentName}</Text>
        <Text variant="caption" tone="secondary">
          {formatCompetitionAndVenue(t, match)}
        </Text>
        <Text variant="caption" tone="secondary" testID="kickoff-time">
          {formatDateTime(match.kickoffAt)}
        </Text>
      </Column>
    </Row>
  );
}
