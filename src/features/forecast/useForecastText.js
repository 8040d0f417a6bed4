import { useTranslation } from 'react-i18next';
import { getTrainingDate } from '../../../functions/domain/calendar.js';
import { PROJECTION_WEEKS } from '../../../functions/domain/forecast/index.js';
import { useFormat } from '../../hooks/useFormat';
import { useClub } from '../club/useClub';

const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** Keeps `text` on one line. Without `WORD_JOINER` a line may also break after an en dash. */
function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE).replaceAll('–', `–${WORD_JOINER}`);
}

/** Keeps each number in `text` on the same line as the word after it. */
function joinNumbersToUnits(text) {
  return text.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`);
}

/** The wording of a skill forecast, shared by every screen that shows one. */
export function useForecastText() {
  const { t } = useTranslation();
  const { formatDate, formatLongDate, formatNumber } = useFormat();
  const club = useClub();

  /** The date of the training `weeks` ahead. Far dates have a year. */
  function formatTrainingDate(weeks) {
    const format = weeks > PROJECTION_WEEKS / 2 ? formatLongDate : formatDate;
    return preventLineBreaks(format(getTrainingDate(club, weeks)));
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
    const isDistant = status === 'growing' && weeksUntilPop > PROJECTION_WEEKS;
    const verdict = isDistant ? 'distant' : status;
    const values = { count: weeksUntilPop ?? 0, weeks: PROJECTION_WEEKS };
    return joinNumbersToUnits(t(`forecast.verdicts.${style}.${verdict}`, values));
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
