import sumBy from 'lodash/sumBy.js';
import { POSITIONS } from '../positions.js';

/**
 * A match report, as `parseMatchReport` returns it:
 * `{ id, kickoffAt, home, away, events }`.
 * A side is `{ teamId, name, goals, halfTimeGoals, possession, shots, fouls, offsides, players }`.
 * A player is `{ id, name, surname, position, minuteIn, minuteOut, rating, goals, assists, width }`,
 * where `width` runs across the pitch from 0 to 100 and is null when unknown.
 * An event is `{ minute, type, side: 'home' | 'away', playerId, score: { home, away } | null }`.
 */

export const MATCH_MINUTES = 90;

const OUTFIELD_POSITIONS = POSITIONS.filter((position) => position !== 'GK');

export function getOtherSide(side) {
  return side === 'home' ? 'away' : 'home';
}

/** 'home' or 'away', or null when `teamId` did not play in the match. */
export function getTeamSide(report, teamId) {
  return ['home', 'away'].find((side) => report[side].teamId === teamId) ?? null;
}

/** Unused substitutes have a rating of 0. */
export function getRatedPlayers(team) {
  return team.players.filter((player) => player.rating > 0);
}

export function getStarters(team) {
  return getRatedPlayers(team).filter((player) => player.minuteIn === 0);
}

export function getSubstitutes(team) {
  return getRatedPlayers(team).filter((player) => player.minuteIn > 0);
}

/** The game has no walkover flag: a walkover is a match in which one side has no rated player. */
export function isWalkover(report) {
  return [report.home, report.away].some((team) => getRatedPlayers(team).length === 0);
}

function getMinutesPlayed(player) {
  return Math.max(1, player.minuteOut - player.minuteIn);
}

/** The mean rating of `players`, weighted by minutes played, or null for an empty list. */
export function getMeanRating(players) {
  if (players.length === 0) return null;
  const weightedSum = sumBy(players, (player) => player.rating * getMinutesPlayed(player));
  return Math.round(weightedSum / sumBy(players, getMinutesPlayed));
}

/** `{ GK, DEF, MID, ATT }` over one or more `teams`; null for a line in which nobody played. */
export function getLineRatings(...teams) {
  const players = teams.flatMap(getRatedPlayers);
  return Object.fromEntries(
    POSITIONS.map((position) => [
      position,
      getMeanRating(players.filter((player) => player.position === position)),
    ]),
  );
}

/** The starting formation, such as '4-4-2', or null for a side that did not turn up. */
export function getShape(team) {
  const starters = getStarters(team);
  if (starters.length === 0) return null;
  return OUTFIELD_POSITIONS.map(
    (position) => starters.filter((player) => player.position === position).length,
  ).join('-');
}

/** The player that `event` concerns, or null. An own goal's player is on the other side. */
export function getEventPlayer(report, event) {
  if (event.playerId === null) return null;
  const players = [...report.home.players, ...report.away.players];
  return players.find((player) => player.id === event.playerId) ?? null;
}
