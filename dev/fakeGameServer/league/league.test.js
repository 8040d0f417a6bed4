import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { DAY_MS } from '../../../functions/domain/calendar.js';
import { createGameCalendar } from '../gameCalendar.js';
import { createLeague } from './league.js';
import { toMatchEntry, toMatchReport } from './shapes.js';
import { RIVALS } from './teams.js';

const TEAM_ID = 1_000_001;
const SEASON = 80;
const SEASON_STARTED_AT = Date.UTC(2026, 11, 19, 6);
const SEASON_DAY_COUNT = 91;

function createClubLeague({ dayIndex, template = 'established' }) {
  const calendar = createGameCalendar(() => SEASON_STARTED_AT + dayIndex * DAY_MS);
  const club = { teamId: TEAM_ID, name: 'Riverside Athletic', template, players: [], calendar };
  return { league: createLeague(club), calendar };
}

describe('a finished season', () => {
  const { league } = createClubLeague({ dayIndex: SEASON_DAY_COUNT });
  const fixtures = league.listFixtures(TEAM_ID, SEASON);

  test('has league, cup, friendly and junior fixtures', () => {
    expect(new Set(fixtures.map(({ type }) => type))).toEqual(
      new Set(['league', 'cup', 'friendly', 'junior']),
    );
  });

  test('has each rival once at home and once away in the league', () => {
    const pairings = fixtures
      .filter(({ type }) => type === 'league')
      .map(({ home, away }) => `${home.teamId}-${away.teamId}`);
    expect([pairings.length, new Set(pairings).size]).toEqual([22, 22]);
  });

  test('has one walkover', () => {
    expect(
      fixtures.map(toMatchReport).filter(({ away }) => away.players.length === 0),
    ).toHaveLength(1);
  });

  test('has reports whose score agrees with the list, the events and the players', () => {
    const playedFixtures = RIVALS.flatMap(({ teamId }) =>
      league.listFixtures(teamId, SEASON),
    ).filter(({ forfeitingSide }) => !forfeitingSide);
    for (const fixture of playedFixtures) {
      const report = toMatchReport(fixture);
      for (const side of ['home', 'away']) {
        const { score, players, stats } = report[side];
        expect(toMatchEntry(fixture).score[side]).toBe(score);
        expect(report.events.filter((event) => event.score && event.team === side)).toHaveLength(
          score,
        );
        expect([sumBy(players, 'goals'), sumBy(players, 'shots')]).toEqual([score, stats.shots]);
      }
    }
  });
});

test('the club has a match to come on the morning of every day of a season', () => {
  const daysWithoutMatch = range(SEASON_DAY_COUNT).filter((dayIndex) =>
    createClubLeague({ dayIndex })
      .league.listFixtures(TEAM_ID, SEASON)
      .every(({ isPlayed }) => isPlayed),
  );
  expect(daysWithoutMatch).toEqual([]);
});

test("set results belong to the current season even on the season's first day", () => {
  const { league } = createClubLeague({ dayIndex: 0 });
  league.setResults(TEAM_ID, [
    { goalsFor: 2, goalsAgainst: 1 },
    { goalsFor: 0, goalsAgainst: 3 },
  ]);
  const playedFixtures = league.listFixtures(TEAM_ID, SEASON).filter(({ isPlayed }) => isPlayed);
  expect(playedFixtures.map((fixture) => toMatchEntry(fixture).score)).toEqual([
    { home: 2, away: 1 },
    { home: 0, away: 3 },
  ]);
});

test('a newcomer has played nothing until its calendar advances', () => {
  const { league, calendar } = createClubLeague({ dayIndex: 30, template: 'newcomer' });
  const hasPlayed = () => league.listFixtures(TEAM_ID, SEASON).some(({ isPlayed }) => isPlayed);
  expect(hasPlayed()).toBe(false);
  calendar.advanceDays(7);
  expect(hasPlayed()).toBe(true);
});
