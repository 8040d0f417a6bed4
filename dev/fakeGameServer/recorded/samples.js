import { Router } from 'express';
import { RECORDED_ACCOUNTS } from '../../testAccounts.js';
import { getCountry } from '../countries.js';
import { createGameCalendar } from '../gameCalendar.js';
import { getFilter, getPage } from '../paging.js';
import { createEmptyClub } from '../simulation/club.js';
import { createRecordedReaders } from './files.js';

/** The recorded report list does not name its player. */
const REPORTED_PLAYER_ID = '38671948';

/** No response of `/training/formations` was recorded, so the reports supply each role's type. */
function getTrainingTypes(training) {
  const reports = training.players
    .map(({ report }) => report)
    .filter(({ formation, type }) => formation && type.code !== 0);
  return Object.fromEntries(reports.map(({ formation, type }) => [formation.name, type.name]));
}

/** Adds the club of the recorded responses to `world` and returns the router that replays them. */
export function addSampleClub(world, recordedDirectory) {
  const { readSample } = createRecordedReaders(recordedDirectory);
  const [current, squad, training, setup, history, academy] = [
    'current',
    'player-list',
    'training',
    'training-players',
    'training-player-report',
    'junior-list',
  ].map(readSample);

  const club = world.addClub(
    createEmptyClub({
      ...RECORDED_ACCOUNTS.samples,
      template: 'recorded',
      teamId: current.team.id,
      gameUserId: current.id,
      name: current.team.name,
      country: getCountry(current.team.country.code),
      calendar: createGameCalendar(() => current.today.date.timestamp * 1000),
      trainingTypes: getTrainingTypes(training),
    }),
  );

  const router = Router();
  router.use((request, response, next) => next(request.club === club ? undefined : 'router'));

  // The recorded report list predates the Plus requirement. Plus makes the backend request it.
  router.get('/current', (request, response) => response.json({ ...current, plus: true }));
  router.get('/player', (request, response) =>
    response.json({ ...squad, players: getPage(request, squad.players) }),
  );
  router.get('/training', (request, response) => {
    const week = getFilter(request, 'week');
    response.json({
      players: training.players.filter(({ report }) => !week || report.week === Number(week)),
    });
  });
  router.get('/training/players', (request, response) => response.json(setup));
  router.get('/training/:playerId/report', (request, response) => {
    const reports = request.params.playerId === REPORTED_PLAYER_ID ? history.reports : [];
    response.json({ reports: getPage(request, reports) });
  });
  router.get('/junior', (request, response) =>
    response.json({ juniors: getPage(request, academy.juniors) }),
  );
  router.get('/junior/:juniorId/graph', (request, response) =>
    response.json({ juniorId: Number(request.params.juniorId), values: [] }),
  );
  return router;
}
