import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isWalkover } from '../../../../functions/domain/matches/report.js';
import { EmptyState, ErrorState, SegmentedControl, Skeleton } from '../../../components';
import { useBackendQuery } from '../../../hooks/useBackendQuery';
import { useClub } from '../../club/useClub';
import { OPPONENT_TONE, OUR_TONE } from '../matchText';
import { DebriefCard } from './DebriefCard';
import { Lineup } from './Lineup';
import { ScoreCard } from './ScoreCard';
import { StatisticsCards } from './StatisticsCards';
import { TimelineCard } from './TimelineCard';

const SECTIONS = ['analysis', 'timeline', 'lineups'];

function ReportSections({ report, teams }) {
  const { t } = useTranslation();
  const [section, setSection] = useState(SECTIONS[0]);
  const options = SECTIONS.map((value) => ({
    value,
    label: t(`matches.analysis.sections.${value}`),
  }));
  return (
    <>
      <SegmentedControl options={options} value={section} onChange={setSection} />
      {section === 'analysis' && (
        <>
          <DebriefCard matchId={report.id} />
          <StatisticsCards report={report} teams={teams} />
        </>
      )}
      {section === 'timeline' && <TimelineCard report={report} teams={teams} />}
      {section === 'lineups' &&
        ['home', 'away'].map((side) => (
          <Lineup key={side} team={report[side]} tone={teams[side].tone} />
        ))}
    </>
  );
}

function Report({ matchId, teams }) {
  const { t } = useTranslation();
  const {
    data: report,
    error,
    refetch,
  } = useBackendQuery(
    'getMatchReport',
    { matchId },
    { needsGameSession: true, isPersisted: true, staleTime: Infinity },
  );
  if (!report) {
    return error ? (
      <ErrorState error={error} title={t('matches.analysis.loadFailed')} onRetry={refetch} />
    ) : (
      <Skeleton />
    );
  }
  if (isWalkover(report)) {
    return (
      <EmptyState
        icon={Flag}
        tone="warning"
        title={t('matches.analysis.walkoverTitle')}
        message={t('matches.analysis.walkoverMessage')}
      />
    );
  }
  return <ReportSections report={report} teams={teams} />;
}

/** A played match: its score from the club's list at once, and the rest from its report. */
export function MatchAnalysis({ match }) {
  const ourTeam = { name: useClub().name, tone: OUR_TONE };
  const opponent = { name: match.opponentName, tone: OPPONENT_TONE };
  const teams = match.isHome
    ? { home: ourTeam, away: opponent }
    : { home: opponent, away: ourTeam };
  return (
    <>
      <ScoreCard match={match} teams={teams} />
      <Report matchId={match.id} teams={teams} />
    </>
  );
}
