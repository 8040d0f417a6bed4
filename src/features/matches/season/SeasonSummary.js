import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPossibleWalkover } from '../../../../functions/domain/matches/fixtures.js';
import {
  SEASON_FILTERS,
  summarizeSeason,
} from '../../../../functions/domain/matches/seasonSummary.js';
import {
  Card,
  ChipGroup,
  Divider,
  EmptyState,
  Row,
  Skeleton,
  StatTile,
  Text,
} from '../../../components';
import { FormStrip } from '../FormStrip';
import { MatchRow } from '../MatchRow';
import { formatGoals } from '../matchText';
import { useOpenMatch } from '../useOpenMatch';
import { PointsCard } from './PointsCard';

function BiggestWin({ match, isCheckingWalkovers }) {
  const { t } = useTranslation();
  const openMatch = useOpenMatch();
  if (!match) return <Text tone="secondary">{t('matches.summary.noWin')}</Text>;
  if (isCheckingWalkovers && isPossibleWalkover(match)) return <Skeleton isCompact count={1} />;
  return <MatchRow match={match} onPress={() => openMatch(match)} />;
}

function Results({ summary, isCheckingWalkovers }) {
  const { t } = useTranslation();
  const { winCount, drawCount, lossCount } = summary;
  return (
    <>
      <Card
        title={t('matches.summary.form')}
        accessory={
          <Text variant="captionStrong">
            {t('matches.record', { winCount, drawCount, lossCount })}
          </Text>
        }
      >
        <FormStrip matches={summary.matches} size="large" />
        <Divider />
        <Row justify="space-between">
          <Text variant="caption" tone="secondary">
            {t('matches.summary.goals')}
          </Text>
          <Text variant="figureSmall">{formatGoals(t, summary)}</Text>
        </Row>
      </Card>
      <Row align="stretch">
        <StatTile
          testID="win-streak"
          value={summary.longestWinStreak}
          label={t('matches.summary.winStreak')}
        />
        <StatTile
          testID="unbeaten-streak"
          value={summary.longestUnbeatenStreak}
          label={t('matches.summary.unbeatenStreak')}
        />
      </Row>
      <Card title={t('matches.summary.biggestWin')} testID="biggest-win">
        <BiggestWin match={summary.biggestWin} isCheckingWalkovers={isCheckingWalkovers} />
      </Card>
    </>
  );
}

/** The league points of `season`, then its results under a competition filter. */
export function SeasonSummary({ matches, season, isCheckingWalkovers }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(SEASON_FILTERS[0]);
  const summary = summarizeSeason({ matches, season, filter });
  const hasPlayed = matches.some((match) => match.season === season && match.status === 'played');
  const options = SEASON_FILTERS.map((value) => ({
    value,
    label: t(`matches.summary.filters.${value}`),
  }));

  if (!hasPlayed) {
    return (
      <EmptyState
        icon={Trophy}
        title={t('matches.summary.emptyTitle')}
        message={t('matches.summary.emptyMessage')}
      />
    );
  }
  return (
    <>
      <PointsCard summary={summary} />
      <ChipGroup
        label={t('matches.summary.filterLabel')}
        options={options}
        value={filter}
        onChange={setFilter}
      />
      {summary.matches.length > 0 ? (
        <Results summary={summary} isCheckingWalkovers={isCheckingWalkovers} />
      ) : (
        <EmptyState
          icon={Trophy}
          title={t('matches.summary.emptyTitle')}
          message={t('matches.summary.emptyFilterMessage')}
        />
      )}
    </>
  );
}
