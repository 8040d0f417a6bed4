import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getRecentMatches } from '../../../functions/domain/matches/fixtures.js';
import { Card, Column, Countdown, Divider, ListRow, Row, Text, Touchable } from '../../components';
import { openRoute } from '../../navigation/openRoute';
import { sizes, spacing } from '../../theme';
import { useClub } from '../club/useClub';
import { FormStrip } from './FormStrip';
import { formatVenue } from './matchText';
import { TeamBadge } from './TeamBadge';
import { useNextMatch } from './useMatches';
import { useOpenMatch } from './useOpenMatch';

function OwnForm() {
  const { t } = useTranslation();
  const recentMatches = getRecentMatches(useClub().matches);
  if (recentMatches.length === 0) return null;
  return (
    <>
      <Divider />
      <Row justify="space-between">
        <Text variant="caption" tone="secondary">
          {t('matches.next.ownForm')}
        </Text>
        <FormStrip matches={recentMatches} />
      </Row>
    </>
  );
}

/** The Dashboard's card. Its title opens Matches, and its body the opponent analysis. */
export function NextMatchCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const match = useNextMatch();
  const openMatch = useOpenMatch();
  const openMatches = () => openRoute(navigation, 'Matches');

  if (!match) {
    return (
      <Card testID="next-match-card" title={t('matches.next.title')} onPress={openMatches}>
        <ListRow
          icon={CalendarDays}
          iconTone="secondary"
          title={t('matches.next.emptyTitle')}
          subtitle={t('matches.next.emptyMessage')}
        />
        <OwnForm />
      </Card>
    );
  }

  const title = t('matches.next.titleWithDetails', {
    competition: t(`matches.competitions.${match.competition}`),
    venue: formatVenue(t, match),
  });
  return (
    <Card testID="next-match-card">
      <Touchable
        onPress={openMatches}
        accessibilityHint={t('matches.next.openMatches')}
        style={styles.titleRow}
      >
        <Text variant="label" tone="secondary">
          {title}
        </Text>
      </Touchable>
      <Touchable
        onPress={() => openMatch(match)}
        testID="analyze-opponent"
        style={styles.opponentRow}
      >
        <TeamBadge name={match.opponentName} />
        <Row flex wrap justify="space-between" style={styles.details}>
          <Column gap="xxs" style={styles.names}>
            <Text variant="bodyStrong">{match.opponentName}</Text>
            <Text variant="caption" tone="accent">
              {t('matches.next.analyze')}
            </Text>
          </Column>
          <Countdown
            variant="figure"
            targetAt={match.kickoffAt}
            endedLabel={t('matches.next.kickedOff')}
          />
        </Row>
      </Touchable>
      <OwnForm />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    justifyContent: 'center',
  },
  opponentRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  details: { rowGap: spacing.xs },
  names: { flexGrow: 1, flexBasis: 120 },
});
