import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { summarizeSeason } from '../../../functions/domain/matches/seasonSummary.js';
import { Badge, Card, ListRow } from '../../components';
import { spacing } from '../../theme';
import { joinDetails } from './matchText';

/** The league record of `season`, leading to the Season Summary. */
export function SeasonTeaserCard({ matches, season }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    matches: leagueMatches,
    points,
    winCount,
    drawCount,
    lossCount,
  } = summarizeSeason({ matches, season, filter: 'league' });
  // No-break spaces keep the record on one line.
  const record = t('matches.record', { winCount, drawCount, lossCount }).replaceAll(' ', '\u00A0');
  return (
    <Card style={styles.card}>
      <ListRow
        testID="open-season-summary"
        leading={<Badge icon={ChartLine} />}
        title={t('matches.summary.title')}
        subtitle={
          leagueMatches.length > 0
            ? joinDetails(
                t('matches.competitions.league'),
                t('matches.summary.teaser', { count: points, record }),
              )
            : t('matches.summary.teaserEmpty')
        }
        onPress={() => navigation.navigate('SeasonSummary')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
});
