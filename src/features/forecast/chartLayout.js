import findLastIndex from 'lodash/findLastIndex';
import range from 'lodash/range';
import { getAgeAtWeek, getSeasonWeek } from '../../../functions/domain/calendar.js';
import { PROJECTION_WEEKS, getProjectedPops } from '../../../functions/domain/forecast/index.js';
import { getSkillCap } from '../../../functions/domain/skills.js';

export const CHART_HEIGHT = 184;
const PADDING = { top: 12, right: 10, bottom: 30, left: 26 };
const MAX_PAST_WEEKS = 20;
const MIN_LEVEL_SPAN = 4;
const MAX_GRID_STEP_COUNT = 5;
const MIN_LABEL_DISTANCE = 46;
const MIN_NOW_LABEL_DISTANCE = 38;

/** The recent rows since the last buy-back as `{weeks, level}`, where `weeks` is 0 now and negative before. */
function getPastPoints(history, skill) {
  const rows = history.slice(Math.max(0, findLastIndex(history, 'isBaseline')));
  const lastWeek = rows[rows.length - 1].week;
  return rows
    .map((row) => ({ weeks: row.week - lastWeek, level: row.skills[skill] }))
    .filter(({ weeks }) => weeks >= -MAX_PAST_WEEKS);
}

/** Evenly spaced whole levels that enclose `levels`, without passing `cap`. */
function getGridLevels(levels, cap) {
  const lowest = Math.min(...levels);
  const span = Math.max(MIN_LEVEL_SPAN, Math.max(...levels) - lowest);
  const step = Math.ceil(span / MAX_GRID_STEP_COUNT);
  const gridSpan = step * Math.ceil(span / step);
  const centredBottom = lowest - Math.floor((gridSpan - (Math.max(...levels) - lowest)) / 2);
  const bottom = Math.max(0, Math.min(centredBottom, cap - gridSpan));
  return range(bottom, bottom + gridSpan + 1, step);
}

/** The weeks, counted from now, of the first training at each new age. */
function getBirthdays(lastRow, firstWeeks) {
  return range(firstWeeks + 1, PROJECTION_WEEKS + 1)
    .filter((weeks) => getSeasonWeek(lastRow.week + weeks) === 1)
    .map((weeks) => ({ weeks, age: getAgeAtWeek(lastRow, lastRow.week + weeks) }));
}

/** Marks as `isLabelled` the birthdays whose label overlaps neither "Now", another label nor an edge. */
function placeBirthdayLabels(birthdays, nowX, width) {
  const labelXs = [];
  return birthdays.map((birthday) => {
    const { x } = birthday;
    const isLabelled =
      Math.min(x, width - x) >= MIN_LABEL_DISTANCE / 2 &&
      Math.abs(x - nowX) >= MIN_NOW_LABEL_DISTANCE &&
      labelXs.every((labelX) => Math.abs(labelX - x) >= MIN_LABEL_DISTANCE);
    if (isLabelled) labelXs.push(x);
    return { ...birthday, isLabelled };
  });
}

/** Everything that the forecast chart draws, in points, for `history` (not empty) and one skill. */
export function layOutChart({ history, skillForecast, width }) {
  const { skill, level, projectedLevels } = skillForecast;
  const past = getPastPoints(history, skill);
  const gridLevels = getGridLevels(
    [...past.map((point) => point.level), ...projectedLevels],
    getSkillCap(skill),
  );
  const firstWeeks = past[0].weeks;
  const plot = {
    left: PADDING.left,
    right: width - PADDING.right,
    top: PADDING.top,
    bottom: CHART_HEIGHT - PADDING.bottom,
  };
  const getX = (weeks) =>
    plot.left +
    ((Math.min(weeks, PROJECTION_WEEKS) - firstWeeks) / (PROJECTION_WEEKS - firstWeeks)) *
      (plot.right - plot.left);
  const getY = (value) =>
    plot.bottom -
    ((value - gridLevels[0]) / (gridLevels[gridLevels.length - 1] - gridLevels[0])) *
      (plot.bottom - plot.top);

  const steps = past.slice(1).map((point, index) => ({ from: past[index], to: point }));
  const isGap = ({ from, to }) => to.weeks - from.weeks > 1;
  const moveTo = (point) => `M${getX(point.weeks)} ${getY(point.level)}`;
  const stepTo = (point) => `H${getX(point.weeks)}V${getY(point.level)}`;
  const pops = getProjectedPops(skillForecast);
  const birthdays = getBirthdays(history[history.length - 1], firstWeeks);

  return {
    plot,
    getX,
    getY,
    gridLevels,
    birthdays: placeBirthdayLabels(
      birthdays.map(({ weeks, age }) => ({ x: getX(weeks), age })),
      getX(0),
      width,
    ),
    historyPath:
      moveTo(past[0]) +
      steps.map((step) => (isGap(step) ? moveTo(step.to) : stepTo(step.to))).join(''),
    gapPath: steps
      .filter(isGap)
      .map(({ from, to }) => `${moveTo(from)}L${getX(to.weeks)} ${getY(to.level)}`)
      .join(''),
    projectionPath: `${moveTo({ weeks: 0, level })}${pops.map(stepTo).join('')}H${plot.right}`,
    changes: steps
      .filter(({ from, to }) => from.level !== to.level)
      .map(({ from, to }) => ({
        x: getX(to.weeks),
        y: getY(to.level),
        isPop: to.level > from.level,
      })),
    // A range starts half a week early and ends half a week late, so that one of a single week is visible.
    ranges: pops.map((pop) => {
      const x = getX(pop.earliestWeeks - 0.5);
      const y = getY(pop.level);
      return { x, y, width: getX(pop.latestWeeks + 0.5) - x, height: getY(pop.level - 1) - y };
    }),
  };
}
