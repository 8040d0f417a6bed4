import { Router } from 'express';
import minBy from 'lodash/minBy.js';
import { getFilter, getPage } from '../paging.js';
import { createLeague } from './league.js';
import { toMatchEntry, toMatchReport } from './shapes.js';

/** The fixture lists and match reports of the fake game. Each club plays in a league of its own. */
export function createLeagueRouter() {
  const router = Router();
  const leaguesByClub = new WeakMap();

  function getLeague({ club }) {
    if (!leaguesByClub.has(club)) leaguesByClub.set(club, createLeague(club));
    return leaguesByClub.get(club);
  }

  router.get('/api/team/:teamId/match', (request, response) => {
    const league = getLeague(request);
    const teamId = Number(request.params.teamId);
    if (!league.findTeam(teamId)) return response.sendStatus(404);
    const season = Number(getFilter(request, 'season') ?? request.club.calendar.getToday().season);
    const fixtures = league.listFixtures(teamId, season);
    response.json({
      matches: getPage(request, fixtures).map(toMatchEntry),
      total: fixtures.length,
    });
  });

  router.get('/api/match/:matchId/report', (request, response) => {
    const fixture = getLeague(request).findFixture(Number(request.params.matchId));
    if (!fixture) return response.sendStatus(404);
    response.json(toMatchReport(fixture));
  });

  router.get('/control/clubs/:teamId/league/next-match', (request, response) => {
    const { teamId, calendar } = request.club;
    const fixtures = getLeague(request)
      .listFixtures(teamId, calendar.getToday().season)
      .filter(({ type, kickoffAt }) => type !== 'junior' && kickoffAt > calendar.getNow());
    const fixture = minBy(fixtures, 'kickoffAt');
    if (!fixture) return response.json(null);
    const opponent = fixture.home.teamId === teamId ? fixture.away : fixture.home;
    response.json({
      matchId: fixture.id,
      kickoffAt: fixture.kickoffAt,
      opponentId: opponent.teamId,
      opponentName: opponent.name,
    });
  });

  router.put('/control/clubs/:teamId/league/results', (request, response) => {
    const league = getLeague(request);
    const { teamId = request.club.teamId, results } = request.body;
    if (!league.findTeam(teamId)) return response.sendStatus(404);
    response.json({ matchIds: league.setResults(teamId, results).map(({ id }) => id) });
  });

  router.put('/control/clubs/:teamId/league/matches/:matchId/kickoff', (request, response) => {
    getLeague(request).reschedule(Number(request.params.matchId), request.body.kickoffAt);
    response.sendStatus(204);
  });

  return router;
}
