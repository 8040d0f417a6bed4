import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCountryCurrency } from '../../functions/domain/currency.js';
import { decodeHistory, encodeHistory } from '../../functions/domain/history/encoding.js';
import { markBaselines } from '../../functions/domain/history/merge.js';
import { SKILLS } from '../../functions/domain/skills.js';
import {
  parseAssignments,
  parseCurrent,
  parseJuniors,
  parseSquad,
  parseTeamTraining,
  parseTrainingReports,
} from '../../functions/src/game/index.js';
import { readDataSet, readSample } from './support.js';

const CUBAN_RATE = 2.5;

test('/current gives the ids, the game day and the budget in the base currency', () => {
  const body = readSample('current');
  const current = parseCurrent(body);
  assert.deepEqual(
    [current.gameUserId, current.teamId, current.today.week, current.budget],
    [body.id, body.team.id, body.today.week, body.budget.value * CUBAN_RATE],
  );
});

test('the player list gives every player with his value in the base currency', () => {
  const { players } = readSample('player-list');
  assert.deepEqual(
    parseSquad(players, CUBAN_RATE).members.map(({ id, skills, value }) => [
      id,
      skills.pace,
      value,
    ]),
    players.map(({ id, info }) => [id, info.skills.pace, info.value.value * CUBAN_RATE]),
  );
});

test('the junior list gives every junior', () => {
  const body = readSample('junior-list');
  assert.deepEqual(
    parseJuniors(body).members.map(({ name, level }) => [name, level]),
    body.juniors.map(({ name, skill }) => [name, skill]),
  );
});

test('the training setup gives an assignment to every player', () => {
  const body = readSample('training-players');
  const assignments = parseAssignments(body);
  assert.deepEqual(
    [...body.general, ...body.advanced].map(({ id }) => assignments[id].trainingKind),
    [...body.general.map(() => 'formation'), ...body.advanced.map(() => 'advanced')],
  );
});

for (const name of ['training', 'training-2026-reports-only']) {
  test(`${name} gives a row for every report with skills, and none for a departed player`, () => {
    const body = readSample(name);
    const { rowsByPlayerId } = parseTeamTraining(body);
    for (const { id, report } of body.players) {
      const row = rowsByPlayerId[id];
      if ('pace' in report.skills) {
        const trainedSkill = report.type.name === 'general' ? null : report.type.name;
        assert.deepEqual(
          [row.week, row.age, row.trainedSkill, row.position],
          [report.week, report.age ?? null, trainedSkill, report.formation?.name ?? null],
        );
      } else {
        assert.equal(row, undefined);
      }
    }
  });
}

test("a player's reports give ascending rows whose differences are the game's own changes", () => {
  const body = readSample('training-player-report');
  const rows = parseTrainingReports(body);
  assert.equal(rows.length, body.reports.length);
  rows.slice(1).forEach((row, index) => {
    const { skillsChange } = body.reports.find(({ week }) => week === row.week);
    assert.deepEqual(
      SKILLS.map((skill) => row.skills[skill] - rows[index].skills[skill]),
      SKILLS.map((skill) => skillsChange[skill]),
    );
  });
});

test('the currency table agrees with the recorded one', () => {
  for (const { countryId, currencyName, currencyRate } of readSample('country-currency-rates')) {
    assert.deepEqual(getCountryCurrency(countryId), { symbol: currencyName, rate: currencyRate });
  }
});

test('real histories survive the encoding', () => {
  for (const { weeks } of readDataSet('weekly-histories')) {
    const rows = markBaselines(weeks, []);
    assert.deepEqual(decodeHistory(encodeHistory(rows)), rows);
  }
});
