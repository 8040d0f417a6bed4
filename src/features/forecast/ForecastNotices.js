import Bandage from 'lucide-react-native/icons/bandage';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { AGEING_AGE, PROJECTION_WEEKS } from '../../../functions/domain/forecast/index.js';
import { Banner } from '../../components';
import { useForecastText } from './useForecastText';

function ProgressNotice({ skillForecast }) {
  const { t } = useTranslation();
  const { skill, unobservedWeeks, isProgressKnown, pops, drops } = skillForecast;
  if (unobservedWeeks > 0) {
    return (
      <Banner icon={CalendarX} message={t('forecast.notices.gap', { count: unobservedWeeks })} />
    );
  }
  if (isProgressKnown) return null;
  const key =
    pops.length + drops.length > 0 ? 'forecast.notices.progressReset' : 'forecast.notices.noPop';
  return <Banner icon={EyeOff} message={t(key, { skill: t(`skills.inline.${skill}`) })} />;
}

/** What makes this forecast later or less certain than usual. */
export function ForecastNotices({ skillForecast, trainingPlan, isListed }) {
  const { t } = useTranslation();
  const { formatTraining } = useForecastText();
  const { age, missedWeeks, weeksUntilPop } = skillForecast;
  const hasRange = weeksUntilPop !== null && weeksUntilPop <= PROJECTION_WEEKS;
  return (
    <>
      {missedWeeks > 0 && (
        <Banner
          tone="warning"
          icon={Bandage}
          message={t('forecast.notices.injured', { count: missedWeeks })}
        />
      )}
      {age >= AGEING_AGE && (
        <Banner
          tone="warning"
          icon={TrendingDown}
          message={t('forecast.notices.ageing', { age: AGEING_AGE })}
        />
      )}
      {trainingPlan.isAssumed ? (
        <Banner
          message={t(isListed ? 'forecast.notices.listed' : 'forecast.notices.unassigned', {
            training: formatTraining(trainingPlan),
          })}
        />
      ) : (
        hasRange && <ProgressNotice skillForecast={skillForecast} />
      )}
    </>
  );
}
