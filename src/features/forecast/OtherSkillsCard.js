import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { Card, DividedList } from '../../components';
import { getTimingTone, PopRow } from './PopRow';
import { useForecastText } from './useForecastText';

const STATUS_TONES = { due: 'positive', atCap: 'warning', notTrained: 'secondary' };

/** The next pop of every skill except `shownSkill`, soonest first. */
export function OtherSkillsCard({ forecast, shownSkill, trainingPlan, onExplain }) {
  const { t } = useTranslation();
  const { formatLevel, formatStep, formatTiming, formatVerdict } = useForecastText();
  const skillForecasts = sortBy(
    Object.values(forecast).filter(({ skill }) => skill !== shownSkill),
    ({ weeksUntilPop }) => weeksUntilPop ?? Infinity,
  );
  return (
    <Card title={t('forecast.otherSkills')}>
      <DividedList>
        {skillForecasts.map((skillForecast) => {
          const { skill, status, progress, weeksUntilPop } = skillForecast;
          const hasPop = weeksUntilPop !== null;
          return (
            <PopRow
              key={skill}
              timing={formatVerdict(skillForecast, 'pill')}
              tone={STATUS_TONES[status] ?? getTimingTone(weeksUntilPop)}
              progress={progress}
              title={hasPop ? formatStep(skillForecast) : formatLevel(skillForecast)}
              subtitle={formatTiming(skillForecast, trainingPlan)}
              onPress={hasPop ? () => onExplain(skill) : undefined}
              testID={`other-skill-${skill}`}
            />
          );
        })}
      </DividedList>
    </Card>
  );
}
