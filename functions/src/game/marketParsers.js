import { z } from 'zod';
import { toBaseAmount } from '../../domain/currency.js';
import {
  createLenientListSchema,
  moneySchema,
  parseResponse,
  playerInfoSchema,
  zonedDateTimeSchema,
} from './schemas.js';
import { createTrainerSchema } from './trainers.js';

const SECOND_MS = 1000;

const priceSchema = z.object({ listed: moneySchema, bid: moneySchema.nullish() });

/** `playerInfoSchema`, plus the name of the player's team. */
const listedInfoSchema = z.intersection(
  playerInfoSchema,
  z
    .object({ team: z.object({ name: z.string().nullish() }).nullish() })
    .transform(({ team }) => ({ teamName: team?.name ?? null })),
);

/** The fields that every entry of a market list has beside its player or trainer. */
const auctionShape = {
  deadline: z.object({ date: zonedDateTimeSchema }),
  ended: z.boolean().nullish(),
  price: priceSchema,
};

const playerEntrySchema = z.object({
  player: z.object({ id: z.int(), info: listedInfoSchema }),
  ...auctionShape,
});

const playerSchema = z.object({
  id: z.int(),
  info: listedInfoSchema,
  transfer: z
    .object({ deadline: zonedDateTimeSchema, price: priceSchema, buyerId: z.int().nullish() })
    .nullish(),
});

const transfersSchema = z.object({
  transfers: createLenientListSchema(
    z.object({ date: z.object({ timestamp: z.number() }), price: moneySchema }),
  ),
});

/** Skips malformed and ended entries. */
function parseOpenEntries(entrySchema, entries) {
  return parseResponse(createLenientListSchema(entrySchema), entries).filter(({ ended }) => !ended);
}

/** `{askingPrice, currentBid}` in the base currency. A bid of 0 is no bid. */
function toPrices({ listed, bid }, rate) {
  return {
    askingPrice: toBaseAmount(listed.value, rate),
    currentBid: bid?.value > 0 ? toBaseAmount(bid.value, rate) : null,
  };
}

function toPlayer({ id, info }, rate) {
  const { name, surname, age, skills, form, injuryDays } = info;
  const value = toBaseAmount(info.value.value, rate);
  const wage = toBaseAmount(info.wage.value, rate);
  return { id, name, surname, age, skills, form, value, wage, injuryDays };
}

/** Parses the entries of `GET /transfer` to open listings. `rate` converts to the base currency. */
export function parseTransferEntries(entries, rate) {
  return parseOpenEntries(playerEntrySchema, entries)
    .filter(({ player }) => player.info.skills !== null)
    .map(({ player, deadline, price }) => ({
      player: toPlayer(player, rate),
      sellerId: player.info.teamId,
      sellerName: player.info.teamName,
      ...toPrices(price, rate),
      deadline: deadline.date,
    }));
}

/** Parses the entries of the trainer market, whose shape is assumed, to open listings. */
export function parseTrainerEntries(entries, rate) {
  const entrySchema = z.object({ trainer: createTrainerSchema(rate), ...auctionShape });
  return parseOpenEntries(entrySchema, entries).map(({ trainer, deadline, price }) => ({
    trainer,
    ...toPrices(price, rate),
    deadline: deadline.date,
  }));
}

/**
 * Parses `GET /player/{id}`. Amounts are multiplied by `rate`; without one they stay in the currency
 * of `currencySymbol`. `transfer` is null if he is not listed, and undefined if the key is absent.
 */
export function parsePlayerListing(body, rate = null) {
  const { id, info, transfer } = parseResponse(playerSchema, body);
  return {
    playerId: id,
    playerName: info.name,
    teamId: info.teamId,
    teamName: info.teamName,
    currencySymbol: (transfer?.price.listed ?? info.value).currency,
    player: toPlayer({ id, info }, rate),
    transfer: transfer && {
      ...toPrices(transfer.price, rate),
      deadline: transfer.deadline,
      buyerId: transfer.buyerId || null,
    },
  };
}

/** Parses `GET /player/{id}/transfer` to the player's completed transfers, `{price, soldAt}`. */
export function parsePlayerTransfers(body, rate) {
  return parseResponse(transfersSchema, body).transfers.map(({ date, price }) => ({
    price: toBaseAmount(price.value, rate),
    soldAt: date.timestamp * SECOND_MS,
  }));
}
