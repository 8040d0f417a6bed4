import { fetchMatches } from './matches.js';
import { parseRoster } from './roster.js';
import { zonedDateTimeSchema } from './schemas.js';
import { fetchTrainers } from './trainers.js';
import { fetchLatestTraining, parseTeamTraining, parseTrainingReports } from './trainingReports.js';
import { fetchAssignments, parseTrainingTypes } from './trainingSetup.js';

function createGameStub(body) {
  return { get: async () => body, getAllPages: async (path, listKey) => body[listKey] };
}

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

test.each([
  ['fixtures', (game) => fetchMatches(game, { teamId: 1, season: 80 }), { matches: ['corrupt'] }],
  ['trainers', (game) => fetchTrainers(game, 1), { trainers: ['corrupt'] }],
  ['assignments', fetchAssignments, { general: ['corrupt'], advanced: [] }],
])('a list of %s that are all malformed is an invalid response', async (name, fetchList, body) => {
  await expect(fetchList(createGameStub(body))).rejects.toMatchObject({
    code: 'game_response_invalid',
  });
});

test('a team training of players without reports is valid and has no week', () => {
  expect(parseTeamTraining({ players: [{ id: 1, report: null }] }).week).toBeNull();
});

test('a latest training whose entries are all malformed holds no report', async () => {
  expect(await fetchLatestTraining(createGameStub({ players: ['corrupt'] }), 1)).toEqual({
    week: null,
    date: null,
    rowsByPlayerId: {},
  });
});
