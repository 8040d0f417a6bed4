import { Router } from 'express';
import { BASE_COUNTRY } from '../countries.js';
import { createMarketApi } from './api.js';
import { createAuctionBook } from './auctionBook.js';
import { createMarketControlRouter } from './control.js';
import { createPlayerAuction, createTrainerAuction } from './generator.js';

const PLAYER_BOOK = { firstId: 70_000_000, initialCount: 2000, createAuction: createPlayerAuction };
const TRAINER_BOOK = { firstId: 80_000_000, initialCount: 40, createAuction: createTrainerAuction };

/** The transfer market, which all clubs share, with its control routes. */
export function createMarketRouter(world) {
  const market = {
    players: createAuctionBook({ getNow: world.getNow, ...PLAYER_BOOK }),
    trainers: createAuctionBook({ getNow: world.getNow, ...TRAINER_BOOK }),
    // ASSUMED: the currency of a response without a session has not been recorded.
    anonymousCountry: BASE_COUNTRY,
    isTrainerMarketAvailable: true,
    requestCounts: { playerPages: 0, trainerPages: 0, players: 0, transferHistories: 0 },
  };
  return Router()
    .use('/api', createMarketApi(world, market))
    .use('/control/market', createMarketControlRouter(world, market));
}
