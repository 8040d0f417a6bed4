import range from 'lodash/range.js';
import { DAY_MS } from '../../functions/domain/calendar.js';
import {
  buildCommunityTable,
  extractCommunityPops,
  forecastPlayer,
} from '../../functions/domain/forecast/index.js';
import { SCENARIO_PLAYERS } from './scenario.js';
import { toName } from './shapes.js';
import { createWorld } from './world.js';

const SEASON_START = Date.UTC(2026, 11, 19, 12);
const PROJECTION_INDEX = 11;

/** The Saturday and the Thursday of each season week, which lie on both sides of its training. */
const DAY_OFFSETS = range(13).flatMap((weekIndex) => [7 * weekIndex, 7 * weekIndex + 5]);

function findPlayer(club, name) {
  return club.players.find((player) => toName(player).full === name);
}

function getChanges(report) {
  return Object.entries(report.skillChanges).filter(([, change]) => change !== 0);
}

describe.each(DAY_OFFSETS)('the established club on day %d of a season', (dayOffset) => {
  const club = createWorld(() => SEASON_START + dayOffset * DAY_MS).createClub({});

  test.each([
    ['without', undefined],
    [
      'with',
      buildCommunityTable(club.players.flatMap(({ reports }) => extractCommunityPops(reports))),
    ],
  ])('forecasts the steady passer at 4.0 weeks per pop %s a community', (_, communityTable) => {
    const history = findPlayer(club, SCENARIO_PLAYERS.steadyPasser).reports;
    const trainingPlan = {
      trainedSkill: 'passing',
      trainingKind: 'advanced',
      position: 'MID',
      minimumIntensity: 96,
    };
    const { passing } = forecastPlayer({ history, communityTable, trainingPlan });
    expect(passing).toMatchObject({ level: 10, source: 'own' });
    expect(passing.projectedWeeksPerPop[PROJECTION_INDEX]).toBe(4);
  });

  test('has five pops and one drop in the latest training', () => {
    const changes = club.players.flatMap((player) =>
      getChanges(player.reports.at(-1)).map(
        ([skill, change]) => `${player.surname} ${skill} ${change}`,
      ),
    );
    expect(changes).toEqual([
      'Lindqvist pace -1',
      'Popescu defending 1',
      'Ortega passing 1',
      'Duarte technique 1',
      'Adeyemi striker 1',
      'Foster pace 1',
    ]);
  });

  test('has a recent signing without a pop', () => {
    expect(findPlayer(club, SCENARIO_PLAYERS.recentSigning).reports.map(getChanges)).toEqual([
      [],
      [],
      [],
    ]);
  });
});
