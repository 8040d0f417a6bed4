import { useTranslation } from 'react-i18next';
import { Content, Header, Screen } from '../components';
import { OfflineNotice } from '../features/club/SyncStatus';
import { MatchAnalysis } from '../features/matches/analysis/MatchAnalysis';
import { formatCompetition } from '../features/matches/matchText';
import { MissingMatch } from '../features/matches/MissingMatch';
import { useMatch } from '../features/matches/useMatches';

export function MatchAnalysisScreen({ route }) {
  const { t } = useTranslation();
  const match = useMatch(route.params?.matchId);
  const isPlayed = match?.status === 'played';
  return (
    <Screen testID="match-analysis-screen">
      <Header title={isPlayed ? formatCompetition(t, match) : t('matches.analysis.title')} />
      <Content>
        <OfflineNotice />
        {isPlayed ? <MatchAnalysis key={match.id} match={match} /> : <MissingMatch />}
      </Content>
    </Screen>
  );
}
