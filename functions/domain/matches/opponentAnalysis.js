import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import meanBy from 'lodash/meanBy.js';
import minBy from 'lodash/minBy.js';
import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { getPlayedMatches, getRecentMatches, isPossibleWalkover } from './fixtures.js';
import {
  getLineRatings,
  getMeanRating,
  getRatedPlayers,
  getShape,
  getTeamSide,
  isWalkover,
} from './report.js';
import { getBiggestWin, getRecord } from './seasonSummary.js';

const KEY_PLAYER_COUNT = 3;
/** A goal or an assist per match counts like this many rating points when ranking key players. */
const RATING_POINTS_PER_GOAL = 10;
/** Share of the matches in which a player must appear to count as a regular. */
const MIN_REGULAR_SHARE = 0.4;
const PITCH_CENTER_WIDTH = 50;
const MIN_FLANK_OFFSET = 18;
/** A smaller difference between two ratings counts as level. */
const MIN_RATING_GAP = 3;

/** Each of our lines and the opposing line that it plays against. */
const DUELS = [
  { line: 'ATT', opposingLine: 'DEF' },
  { line: 'MID', opposingLine: 'MID' },
  { line: 'DEF', opposingLine: 'ATT' },
];

function labelWalkovers(matches, reportsById) {
  return matches.map((match) => ({
    ...match,
    isWalkover: match.id in reportsById && isWalkover(reportsById[match.id]),
  }));
}

function getMeetings(team, opponent) {
  return getPlayedMatches(team.matches).filter((match) => match.opponentId === opponent.teamId);
}

/** The recent matches of `teamId`, and its side in each report that is not a walkover. */
function collectEvidence({ teamId, matches }, reportsById) {
  const recentMatches = labelWalkovers(getRecentMatches(matches), reportsById);
  const lineups = recentMatches
    .filter((match) => match.id in reportsById && !match.isWalkover)
    .map((match) => reportsById[match.id])
    .map((report) => report[getTeamSide(report, teamId)])
    .filter(Boolean);
  return { recentMatches, lineups };
}

/** The most frequent shape; the most recent of equals. */
function getUsualShape(lineups) {
  const shapes = lineups.map(getShape).reverse();
  const countByShape = countBy(shapes);
  const shape = maxBy(shapes, (candidate) => countByShape[candidate]);
  return shape ? { shape, matchCount: countByShape[shape] } : null;
}

function getRegulars(lineups) {
  const identifiedPlayers = lineups.flatMap(getRatedPlayers).filter(({ id }) => id !== null);
  return Object.values(groupBy(identifiedPlayers, 'id'))
    .filter((appearances) => appearances.length >= lineups.length * MIN_REGULAR_SHARE)
    .map((appearances) => {
      const { id, name, position } = appearances.at(-1);
      return {
        id,
        name,
        position,
        rating: getMeanRating(appearances),
        goals: sumBy(appearances, 'goals'),
        assists: sumBy(appearances, 'assists'),
        matchCount: appearances.length,
      };
    });
}

function getKeyPlayers(regulars) {
  const getImpact = ({ rating, goals, assists, matchCount }) =>
    rating + ((goals + assists) / matchCount) * RATING_POINTS_PER_GOAL;
  return orderBy(regulars, getImpact, 'desc').slice(0, KEY_PLAYER_COUNT);
}

/** The duel with the rating gap most in our favour, and whether we are ahead in it. */
function getBestDuel(ourLines, theirLines) {
  const duels = DUELS.map(({ line, opposingLine }) => ({
    line,
    rating: ourLines[line],
    rivalRating: theirLines[opposingLine],
  })).filter(({ rating, rivalRating }) => rating !== null && rivalRating !== null);
  const duel = maxBy(duels, ({ rating, rivalRating }) => rating - rivalRating);
  if (!duel) return null;
  return { ...duel, hasAdvantage: duel.rating - duel.rivalRating >= MIN_RATING_GAP };
}

/** Compares their wide and central defenders. `zone` is the weaker: 'flanks', 'center' or 'even'. */
function getWeakZone(lineups) {
  const defenders = lineups
    .flatMap(getRatedPlayers)
    .filter((player) => player.position === 'DEF' && player.width !== null);
  const [flankRating, centerRating] = partition(
    defenders,
    (player) => Math.abs(player.width - PITCH_CENTER_WIDTH) >= MIN_FLANK_OFFSET,
  ).map(getMeanRating);
  if (flankRating === null || centerRating === null) return null;
  const weakerZone = flankRating < centerRating ? 'flanks' : 'center';
  const isEven = Math.abs(flankRating - centerRating) < MIN_RATING_GAP;
  return { zone: isEven ? 'even' : weakerZone, flankRating, centerRating };
}

function getGoalsPerMatch(matches) {
  if (matches.length === 0) return null;
  return {
    scored: round(meanBy(matches, 'goalsFor'), 1),
    conceded: round(meanBy(matches, 'goalsAgainst'), 1),
  };
}

/** The ids of the matches whose reports `analyzeOpponent` reads. */
export function getRequiredReportIds({ team, opponent }) {
  return [
    ...getRecentMatches(team.matches),
    ...getRecentMatches(opponent.matches),
    ...getMeetings(team, opponent).filter(isPossibleWalkover),
  ].map((match) => match.id);
}

/**
 * Analyses `opponent` against `team`, each `{ teamId, matches }`. `reportsById` may lack some of
 * `getRequiredReportIds`. Walkovers are labelled in the results and count in no average.
 */
export function analyzeOpponent({ team, opponent, reportsById }) {
  const ours = collectEvidence(team, reportsById);
  const theirs = collectEvidence(opponent, reportsById);
  const ourLines = getLineRatings(...ours.lineups);
  const theirLines = getLineRatings(...theirs.lineups);
  const regulars = getRegulars(theirs.lineups);
  const defenders = regulars.filter((player) => player.position === 'DEF');
  const meetings = labelWalkovers(getMeetings(team, opponent), reportsById);
  return {
    matchCount: theirs.lineups.length,
    ourMatchCount: ours.lineups.length,
    form: theirs.recentMatches,
    goalsPerMatch: getGoalsPerMatch(theirs.recentMatches.filter((match) => !match.isWalkover)),
    biggestWin: getBiggestWin(theirs.recentMatches),
    usualShape: getUsualShape(theirs.lineups),
    ourLines,
    theirLines,
    bestDuel: getBestDuel(ourLines, theirLines),
    weakZone: getWeakZone(theirs.lineups),
    weakestDefender: minBy(defenders, 'rating') ?? null,
    keyPlayers: getKeyPlayers(regulars),
    headToHead: { matches: meetings, ...getRecord(meetings) },
  };
}
