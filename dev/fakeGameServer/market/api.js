import { Router } from 'express';
import omit from 'lodash/omit.js';
import { getPage } from '../paging.js';
import { toPlayerEntry, toPlayerResponse, toTrainerEntry, toTransferHistory } from './shapes.js';

/** The game's market routes. Players that were never on this market pass to the next router. */
export function createMarketApi(world, market) {
  const router = Router();
  const { players, trainers, requestCounts } = market;

  function sendPage(request, response, book, toEntry) {
    const auctions = book.listOpen();
    const view = { viewerCountry: request.club.country, now: world.getNow() };
    response.json({
      transfers: getPage(request, auctions).map((auction) => toEntry(auction, view)),
      total: auctions.length,
    });
  }

  router.param('playerId', (request, response, next, playerId) => {
    request.auction = players.find(Number(playerId));
    next(request.auction ? undefined : 'router');
  });

  router.get('/transfer', (request, response) => {
    requestCounts.playerPages += 1;
    sendPage(request, response, players, toPlayerEntry);
  });

  router.get('/transfer/trainer', (request, response) => {
    requestCounts.trainerPages += 1;
    if (market.isTrainerMarketAvailable) sendPage(request, response, trainers, toTrainerEntry);
    else response.status(404).json({ error: 'Not Found' });
  });

  router.get('/player/:playerId', ({ auction, club }, response) => {
    requestCounts.players += 1;
    const body = toPlayerResponse(auction, club?.country ?? market.anonymousCountry);
    if (auction.responseFault === 'error')
      response.status(500).json({ error: 'Internal Server Error' });
    else response.json(auction.responseFault === 'noTransferKey' ? omit(body, 'transfer') : body);
  });

  router.get('/player/:playerId/transfer', ({ auction, club }, response) => {
    requestCounts.transferHistories += 1;
    response.json(toTransferHistory(auction, club.country));
  });

  return router;
}
