import { useTranslation } from 'react-i18next';
import { Content, Footer, Header, Screen } from '../components';
import { OfflineNotice } from '../features/club/SyncStatus';
import { useRefresh } from '../features/club/useRefresh';
import { FixtureHeading } from '../features/matches/FixtureHeading';
import { MissingMatch } from '../features/matches/MissingMatch';
import { MatchPreparation } from '../features/matches/opponent/MatchPreparation';
import { OpponentAnalysis } from '../features/matches/opponent/OpponentAnalysis';
import { useMatch } from '../features/matches/useMatches';

export function OpponentAnalysisScreen({ route }) {
  const { t } = useTranslation();
  const match = useMatch(route.params?.matchId);
  return (
    <Screen testID="opponent-analysis-screen">
      <Header title={t('matches.opponent.title')} />
      <Content {...useRefresh()}>
        <OfflineNotice />
        {match ? (
          <>
            <FixtureHeading match={match} />
            <OpponentAnalysis match={match} />
          </>
        ) : (
          <MissingMatch />
        )}
      </Content>
      {match?.status === 'scheduled' && (
        <Footer>
          <MatchPreparation match={match} />
        </Footer>
      )}
    </Screen>
  );
}
