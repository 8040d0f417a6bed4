import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLineRatings } from '../../../../functions/domain/matches/report.js';
import { POSITIONS } from '../../../../functions/domain/positions.js';
import { Card, Column, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii } from '../../../theme';
import { formatRating } from '../matchText';

const COUNTED_STATISTICS = ['shots', 'fouls', 'offsides'];

function ComparisonBar({ label, teams, home, away, formatValue = String }) {
  const { t } = useTranslation();
  const summary = t('matches.analysis.comparisonLabel', {
    label,
    homeName: teams.home.name,
    homeValue: formatValue(home),
    awayName: teams.away.name,
    awayValue: formatValue(away),
  });
  const getSegmentStyle = (value, { tone }) =>
    home || away
      ? { flexGrow: value ?? 0, backgroundColor: colors[tone] }
      : { flexGrow: 1, backgroundColor: colors.track };
  return (
    <Column accessible role="img" aria-label={summary} gap="xs">
      <Row>
        <Text variant="figureSmall" style={styles.value}>
          {formatValue(home)}
        </Text>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="figureSmall" align="right" style={styles.value}>
          {formatValue(away)}
        </Text>
      </Row>
      <Row gap="xs">
        <View style={[styles.segment, getSegmentStyle(home, teams.home)]} />
        <View style={[styles.segment, getSegmentStyle(away, teams.away)]} />
      </Row>
    </Column>
  );
}

/** The statistics and the line ratings of both sides, the home side on the left. */
export function StatisticsCards({ report, teams }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const homeLines = getLineRatings(report.home);
  const awayLines = getLineRatings(report.away);
  return (
    <>
      <Card title={t('matches.analysis.statsTitle')}>
        <ComparisonBar
          label={t('matches.analysis.stats.possession')}
          teams={teams}
          home={report.home.possession}
          away={report.away.possession}
          formatValue={(percent) => formatPercent(percent / 100)}
        />
        {COUNTED_STATISTICS.map((key) => (
          <ComparisonBar
            key={key}
            label={t(`matches.analysis.stats.${key}`)}
            teams={teams}
            home={report.home[key]}
            away={report.away[key]}
          />
        ))}
      </Card>
      <Card title={t('matches.analysis.ratingsTitle')}>
        {POSITIONS.map((line) => (
          <ComparisonBar
            key={line}
            label={t(`matches.lines.${line}`)}
            teams={teams}
            home={homeLines[line]}
            away={awayLines[line]}
            formatValue={formatRating}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  segment: { height: 6, borderRadius: radii.round },
});
