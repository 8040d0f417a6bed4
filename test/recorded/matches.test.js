import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDebrief } from '../../functions/domain/matches/debrief.js';
import { getLineRatings, getShape, isWalkover } from '../../functions/domain/matches/report.js';
import { buildTimeline } from '../../functions/domain/matches/timeline.js';
import { parseMatchReport } from '../../functions/src/game/index.js';
import { readSample } from './support.js';

const body = readSample('match-report');
const report = parseMatchReport(body);

test('the recorded report parses without losing a player or an event', () => {
  assert.deepEqual(
    [report.home.players.length, report.away.players.length, report.events.length],
    [body.home.players.length, body.away.players.length, body.events.length],
  );
});

test('the analysis has both shapes', () => {
  assert.deepEqual(
    [getShape(report.home), getShape(report.away), isWalkover(report)],
    ['5-2-3', '5-2-3', false],
  );
});

test('the analysis has a rating per line', () => {
  assert.deepEqual(getLineRatings(report.home), { GK: 95, DEF: 76, MID: 83, ATT: 83 });
});

test('the timeline names the player of every event', () => {
  assert.deepEqual(
    buildTimeline(report).filter(({ player }) => !player?.surname),
    [],
  );
});

test("the home side's debrief is an undeserved win, decided by finishing and the woodwork", () => {
  const { verdict, factors } = buildDebrief(report, 'home');
  assert.deepEqual([verdict.outcome, verdict.balance], ['win', 'outplayed']);
  assert.deepEqual(
    factors.map(({ type, figures }) => [type, figures]),
    [
      ['finishing', { goals: 4, shots: 11, rivalGoals: 1, rivalShots: 16 }],
      ['woodwork', { count: 2 }],
    ],
  );
});

test("the away side's debrief is an undeserved loss", () => {
  const { verdict } = buildDebrief(report, 'away');
  assert.deepEqual([verdict.outcome, verdict.balance], ['loss', 'dominant']);
});
