import countBy from 'lodash/countBy.js';
import findLast from 'lodash/findLast.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { getPlayedMatches, getResult, isCompetitive } from './fixtures.js';

export const SEASON_FILTERS = ['competitive', 'league', 'cup', 'friendly'];

const POINTS_BY_RESULT = { win: 3, draw: 1, loss: 0 };

function isInFilter(match, filter) {
  return filter === 'competitive' ? isCompetitive(match) : match.competition === filter;
}

function getLongestStreak(results, isInStreak) {
  let longestStreak = 0;
  let currentStreak = 0;
  for (const result of results) {
    currentStreak = isInStreak(result) ? currentStreak + 1 : 0;
    longestStreak = Math.max(longestStreak, currentStreak);
  }
  return longestStreak;
}

function getMargin(match) {
  return match.goalsFor - match.goalsAgainst;
}

/** The win by the widest margin, the latest of equals. A walkover does not count. */
export function getBiggestWin(playedMatches) {
  const wins = playedMatches.filter((match) => getResult(match) === 'win' && !match.isWalkover);
  if (wins.length === 0) return null;
  const widestMargin = getMargin(maxBy(wins, getMargin));
  return findLast(wins, (match) => getMargin(match) === widestMargin);
}

/** Counts of each result and the goals in `playedMatches`. */
export function getRecord(playedMatches) {
  const { win = 0, draw = 0, loss = 0 } = countBy(playedMatches, getResult);
  return {
    winCount: win,
    drawCount: draw,
    lossCount: loss,
    goalsFor: sumBy(playedMatches, 'goalsFor'),
    goalsAgainst: sumBy(playedMatches, 'goalsAgainst'),
  };
}

function getPointsByRound(leagueMatches) {
  let points = 0;
  return leagueMatches.map((match) => {
    points += POINTS_BY_RESULT[getResult(match)];
    return { round: match.round, points };
  });
}

/**
 * Summarizes the played matches of `season` that pass `filter`, one of SEASON_FILTERS.
 * `points` and the cumulative `pointsByRound` always cover the league, whatever the filter.
 */
export function summarizeSeason({ matches, season, filter = 'competitive' }) {
  const seasonMatches = getPlayedMatches(matches).filter((match) => match.season === season);
  const countedMatches = seasonMatches.filter((match) => isInFilter(match, filter));
  const results = countedMatches.map(getResult);
  const pointsByRound = getPointsByRound(
    seasonMatches.filter((match) => isInFilter(match, 'league')),
  );
  const points = pointsByRound.at(-1)?.points ?? 0;
  return {
    matches: countedMatches,
    ...getRecord(countedMatches),
    longestWinStreak: getLongestStreak(results, (result) => result === 'win'),
    longestUnbeatenStreak: getLongestStreak(results, (result) => result !== 'loss'),
    biggestWin: getBiggestWin(countedMatches),
    points,
    maxPoints: pointsByRound.length * POINTS_BY_RESULT.win,
    pointsPerMatch: points / Math.max(1, pointsByRound.length),
    pointsByRound,
  };
}
