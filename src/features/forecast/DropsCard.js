import orderBy from 'lodash/orderBy';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { Card, DividedList, Text } from '../../components';
import { HiddenHistoryNotice, useOpenHistoryPlans } from './HiddenHistoryNotice';
import { LevelChangeRow } from './LevelChangeRow';
import { useVisibleRows } from './useVisibleRows';

/** The skill drops seen in an ageing player's history, newest first. */
export function DropsCard({ forecast }) {
  const { t } = useTranslation();
  const openPlans = useOpenHistoryPlans();
  const drops = orderBy(
    Object.values(forecast).flatMap((skillForecast) => skillForecast.drops),
    'week',
    'desc',
  );
  const visibleDrops = useVisibleRows(drops);
  const hiddenCount = drops.length - visibleDrops.length;
  return (
    <Card title={t('forecast.drops.title')} testID="observed-drops">
      {visibleDrops.length > 0 && (
        <DividedList>
          {visibleDrops.map((drop) => (
            <LevelChangeRow
              key={`${drop.skill}-${drop.week}`}
              change={drop}
              icon={TrendingDown}
              iconTone="negative"
            />
          ))}
        </DividedList>
      )}
      {drops.length === 0 && (
        <Text variant="caption" tone="secondary">
          {t('forecast.drops.none')}
        </Text>
      )}
      {hiddenCount > 0 && (
        <HiddenHistoryNotice
          message={t('forecast.drops.hidden', { count: hiddenCount })}
          onOpenPlans={openPlans}
        />
      )}
    </Card>
  );
}
