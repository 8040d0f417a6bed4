import { once } from 'node:events';
import express from 'express';
import { ALL_INTERFACES, LOOPBACK_HOST } from '../addresses.js';
import { TEST_ACCOUNTS } from '../testAccounts.js';
import { createSessionMiddleware, createSessionRouter, requireSession } from './api/session.js';
import { createSquadRouter } from './api/squad.js';
import { createTrainingRouter } from './api/training.js';
import { createControlRouter } from './control/router.js';
import { createLeagueRouter } from './league/index.js';
import { createMarketRouter } from './market/index.js';
import { addHistoryClub } from './recorded/histories.js';
import { addSampleClub } from './recorded/samples.js';
import { createTrafficMiddleware } from './traffic.js';
import { createWorld } from './world.js';

/** The browser preview's developer panel calls the control routes from another origin. */
function allowCrossOrigin(request, response, next) {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': '*',
    'Access-Control-Allow-Headers': '*',
  });
  if (request.method === 'OPTIONS') response.sendStatus(204);
  else next();
}

function reportControlError(error, request, response, next) {
  if (response.headersSent) next(error);
  else response.status(400).json({ error: error.message });
}

function createApp(world, recordedDirectory) {
  const app = express();
  app.use(express.json());
  app.use('/control', allowCrossOrigin, createControlRouter(world));
  app.use('/api', createSessionMiddleware(world), createTrafficMiddleware(world), requireSession);
  if (recordedDirectory) {
    addHistoryClub(world, recordedDirectory);
    app.use('/api', addSampleClub(world, recordedDirectory));
  }
  app.use(createMarketRouter(world), createLeagueRouter());
  app.use('/api', createSessionRouter(world), createSquadRouter(world), createTrainingRouter());
  app.use((request, response) => response.status(404).json({ error: 'Not Found' }));
  app.use('/control', reportControlError);
  return app;
}

/** Starts a fake game with the test accounts. Port 0 selects a free port. */
export async function startFakeGameServer({
  port = 0,
  host = LOOPBACK_HOST,
  recordedDirectory,
  getNow = Date.now,
} = {}) {
  const world = createWorld(getNow);
  for (const { username, password, teamId, template } of TEST_ACCOUNTS) {
    world.createClub({ username, password, teamId, template });
  }

  const server = createApp(world, recordedDirectory).listen(port, host);
  await once(server, 'listening');
  const url = `http://${host === ALL_INTERFACES ? LOOPBACK_HOST : host}:${server.address().port}`;

  async function close() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { url, apiUrl: `${url}/api`, close };
}
