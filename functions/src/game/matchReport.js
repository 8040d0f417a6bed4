import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';
import { BackendError } from '../platform/errors.js';
import { kickoffSchema } from './matchTime.js';
import { createLenientListSchema, parseResponse, positionSchema } from './schemas.js';

const EVENT_TYPES = {
  goal: 'goal',
  penalty_goal: 'penaltyGoal',
  penalty_miss: 'penaltyMiss',
  yellow: 'yellowCard',
  red: 'redCard',
  injury: 'injury',
  injury_severe: 'severeInjury',
  sub_in: 'subIn',
  sub_out: 'subOut',
  post: 'woodwork',
  bar: 'woodwork',
};

const playerSchema = z
  .object({
    playerId: z.int().nullable(),
    name: z.string(),
    surname: z.string(),
    formation: positionSchema.pipe(z.string()),
    minuteIn: z.int(),
    minuteOut: z.int(),
    rating: z.number(),
    goals: z.int(),
    assists: z.int(),
    averagePosition: z.object({ width: z.number() }).nullish(),
  })
  .transform(({ playerId, name, formation, averagePosition, ...player }) => ({
    ...player,
    id: playerId,
    name: `${name} ${player.surname}`.trim(),
    position: formation,
    width: averagePosition?.width ?? null,
  }));

// What a side that forfeited has in place of statistics and players is unknown.
const countSchema = z.number().catch(0);
const statsSchema = z.object({
  possession: countSchema,
  shots: countSchema,
  fouls: countSchema,
  offsides: countSchema,
});

const teamSchema = z
  .object({
    teamId: z.int(),
    name: z.string(),
    score: z.int(),
    halfTimeScore: countSchema,
    stats: z.preprocess((stats) => stats ?? {}, statsSchema),
    players: createLenientListSchema(playerSchema).nullish(),
  })
  .transform(({ score, halfTimeScore, stats, players, ...team }) => ({
    ...team,
    ...stats,
    goals: score,
    halfTimeGoals: halfTimeScore,
    players: players ?? [],
  }));

const eventSchema = z
  .object({
    minute: z.int(),
    type: z.string(),
    team: z.enum(['home', 'away']),
    playerId: z.int().nullish(),
    score: z.tuple([z.int(), z.int()]).nullish(),
  })
  .transform(({ minute, type, team, playerId, score }) => ({
    minute,
    // An unknown type that changes the score, such as an own goal, is still a goal.
    type: EVENT_TYPES[type] ?? (score ? 'goal' : null),
    side: team,
    playerId: playerId ?? null,
    score: score ? { home: score[0], away: score[1] } : null,
  }));

const reportSchema = z.object({
  id: z.int(),
  date: kickoffSchema,
  home: teamSchema,
  away: teamSchema,
  events: createLenientListSchema(eventSchema).nullish(),
});

/**
 * Parses a report to the shape described in domain/matches/report.js. Throws `not_found` for a
 * match that is not over, so that a partial report is never stored.
 */
export function parseMatchReport(body) {
  const { state } = parseResponse(z.object({ state: z.string() }), body);
  if (state !== 'played') {
    throw new BackendError('not_found', `The match has no report: its state is "${state}".`);
  }
  const { id, date, home, away, events } = parseResponse(reportSchema, body);
  const knownEvents = (events ?? []).filter(({ type }) => type !== null);
  return { id, kickoffAt: date, home, away, events: sortBy(knownEvents, 'minute') };
}

export async function fetchMatchReport(game, matchId) {
  return parseMatchReport(await game.get(`/match/${matchId}/report`));
}
