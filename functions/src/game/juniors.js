import { z } from 'zod';
import { parseRoster } from './roster.js';
import { createLenientListSchema, nameSchema, parseResponse } from './schemas.js';

// An academy has at most 30 juniors, so one page holds them all.
const JUNIOR_LIST_LIMIT = 100;

const juniorListSchema = z.object({ juniors: z.array(z.unknown()) });
const juniorSchema = z
  .object({ id: z.int(), fullName: nameSchema, skill: z.int(), age: z.int(), weeksLeft: z.int() })
  .transform(({ id, fullName, skill, age, weeksLeft }) => ({
    id,
    name: fullName.full,
    surname: fullName.surname,
    age,
    level: skill,
    weeksLeft,
  }));

// The graph's `x` is the training week plus 1.
const graphPointSchema = z
  .object({ x: z.int(), y: z.int() })
  .transform(({ x, y }) => ({ week: x - 1, level: y }));
const graphSchema = z.object({ values: createLenientListSchema(graphPointSchema) });

/** Parses the junior list to a roster. */
export function parseJuniors(body) {
  const { juniors } = parseResponse(juniorListSchema, body);
  return parseRoster(juniors, (entry) => juniorSchema.safeParse(entry).data ?? null);
}

export async function fetchJuniors(game) {
  return parseJuniors(await game.get('/junior', { limit: JUNIOR_LIST_LIMIT }));
}

/** Fetches a junior's `{week, level}` rows since his arrival. */
export async function fetchJuniorLevels(game, juniorId) {
  return parseResponse(graphSchema, await game.get(`/junior/${juniorId}/graph`)).values;
}
