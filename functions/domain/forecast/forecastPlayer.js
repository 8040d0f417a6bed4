import { getAgeAtWeek } from '../calendar.js';
import { getMissedTrainingCount } from '../injury.js';
import { SKILLS, TALENT_SKILLS, getSkillCap } from '../skills.js';
import { getCommunityMedian } from './communityTable.js';
import { getAgeFactor, getDefaultTalent } from './costCurve.js';
import { NO_POP, getSpread, isProgressKnown, predictPop } from './popPrediction.js';
import { PROJECTION_WEEKS, advanceProjection, createProjection } from './projection.js';
import { analyzeSkillHistory, fillMissingAges } from './skillHistory.js';
import { poolIntervals } from './talent.js';
import { resolveTrainingPlan } from './trainingPlan.js';
import { getTrainingShare, isSelectedSkill } from './trainingShare.js';

const EMPTY_HISTORY = [{ week: 1, age: null, skills: null, trainingKind: 'none' }];

/** The player's own intervals, else the community median, else the typical player. */
function selectSource(skill, ownEstimate, communityMedian) {
  if (ownEstimate) return { source: 'own', ...ownEstimate };
  if (communityMedian) {
    return {
      source: 'community',
      talent: communityMedian.talent,
      sampleSize: communityMedian.sampleSize,
    };
  }
  return { source: 'default', talent: getDefaultTalent(skill), sampleSize: 0 };
}

function getStatus(skill, level, share) {
  if (level >= getSkillCap(skill)) return 'atCap';
  return share > 0 ? 'growing' : 'notTrained';
}

function projectSkill({ skill, level, talent, share, weeksUntilPop }, { ages, missedWeeks }) {
  const projectedLevels = new Array(PROJECTION_WEEKS).fill(level);
  const projectedWeeksPerPop = new Array(PROJECTION_WEEKS).fill(null);
  if (weeksUntilPop === null) return { projectedLevels, projectedWeeksPerPop };

  const projection = createProjection({ skill, level, talent });
  let training = 0;
  for (let index = 0; index < PROJECTION_WEEKS; index += 1) {
    if (index === 0 || ages[index] !== ages[index - 1]) {
      training = share / getAgeFactor(skill, ages[index]);
    }
    advanceProjection(projection, index < missedWeeks ? 0 : training, index + 1 >= weeksUntilPop);
    projectedLevels[index] = projection.level;
    projectedWeeksPerPop[index] = projection.weeksPerPop;
  }
  return { projectedLevels, projectedWeeksPerPop };
}

function forecastSkill(skill, { level, pops, drops, openInterval }, ownEstimate, context) {
  const { communityTable, plan, week, ages, missedWeeks } = context;
  const age = ages[0];
  const communityMedian = getCommunityMedian(communityTable, { skill, age, level });
  const estimate = selectSource(skill, ownEstimate, communityMedian);
  const { talent } = estimate;
  const spread = getSpread(estimate);
  const share = getTrainingShare(skill, plan);
  const status = getStatus(skill, level, share);
  const prediction =
    status === 'growing'
      ? predictPop({ skill, level, age, talent, share, spread, openInterval, week, missedWeeks })
      : NO_POP;
  const { weeksUntilPop } = prediction;

  return {
    skill,
    level,
    age,
    status: weeksUntilPop === 0 ? 'due' : status,
    isSelected: isSelectedSkill(skill, plan),
    share,
    missedWeeks,
    ...estimate,
    communityMedian,
    spread,
    ...prediction,
    isProgressKnown: isProgressKnown(openInterval, week),
    unobservedWeeks: Math.ceil(openInterval.unobservedWeeks),
    pops,
    drops,
    ...projectSkill({ skill, level, talent, share, weeksUntilPop }, context),
  };
}

/**
 * The pop prediction and 52-week projection of every skill; docs/forecast.md lists the fields.
 *
 * @param history Weekly rows, ascending; gaps and null fields are allowed.
 * @param communityTable From `buildCommunityTable`; may be absent.
 * @param trainingPlan From `getTrainingPlan`; without it the latest assignment continues.
 */
export function forecastPlayer({ history, communityTable, trainingPlan }) {
  const rows = fillMissingAges(history.length > 0 ? history : EMPTY_HISTORY);
  const lastRow = rows[rows.length - 1];
  const plan = resolveTrainingPlan(rows, trainingPlan);
  const context = {
    communityTable,
    plan,
    week: lastRow.week,
    ages: Array.from({ length: PROJECTION_WEEKS }, (_, index) =>
      getAgeAtWeek(lastRow, lastRow.week + index + 1),
    ),
    missedWeeks: getMissedTrainingCount(plan.injuryDays),
  };

  const analyses = Object.fromEntries(
    SKILLS.map((skill) => [skill, analyzeSkillHistory(rows, skill)]),
  );
  const talentEstimate = poolIntervals(TALENT_SKILLS.flatMap((skill) => analyses[skill].pops));
  const staminaEstimate = poolIntervals(analyses.stamina.pops);
  return Object.fromEntries(
    SKILLS.map((skill) => {
      const ownEstimate = skill === 'stamina' ? staminaEstimate : talentEstimate;
      return [skill, forecastSkill(skill, analyses[skill], ownEstimate, context)];
    }),
  );
}
