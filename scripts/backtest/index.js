import { readFileSync } from 'node:fs';
import mapValues from 'lodash/mapValues.js';
import { MEASURES, findMissedLimits } from './limits.js';
import { METHODS } from './methods.js';
import { listOrigins } from './origins.js';
import { scoreMethod } from './score.js';

const USAGE_EXIT_CODE = 2;
const LABEL_WIDTH = 40;
const COLUMN_WIDTH = 11;

function readPlayers(filePath) {
  if (!filePath) throw new Error('Usage: npm run backtest -- <weekly-histories.json>');
  const players = JSON.parse(readFileSync(filePath, 'utf8'));
  if (!Array.isArray(players) || !players.every((player) => Array.isArray(player?.weeks))) {
    throw new Error(`${filePath} must hold an array of {playerId, weeks}.`);
  }
  return players;
}

function printRow(label, cells) {
  console.log(
    label.padEnd(LABEL_WIDTH) +
      cells.map((cell) => String(cell ?? '').padStart(COLUMN_WIDTH)).join(''),
  );
}

function runBacktest(players) {
  const origins = listOrigins(players);
  const scores = mapValues(METHODS, (createMethod) => scoreMethod(createMethod(players), origins));

  printRow('Mean absolute error', ['n', 'Constant', 'Raw', 'SquadCurve', 'Limit', 'Aim']);
  for (const { name, label, minimum, maximum, aim } of MEASURES) {
    const values = Object.values(scores).map((methodScores) =>
      methodScores[name]?.value.toFixed(3),
    );
    const limit = minimum === undefined ? maximum : `${minimum}-${maximum}`;
    printRow(label, [scores.shipped[name]?.count ?? 0, ...values, limit, aim]);
  }

  const missedLimits = findMissedLimits(scores.shipped);
  for (const { label } of missedLimits) console.error(`Limit missed: ${label}`);
  return missedLimits.length > 0 ? 1 : 0;
}

try {
  process.exitCode = runBacktest(readPlayers(process.argv[2]));
} catch (error) {
  console.error(error.message);
  process.exitCode = USAGE_EXIT_CODE;
}
