import isEmpty from 'lodash/isEmpty.js';
import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { CRITERIA_RANGES, getCriteriaErrors, MARKET_KINDS } from '../../domain/market/criteria.js';
import { PAGE_SIZE, SORT_ORDERS } from '../../domain/market/search.js';
import { POSITIONS } from '../../domain/positions.js';
import { SKILLS } from '../../domain/skills.js';
import { gameSessionSchema } from '../game/index.js';
import { levelSchema } from '../game/schemas.js';

const idSchema = z.int().positive();
const skillSchema = z.enum(SKILLS);

function limitToRange(schema, { min, max }) {
  return schema.min(min).max(max);
}

const criteriaSchema = z
  .strictObject({
    minAge: z.number(),
    maxAge: z.number(),
    minPrice: z.number(),
    maxPrice: z.number(),
    deadlineHours: limitToRange(z.int(), CRITERIA_RANGES.deadlineHours),
    position: z.enum(POSITIONS),
    minSkills: z.partialRecord(skillSchema, levelSchema),
    maxTalent: limitToRange(z.number(), CRITERIA_RANGES.talent),
    projection: z.strictObject({
      skill: skillSchema,
      level: levelSchema,
      age: limitToRange(z.int(), CRITERIA_RANGES.projectionAge),
    }),
  })
  .partial()
  .refine((criteria) => isEmpty(getCriteriaErrors(criteria)), {
    error: ({ input }) => `Invalid bounds: ${JSON.stringify(getCriteriaErrors(input))}`,
  });

export const searchMarketSchema = z.object({
  gameSession: gameSessionSchema,
  kind: z.enum(MARKET_KINDS),
  criteria: criteriaSchema.default({}),
  sortOrder: z.enum(SORT_ORDERS).default('deadline'),
  cursor: z.object({ value: z.number(), id: z.int() }).nullish(),
  // 0 asks for the count alone.
  pageSize: z.int().min(0).max(PAGE_SIZE).default(PAGE_SIZE),
});

export const getListingSchema = z.object({ gameSession: gameSessionSchema, playerId: idSchema });

export const getListingsSchema = z.object({
  gameSession: gameSessionSchema,
  playerIds: z.array(idSchema).max(LIMITS.followCount),
});

export const getValuationsSchema = z.object({
  players: z
    .array(
      z.object({
        id: idSchema,
        age: z.int().positive(),
        skills: z.record(skillSchema, levelSchema),
        position: z.enum(POSITIONS),
      }),
    )
    .max(LIMITS.followCount),
  includesComparables: z.boolean().default(false),
});
