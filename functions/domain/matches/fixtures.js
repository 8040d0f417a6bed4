import sortBy from 'lodash/sortBy.js';

const RECENT_MATCH_COUNT = 5;

/** Number of reports that one `checkWalkovers` call may read. */
export const MAX_WALKOVER_CHECK_COUNT = 30;

/** The result from the point of view of `goalsFor`: 'win', 'draw' or 'loss'. */
export function getResult({ goalsFor, goalsAgainst }) {
  if (goalsFor === goalsAgainst) return 'draw';
  return goalsFor > goalsAgainst ? 'win' : 'loss';
}

export function isCompetitive(match) {
  return match.competition !== 'friendly';
}

/** Played matches, oldest first. */
export function getPlayedMatches(matches) {
  return sortBy(
    matches.filter((match) => match.status === 'played'),
    'kickoffAt',
  );
}

/** Matches without a result, earliest first. They may have kicked off since the last sync. */
export function getScheduledMatches(matches) {
  return sortBy(
    matches.filter((match) => match.status === 'scheduled'),
    'kickoffAt',
  );
}

/** The first match that kicks off after `now`, or null. */
export function getNextMatch(matches, now) {
  return getScheduledMatches(matches).find((match) => match.kickoffAt > now) ?? null;
}

/**
 * The latest played matches, oldest first. Managers field reserves in friendlies, so these count
 * only when there is no competitive match.
 */
export function getRecentMatches(matches) {
  const playedMatches = getPlayedMatches(matches);
  const competitiveMatches = playedMatches.filter(isCompetitive);
  const candidates = competitiveMatches.length > 0 ? competitiveMatches : playedMatches;
  return candidates.slice(-RECENT_MATCH_COUNT);
}

/** Whether the score allows a walkover. Only the match report can confirm one. */
export function isPossibleWalkover({ status, goalsFor, goalsAgainst }) {
  return status === 'played' && (goalsFor === 0) !== (goalsAgainst === 0);
}

/** The score as `{ home, away }`. */
export function getScore({ isHome, goalsFor, goalsAgainst }) {
  return isHome ? { home: goalsFor, away: goalsAgainst } : { home: goalsAgainst, away: goalsFor };
}
