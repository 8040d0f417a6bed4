export { TALENT_SKILLS } from '../skills.js';
export { extractCommunityPops, extractJuniorCommunityPops } from './communityPops.js';
export {
  MINIMUM_COMMUNITY_SAMPLES,
  buildCommunityTable,
  buildTableFromCounts,
  countCommunityPops,
  getJuniorMedian,
  mergeCommunityCounts,
} from './communityTable.js';
export {
  AGEING_AGE,
  getAgeFactor,
  getExpectedGain,
  getFullWeeksPerLevel,
  getLevelCost,
} from './costCurve.js';
export { getForecastInput } from './forecastInput.js';
export { explainForecast } from './explanation.js';
export { forecastPlayer } from './forecastPlayer.js';
export { PLANNER_WEEKS, findTargetArrival, getTotalGain, simulatePlan } from './planner.js';
export { buildPredictionRecord } from './predictionRecord.js';
export { PROJECTION_WEEKS, getProjectedPops, isProjectionRaised } from './projection.js';
export { estimateTalent } from './talent.js';
export { getTrainingPlan, getUsualIntensity, resolveTrainingPlan } from './trainingPlan.js';
export { REQUIRED_POSITIONS, getTrainingShare } from './trainingShare.js';
export {
  getLeadingSkill,
  getNextPop,
  groupPopsByWeek,
  isSoonestPop,
  listUpcomingPops,
} from './upcomingPops.js';
