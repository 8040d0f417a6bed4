import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupPopsByWeek } from '../../../functions/domain/forecast/index.js';
import { Button, Card, Column, Row, Text } from '../../components';
import { colors, spacing, withAlpha } from '../../theme';
import { PredictionRecordCard } from './PredictionRecordCard';
import { NoUpcomingPops, UpcomingPopList } from './UpcomingPopList';
import { useForecastText } from './useForecastText';
import { UPCOMING_WEEK_COUNT, useUpcomingPops } from './useUpcomingPops';

const COLLAPSED_GROUP_COUNT = 3;
const MAX_BAR_HEIGHT = 40;

function WeeklyBars({ popCounts }) {
  const { t } = useTranslation();
  const highestCount = Math.max(...popCounts);
  return (
    <Column
      accessible
      role="img"
      aria-label={t('forecast.upcoming.chartSummary', { counts: popCounts.join(', ') })}
      gap="xs"
    >
      <Row gap="xs" align="flex-end">
        {popCounts.map((count, index) => (
          <Column key={index} flex gap="xxs">
            <Text
              variant="small"
              tone={index === 0 ? 'text' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={1}
            >
              {count}
            </Text>
            <View
              style={[
                styles.bar,
                index === 0 && styles.nextBar,
                { height: (MAX_BAR_HEIGHT * count) / highestCount },
              ]}
            />
          </Column>
        ))}
      </Row>
      <Row justify="space-between">
        {[1, popCounts.length].map((count) => (
          <Text key={count} variant="small" tone="secondary">
            {t('common.weeks', { count })}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function SummaryCard({ groups, totalCount }) {
  const { t } = useTranslation();
  const { formatTrainingDate } = useForecastText();
  const popCounts = range(1, UPCOMING_WEEK_COUNT + 1).map(
    (weeks) => groups.find((group) => group.weeks === weeks)?.entries.length ?? 0,
  );
  return (
    <Card
      variant="highlighted"
      title={t('forecast.upcoming.nextTraining', { date: formatTrainingDate(1) })}
      testID="upcoming-pops-summary"
    >
      <Row gap="md">
        <Text variant="figureHero">{popCounts[0]}</Text>
        <Column flex gap="xxs">
          <Text variant="heading">
            {t('forecast.upcoming.possiblePops', { count: popCounts[0] })}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('forecast.upcoming.total', { count: totalCount, weeks: UPCOMING_WEEK_COUNT })}
          </Text>
        </Column>
      </Row>
      <WeeklyBars popCounts={popCounts} />
      <Text variant="caption" tone="secondary">
        {t('forecast.upcoming.rangeNote')}
      </Text>
    </Card>
  );
}

function WeekCard({ weeks, entries }) {
  const { t } = useTranslation();
  const { formatTrainingDate } = useForecastText();
  const popCount = (
    <Text variant="caption" tone="secondary">
      {t('forecast.upcoming.popCount', { count: entries.length })}
    </Text>
  );
  return (
    <Card title={formatTrainingDate(weeks)} accessory={popCount}>
      <UpcomingPopList entries={entries} />
    </Card>
  );
}

/** The whole squad's pops by week and the prediction record, as cards for a `Content`. */
export function UpcomingPopsSection() {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = useUpcomingPops();
  const groups = groupPopsByWeek(entries);
  const shownGroups = isExpanded ? groups : groups.slice(0, COLLAPSED_GROUP_COUNT);
  return (
    <>
      {entries.length > 0 ? (
        <SummaryCard groups={groups} totalCount={entries.length} />
      ) : (
        <NoUpcomingPops />
      )}
      <PredictionRecordCard />
      {shownGroups.map((group) => (
        <WeekCard key={group.weeks} {...group} />
      ))}
      {shownGroups.length < groups.length && (
        <Button
          variant="secondary"
          label={t('forecast.upcoming.showLater')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: spacing.xxs,
    borderRadius: spacing.xs,
    backgroundColor: withAlpha(colors.accent, 0.3),
  },
  nextBar: { backgroundColor: colors.accent },
});
