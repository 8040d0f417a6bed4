import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import { getAgeAtWeek } from '../calendar.js';
import { SKILLS } from '../skills.js';
import { fitJuniorLevels } from '../talent/juniorFit.js';
import { WORST_JUNIOR_TALENT } from '../talent/scale.js';
import { AGEING_AGE } from './costCurve.js';
import { analyzeSkillHistory, fillMissingAges } from './skillHistory.js';
import { getIntervalTalent, isPopMeasurable } from './talent.js';

const JUNIOR_OBSERVATION_COUNT = 8;

function isIntervalComplete(pop) {
  return isPopMeasurable(pop) && pop.interval.unobservedWeeks === 0 && pop.age < AGEING_AGE;
}

/**
 * One anonymous row for each interval between two pops whose every week is recorded.
 * `talent` is the interval normalised by training, age and level.
 */
export function extractCommunityPops(history) {
  const rows = fillMissingAges(history);
  const pops = SKILLS.flatMap((skill) => analyzeSkillHistory(rows, skill).pops);
  return sortBy(pops.filter(isIntervalComplete), 'week').map((pop) => ({
    skill: pop.skill,
    fromLevel: pop.fromLevel,
    age: pop.age,
    weeksSincePrev: pop.week - pop.interval.startWeek,
    trainingType: pop.trainingKind,
    isJunior: false,
    week: pop.week,
    talent: round(getIntervalTalent(pop), 2),
  }));
}

/**
 * A junior's single row, his fitted weeks per level, dated at the week that completes his first
 * observations. A junior with no measurable progress counts as the slowest, so the median is unbiased.
 */
export function extractJuniorCommunityPops(junior) {
  const history = junior.history.slice(0, JUNIOR_OBSERVATION_COUNT);
  if (history.length < JUNIOR_OBSERVATION_COUNT) return [];
  const { week } = history[history.length - 1];
  const fit = fitJuniorLevels(history);
  const weeksPerLevel = round(Math.min(fit.weeksPerLevel ?? Infinity, WORST_JUNIOR_TALENT), 2);
  return [
    {
      skill: 'junior',
      fromLevel: history[0].level,
      age: getAgeAtWeek(
        { age: junior.age, week: junior.history[junior.history.length - 1].week },
        week,
      ),
      weeksSincePrev: weeksPerLevel,
      trainingType: 'junior',
      isJunior: true,
      week,
      talent: weeksPerLevel,
    },
  ];
}
