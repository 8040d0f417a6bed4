import { z } from 'zod';
import { zonedDateTimeSchema } from './schemas.js';

const GAME_TIME_ZONE = 'Europe/Warsaw';

/** Parses a kick-off to epoch milliseconds. A `dateTime` alone is Central European time, not UTC. */
export const kickoffSchema = z.union([
  z.object({ timestamp: z.number() }).transform(({ timestamp }) => timestamp * 1000),
  z
    .object({ dateTime: z.string() })
    .transform(({ dateTime }) => ({ date: dateTime, timezone: GAME_TIME_ZONE }))
    .pipe(zonedDateTimeSchema),
]);
