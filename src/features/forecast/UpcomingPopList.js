import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { DividedList, EmptyState } from '../../components';
import { getTimingTone, PopRow } from './PopRow';
import { useForecastText } from './useForecastText';
import { UPCOMING_WEEK_COUNT } from './useUpcomingPops';

/** Rows of `{player, pop}` with the pop's likely range. Each opens its player. */
export function UpcomingPopList({ entries }) {
  const navigation = useNavigation();
  const { formatStep, formatRange } = useForecastText();
  return (
    <DividedList>
      {entries.map(({ player, pop }) => (
        <PopRow
          key={`${player.id}-${pop.skill}`}
          timing={formatRange(pop)}
          tone={getTimingTone(pop.latestWeeks)}
          progress={pop.progress}
          title={player.name}
          subtitle={formatStep(pop)}
          onPress={() => navigation.navigate('PlayerDetail', { playerId: player.id })}
        />
      ))}
    </DividedList>
  );
}

export function NoUpcomingPops({ isCompact }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact={isCompact}
      icon={CalendarClock}
      title={t('forecast.upcoming.emptyTitle')}
      message={t('forecast.upcoming.emptyMessage', { weeks: UPCOMING_WEEK_COUNT })}
    />
  );
}
