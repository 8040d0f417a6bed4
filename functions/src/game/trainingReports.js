import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';
import { toBaseAmount } from '../../domain/currency.js';
import {
  codeSchema,
  createLenientListSchema,
  gameDaySchema,
  injurySchema,
  moneySchema,
  parseResponse,
  positionSchema,
  skillSetSchema,
  trainedSkillSchema,
} from './schemas.js';

const TRAINING_KIND_BY_CODE = { 0: 'none', 1: 'advanced', 2: 'formation', 3: 'none' };

const reportSchema = z.object({
  week: z.int(),
  day: gameDaySchema,
  age: z.int().nullish(),
  skills: skillSetSchema,
  type: trainedSkillSchema,
  kind: codeSchema,
  formation: positionSchema,
  intensity: z.number(),
  playerValue: moneySchema,
  injury: injurySchema,
});
const playerReportsSchema = z.object({ reports: createLenientListSchema(reportSchema) });
const teamEntriesSchema = createLenientListSchema(
  z.object({ id: z.int(), report: reportSchema.nullish() }),
).transform((entries) => entries.filter(({ report }) => report));
const teamReportSchema = z.object({ players: teamEntriesSchema });
const latestTeamReportSchema = z.object({
  players: z.array(z.unknown()).pipe(teamEntriesSchema.catch([])),
});

/** A report of a departed player can hide his skills; it then gives no row, never levels of 0. */
function hasSkills(report) {
  return report.skills.skills !== null;
}

function toHistoryRow(report, rate) {
  return {
    week: report.week,
    age: report.age ?? null,
    skills: report.skills.skills,
    trainedSkill: report.type,
    trainingKind: TRAINING_KIND_BY_CODE[report.kind.code] ?? null,
    intensity: report.intensity,
    injuryDays: report.injury.daysRemaining,
    position: report.formation,
    form: report.skills.form,
    value: toBaseAmount(report.playerValue.value, rate),
  };
}

/** Parses one player's reports to history rows, ascending by week. */
export function parseTrainingReports(body, rate = null) {
  const { reports } = parseResponse(playerReportsSchema, body);
  return sortBy(reports.filter(hasSkills), 'week').map((report) => toHistoryRow(report, rate));
}

function toTeamTraining({ players }, rate) {
  const latestReport = maxBy(players, 'report.week')?.report;
  return {
    week: latestReport?.week ?? null,
    date: latestReport?.day.date.value ?? null,
    rowsByPlayerId: Object.fromEntries(
      players
        .filter(({ report }) => hasSkills(report))
        .map(({ id, report }) => [id, toHistoryRow(report, rate)]),
    ),
  };
}

/**
 * Parses the whole team's report of one training to `{week, date, rowsByPlayerId}`.
 * `week` and `date` are null if it holds no report.
 */
export function parseTeamTraining(body, rate = null) {
  return toTeamTraining(parseResponse(teamReportSchema, body), rate);
}

/**
 * Fetches the latest training. If all its entries are malformed, it reads as holding no report, so
 * that the sync still stores the week's skills from the squad.
 */
export async function fetchLatestTraining(game, rate) {
  return toTeamTraining(parseResponse(latestTeamReportSchema, await game.get('/training')), rate);
}

/** Fetches the training of an earlier `week`. It needs the game's Plus. */
export async function fetchTeamTraining(game, { rate, week }) {
  return parseTeamTraining(await game.get('/training', { week }), rate);
}

/** Fetches a player's whole history. It needs the game's Plus. */
export async function fetchPlayerHistory(game, { rate, playerId }) {
  const reports = await game.getAllPages(`/training/${playerId}/report`, 'reports');
  return parseTrainingReports({ reports }, rate);
}
