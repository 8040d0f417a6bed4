import { useTranslation } from 'react-i18next';
import { Card, DividedList, Text } from '../../../components';
import { FormStrip } from '../FormStrip';
import { MatchRow } from '../MatchRow';
import { formatGoals } from '../matchText';
import { useOpenMatch } from '../useOpenMatch';

function Caption({ children }) {
  return (
    <Text variant="caption" tone="secondary">
      {children}
    </Text>
  );
}

/** The opponent's recent results, latest first. */
export function OpponentFormCard({ analysis: { form, biggestWin } }) {
  const { t } = useTranslation();
  return (
    <Card
      title={t('matches.opponent.form')}
      accessory={<FormStrip matches={form} />}
      testID="opponent-form"
    >
      <DividedList>
        {[...form].reverse().map((match) => (
          <MatchRow key={match.id} match={match} />
        ))}
      </DividedList>
      {biggestWin && (
        <Caption>
          {t('matches.opponent.biggestWin', {
            score: formatGoals(t, biggestWin),
            opponent: biggestWin.opponentName,
          })}
        </Caption>
      )}
    </Card>
  );
}

/** Our results against the opponent, latest first. */
export function HeadToHeadCard({ analysis: { headToHead } }) {
  const { t } = useTranslation();
  const openMatch = useOpenMatch();
  const { matches, winCount, drawCount, lossCount } = headToHead;
  const hasMet = matches.length > 0;
  return (
    <Card
      title={t('matches.opponent.headToHead')}
      accessory={
        hasMet && <Caption>{t('matches.record', { winCount, drawCount, lossCount })}</Caption>
      }
    >
      {hasMet ? (
        <DividedList>
          {[...matches].reverse().map((match) => (
            <MatchRow key={match.id} match={match} onPress={() => openMatch(match)} />
          ))}
        </DividedList>
      ) : (
        <Caption>{t('matches.opponent.noMeetings')}</Caption>
      )}
    </Card>
  );
}
