import { z } from 'zod';
import { POSITIONS } from '../../domain/positions.js';
import {
  createLenientListSchema,
  parseResponse,
  positionSchema,
  trainedSkillSchema,
} from './schemas.js';

const assignmentListSchema = createLenientListSchema(
  z.object({
    id: z.int(),
    formation: positionSchema,
    intensity: z.number(),
    games: z.object({
      minutesOfficial: z.number(),
      minutesFriendly: z.number(),
      minutesNational: z.number(),
    }),
  }),
);
const setupSchema = z.object({ general: assignmentListSchema, advanced: assignmentListSchema });

const trainingTypeSchema = z.object({ formation: positionSchema, type: trainedSkillSchema });
const trainingTypesSchema = z.object({
  formations: z.union([
    z.array(trainingTypeSchema),
    z.record(z.string(), trainingTypeSchema).transform((entries) => Object.values(entries)),
  ]),
});

function toAssignmentEntry({ id, formation, intensity, games }, trainingKind) {
  const minutes = {
    official: games.minutesOfficial,
    friendly: games.minutesFriendly,
    national: games.minutesNational,
  };
  return [id, { position: formation, trainingKind, intensity, minutes }];
}

/** Parses the setup of the coming training to assignments by player id. */
export function parseAssignments(body) {
  const { general, advanced } = parseResponse(setupSchema, body);
  return Object.fromEntries([
    ...general.map((entry) => toAssignmentEntry(entry, 'formation')),
    ...advanced.map((entry) => toAssignmentEntry(entry, 'advanced')),
  ]);
}

export async function fetchAssignments(game) {
  return parseAssignments(await game.get('/training/players'));
}

/** Parses the selected skill of each position; null where none is selected. */
export function parseTrainingTypes(body) {
  const { formations } = parseResponse(trainingTypesSchema, body);
  return Object.fromEntries(
    POSITIONS.map((position) => [
      position,
      formations.find(({ formation }) => formation === position)?.type ?? null,
    ]),
  );
}

export async function fetchTrainingTypes(game) {
  return parseTrainingTypes(await game.get('/training/formations'));
}
