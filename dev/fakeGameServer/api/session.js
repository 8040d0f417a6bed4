import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { toMoney, toTeam, toZonedDateTime } from '../shapes.js';

const SESSION_COOKIE_PATTERN = /(?:^|;\s*)PHPSESSID=([^;]+)/;
const PUBLIC_PATH_PATTERN = /^\/(auth\/login|player\/\d+)$/;
const WRONG_CREDENTIALS_ERROR = 1;

/** Middleware that sets `request.club` from the session cookie, or to null. */
export function createSessionMiddleware(world) {
  return (request, response, next) => {
    const sessionId = request.get('cookie')?.match(SESSION_COOKIE_PATTERN)?.[1];
    request.club = world.findClubBySession(sessionId);
    next();
  };
}

export function requireSession(request, response, next) {
  if (request.club || PUBLIC_PATH_PATTERN.test(request.path)) next();
  else response.status(401).json({ error: 'Unauthorized' });
}

function toCurrent(club) {
  return {
    id: club.gameUserId,
    name: club.username,
    team: toTeam(club),
    budget: toMoney(club.budget, club.country),
    roles: [],
    plus: club.hasPlus,
    hasTrialPlus: false,
    plusDeadline: null,
    today: club.calendar.getToday(),
    dateTime: toZonedDateTime(club.calendar.getNow()),
    enabledFeatures: [],
    sl: 'opaque-value',
    nationalTeamId: 0,
    nationalTeam: null,
    firstLogin: false,
    lock: { transfersLocked: false, readOnlyMode: false },
    settings: { locale: 'en', theme: 'dark' },
  };
}

export function createSessionRouter(world) {
  const router = Router();

  router.post('/auth/login', (request, response) => {
    const club = world.findClubByUsername(request.body?.login);
    if (!club || club.password !== request.body.password) {
      response.status(400).json({ error: WRONG_CREDENTIALS_ERROR });
      return;
    }
    const sessionId = randomUUID().replaceAll('-', '');
    club.sessionIds.add(sessionId);
    response.cookie('PHPSESSID', sessionId, { httpOnly: true }).cookie('lang', 'en').json({});
  });

  router.get('/current', (request, response) => response.json(toCurrent(request.club)));

  return router;
}
