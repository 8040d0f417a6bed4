import { useTranslation } from 'react-i18next';
import { getTrainingDate } from '../../../functions/domain/calendar.js';
import { PROJECTION_WEEKS } from '../../../functions/domain/forecast/index.js';
import { useFormat } from '../../hooks/useFormat';
import { useClub } from '../club/useClub';

function preventLineBreaks(text) {
  return text.replace(/ /g, '\u00A0');
}

/** The wording of a skill forecast, shared by every screen that shows one. */
export function useForecastText() {
  const { t } = useTranslation();
  const { formatDate, formatLongDate, formatNumber } = useFormat();
  const club = useClub();

  /** The date of the training `weeks` ahead. Far dates have a year. */
  function formatTrainingDate(weeks) {
    const format = weeks > PROJECTION_WEEKS / 2 ? formatLongDate : formatDate;
    return format(getTrainingDate(club, weeks));
  }

  /** "Passing 18" */
  function formatLevel({ skill, level }) {
    return t('forecast.level', { skill: t(`skills.names.${skill}`), level });
  }

  /** "Passing 10 → 11" */
  function formatStep({ skill, level }, nextLevel = level + 1) {
    return formatLevel({ skill, level: preventLineBreaks(`${level} → ${nextLevel}`) });
  }

  /** "1–2 weeks" */
  function formatRange({ earliestWeeks, latestWeeks }) {
    const earliest = Math.max(1, earliestWeeks);
    const key = earliest === latestWeeks ? 'common.weeks' : 'forecast.range';
    return preventLineBreaks(t(key, { earliest, count: latestWeeks }));
  }

  /** "Thu 14 Jan · 1–2 weeks", or why the skill has no date. */
  function formatTiming(skillForecast, trainingPlan) {
    const { status, weeksUntilPop } = skillForecast;
    if (status === 'atCap') return t('forecast.reasons.atCap');
    if (status === 'notTrained') {
      if (trainingPlan.trainingKind === 'none') return t('forecast.reasons.noSlot');
      return t(
        trainingPlan.intensity === 0 ? 'forecast.reasons.noMinutes' : 'forecast.reasons.outfield',
      );
    }
    if (weeksUntilPop > PROJECTION_WEEKS) return t('forecast.reasons.distant');
    if (status === 'due' && skillForecast.latestWeeks === 1) return formatTrainingDate(1);
    return t('forecast.timing', {
      date: formatTrainingDate(weeksUntilPop),
      range: formatRange(skillForecast),
    });
  }

  /** "Likely in 3 weeks" for `style` 'headline', "3 weeks" for 'pill'. */
  function formatVerdict({ status, weeksUntilPop }, style) {
    if (status === 'growing' && weeksUntilPop > PROJECTION_WEEKS) {
      return t(`forecast.verdicts.${style}.distant`, { weeks: PROJECTION_WEEKS });
    }
    if (status === 'growing')
      return t(`forecast.verdicts.${style}.growing`, { count: weeksUntilPop });
    return t(`forecast.verdicts.${style}.${status}`);
  }

  function formatSource({ source, sampleSize }) {
    if (source === 'default') return t('forecast.sources.default');
    return t(`forecast.sources.${source}`, { count: sampleSize, size: formatNumber(sampleSize) });
  }

  /** "Advanced training in passing" */
  function formatTraining({ trainedSkill, trainingKind }) {
    if (trainingKind === 'none') return t('forecast.training.none');
    if (!trainedSkill) return t('forecast.training.general');
    return t(`forecast.training.${trainingKind}`, { skill: t(`skills.inline.${trainedSkill}`) });
  }

  return {
    formatTrainingDate,
    formatLevel,
    formatStep,
    formatRange,
    formatTiming,
    formatVerdict,
    formatSource,
    formatTraining,
  };
}
