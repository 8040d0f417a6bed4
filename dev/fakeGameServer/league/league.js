import { DAY_MS, HOUR_MS } from '../../../functions/domain/calendar.js';
import { createMatchId, createSeasonFixtures, getMatchSeason } from './schedule.js';
import { createOwnTeam, RIVALS } from './teams.js';

const MATCH_DURATION_MS = 2 * HOUR_MS;
/** Above the index of any scheduled fixture. */
const FIRST_SET_RESULT_INDEX = 500;

function hasTeam(fixture, teamId) {
  return fixture.home.teamId === teamId || fixture.away.teamId === teamId;
}

/** The league around one club. It follows the club's calendar and holds what the controls changed. */
export function createLeague(club) {
  const kickoffByMatchId = new Map();
  /** For a team in this map, `fixtures` replace all that ended before `replacedUntil`. */
  const historyByTeamId = new Map();
  let nextResultIndex = FIRST_SET_RESULT_INDEX;

  const getKickoff = (fixture) => kickoffByMatchId.get(fixture.id) ?? fixture.kickoffAt;
  const getEnd = (fixture) => getKickoff(fixture) + MATCH_DURATION_MS;
  const hasEnded = (fixture) => getEnd(fixture) <= club.calendar.getNow();
  const addMatchState = (fixture) => ({
    ...fixture,
    kickoffAt: getKickoff(fixture),
    isPlayed: hasEnded(fixture),
  });

  function findTeam(teamId) {
    return [createOwnTeam(club), ...RIVALS].find((team) => team.teamId === teamId);
  }

  function listFixtures(teamId, season) {
    const { fixtures = [], replacedUntil = -Infinity } = historyByTeamId.get(teamId) ?? {};
    return [
      ...fixtures.filter((fixture) => fixture.gameDay.season === season),
      ...createSeasonFixtures(club, season, hasEnded).filter(
        (fixture) => hasTeam(fixture, teamId) && getEnd(fixture) > replacedUntil,
      ),
    ].map(addMatchState);
  }

  function findFixture(matchId) {
    const fixture = [
      ...[...historyByTeamId.values()].flatMap((history) => history.fixtures),
      ...createSeasonFixtures(club, getMatchSeason(matchId), hasEnded),
    ].find(({ id }) => id === matchId);
    return fixture && addMatchState(fixture);
  }

  /** Replaces the played matches of `teamId` with home matches of this season, one a day. */
  function setResults(teamId, results) {
    const now = club.calendar.getNow();
    const gameDay = club.calendar.getToday();
    const rivals = RIVALS.filter((rival) => rival.teamId !== teamId);
    const fixtures = results.map((result, index) => ({
      id: createMatchId(club, gameDay.season, nextResultIndex + index),
      seed: `result-${index}`,
      type: result.competition ?? 'league',
      round: index + 1,
      gameDay,
      kickoffAt: now - (results.length - index) * DAY_MS,
      home: findTeam(teamId),
      away: rivals[index % rivals.length],
      goals: { home: result.goalsFor, away: result.goalsAgainst },
      forfeitingSide: result.isWalkover ? 'away' : null,
    }));
    nextResultIndex += results.length;
    historyByTeamId.set(teamId, { fixtures, replacedUntil: now });
    return fixtures;
  }

  function reschedule(matchId, kickoffAt) {
    kickoffByMatchId.set(matchId, kickoffAt);
  }

  if (club.template !== 'established') setResults(club.teamId, []);

  return { findTeam, listFixtures, findFixture, setResults, reschedule };
}
