import minBy from 'lodash/minBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import { getJuniorChange, getSkillChanges } from './changes.js';

function countPops(changes) {
  return sumBy(changes, ({ delta }) => Math.max(0, delta));
}

function countDrops(changes) {
  return sumBy(changes, ({ delta }) => Math.max(0, -delta));
}

function summarizeGroup({ rows, changesByRow, comparedCount }) {
  return {
    rows,
    comparedCount,
    poppedPlayerCount: changesByRow.filter((changes) => countPops(changes) > 0).length,
    popCount: sumBy(changesByRow, countPops),
    dropCount: sumBy(changesByRow, countDrops),
  };
}

function buildSeniorGroup(players, week) {
  const comparedRows = players.flatMap((player) => {
    const result = getSkillChanges(player.history, week);
    return result ? [{ player, ...result }] : [];
  });
  const rows = orderBy(
    comparedRows.filter(({ changes }) => changes.length > 0),
    [({ changes }) => sumBy(changes, 'delta'), 'player.surname'],
    ['desc', 'asc'],
  );
  const changesByRow = rows.map(({ changes }) => changes);
  return summarizeGroup({ rows, changesByRow, comparedCount: comparedRows.length });
}

function buildJuniorGroup(juniors, week) {
  const comparedRows = juniors.flatMap((junior) => {
    const change = getJuniorChange(junior.history, week);
    return change ? [{ junior, ...change }] : [];
  });
  const rows = orderBy(
    comparedRows.filter(({ delta }) => delta !== 0),
    ['delta', 'junior.surname'],
    ['desc', 'asc'],
  );
  const changesByRow = rows.map((row) => [row]);
  return summarizeGroup({ rows, changesByRow, comparedCount: comparedRows.length });
}

/**
 * The changes of one training. `players` and `juniors` carry a decoded `history`; include former
 * ones, so that past weeks stay complete.
 *
 * Both `seniors` and `juniors` are `{rows, comparedCount, poppedPlayerCount, popCount, dropCount}`,
 * with the largest gains first. A senior row is `{player, weekCount, changes}` and a junior row
 * is `{junior, weekCount, delta, level}`. `hasComparison` is false until a second snapshot exists.
 * `weekCount` is the shortest span of any row, and exceeds 1 when trainings were not synced.
 */
export function buildWeeklyReport({ players, juniors, week }) {
  const seniorGroup = buildSeniorGroup(players, week);
  const juniorGroup = buildJuniorGroup(juniors, week);
  return {
    week,
    weekCount: minBy([...seniorGroup.rows, ...juniorGroup.rows], 'weekCount')?.weekCount ?? 1,
    seniors: seniorGroup,
    juniors: juniorGroup,
    popCount: seniorGroup.popCount + juniorGroup.popCount,
    dropCount: seniorGroup.dropCount + juniorGroup.dropCount,
    hasComparison: seniorGroup.comparedCount + juniorGroup.comparedCount > 0,
  };
}

/** The stored weeks that have an earlier snapshot to compare with, newest first. */
export function getReportWeeks({ players, juniors }) {
  const weeks = new Set();
  for (const { history } of [...players, ...juniors]) {
    for (const row of history.slice(1)) {
      if (!row.isBaseline) weeks.add(row.week);
    }
  }
  return [...weeks].sort((first, second) => second - first);
}
