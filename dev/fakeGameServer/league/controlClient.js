import { sendControlRequest } from '../controlRequest.js';

/** Controls the league of the club `teamId` on the fake game at `url`. */
export function createLeagueControl(url, teamId) {
  const send = (method, path, body) =>
    sendControlRequest(url, method, `/clubs/${teamId}/league${path}`, body);

  return {
    /** Resolves to `{ matchId, kickoffAt, opponentId, opponentName }`, or null. */
    getNextMatch: () => send('GET', '/next-match'),

    /**
     * Replaces the club's played matches with `results` of this season, oldest first, each
     * `{ goalsFor, goalsAgainst, competition? }` or `{ isWalkover: true }`. Resolves to `{ matchIds }`.
     */
    setResults: (results) => send('PUT', '/results', { results }),

    /** Like `setResults`, for a rival. An empty list leaves it with no played match. */
    setOpponentResults: (opponentId, results) =>
      send('PUT', '/results', { teamId: opponentId, results }),

    reschedule: (matchId, kickoffAt) => send('PUT', `/matches/${matchId}/kickoff`, { kickoffAt }),
  };
}
