import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { PROJECTION_WEEKS } from './projection.js';

/** The training that brings a pop, counted from 1. A pop that is due comes at the next training. */
export function getPopTrainingNumber({ weeksUntilPop }) {
  return Math.max(1, weeksUntilPop);
}

function getExpectedPops(forecast, weekCount) {
  return Object.values(forecast).filter(
    ({ weeksUntilPop }) => weeksUntilPop !== null && weeksUntilPop <= weekCount,
  );
}

/**
 * The skill forecast with the soonest pop within 52 weeks, or null. The selected skill wins a tie,
 * then the narrowest range.
 */
export function getNextPop(forecast) {
  const pops = sortBy(getExpectedPops(forecast, PROJECTION_WEEKS), [
    (pop) => !pop.isSelected,
    'latestWeeks',
  ]);
  return minBy(pops, getPopTrainingNumber) ?? null;
}

/** Whether `skill` pops within 52 weeks, and no other skill at an earlier training. */
export function isSoonestPop(forecast, skill) {
  const nextPop = getNextPop(forecast);
  if (!nextPop || forecast[skill].weeksUntilPop === null) return false;
  return getPopTrainingNumber(forecast[skill]) === getPopTrainingNumber(nextPop);
}

/**
 * The skill that a player's forecast leads with: the selected one while it grows, since a manager
 * waits for that pop; else the next to pop; else the selected or the highest one.
 */
export function getLeadingSkill(forecast) {
  const selected = Object.values(forecast).find(({ isSelected }) => isSelected);
  if (selected && selected.weeksUntilPop !== null && selected.weeksUntilPop <= PROJECTION_WEEKS) {
    return selected.skill;
  }
  return (getNextPop(forecast) ?? selected ?? maxBy(Object.values(forecast), 'level')).skill;
}

/** Every pop expected within `weekCount` weeks as `{player, pop}`, soonest and most certain first. */
export function listUpcomingPops(players, forecastsById, weekCount) {
  const entries = players.flatMap((player) =>
    getExpectedPops(forecastsById[player.id], weekCount).map((pop) => ({ player, pop })),
  );
  return sortBy(entries, [({ pop }) => getPopTrainingNumber(pop), ({ pop }) => pop.latestWeeks]);
}

/** The result of `listUpcomingPops` as `{weeks, entries}[]`, ascending. */
export function groupPopsByWeek(entries) {
  const groups = groupBy(entries, ({ pop }) => getPopTrainingNumber(pop));
  return Object.entries(groups).map(([weeks, weekEntries]) => ({
    weeks: Number(weeks),
    entries: weekEntries,
  }));
}
