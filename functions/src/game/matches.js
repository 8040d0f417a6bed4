import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { kickoffSchema } from './matchTime.js';
import { codeSchema, createLenientListSchema, parseResponse } from './schemas.js';

const JUNIOR_LEAGUE_CODE = 7;
const COMPETITION_BY_CODE = { 0: 'league', 1: 'cup', 3: 'friendly', 9: 'cup', 13: 'cup' };

const teamSchema = z.object({ id: z.int(), name: z.string() });

const entrySchema = z
  .object({
    id: z.int(),
    home: teamSchema,
    away: teamSchema,
    // The value before kick-off is unknown, so anything but two numbers reads as no score.
    score: z.object({ home: z.int(), away: z.int() }).nullable().catch(null),
    league: z.object({ name: z.string().nullish(), type: codeSchema }),
    round: z.int().nullish(),
    time: z.object({
      wasPlayed: z.boolean(),
      gameDay: z.object({ season: z.int(), week: z.int() }),
      time: kickoffSchema,
    }),
  })
  .refine(({ time, score }) => !time.wasPlayed || score !== null);

function isJuniorMatch({ league: { type } }) {
  return type.code === JUNIOR_LEAGUE_CODE || /^junior/.test(type.name);
}

function getCompetition({ code, name }) {
  return name === 'league' ? 'league' : (COMPETITION_BY_CODE[code] ?? 'other');
}

function toMatch({ id, home, away, score, league, round, time }, teamId) {
  const isHome = home.id === teamId;
  const opponent = isHome ? away : home;
  const getGoals = (isHomeSide) => (time.wasPlayed ? score[isHomeSide ? 'home' : 'away'] : null);
  return {
    id,
    season: time.gameDay.season,
    week: time.gameDay.week,
    kickoffAt: time.time,
    competition: getCompetition(league.type),
    competitionName: league.name ?? '',
    round: round ?? null,
    isHome,
    opponentId: opponent.id,
    opponentName: opponent.name,
    status: time.wasPlayed ? 'played' : 'scheduled',
    goalsFor: getGoals(isHome),
    goalsAgainst: getGoals(!isHome),
  };
}

/** Parses fixture list entries to the senior matches of `teamId`, earliest first. */
export function parseMatches(entries, teamId) {
  const matches = parseResponse(createLenientListSchema(entrySchema), entries)
    .filter((entry) => !isJuniorMatch(entry) && [entry.home.id, entry.away.id].includes(teamId))
    .map((entry) => toMatch(entry, teamId));
  return sortBy(uniqBy(matches, 'id'), ['kickoffAt', 'id']);
}

/** Fetches the senior matches of any team in `season` and the season before. */
export async function fetchMatches(game, { teamId, season }) {
  const entriesBySeason = await Promise.all(
    [season - 1, season].map((listedSeason) =>
      game.getAllPages(`/team/${teamId}/match`, 'matches', { filter: { season: listedSeason } }),
    ),
  );
  return parseMatches(entriesBySeason.flat(), teamId);
}
