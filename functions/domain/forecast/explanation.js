import orderBy from 'lodash/orderBy.js';
import { TALENT_SKILLS } from '../skills.js';
import { getDefaultTalent, getFullWeeksPerLevel } from './costCurve.js';
import { roundWeeksPerPop } from './projection.js';
import { isPopMeasurable } from './talent.js';

/**
 * The evidence behind the forecast of `skill`. `paces` are weeks per pop at the player's level, age
 * and training for each source (null where there is none). `pops` are those that the estimate can
 * draw on, newest first, with the calendar weeks since the previous pop of the same skill.
 */
export function explainForecast(forecast, skill) {
  const { level, age, share, source, talent, communityMedian, weeksPerPop } = forecast[skill];
  const getPace = (sourceTalent) =>
    weeksPerPop === null || !sourceTalent
      ? null
      : roundWeeksPerPop(getFullWeeksPerLevel({ skill, level, age, talent: sourceTalent }) / share);

  const pops = (skill === 'stamina' ? [skill] : TALENT_SKILLS).flatMap(
    (pooledSkill) => forecast[pooledSkill].pops,
  );
  return {
    paces: {
      own: getPace(source === 'own' ? talent : null),
      community: getPace(communityMedian?.talent),
      default: getPace(getDefaultTalent(skill)),
    },
    pops: orderBy(pops, 'week', 'desc').map((pop) => ({
      skill: pop.skill,
      week: pop.week,
      fromLevel: pop.fromLevel,
      toLevel: pop.toLevel,
      intervalWeeks: isPopMeasurable(pop) ? pop.week - pop.interval.startWeek : null,
      selectedWeeks: pop.interval.selectedWeeks,
    })),
  };
}
