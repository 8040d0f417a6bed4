import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getPlayedMatches,
  getScheduledMatches,
} from '../../../functions/domain/matches/fixtures.js';
import { Card, EmptyState, List, Text } from '../../components';
import { spacing } from '../../theme';
import { MatchRow } from './MatchRow';
import { useOpenMatch } from './useOpenMatch';

export const MATCH_SECTIONS = ['results', 'fixtures'];

const EMPTY_ICONS = { results: Trophy, fixtures: CalendarDays };

/** Results run from the latest, with a heading above each season but `currentSeason`. */
function createItems(matches, section, currentSeason) {
  const listedMatches =
    section === 'results' ? getPlayedMatches(matches).reverse() : getScheduledMatches(matches);
  return listedMatches.flatMap((match, index) => {
    const previousSeason = listedMatches[index - 1]?.season ?? currentSeason;
    const item = { type: 'match', key: String(match.id), match };
    if (match.season === previousSeason) return [item];
    return [{ type: 'season', key: `season-above-${match.id}`, season: match.season }, item];
  });
}

function RowGap() {
  return <View style={styles.gap} />;
}

/** One of MATCH_SECTIONS. A fixture before `nextMatch` has kicked off and awaits its result. */
export function MatchList({ matches, section, currentSeason, nextMatch, ...listProps }) {
  const { t } = useTranslation();
  const openMatch = useOpenMatch();
  const nextKickoffAt = nextMatch?.kickoffAt ?? Infinity;

  function renderItem({ item: { type, season, match } }) {
    if (type === 'season') {
      return (
        <Text role="heading" variant="label" tone="secondary" style={styles.season}>
          {t('matches.season', { season })}
        </Text>
      );
    }
    const isAwaitingResult = match.status === 'scheduled' && match.kickoffAt < nextKickoffAt;
    return (
      <Card style={styles.card}>
        <MatchRow
          match={match}
          isAwaitingResult={isAwaitingResult}
          onPress={() => openMatch(match)}
        />
      </Card>
    );
  }

  return (
    <List
      data={createItems(matches, section, currentSeason)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ItemSeparatorComponent={RowGap}
      ListEmptyComponent={
        <EmptyState
          icon={EMPTY_ICONS[section]}
          title={t(`matches.list.empty.${section}.title`)}
          message={t(`matches.list.empty.${section}.message`)}
        />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  gap: { height: spacing.sm },
  season: { paddingTop: spacing.md },
});
