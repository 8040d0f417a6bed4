import { DAYS_PER_WEEK } from '../../functions/domain/calendar.js';
import { sendControlRequest } from './controlRequest.js';

/** In place of a `teamId`, addresses the latency, failures and counts of requests without a session. */
export const ANONYMOUS = 'anonymous';

/**
 * Controls the fake game at `url`. `createClub`, `getClub` and every change to a club resolve to
 * the club's state. `player` is a player's id or full name. docs/fake-game.md lists the options.
 */
export function createGameControl(url) {
  const sendToClub = (method, teamId, path, body) =>
    sendControlRequest(url, method, `/clubs/${teamId}${path}`, body);
  const runClubAction = (teamId, path, body = {}) => sendToClub('POST', teamId, path, body);
  const runPlayerAction = (teamId, player, action, body) =>
    runClubAction(teamId, `/players/${encodeURIComponent(player)}/${action}`, body);
  const advanceDays = (teamId, dayCount) => runClubAction(teamId, '/advance-days', { dayCount });

  return {
    createClub: (options = {}) => sendControlRequest(url, 'POST', '/clubs', options),
    getClub: (teamId) => sendToClub('GET', teamId, ''),
    updateClub: (teamId, changes) => runClubAction(teamId, '/update', changes),

    advanceDays,
    advanceWeek: (teamId, weekCount = 1) => advanceDays(teamId, weekCount * DAYS_PER_WEEK),
    advanceSeason: (teamId) => runClubAction(teamId, '/advance-season'),
    pauseWeek: (teamId) => runClubAction(teamId, '/pause-week'),
    expireSession: (teamId) => runClubAction(teamId, '/expire-session'),

    updatePlayer: (teamId, player, changes) => runPlayerAction(teamId, player, 'update', changes),
    sellPlayer: (teamId, player) => runPlayerAction(teamId, player, 'sell'),
    buyBackPlayer: (teamId, player, changes) =>
      runPlayerAction(teamId, player, 'buy-back', changes),

    setLatency: (teamId, latencyMs) => sendToClub('PUT', teamId, '/latency', { latencyMs }),
    injectFailure: (teamId, failure) => sendToClub('POST', teamId, '/failures', failure),
    clearFailures: (teamId) => sendToClub('DELETE', teamId, '/failures'),
    getRequestStats: (teamId) => sendToClub('GET', teamId, '/requests'),
    resetRequestStats: (teamId) => sendToClub('DELETE', teamId, '/requests'),
  };
}
