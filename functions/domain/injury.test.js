import { getInjuryWeeks, getMissedTrainingCount } from './injury.js';

test.each([
  [null, 0],
  [7, 0],
  [8, 2],
  [14, 2],
  [15, 3],
])('%s injury days are %d injury weeks', (injuryDays, expectedWeeks) => {
  expect(getInjuryWeeks(injuryDays)).toBe(expectedWeeks);
});

test.each([
  [7, 0],
  [8, 1],
  [14, 1],
  [15, 2],
])('%d injury days at a training cost %d trainings', (injuryDays, expectedCount) => {
  expect(getMissedTrainingCount(injuryDays)).toBe(expectedCount);
});
