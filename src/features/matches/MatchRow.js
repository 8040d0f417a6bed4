import { useTranslation } from 'react-i18next';
import { getResult } from '../../../functions/domain/matches/fixtures.js';
import { Badge, Column, ListRow, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatCompetitionAndVenue, formatGoals, RESULT_TONES } from './matchText';
import { TeamBadge } from './TeamBadge';

function ResultBadge({ match }) {
  const { t } = useTranslation();
  const result = getResult(match);
  return (
    <Badge
      role="img"
      aria-label={t(`matches.results.${result}`)}
      label={t(`matches.resultLetters.${result}`)}
      tone={RESULT_TONES[result]}
    />
  );
}

/** A fixture with its kick-off, or a result with the goals of the match's own team first. */
export function MatchRow({ match, isAwaitingResult = false, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatShortDate, formatTime } = useFormat();
  const isNarrow = useIsNarrowScreen();
  const isPlayed = match.status === 'played';
  const notice =
    (match.isWalkover && t('matches.walkover')) ||
    (isAwaitingResult && t('matches.list.awaitingResult'));
  const formatDay = isPlayed ? formatShortDate : formatDate;
  return (
    <ListRow
      testID={`match-${match.id}`}
      title={match.opponentName}
      subtitle={formatCompetitionAndVenue(t, match)}
      leading={
        isPlayed ? (
          <ResultBadge match={match} />
        ) : (
          !isNarrow && <TeamBadge name={match.opponentName} />
        )
      }
      trailing={
        <Column gap="xxs" align="flex-end">
          <Text variant="figureSmall">
            {isPlayed ? formatGoals(t, match) : formatTime(match.kickoffAt)}
          </Text>
          <Text variant="small" tone={notice ? 'warning' : 'secondary'}>
            {notice || formatDay(match.kickoffAt)}
          </Text>
        </Column>
      }
      onPress={onPress}
    />
  );
}
