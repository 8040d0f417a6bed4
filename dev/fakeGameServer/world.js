import { randomInt } from 'node:crypto';
import { createGameCalendar } from './gameCalendar.js';
import { createSimulatedClub } from './simulation/templates.js';
import { simulateUntilToday } from './simulation/timeline.js';
import { createTraffic } from './traffic.js';

// Random ids keep a restarted server's clubs apart from those that a database still holds.
const CREATED_TEAM_ID_RANGE = [2_000_000, 10_000_000];
const CREATED_CLUB_PASSWORD = 'created-club-password';

/** All clubs of one server. A club is simulated up to today whenever it is looked up. */
export function createWorld(getNow) {
  const clubsByTeamId = new Map();
  const listClubs = () => [...clubsByTeamId.values()];

  function findClubWhere(predicate) {
    const club = listClubs().find(predicate) ?? null;
    if (club) simulateUntilToday(club);
    return club;
  }

  function createTeamId() {
    const teamId = randomInt(...CREATED_TEAM_ID_RANGE);
    return clubsByTeamId.has(teamId) ? createTeamId() : teamId;
  }

  function addClub(club) {
    clubsByTeamId.set(club.teamId, club);
    return club;
  }

  /** `startDay` ({seasonWeek?, day?}) starts the club on the next game day that matches it. */
  function createClub({ teamId = createTeamId(), startDay = {}, ...options }) {
    const calendar = createGameCalendar(getNow);
    calendar.advanceUntil(startDay);
    const credentials = { username: `manager${teamId}`, password: CREATED_CLUB_PASSWORD };
    return addClub(createSimulatedClub({ ...credentials, ...options, teamId, calendar }));
  }

  return {
    getNow,
    anonymousTraffic: createTraffic(),
    addClub,
    createClub,
    listClubs,
    findClub: (teamId) => findClubWhere((club) => club.teamId === Number(teamId)),
    findClubByUsername: (username) => findClubWhere((club) => club.username === username),
    findClubBySession: (sessionId) => findClubWhere((club) => club.sessionIds.has(sessionId)),
    findClubByPlayer: (playerId) =>
      findClubWhere((club) =>
        [...club.players, ...club.formerPlayers].some(({ id }) => id === playerId),
      ),
  };
}
