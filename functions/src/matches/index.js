import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { buildDebrief } from '../../domain/matches/debrief.js';
import { MAX_WALKOVER_CHECK_COUNT } from '../../domain/matches/fixtures.js';
import { analyzeOpponent, getRequiredReportIds } from '../../domain/matches/opponentAnalysis.js';
import { getTeamSide, isWalkover } from '../../domain/matches/report.js';
import { gameSessionSchema } from '../game/index.js';
import { fetchMatches } from '../game/matches.js';
import { BackendError, defineCallable } from '../platform/index.js';
import { createReportStore } from './reportStore.js';

const idSchema = z.int().positive();
const gameRequestSchema = z.object({ gameSession: gameSessionSchema });
const matchRequestSchema = gameRequestSchema.extend({ matchId: idSchema });

async function getDebrief({ reportStore, data, user }) {
  const report = await reportStore.getReport(data.matchId);
  const side = getTeamSide(report, user.teamId);
  if (!side) {
    throw new BackendError('not_found', `Team ${user.teamId} did not play match ${data.matchId}.`);
  }
  return buildDebrief(report, side);
}

async function getOpponentAnalysis({ reportStore, data, user, game }) {
  const [team, opponent] = await Promise.all(
    [user.teamId, data.opponentId].map(async (teamId) => ({
      teamId,
      matches: await fetchMatches(game, { teamId, season: data.season }),
    })),
  );
  const reportsById = await reportStore.getReportsById(getRequiredReportIds({ team, opponent }));
  return analyzeOpponent({ team, opponent, reportsById });
}

async function checkWalkovers({ reportStore, data }) {
  const reportsById = await reportStore.getReportsById(data.matchIds);
  return { isWalkoverByMatchId: mapValues(reportsById, isWalkover) };
}

export function createMatchesFunctions(dependencies) {
  function defineMatchCallable({ handler, ...definition }) {
    return defineCallable(dependencies, {
      ...definition,
      handler: (context) =>
        handler({
          ...context,
          reportStore: createReportStore(dependencies.firestore, context.game),
        }),
    });
  }

  return {
    getMatchReport: defineMatchCallable({
      schema: matchRequestSchema,
      handler: ({ reportStore, data }) => reportStore.getReport(data.matchId),
    }),
    getMatchDebrief: defineMatchCallable({
      schema: matchRequestSchema,
      requiresPremium: true,
      handler: getDebrief,
    }),
    getOpponentAnalysis: defineMatchCallable({
      schema: gameRequestSchema.extend({ opponentId: idSchema, season: idSchema }),
      requiresPremium: true,
      handler: getOpponentAnalysis,
    }),
    checkWalkovers: defineMatchCallable({
      schema: gameRequestSchema.extend({
        matchIds: z.array(idSchema).max(MAX_WALKOVER_CHECK_COUNT),
      }),
      // Each id can cost a game request, as a call of getMatchReport does.
      getCallCost: ({ matchIds }) => Math.max(1, matchIds.length),
      handler: checkWalkovers,
    }),
  };
}
