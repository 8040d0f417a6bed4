import { Router } from 'express';
import isPlainObject from 'lodash/isPlainObject.js';
import pick from 'lodash/pick.js';
import pull from 'lodash/pull.js';
import { toName } from '../shapes.js';
import { getVisibleSkills } from '../simulation/growth.js';
import { simulateUntilToday } from '../simulation/timeline.js';
import { createRequestStats } from '../traffic.js';
import {
  advanceSchema,
  clubChangesSchema,
  failureSchema,
  latencySchema,
  newClubSchema,
  playerChangesSchema,
} from './schemas.js';

function describePlayer(player) {
  return {
    ...pick(player, 'id', 'age', 'form', 'talent', 'position', 'isAdvanced', 'injuryDays'),
    name: toName(player).full,
    skills: getVisibleSkills(player.skills),
  };
}

function describeJunior(junior) {
  return {
    ...pick(junior, 'id', 'age', 'weeksLeft', 'weeksPerLevel', 'history'),
    name: toName(junior).full,
  };
}

function describeClub(club) {
  simulateUntilToday(club);
  return {
    ...pick(
      club,
      'username',
      'password',
      'teamId',
      'gameUserId',
      'name',
      'hasPlus',
      'lastTrainingWeek',
    ),
    today: club.calendar.getToday(),
    now: club.calendar.getNow(),
    players: club.players.map(describePlayer),
    formerPlayers: club.formerPlayers.map(describePlayer),
    juniors: club.juniors.map(describeJunior),
  };
}

/** Nested objects are replaced by merged copies, since players share some of them. */
function applyChanges(target, changes) {
  for (const [key, value] of Object.entries(changes)) {
    target[key] = isPlainObject(value) ? { ...target[key], ...value } : value;
  }
}

function getPlayer(players, idOrName) {
  const player = players.find(
    (candidate) => String(candidate.id) === idOrName || toName(candidate).full === idOrName,
  );
  if (!player) throw new Error(`No player has the id or name "${idOrName}".`);
  return player;
}

function movePlayer(idOrName, sourcePlayers, targetPlayers) {
  const player = getPlayer(sourcePlayers, idOrName);
  pull(sourcePlayers, player);
  targetPlayers.push(player);
  return player;
}

/** Each action changes `request.club`; the response is the club's new state. */
const CLUB_ACTIONS = {
  '/update': ({ club, body }) => applyChanges(club, clubChangesSchema.parse(body)),
  '/advance-days': ({ club, body }) =>
    club.calendar.advanceDays(advanceSchema.parse(body).dayCount),
  '/advance-season': ({ club }) => {
    club.calendar.advanceDays(1);
    club.calendar.advanceUntil({ seasonWeek: 1, day: 0 });
  },
  '/pause-week': ({ club }) => club.calendar.pauseWeek(),
  '/expire-session': ({ club }) => club.sessionIds.clear(),
  '/players/:player/update': ({ club, params, body }) =>
    applyChanges(getPlayer(club.players, params.player), playerChangesSchema.parse(body)),
  '/players/:player/sell': ({ club, params }) =>
    movePlayer(params.player, club.players, club.formerPlayers),
  '/players/:player/buy-back': ({ club, params, body }) => {
    const changes = playerChangesSchema.parse(body);
    applyChanges(movePlayer(params.player, club.formerPlayers, club.players), changes);
  },
};

function createTrafficRouter(getTraffic) {
  const router = Router();
  router.put('/latency', (request, response) => {
    getTraffic(request).latencyMs = latencySchema.parse(request.body).latencyMs;
    response.sendStatus(204);
  });
  router.post('/failures', (request, response) => {
    const failure = failureSchema.parse(request.body);
    if (failure.kind === 'loginRefusal') failure.path = '/auth/login';
    getTraffic(request).failures.push({ ...failure, matchCount: 0 });
    response.sendStatus(204);
  });
  router.delete('/failures', (request, response) => {
    getTraffic(request).failures = [];
    response.sendStatus(204);
  });
  router.get('/requests', (request, response) => response.json(getTraffic(request).stats));
  router.delete('/requests', (request, response) => {
    getTraffic(request).stats = createRequestStats();
    response.sendStatus(204);
  });
  return router;
}

/** The routes under `/control`. Those of the market and the league are in their own routers. */
export function createControlRouter(world) {
  const router = Router();

  router.post('/clubs', (request, response) => {
    response.json(describeClub(world.createClub(newClubSchema.parse(request.body ?? {}))));
  });

  router.use(
    '/clubs/anonymous',
    createTrafficRouter(() => world.anonymousTraffic),
  );
  router.use('/clubs/:teamId', (request, response, next) => {
    request.club = world.findClub(request.params.teamId);
    if (request.club) next();
    else response.status(404).json({ error: `No club has the teamId ${request.params.teamId}.` });
  });
  router.use(
    '/clubs/:teamId',
    createTrafficRouter((request) => request.club.traffic),
  );

  router.get('/clubs/:teamId', (request, response) => response.json(describeClub(request.club)));
  for (const [path, runAction] of Object.entries(CLUB_ACTIONS)) {
    router.post(`/clubs/:teamId${path}`, (request, response) => {
      runAction(request);
      response.json(describeClub(request.club));
    });
  }

  return router;
}
