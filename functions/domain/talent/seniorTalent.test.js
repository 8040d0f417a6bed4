import times from 'lodash/times.js';
import { createRow } from '../../../test/fixtures/training.js';
import { forecastPlayer } from '../forecast/index.js';
import { getTalentGrade } from './scale.js';
import { estimateSeniorTalent } from './seniorTalent.js';

function createHistory(weekCount, { weeksPerPop = 4, ...overrides } = {}) {
  return times(weekCount, (index) =>
    createRow(1210 + index, {
      skills: { passing: 7 + Math.floor(index / weeksPerPop) },
      ...overrides,
    }),
  );
}

test.each([
  [2, 'insufficient'],
  [3, 'noInterval'],
  [12, 'estimated'],
])('%i observed weeks give the status %s', (weekCount, status) => {
  expect(estimateSeniorTalent(createHistory(weekCount)).status).toBe(status);
});

test('equals the talent behind the forecast', () => {
  const history = createHistory(13);
  expect(estimateSeniorTalent(history).talent).toBe(forecastPlayer({ history }).passing.talent);
});

test('rates faster pops with a lower value', () => {
  const [fast, slow] = [3, 6].map((weeksPerPop) =>
    estimateSeniorTalent(createHistory(13, { weeksPerPop })),
  );
  expect(fast.talent).toBeLessThan(slow.talent);
});

test('stays at least 1 for a 32-year-old who pops every week', () => {
  expect(
    estimateSeniorTalent(createHistory(10, { weeksPerPop: 1, age: 32 })).bestTalent,
  ).toBeGreaterThanOrEqual(1);
});

test('gives no number for training at intensity 0', () => {
  expect(estimateSeniorTalent(createHistory(13, { intensity: 0 })).status).toBe('noInterval');
});

test.each([
  [3, 'exceptional'],
  [4, 'good'],
  [5, 'average'],
  [6, 'modest'],
  [30, 'slow'],
])('grades the talent %d as %s', (talent, grade) => {
  expect(getTalentGrade(talent)).toBe(grade);
});
