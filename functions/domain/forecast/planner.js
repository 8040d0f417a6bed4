import mapValues from 'lodash/mapValues.js';
import { WEEKS_PER_SEASON, getAgeAtWeek } from '../calendar.js';
import { SKILLS, getSkillCap } from '../skills.js';
import { getAgeFactor } from './costCurve.js';
import { forecastPlayer } from './forecastPlayer.js';
import { EPSILON, advanceProjection, createProjection } from './projection.js';
import { fillMissingAges } from './skillHistory.js';
import { REQUIRED_POSITIONS } from './trainingShare.js';

export const PLANNER_WEEKS = 10 * WEEKS_PER_SEASON;

/** A block trains in the position that its skill needs, at the intensity of the player's usual minutes. */
function getBlockPlan(block, trainingPlan) {
  return {
    ...trainingPlan,
    trainedSkill: block.skill,
    trainingKind: block.trainingKind,
    position: REQUIRED_POSITIONS[block.skill] ?? trainingPlan.position,
    minimumIntensity:
      block.trainingKind === trainingPlan.trainingKind ? trainingPlan.minimumIntensity : 0,
    intensity: null,
  };
}

function createTrack(skillForecast) {
  return { projection: createProjection(skillForecast), progress: null, levels: [] };
}

/** Applies the pop prediction and the projection of `skillForecast` for one more week. */
function advanceTrack(track, skillForecast, { weekIndex, age }) {
  const { skill, share, weeksPerPop, progress, missedWeeks } = skillForecast;
  const isTraining = weeksPerPop !== null && weekIndex >= missedWeeks;
  if (isTraining) track.progress = (track.progress ?? progress) + 1 / weeksPerPop;
  const training = isTraining ? share / getAgeFactor(skill, age) : 0;
  advanceProjection(track.projection, training, track.progress >= 1 - EPSILON);
  track.levels.push(track.projection.level);
}

/**
 * Projects every skill through chained training `blocks` = `{skill, trainingKind, untilLevel}[]`.
 * A block ends at `untilLevel`, or at the cap when that is null; after the last one `trainingPlan`
 * resumes. With no block the first 52 weeks equal the projection of `forecastPlayer`.
 *
 * @returns {{startLevels, levels, ages, blockSpans}} `levels[skill][index]` and `ages[index]` are the
 *   values after `index + 1` weeks. A span is `{startWeeks, endWeeks}`, each null if beyond the horizon.
 */
export function simulatePlan({ history, communityTable, trainingPlan, blocks }) {
  const forecasts = [...blocks.map((block) => getBlockPlan(block, trainingPlan)), trainingPlan].map(
    (plan) => forecastPlayer({ history, communityTable, trainingPlan: plan }),
  );
  const lastRow = fillMissingAges(history).at(-1);
  const tracks = mapValues(forecasts[0], createTrack);
  const isBlockComplete = ({ skill, untilLevel }) =>
    tracks[skill].projection.level >= Math.min(untilLevel ?? Infinity, getSkillCap(skill));

  const ages = [];
  const blockEndWeeks = [];
  for (let weekIndex = 0; weekIndex < PLANNER_WEEKS; weekIndex += 1) {
    while (blockEndWeeks.length < blocks.length && isBlockComplete(blocks[blockEndWeeks.length])) {
      blockEndWeeks.push(weekIndex);
    }
    const age = getAgeAtWeek(lastRow, lastRow.week + weekIndex + 1);
    const forecast = forecasts[blockEndWeeks.length];
    for (const skill of SKILLS) advanceTrack(tracks[skill], forecast[skill], { weekIndex, age });
    ages.push(age);
  }

  return {
    startLevels: mapValues(tracks, (track) => track.projection.startLevel),
    levels: mapValues(tracks, (track) => track.levels),
    ages,
    blockSpans: blocks.map((_, index) => ({
      startWeeks: index === 0 ? 0 : (blockEndWeeks[index - 1] ?? null),
      endWeeks: blockEndWeeks[index] ?? null,
    })),
  };
}

/** When `simulation` reaches `level` in `skill`: `{weeks, age}`, with 0 weeks if it already has; else null. */
export function findTargetArrival(simulation, skill, level) {
  if (simulation.startLevels[skill] >= level) return { weeks: 0, age: simulation.ages[0] };
  const index = simulation.levels[skill].findIndex((reachedLevel) => reachedLevel >= level);
  return index < 0 ? null : { weeks: index + 1, age: simulation.ages[index] };
}

/** Levels gained over all skills in the first `weekCount` weeks of `simulation`. */
export function getTotalGain({ startLevels, levels }, weekCount) {
  return SKILLS.reduce(
    (total, skill) => total + levels[skill][weekCount - 1] - startLevels[skill],
    0,
  );
}
