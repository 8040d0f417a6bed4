import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Screen, SegmentedControl, TabHeader } from '../components';
import { OfflineNotice } from '../features/club/SyncStatus';
import { useClub } from '../features/club/useClub';
import { useRefresh } from '../features/club/useRefresh';
import { KickoffCard } from '../features/matches/KickoffCard';
import { MATCH_SECTIONS, MatchList } from '../features/matches/MatchList';
import { SeasonTeaserCard } from '../features/matches/SeasonTeaserCard';
import { useMatches, useNextMatch } from '../features/matches/useMatches';
import { spacing } from '../theme';

export function MatchesScreen() {
  const { t } = useTranslation();
  const { season } = useClub().today;
  const { matches } = useMatches();
  const nextMatch = useNextMatch();
  const [section, setSection] = useState(MATCH_SECTIONS[0]);
  const options = MATCH_SECTIONS.map((value) => ({
    value,
    label: t(`matches.list.sections.${value}`),
  }));
  return (
    <Screen testID="matches-screen">
      <TabHeader title={t('matches.title')} eyebrow={t('matches.season', { season })} />
      <MatchList
        {...useRefresh()}
        matches={matches}
        section={section}
        currentSeason={season}
        nextMatch={nextMatch}
        ListHeaderComponent={
          <Column gap="md" style={styles.listHeader}>
            <OfflineNotice />
            {nextMatch && <KickoffCard match={nextMatch} />}
            <SeasonTeaserCard matches={matches} season={season} />
            <SegmentedControl options={options} value={section} onChange={setSection} />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.md } });
