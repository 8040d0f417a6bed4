import { GAME_URL } from '../../dev/addresses.js';
import { createLeagueControl } from '../../dev/fakeGameServer/league/controlClient.js';

/** Club options for the season's last Tuesday, when the club has exactly one fixture left. */
export const LATE_SEASON = { startDay: { seasonWeek: 13, day: 3 } };

/** Results for `setResults` from scores such as '2-1', or 'walkover'. */
export function parseResults(scores) {
  return scores.map((score) => {
    if (score === 'walkover') return { isWalkover: true };
    const [goalsFor, goalsAgainst] = score.split('-').map(Number);
    return { goalsFor, goalsAgainst };
  });
}

/** Creates a club with a short history, which matches do not need, and its league control. */
export async function createLeagueClub(app, clubOptions) {
  const club = await app.createClub({ historyWeekCount: 2, ...clubOptions });
  return { club, league: createLeagueControl(GAME_URL, club.teamId) };
}

export async function openMatchesTab(app, club) {
  await app.signIn(club);
  await app.openTab('Matches');
}
