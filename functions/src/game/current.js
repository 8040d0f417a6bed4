import { z } from 'zod';
import { resolveCurrency, toBaseAmount } from '../../domain/currency.js';
import { BackendError } from '../platform/errors.js';
import { codeSchema, gameDaySchema, moneySchema, parseResponse } from './schemas.js';

const currentSchema = z.object({
  id: z.int(),
  team: z.object({ id: z.int(), name: z.string(), country: codeSchema }),
  budget: moneySchema,
  plus: z.boolean(),
  hasTrialPlus: z.boolean().nullish(),
  today: gameDaySchema,
  lock: z.object({ readOnlyMode: z.boolean() }),
});

export function parseCurrent(body) {
  const { id, team, budget, plus, hasTrialPlus, today, lock } = parseResponse(currentSchema, body);
  const currency = resolveCurrency({ countryCode: team.country.code, symbol: budget.currency });
  return {
    gameUserId: id,
    teamId: team.id,
    name: team.name,
    countryCode: team.country.code,
    currency,
    budget: toBaseAmount(budget.value, currency.rate),
    hasPlus: plus || hasTrialPlus === true,
    today: { ...today, date: today.date.value },
    isReadOnly: lock.readOnlyMode,
  };
}

/** Fetches the session's manager, club and game day. */
export async function fetchCurrent(game) {
  return parseCurrent(await game.get('/current'));
}

/** Like `fetchCurrent`, but throws `game_session_mismatch` unless the session is that of `user`. */
export async function verifyGameSession(game, user) {
  const current = await fetchCurrent(game);
  if (current.gameUserId !== user.gameUserId) {
    throw new BackendError('game_session_mismatch', 'gameSession belongs to another game account.');
  }
  return current;
}
