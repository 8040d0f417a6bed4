import { z } from 'zod';
import { DAYS_PER_WEEK, WEEKS_PER_SEASON } from '../../../functions/domain/calendar.js';
import { POSITIONS } from '../../../functions/domain/positions.js';
import { SKILLS } from '../../../functions/domain/skills.js';
import { FAILURE_HANDLERS } from '../failures.js';

const MAX_PERSON_COUNT = 1000;
const MAX_WEEK_COUNT = 1000;

const count = z.int().min(0);
const position = z.enum(POSITIONS);
const skill = z.enum(SKILLS);

export const newClubSchema = z
  .strictObject({
    template: z.enum(['established', 'newcomer']),
    name: z.string(),
    countryCode: count,
    hasPlus: z.boolean(),
    playerCount: count.max(MAX_PERSON_COUNT),
    juniorCount: count.max(MAX_PERSON_COUNT),
    historyWeekCount: count.max(MAX_WEEK_COUNT),
    seed: z.union([z.string(), z.number()]),
    startDay: z
      .strictObject({
        seasonWeek: z.int().min(1).max(WEEKS_PER_SEASON),
        day: count.lt(DAYS_PER_WEEK),
      })
      .partial(),
  })
  .partial();

export const clubChangesSchema = z
  .strictObject({
    hasPlus: z.boolean(),
    budget: z.int(),
    trainingTypes: z.partialRecord(position, skill.nullable()),
  })
  .partial();

export const playerChangesSchema = z
  .strictObject({
    skills: z.partialRecord(skill, z.number().min(0)),
    age: count,
    form: count,
    talent: z.number().positive(),
    position: position.nullable(),
    isAdvanced: z.boolean(),
    injuryDays: count,
    minutes: z.partialRecord(z.enum(['official', 'friendly', 'national']), count),
    cards: z.partialRecord(z.enum(['yellow', 'red']), count),
  })
  .partial();

export const advanceSchema = z.strictObject({
  dayCount: count.max(MAX_WEEK_COUNT * DAYS_PER_WEEK),
});

export const latencySchema = z.strictObject({ latencyMs: count });

export const failureSchema = z.strictObject({
  kind: z.enum(Object.keys(FAILURE_HANDLERS)),
  path: z.string().default('/'),
  afterRequestCount: count.default(0),
  count: count.default(Number.MAX_SAFE_INTEGER),
  errorCode: count.optional(),
});
