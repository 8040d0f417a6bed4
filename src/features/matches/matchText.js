const MISSING_VALUE = '–';
const NUMBERED_COMPETITIONS = ['league', 'cup'];

export const RESULT_TONES = { win: 'positive', draw: 'secondary', loss: 'negative' };
export const OUR_TONE = 'accent';
export const OPPONENT_TONE = 'violet';

/** "League · Round 7". A competition of an unknown kind keeps the game's name. */
export function formatCompetition(t, { competition, competitionName, round }) {
  if (competition === 'other' && competitionName) return competitionName;
  const name = t(`matches.competitions.${competition}`);
  if (!round || !NUMBERED_COMPETITIONS.includes(competition)) return name;
  return t('matches.competitionRound', { competition: name, round });
}

export function formatVenue(t, { isHome }) {
  return isHome ? t('matches.venues.home') : t('matches.venues.away');
}

export function formatCompetitionAndVenue(t, match) {
  return joinDetails(formatCompetition(t, match), formatVenue(t, match));
}

/** The score with the goals of the match's own team first. */
export function formatGoals(t, { goalsFor, goalsAgainst }) {
  return t('matches.score', { home: goalsFor, away: goalsAgainst });
}

/** A line in which nobody played has no rating. */
export function formatRating(rating) {
  return rating === null ? MISSING_VALUE : String(rating);
}

/** "2 goals · 1 assist", or an empty string. */
export function formatContributions(t, { goals, assists }) {
  return joinDetails(
    goals > 0 && t('matches.lineups.goals', { count: goals }),
    assists > 0 && t('matches.lineups.assists', { count: assists }),
  );
}

/** The game leaves the names of some players empty. */
export function formatPlayerName(t, player) {
  return player?.name || t('matches.lineups.unnamed');
}

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}
