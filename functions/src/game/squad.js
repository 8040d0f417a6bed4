import { z } from 'zod';
import { toBaseAmount } from '../../domain/currency.js';
import { parseRoster } from './roster.js';
import { playerInfoSchema } from './schemas.js';

const playerSchema = z.object({ id: z.int(), info: playerInfoSchema });

function parseOwnPlayer(entry, rate) {
  const player = playerSchema.safeParse(entry).data;
  if (!player?.info.skills) return null;
  const { teamId, value, wage, ...profile } = player.info;
  return {
    id: player.id,
    ...profile,
    value: toBaseAmount(value.value, rate),
    wage: toBaseAmount(wage.value, rate),
  };
}

/** Parses the entries of the user's own player list to a roster. */
export function parseSquad(entries, rate) {
  return parseRoster(entries, (entry) => parseOwnPlayer(entry, rate));
}

export async function fetchSquad(game, { teamId, currency }) {
  const entries = await game.getAllPages('/player', 'players', { filter: { team: teamId } });
  return parseSquad(entries, currency.rate);
}
