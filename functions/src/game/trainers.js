import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { toBaseAmount } from '../../domain/currency.js';
import { SKILLS } from '../../domain/skills.js';
import {
  codeSchema,
  createLenientListSchema,
  moneySchema,
  nameSchema,
  parseResponse,
} from './schemas.js';

const ASSIGNMENT_BY_CODE = { 1: 'head', 2: 'assistant', 3: 'junior' };

const trainerSkillSchema = z.object({ value: z.int(), percent: z.number() });

/** A schema that parses `{id, info}` to a trainer, with the salary converted by `rate`. */
export function createTrainerSchema(rate) {
  return z
    .object({
      id: z.int(),
      info: z.object({
        fullName: nameSchema,
        age: z.int(),
        salary: moneySchema,
        assignment: codeSchema.nullish(),
        skills: z.object(Object.fromEntries(SKILLS.map((skill) => [skill, trainerSkillSchema]))),
      }),
    })
    .transform(({ id, info }) => ({
      id,
      name: info.fullName.full,
      age: info.age,
      salary: toBaseAmount(info.salary.value, rate),
      assignment: ASSIGNMENT_BY_CODE[info.assignment?.code] ?? null,
      skills: mapValues(info.skills, 'value'),
      skillPercents: mapValues(info.skills, 'percent'),
    }));
}

export async function fetchTrainers(game, rate) {
  const schema = z.object({ trainers: createLenientListSchema(createTrainerSchema(rate)) });
  return parseResponse(schema, await game.get('/trainer')).trainers;
}
