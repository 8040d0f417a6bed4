import { parseRoster } from './roster.js';
import { zonedDateTimeSchema } from './schemas.js';
import { parseTrainingReports } from './trainingReports.js';
import { parseTrainingTypes } from './trainingSetup.js';

test.each([
  ['2027-01-14 02:30:00.000000', '2027-01-14T01:30:00Z'],
  ['2026-07-16 02:30:00.000000', '2026-07-16T00:30:00Z'],
])('%s in Central Europe is %s', (date, expected) => {
  expect(zonedDateTimeSchema.parse({ date, timezone: 'Europe/Warsaw' })).toBe(Date.parse(expected));
});

test('training types are also read from an object of entries', () => {
  const formations = { first: { formation: { code: 2 }, type: { code: 4 } } };
  expect(parseTrainingTypes({ formations })).toEqual({
    GK: null,
    DEF: null,
    MID: 'passing',
    ATT: null,
  });
});

test('a roster with an entry that has no id does not say who is listed', () => {
  expect(parseRoster([{ id: 1 }, 'corrupt'], () => null).listedIds).toBeNull();
});

test('a body without reports is an invalid response', () => {
  expect(() => parseTrainingReports({ error: 1 })).toThrow(
    expect.objectContaining({ code: 'game_response_invalid' }),
  );
});
