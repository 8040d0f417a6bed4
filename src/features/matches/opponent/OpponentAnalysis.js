import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  DividedList,
  EmptyState,
  ErrorState,
  Row,
  Skeleton,
  StatTile,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useClub } from '../../club/useClub';
import { LockedCard } from '../../premium/LockedCard';
import { PlayerRatingRow } from '../PlayerRatingRow';
import { usePremiumQuery } from '../usePremiumQuery';
import { GamePlanCard } from './GamePlanCard';
import { LineRatingsChart } from './LineRatingsChart';
import { HeadToHeadCard, OpponentFormCard } from './ResultsCards';

function IndicatorTiles({ analysis: { usualShape, matchCount, goalsPerMatch } }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Row align="stretch">
      <StatTile
        value={usualShape.shape}
        label={t('matches.opponent.usualShape', { shapeCount: usualShape.matchCount, matchCount })}
      />
      <StatTile
        value={formatNumber(goalsPerMatch.scored, 1)}
        label={t('matches.opponent.scored')}
      />
      <StatTile
        value={formatNumber(goalsPerMatch.conceded, 1)}
        label={t('matches.opponent.conceded')}
      />
    </Row>
  );
}

function KeyPlayersCard({ players }) {
  const { t } = useTranslation();
  if (players.length === 0) return null;
  return (
    <Card title={t('matches.opponent.keyPlayers')}>
      <DividedList>
        {players.map((player) => (
          <PlayerRatingRow
            key={player.id}
            player={player}
            detail={t('matches.opponent.appearances', { count: player.matchCount })}
          />
        ))}
      </DividedList>
    </Card>
  );
}

/** What the opponent's recent reports show, or the locked card without premium. */
export function OpponentAnalysis({ match: { opponentId, opponentName } }) {
  const { t } = useTranslation();
  const { season } = useClub().today;
  const {
    data: analysis,
    error,
    refetch,
    isLocked,
  } = usePremiumQuery('getOpponentAnalysis', { opponentId, season });

  if (isLocked) return <LockedCard feature="opponent" variant="full" />;
  if (!analysis) {
    return error ? (
      <ErrorState error={error} title={t('matches.opponent.loadFailed')} onRetry={refetch} />
    ) : (
      <Skeleton />
    );
  }
  if (analysis.form.length === 0) {
    return (
      <EmptyState
        icon={ScanSearch}
        title={t('matches.opponent.emptyTitle')}
        message={t('matches.opponent.emptyMessage', { opponent: opponentName })}
      />
    );
  }
  return (
    <>
      {analysis.usualShape ? (
        <>
          <GamePlanCard analysis={analysis} />
          <IndicatorTiles analysis={analysis} />
          <LineRatingsChart analysis={analysis} opponentName={opponentName} />
          <KeyPlayersCard players={analysis.keyPlayers} />
        </>
      ) : (
        <Banner message={t('matches.opponent.noReports')} />
      )}
      <OpponentFormCard analysis={analysis} />
      <HeadToHeadCard analysis={analysis} />
    </>
  );
}
