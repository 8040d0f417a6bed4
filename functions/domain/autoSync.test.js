import { getSyncReminderTimes, isTrainingUnsynced } from './autoSync.js';

const CLUB = { nextTrainingDate: '2027-01-14' };

test('data is current until the training is ready on Thursday morning', () => {
  expect(isTrainingUnsynced(CLUB, Date.parse('2027-01-14T06:59:59Z'))).toBe(false);
});

test('data is stale once the training is ready', () => {
  expect(isTrainingUnsynced(CLUB, Date.parse('2027-01-14T07:00:00Z'))).toBe(true);
});

test('reminders fall a day after each of the next three trainings', () => {
  expect(getSyncReminderTimes(CLUB)).toEqual(
    ['2027-01-15T07:00Z', '2027-01-22T07:00Z', '2027-01-29T07:00Z'].map(Date.parse),
  );
});
