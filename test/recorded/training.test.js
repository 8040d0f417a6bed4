import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SKILLS } from '../../functions/domain/skills.js';
import {
  estimateJuniorTalent,
  estimateSeniorTalent,
  USUAL_TALENT_RANGE,
} from '../../functions/domain/talent/index.js';
import { getSkillChanges } from '../../functions/domain/training/index.js';
import { parseTrainingReports } from '../../functions/src/game/index.js';
import { readDataSet, readSample } from './support.js';

const MIN_RELIABLE_INTERVAL_COUNT = 5;

test("the changes between snapshots equal the game's own skillsChange", () => {
  const body = readSample('training-player-report');
  const history = parseTrainingReports(body);
  const comparableReports = body.reports.filter(({ week }) => week > history[0].week);
  assert.ok(comparableReports.some(({ skillsChange }) => skillsChange.up > 0));

  for (const { week, skills, skillsChange } of comparableReports) {
    const expectedChanges = SKILLS.filter((skill) => skillsChange[skill] !== 0).map((skill) => ({
      skill,
      delta: skillsChange[skill],
      level: skills[skill],
    }));
    assert.deepEqual(getSkillChanges(history, week).changes, expectedChanges, `week ${week}`);
  }
});

test('well-observed recorded seniors have a talent within the usual range', () => {
  const talents = readDataSet('weekly-histories')
    .map(({ weeks }) => estimateSeniorTalent(weeks))
    .filter(({ intervalCount }) => intervalCount >= MIN_RELIABLE_INTERVAL_COUNT)
    .map(({ talent }) => talent);
  assert.ok(talents.length > 10);
  assert.deepEqual(
    talents.filter(
      (talent) => !(talent >= USUAL_TALENT_RANGE.best && talent <= USUAL_TALENT_RANGE.worst),
    ),
    [],
  );
});

test('recorded juniors, who have at most two weeks, get no estimate', () => {
  const statuses = readDataSet('juniors').map(
    ({ weeks }) => estimateJuniorTalent({ history: weeks }).status,
  );
  assert.deepEqual([...new Set(statuses)], ['insufficient']);
});
