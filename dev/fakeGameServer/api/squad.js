import { Router } from 'express';
import { BASE_COUNTRY } from '../countries.js';
import { getFilter, getPage } from '../paging.js';
import { toName, toPlayerInfo, toTeam, toTrainer } from '../shapes.js';

/** The club of every player who has left a simulated club. */
export const BUYING_TEAM = toTeam({
  teamId: 1_999_999,
  name: 'Northgate United',
  country: BASE_COUNTRY,
});

function toPlayerEntry(player, club, viewerClub) {
  const isFormer = club.formerPlayers.includes(player);
  const info = toPlayerInfo(player, {
    team: isFormer ? BUYING_TEAM : toTeam(club),
    viewerCountry: viewerClub?.country ?? BASE_COUNTRY,
    areSkillsHidden: isFormer || club !== viewerClub,
  });
  return { id: player.id, info, transfer: null };
}

function toJunior(junior, club) {
  const fullName = toName(junior);
  return {
    id: junior.id,
    teamId: club.teamId,
    name: fullName.full,
    fullName,
    skill: junior.history.at(-1).level,
    age: junior.age,
    weeksLeft: junior.weeksLeft,
  };
}

/** Teams, players, juniors and trainers. An unknown id falls through to the 404 handler. */
export function createSquadRouter(world) {
  const router = Router();

  router.get('/team/:teamId', (request, response, next) => {
    const club = world.findClub(request.params.teamId);
    return club ? response.json(toTeam(club)) : next();
  });

  router.get('/player', (request, response, next) => {
    const club = world.findClub(getFilter(request, 'team'));
    if (!club) return next();
    const players = getPage(request, club.players).map((player) =>
      toPlayerEntry({ ...player, position: null }, club, request.club),
    );
    return response.json({ players, total: club.players.length });
  });

  router.get('/player/:playerId', (request, response, next) => {
    const playerId = Number(request.params.playerId);
    const club = world.findClubByPlayer(playerId);
    if (!club) return next();
    const player = [...club.players, ...club.formerPlayers].find(({ id }) => id === playerId);
    return response.json(toPlayerEntry(player, club, request.club));
  });

  router.get('/junior', (request, response) => {
    const { club } = request;
    response.json({
      juniors: getPage(request, club.juniors).map((junior) => toJunior(junior, club)),
    });
  });

  router.get('/junior/:juniorId/graph', ({ club, params }, response, next) => {
    const junior = club.juniors.find(({ id }) => id === Number(params.juniorId));
    if (!junior) return next();
    const values = junior.history.map(({ week, level }) => ({ x: week + 1, y: level }));
    return response.json({ juniorId: junior.id, values });
  });

  router.get('/trainer', ({ club }, response) => {
    const context = { teamId: club.teamId, viewerCountry: club.country };
    response.json({ trainers: club.trainers.map((trainer) => toTrainer(trainer, context)) });
  });

  return router;
}
