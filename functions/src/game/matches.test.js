import { parseMatches } from './matches.js';
import { parseMatchReport } from './matchReport.js';

const TEAM_ID = 10;

function createEntry({ time, ...overrides } = {}) {
  return {
    id: 1,
    home: { id: 20, name: 'Harbour City' },
    away: { id: TEAM_ID, name: 'Riverside Athletic' },
    score: { home: 1, away: 3 },
    league: { id: 5, name: 'Division II.04', type: { code: 0, name: 'league' } },
    round: 7,
    time: {
      wasPlayed: true,
      gameDay: { season: 80, week: 1226 },
      time: { dateTime: '2027-01-14 02:30:00' },
      ...time,
    },
    ...overrides,
  };
}

const parseEntry = (overrides) => parseMatches([createEntry(overrides)], TEAM_ID)[0];

describe('parseMatches', () => {
  test("gives an away result from the team's point of view", () => {
    expect(parseEntry()).toMatchObject({
      isHome: false,
      opponentId: 20,
      goalsFor: 3,
      goalsAgainst: 1,
      status: 'played',
    });
  });

  test('a kick-off on Thursday at 02:30 Central European is Wednesday 19:30 in US Central', () => {
    const format = new Intl.DateTimeFormat('en-GB', {
      timeZone: 'America/Chicago',
      weekday: 'long',
      hour: '2-digit',
      minute: '2-digit',
    });
    expect(format.format(parseEntry().kickoffAt)).toBe('Wednesday 19:30');
  });

  test('applies Central European summer time', () => {
    expect(parseEntry({ time: { time: { dateTime: '2027-07-15 02:30:00' } } }).kickoffAt).toBe(
      Date.UTC(2027, 6, 15, 0, 30),
    );
  });

  test('prefers the timestamp to the local time', () => {
    expect(
      parseEntry({ time: { time: { dateTime: '2027-07-15 02:30:00', timestamp: 5 } } }).kickoffAt,
    ).toBe(5000);
  });

  test.each([[{ home: 0, away: 0 }], [{ home: -1, away: -1 }], [null], [undefined]])(
    'ignores the score %j of an unplayed match',
    (score) => {
      expect(parseEntry({ score, time: { wasPlayed: false } })).toMatchObject({
        status: 'scheduled',
        goalsFor: null,
      });
    },
  );

  test.each([[{ code: 7, name: 'junior' }], [{ code: 8, name: 'junior_qualify' }]])(
    'excludes the league type %j',
    (type) => {
      expect(parseEntry({ league: { type } })).toBeUndefined();
    },
  );

  test.each([1, 99])('reads the type name "league" as a league, also with code %i', (code) => {
    expect(parseEntry({ league: { type: { code, name: 'league' } } }).competition).toBe('league');
  });

  test('reads an unknown league type as another competition', () => {
    expect(parseEntry({ league: { type: { code: 99, name: 'new' } } }).competition).toBe('other');
  });

  test('skips malformed and repeated entries', () => {
    const entries = [createEntry(), createEntry(), createEntry({ id: 2, score: null }), 'text'];
    expect(parseMatches(entries, TEAM_ID).map(({ id }) => id)).toEqual([1]);
  });
});

describe('parseMatchReport', () => {
  const createBody = (overrides) => ({
    id: 1,
    state: 'played',
    date: { timestamp: 5 },
    home: { teamId: 10, name: 'Riverside Athletic', score: 5 },
    away: { teamId: 20, name: 'Harbour City', score: 0, stats: null, players: null },
    ...overrides,
  });

  test('accepts a walkover without statistics, players or events', () => {
    expect(parseMatchReport(createBody())).toMatchObject({
      away: { shots: 0, players: [] },
      events: [],
    });
  });

  test('keeps an unknown event that changes the score as a goal and drops any other', () => {
    const events = [
      { minute: 3, type: 'own_goal', team: 'home', score: [1, 0] },
      { minute: 4, type: 'streaker', team: 'home', score: null },
    ];
    expect(parseMatchReport(createBody({ events })).events).toEqual([
      { minute: 3, type: 'goal', side: 'home', playerId: null, score: { home: 1, away: 0 } },
    ]);
  });

  test('accepts a report whose only event is unknown', () => {
    const events = [{ minute: 4, type: 'streaker', team: 'home', score: null }];
    expect(parseMatchReport(createBody({ events })).events).toEqual([]);
  });

  test('refuses a match in progress', () => {
    expect(() => parseMatchReport(createBody({ state: 'live' }))).toThrow(
      expect.objectContaining({ code: 'not_found' }),
    );
  });

  test('refuses an unreadable line-up instead of reading it as a walkover', () => {
    const away = { teamId: 20, name: 'Harbour City', score: 0, players: [{ mark: 50 }] };
    expect(() => parseMatchReport(createBody({ away }))).toThrow(
      expect.objectContaining({ code: 'game_response_invalid' }),
    );
  });
});
