import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Pill, SegmentedControl, Skeleton, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useClub } from '../club/useClub';
import { ChangeList } from './ChangeList';
import { PopHeadline } from './PopHeadline';
import { useIsBackfilling, useReportWeeks, useWeeklyReport } from './useWeeklyReport';
import { formatWeek, WeekPicker } from './WeekPicker';

const GROUP_NAMES = ['seniors', 'juniors'];

function WeekTotals({ report }) {
  const { t } = useTranslation();
  const { week, popCount, dropCount } = report;
  const dropPill = (
    <Pill tone="negative" icon={TrendingDown} label={t('report.drops', { count: dropCount })} />
  );
  return (
    <Card
      variant="highlighted"
      testID="report-totals"
      title={formatWeek(t, week)}
      accessory={dropCount > 0 && dropPill}
    >
      <PopHeadline report={report} label={t('report.pops', { count: popCount })} />
    </Card>
  );
}

/** The weekly report of `week`, or of the newest stored week without one. */
export function ReportSection({ week, onWeekChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const club = useClub();
  const weeks = useReportWeeks();
  const report = useWeeklyReport(weeks.includes(week) ? week : weeks[0]);
  const isBackfilling = useIsBackfilling();
  const [groupName, setGroupName] = useState('seniors');

  if (weeks.length === 0) {
    if (isBackfilling) return <Skeleton />;
    return (
      <EmptyState
        icon={CalendarClock}
        title={t('report.noChangesYet.title')}
        message={t('report.noChangesYet.message', { date: formatDate(club.nextTrainingDate) })}
      />
    );
  }

  const groupOptions = GROUP_NAMES.map((value) => ({
    value,
    label: t(`report.tabs.${value}`, { total: report[value].rows.length }),
    testID: `report-${value}`,
  }));
  return (
    <>
      <WeekPicker weeks={weeks} value={report.week} onChange={onWeekChange} />
      <WeekTotals report={report} />
      <SegmentedControl options={groupOptions} value={groupName} onChange={setGroupName} />
      <ChangeList report={report} groupName={groupName} />
      {groupName === 'juniors' && report.juniors.rows.length > 0 && (
        <Text variant="caption" tone="secondary">
          {t('report.juniorNote')}
        </Text>
      )}
    </>
  );
}
