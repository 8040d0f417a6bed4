import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Icon, Pill, Row, Skeleton, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { openRoute } from '../../navigation/openRoute';
import { useClub } from '../club/useClub';
import { PopHeadline } from './PopHeadline';
import { useChangeText } from './useChangeText';
import { useIsBackfilling, useWeeklyReport } from './useWeeklyReport';

const PREVIEW_COUNT = 2;

function ChangePreview({ report }) {
  const { t } = useTranslation();
  const { formatChange } = useChangeText();
  const changes = [
    ...report.seniors.rows.flatMap(({ player, changes: skillChanges }) =>
      skillChanges.map((change) => ({ ...change, person: player })),
    ),
    ...report.juniors.rows.map(({ junior, delta }) => ({ delta, person: junior })),
  ];
  const previewedPops = changes.filter(({ delta }) => delta > 0).slice(0, PREVIEW_COUNT);
  const remainingCount = report.popCount - sumBy(previewedPops, 'delta');
  if (changes.length === 0) return null;

  return (
    <Row wrap gap="xs">
      {previewedPops.map((pop) => (
        <Pill
          key={`${pop.person.id}-${pop.skill}`}
          tone="positive"
          label={t('report.latest.change', { name: pop.person.surname, change: formatChange(pop) })}
        />
      ))}
      {remainingCount > 0 && (
        <Pill tone="secondary" label={t('report.latest.more', { count: remainingCount })} />
      )}
      {report.dropCount > 0 && (
        <Pill tone="negative" label={t('report.drops', { count: report.dropCount })} />
      )}
    </Row>
  );
}

function NoChangesYet({ nextTrainingDate, note }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isBackfilling = useIsBackfilling();
  if (isBackfilling) return <Skeleton isCompact count={1} />;
  return (
    <Row gap="md">
      <Badge icon={CalendarClock} />
      <Column flex gap="xxs">
        <Text variant="heading">{t('report.noChangesYet.title')}</Text>
        <Text variant="caption" tone="secondary">
          {t('report.noChangesYet.message', { date: formatDate(nextTrainingDate) })}
        </Text>
        {note && <Text variant="caption">{note}</Text>}
      </Column>
    </Row>
  );
}

/** Home's highlighted card: the latest training, and the `alertCount` alerts fired today. */
export function LatestTrainingCard({ alertCount = 0 }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const club = useClub();
  const report = useWeeklyReport(club.lastTrainingWeek);
  const { formatShortDate } = useFormat();
  const note = alertCount > 0 ? t('report.latest.alerts', { count: alertCount }) : null;

  return (
    <Card
      variant="highlighted"
      testID="latest-training"
      title={t('report.latest.title')}
      accessory={
        <Text variant="caption" tone="secondary" align="right">
          {formatShortDate(club.lastTrainingDate)}
        </Text>
      }
      onPress={() => openRoute(navigation, 'Training', { section: 'report' })}
    >
      {report.hasComparison ? (
        <PopHeadline
          report={report}
          label={t('report.latest.newPops', { count: report.popCount })}
          note={note}
          trailing={<Icon icon={ChevronRight} tone="secondary" />}
        />
      ) : (
        <NoChangesYet nextTrainingDate={club.nextTrainingDate} note={note} />
      )}
      <ChangePreview report={report} />
    </Card>
  );
}
