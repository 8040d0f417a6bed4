import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { Card, DividedList } from '../../components';
import { PopRow } from './PopRow';
import { useForecastText } from './useForecastText';

/** The next pop of every skill except `shownSkill`, soonest first. */
export function OtherSkillsCard({ forecast, shownSkill, trainingPlan, onExplain }) {
  const { t } = useTranslation();
  const { formatStep, formatTiming } = useForecastText();
  const skillForecasts = sortBy(
    Object.values(forecast).filter(({ skill }) => skill !== shownSkill),
    ({ weeksUntilPop }) => weeksUntilPop ?? Infinity,
  );
  return (
    <Card title={t('forecast.otherSkills')}>
      <DividedList>
        {skillForecasts.map((skillForecast) => {
          const { skill, level, weeksUntilPop } = skillForecast;
          const hasPop = weeksUntilPop !== null;
          return (
            <PopRow
              key={skill}
              skillForecast={skillForecast}
              title={hasPop ? formatStep(skillForecast) : `${t(`skills.names.${skill}`)} ${level}`}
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
