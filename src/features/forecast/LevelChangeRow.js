import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '../../components';
import { useClub } from '../club/useClub';
import { useForecastText } from './useForecastText';

/** A past pop or drop `{skill, week, fromLevel, toLevel}` and how long ago it was. */
export function LevelChangeRow({ change, ...rowProps }) {
  const { t } = useTranslation();
  const { formatStep } = useForecastText();
  const weeksAgo = useClub().lastTrainingWeek - change.week;
  return (
    <ListRow
      title={formatStep({ skill: change.skill, level: change.fromLevel }, change.toLevel)}
      trailing={
        <Text variant="caption" tone="secondary" align="right">
          {weeksAgo > 0 ? t('forecast.weeksAgo', { count: weeksAgo }) : t('forecast.lastTraining')}
        </Text>
      }
      {...rowProps}
    />
  );
}
