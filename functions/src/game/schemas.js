import { TZDate } from '@date-fns/tz';
import pick from 'lodash/pick.js';
import { z } from 'zod';
import { POSITIONS } from '../../domain/positions.js';
import { MAX_LEVEL, SKILLS } from '../../domain/skills.js';
import { BackendError } from '../platform/errors.js';

const SKILL_BY_TRAINING_TYPE = {
  1: 'stamina',
  2: 'keeper',
  3: 'playmaking',
  4: 'passing',
  5: 'technique',
  6: 'defending',
  7: 'striker',
  8: 'pace',
};

export const moneySchema = z.object({ value: z.number(), currency: z.string() });
export const codeSchema = z.object({ code: z.number(), name: z.string().nullish() });
export const nameSchema = z.object({ surname: z.string(), full: z.string() });
export const injurySchema = z.object({ daysRemaining: z.number() });
export const levelSchema = z.int().min(0).max(MAX_LEVEL);

export const gameDaySchema = z.object({
  season: z.int(),
  week: z.int(),
  seasonWeek: z.int(),
  day: z.int(),
  date: z.object({ value: z.iso.date() }),
});

/** Parses a local date and time with its IANA zone to epoch milliseconds. */
export const zonedDateTimeSchema = z
  .object({ date: z.string().regex(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d/), timezone: z.string() })
  .transform(({ date, timezone }) => {
    const [year, month, day, hour, minute, second] = date.split(/\D/).map(Number);
    return new TZDate(year, month - 1, day, hour, minute, second, timezone).getTime();
  })
  .pipe(z.number());

/** Parses a role to 'GK', 'DEF', 'MID' or 'ATT'; no role or an unknown one gives null. */
export const positionSchema = codeSchema
  .nullish()
  .transform((formation) => POSITIONS[formation?.code] ?? null);

/** Parses a training type to its skill; general training or an unknown type gives null. */
export const trainedSkillSchema = codeSchema
  .nullish()
  .transform((type) => SKILL_BY_TRAINING_TYPE[type?.code] ?? null);

/** Parses to `{form, skills}`. `skills` is null where the game hides the trainable skills. */
export const skillSetSchema = z
  .object({
    form: z.int(),
    ...Object.fromEntries(SKILLS.map((skill) => [skill, levelSchema.optional()])),
  })
  .transform((levels) => ({
    form: levels.form,
    skills: SKILLS.every((skill) => skill in levels) ? pick(levels, SKILLS) : null,
  }));

/**
 * Parses the game's PlayerInfo to `{name, surname, age, teamId, skills, form, value, wage,
 * injuryDays, cards}`. `value` and `wage` are still `{value, currency}` in the session's currency.
 */
export const playerInfoSchema = z
  .object({
    name: nameSchema,
    team: z.object({ id: z.int().nullish() }).nullish(),
    value: moneySchema,
    wage: moneySchema,
    characteristics: z.object({ age: z.int() }),
    skills: skillSetSchema,
    stats: z.object({ cards: z.object({ yellow: z.int(), red: z.int() }) }),
    injury: injurySchema,
  })
  .transform((info) => ({
    name: info.name.full,
    surname: info.name.surname,
    age: info.characteristics.age,
    teamId: info.team?.id ?? null,
    ...info.skills,
    value: info.value,
    wage: info.wage,
    injuryDays: info.injury.daysRemaining,
    cards: info.stats.cards,
  }));

/** Parses `body` with `schema`, or throws `game_response_invalid`. */
export function parseResponse(schema, body) {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const message = `The game's response has an unexpected shape: ${z.prettifyError(result.error)}`;
  throw new BackendError('game_response_invalid', message);
}

/**
 * A list schema that skips malformed entries, so that one of them does not fail the others. If all
 * are malformed, the shape has changed and the list fails, so that it is not stored as empty.
 */
export function createLenientListSchema(entrySchema) {
  return z
    .array(entrySchema.nullable().catch(null))
    .refine(
      (entries) => entries.length === 0 || entries.some((entry) => entry !== null),
      'All entries are malformed',
    )
    .transform((entries) => entries.filter((entry) => entry !== null));
}
