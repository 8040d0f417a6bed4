import { Router } from 'express';
import merge from 'lodash/merge.js';
import { z } from 'zod';
import { SKILLS } from '../../../functions/domain/skills.js';
import { getCountry } from '../countries.js';
import { toName } from '../shapes.js';
import { createPastSales } from './generator.js';

const MAX_LISTING_COUNT = 30_000;

const termsSchema = z
  .object({
    askingPrice: z.number().min(0),
    currentBid: z.number().positive().nullable(),
    deadline: z.number(),
  })
  .partial();
const personSchema = z
  .object({
    firstName: z.string(),
    surname: z.string(),
    age: z.int(),
    skills: z.partialRecord(z.enum(SKILLS), z.int()),
  })
  .partial();
const updateSchema = termsSchema.extend({
  responseFault: z.enum(['error', 'noTransferKey']).nullish(),
});
const saleSchema = z.object({ price: z.number().positive().optional() });
const settingsSchema = z
  .object({
    listingCount: z.int().min(0).max(MAX_LISTING_COUNT),
    anonymousCountryCode: z.int(),
    isTrainerMarketAvailable: z.boolean(),
  })
  .partial();

/** The routes behind controlClient.js. */
export function createMarketControlRouter(world, market) {
  const router = Router();
  const { players } = market;

  /** Adds a POST route that applies `change(auction, body)` to one player's auction. */
  function addAuctionRoute(action, change) {
    router.post(`/listings/:playerId/${action}`, ({ params, body }, response) => {
      const auction = players.find(Number(params.playerId));
      if (!auction) throw new Error(`Player ${params.playerId} was never on the market.`);
      change(auction, body ?? {});
      response.sendStatus(204);
    });
  }

  addAuctionRoute('update', (auction, body) => Object.assign(auction, updateSchema.parse(body)));
  addAuctionRoute('sell', (auction, body) => players.sell(auction, saleSchema.parse(body)));
  addAuctionRoute('withdraw', players.withdraw);
  addAuctionRoute('relist', (auction, body) => players.relist(auction, termsSchema.parse(body)));

  router.post('/listings', ({ body }, response) => {
    const [terms, person] = [termsSchema.parse(body), personSchema.parse(body)];
    const auction = players.add();
    players.relist(auction, terms);
    merge(auction.person, person);
    response.json({ playerId: auction.person.id, playerName: toName(auction.person).full });
  });

  router.patch('/', ({ body }, response) => {
    const { listingCount, anonymousCountryCode, isTrainerMarketAvailable } =
      settingsSchema.parse(body);
    if (listingCount !== undefined) players.resize(listingCount);
    if (anonymousCountryCode !== undefined)
      market.anonymousCountry = getCountry(anonymousCountryCode);
    if (isTrainerMarketAvailable !== undefined)
      market.isTrainerMarketAvailable = isTrainerMarketAvailable;
    response.sendStatus(204);
  });

  router.get('/player-ids', (request, response) =>
    response.json(players.listOpen().map(({ person }) => person.id)),
  );
  router.get('/request-counts', (request, response) => response.json(market.requestCounts));
  router.get('/past-sales', (request, response) => {
    const demoClub = world.listClubs().find((club) => club.template === 'established');
    response.json(createPastSales(world.getNow(), demoClub.players));
  });

  return router;
}
