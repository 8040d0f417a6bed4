import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Content, Header, Screen, SegmentedControl } from '../components';
import { OfflineNotice } from '../features/club/SyncStatus';
import { useClub } from '../features/club/useClub';
import { useRefresh } from '../features/club/useRefresh';
import { SeasonSummary } from '../features/matches/season/SeasonSummary';
import { useMatches } from '../features/matches/useMatches';

export function SeasonSummaryScreen() {
  const { t } = useTranslation();
  const currentSeason = useClub().today.season;
  const { matches, isCheckingWalkovers } = useMatches();
  const [seasonOffset, setSeasonOffset] = useState(0);
  const hasPreviousSeason = matches.some((match) => match.season < currentSeason);
  const options = [0, -1].map((value) => ({
    value,
    label: t('matches.season', { season: currentSeason + value }),
  }));
  return (
    <Screen testID="season-summary-screen">
      <Header title={t('matches.summary.title')} />
      <Content {...useRefresh()}>
        <OfflineNotice />
        {hasPreviousSeason && (
          <SegmentedControl options={options} value={seasonOffset} onChange={setSeasonOffset} />
        )}
        <SeasonSummary
          matches={matches}
          season={currentSeason + seasonOffset}
          isCheckingWalkovers={isCheckingWalkovers}
        />
      </Content>
    </Screen>
  );
}
