import mean from 'lodash/mean.js';
import memoize from 'lodash/memoize.js';
import {
  buildCommunityTable,
  extractCommunityPops,
  forecastPlayer,
} from '../../functions/domain/forecast/index.js';
import { MAX_LEVEL, TALENT_SKILLS } from '../../functions/domain/skills.js';

// A method maps all players to `(origin) => (skill) => {weeksUntilPop, getLevel(weeks)}`.

const CONSTANT_WEEKS_PER_POP = 4;
const RAW_SEARCH_RADII = [0, 1, 2, Infinity];
const RAW_MINIMUM_SAMPLES = 5;

/** The rows of `extractRows` that other players had produced before the origin's week. */
function createCommunityLookup(players, extractRows) {
  const rows = players.flatMap(({ playerId, weeks }) =>
    extractRows(weeks).map((row) => ({ playerId, row })),
  );
  return (origin) =>
    rows
      .filter(({ playerId, row }) => playerId !== origin.playerId && row.week < origin.week)
      .map(({ row }) => row);
}

function createShippedMethod(players) {
  const getCommunityPops = createCommunityLookup(players, extractCommunityPops);
  // For one player the community only grows, so its size identifies it.
  const buildTable = memoize(buildCommunityTable, (pops, playerId) => `${playerId}:${pops.length}`);
  return (origin) => {
    const communityTable = buildTable(getCommunityPops(origin), origin.playerId);
    const forecast = forecastPlayer({ history: origin.history, communityTable });
    return (skill) => ({
      ...forecast[skill],
      getLevel: (weeks) => forecast[skill].projectedLevels[weeks - 1],
    });
  };
}

function createConstantMethod() {
  return ({ history }) =>
    (skill) => ({
      weeksUntilPop: CONSTANT_WEEKS_PER_POP,
      getLevel: () => history.at(-1).skills[skill],
    });
}

function findPopRows(history, skill) {
  return history.filter(
    (row, index) => index > 0 && row.skills[skill] > history[index - 1].skills[skill],
  );
}

function getRawIntervals(history, skill) {
  const popRows = findPopRows(history, skill);
  return popRows.slice(1).map((row, index) => ({
    week: row.week,
    age: row.age,
    level: row.skills[skill] - 1,
    weeks: row.week - popRows[index].week,
  }));
}

function getRawCommunityMedian(intervals, age, level) {
  const samples = RAW_SEARCH_RADII.map((radius) =>
    intervals.filter(
      (row) => Math.abs(row.age - age) <= radius && Math.abs(row.level - level) <= radius,
    ),
  ).find((matches) => matches.length >= RAW_MINIMUM_SAMPLES);
  if (!samples) return CONSTANT_WEEKS_PER_POP;
  return samples.map((row) => row.weeks).sort((left, right) => left - right)[
    Math.floor(samples.length / 2)
  ];
}

/** Both formulas fed with calendar intervals, whatever the training was. */
function createRawIntervalMethod(players) {
  const getIntervals = createCommunityLookup(players, (history) =>
    TALENT_SKILLS.flatMap((skill) => getRawIntervals(history, skill)),
  );
  return (origin) => {
    const { history, week } = origin;
    const { age, skills } = history.at(-1);
    const communityIntervals = getIntervals(origin);
    return (skill) => {
      const ownWeeks = getRawIntervals(history, skill).map((interval) => interval.weeks);
      const weeksPerPop =
        ownWeeks.length > 0
          ? mean(ownWeeks)
          : getRawCommunityMedian(communityIntervals, age, skills[skill]);
      const lastPopWeek = (findPopRows(history, skill).at(-1) ?? history[0]).week;
      return {
        weeksUntilPop: Math.ceil(weeksPerPop - (week - lastPopWeek)),
        getLevel: (weeks) => Math.min(MAX_LEVEL, skills[skill] + Math.floor(weeks / weeksPerPop)),
      };
    };
  };
}

export const METHODS = {
  constant: createConstantMethod,
  rawIntervals: createRawIntervalMethod,
  shipped: createShippedMethod,
};
