import { TEST_ACCOUNTS } from '../testAccounts.js';
import { createGameControl } from './controlClient.js';
import { startFakeGameServer } from './index.js';
import { SCENARIO_JUNIORS, SCENARIO_PLAYERS } from './scenario.js';
import { createTestSession } from './testSession.js';

/** Monday of week 1218. */
const NOW = Date.UTC(2026, 10, 16, 12);

let server;
let control;

beforeAll(async () => {
  server = await startFakeGameServer({ getNow: () => NOW });
  control = createGameControl(server.url);
});

afterAll(() => server.close());

async function openNewClub(options) {
  const club = await control.createClub(options);
  return { ...club, ...(await createTestSession(server.apiUrl, club)) };
}

function findByName(people, name) {
  return people.find((person) => person.name === name);
}

describe('sessions', () => {
  test.each(TEST_ACCOUNTS)('$username signs in to his own team', async (account) => {
    const { getJson } = await createTestSession(server.apiUrl, account);
    expect((await getJson('/current')).team.id).toBe(account.teamId);
  });

  test('a wrong password is answered by 400 with error 1', async () => {
    const { loginResponse } = await createTestSession(server.apiUrl, {
      ...TEST_ACCOUNTS[0],
      password: 'wrong',
    });
    expect([loginResponse.status, await loginResponse.json()]).toEqual([400, { error: 1 }]);
  });

  test('an expired session is answered by 401', async () => {
    const club = await openNewClub();
    await control.expireSession(club.teamId);
    expect(await club.getStatus('/current')).toBe(401);
  });

  test('a player is readable without a session, with hidden skills', async () => {
    const { players } = await control.createClub();
    const { info } = await (await fetch(`${server.apiUrl}/player/${players[0].id}`)).json();
    expect(Object.keys(info.skills)).toEqual([
      'form',
      'tacticalDiscipline',
      'teamwork',
      'experience',
    ]);
  });
});

describe('responses', () => {
  test('the squad list has 20 entries by default and the rest at offset 20', async () => {
    const { getJson, teamId } = await openNewClub();
    const firstPage = await getJson(`/player?filter[team]=${teamId}`);
    const secondPage = await getJson(`/player?filter[team]=${teamId}&filter%5Boffset%5D=20`);
    expect([firstPage.players.length, secondPage.players.length, firstPage.total]).toEqual([
      20, 4, 24,
    ]);
  });

  test("amounts are in the currency of the club's country", async () => {
    const club = await openNewClub();
    await control.updateClub(club.teamId, { budget: 400_000 });
    expect((await club.getJson('/current')).budget).toEqual({ value: 100_000, currency: '€' });
  });

  test('skills minus skillsChange equal the previous week, also across new trainings', async () => {
    const club = await openNewClub();
    await control.advanceWeek(club.teamId, 5);
    const { id } = findByName(club.players, SCENARIO_PLAYERS.steadyPasser);
    const { reports } = await club.getJson(`/training/${id}/report?filter[limit]=100`);
    const derivedLevels = reports.map(
      ({ skills, skillsChange }) => skills.passing - skillsChange.passing,
    );
    expect(derivedLevels.slice(0, -1)).toEqual(
      reports.slice(1).map(({ skills }) => skills.passing),
    );
  });

  test('history is refused with 403 without Plus', async () => {
    const club = await openNewClub({ template: 'newcomer' });
    expect(await club.getStatus(`/training/${club.players[0].id}/report`)).toBe(403);
    expect(await club.getStatus(`/training?filter[week]=${club.lastTrainingWeek - 1}`)).toBe(403);
  });

  test('an explicit week includes a sold player without his trainable skills', async () => {
    const club = await openNewClub();
    const { players } = await club.getJson(`/training?filter[week]=${club.lastTrainingWeek - 8}`);
    const { report } = players.find(({ player }) => player.name.full === SCENARIO_PLAYERS.sold);
    expect(Object.keys(report.skills)).not.toContain('pace');
  });

  test("a junior's graph labels each level with the training week plus 1", async () => {
    const club = await openNewClub();
    const { values } = await club.getJson(`/junior/${club.juniors[0].id}/graph`);
    expect(values.at(-1).x).toBe(club.lastTrainingWeek + 1);
  });
});

describe('time', () => {
  test('today is the game day of the clock', async () => {
    const { today } = await (await openNewClub()).getJson('/current');
    expect(today).toMatchObject({
      season: 79,
      week: 1218,
      seasonWeek: 9,
      day: 2,
      date: { value: '2026-11-16' },
    });
  });

  test('advancing a week leaves other clubs alone', async () => {
    const [advancedClub, otherClub] = [await control.createClub(), await control.createClub()];
    expect((await control.advanceWeek(advancedClub.teamId)).lastTrainingWeek).toBe(1218);
    expect((await control.getClub(otherClub.teamId)).lastTrainingWeek).toBe(1217);
  });

  test('a paused week moves the date and not the counter', async () => {
    const { today, lastTrainingWeek } = await control.pauseWeek(
      (await control.createClub()).teamId,
    );
    expect([today.week, lastTrainingWeek, today.date.value]).toEqual([1218, 1217, '2026-11-23']);
  });

  test('every player is one year older after the season change', async () => {
    const club = await control.createClub();
    const { players } = await control.advanceSeason(club.teamId);
    expect(players.slice(0, club.players.length).map(({ age }) => age - 1)).toEqual(
      club.players.map(({ age }) => age),
    );
  });

  test('a graduating junior becomes a senior with a new id', async () => {
    const club = await control.createClub();
    const { players, juniors } = await control.advanceWeek(club.teamId);
    expect(findByName(juniors, SCENARIO_JUNIORS.graduating)).toBeUndefined();
    expect(findByName(players, SCENARIO_JUNIORS.graduating).id).not.toBe(
      findByName(club.juniors, SCENARIO_JUNIORS.graduating).id,
    );
  });
});

describe('changes to a club', () => {
  test('hidden progress close to a level pops at the next training', async () => {
    const { teamId } = await control.createClub();
    await control.updatePlayer(teamId, SCENARIO_PLAYERS.steadyPasser, {
      skills: { passing: 7.99 },
    });
    const { players } = await control.advanceWeek(teamId);
    expect(findByName(players, SCENARIO_PLAYERS.steadyPasser).skills.passing).toBe(8);
  });

  test('a player who is bought back keeps his id and has the given skills', async () => {
    const { teamId, players } = await control.createClub();
    await control.sellPlayer(teamId, players[0].id);
    const club = await control.buyBackPlayer(teamId, players[0].id, { skills: { striker: 10 } });
    expect(club.players.at(-1)).toMatchObject({ id: players[0].id, skills: { striker: 10 } });
  });

  test('a club has the requested number of players and weeks', async () => {
    const club = await openNewClub({ playerCount: 40, historyWeekCount: 150 });
    const { reports } = await club.getJson(
      `/training/${club.players[39].id}/report?filter[limit]=200`,
    );
    expect([club.players.length, reports.length]).toEqual([40, 150]);
  });

  test('an unknown option is rejected by name', async () => {
    await expect(control.createClub({ playerTotal: 3 })).rejects.toThrow('playerTotal');
  });
});

describe('injected failures', () => {
  async function openFailingClub(failure) {
    const club = await openNewClub();
    await control.injectFailure(club.teamId, failure);
    return club;
  }

  test.each([
    ['rateLimit', 429],
    ['serverError', 500],
    ['challenge', 403],
    ['sessionExpiry', 401],
  ])('%s is answered by %d', async (kind, expectedStatus) => {
    expect(await (await openFailingClub({ kind })).getStatus('/current')).toBe(expectedStatus);
  });

  test('timeout sends no response', async () => {
    const club = await openFailingClub({ kind: 'timeout' });
    await expect(
      club.sendRequest('/current', { signal: AbortSignal.timeout(100) }),
    ).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test('truncatedJson cannot be parsed', async () => {
    await expect(
      (await openFailingClub({ kind: 'truncatedJson' })).getJson('/current'),
    ).rejects.toMatchObject({ name: 'SyntaxError' });
  });

  test.each([
    ['readOnlyMode', '/current', 'lock.readOnlyMode', true],
    ['unknownField', '/current', 'team.addedLater.isEnabled', true],
    ['unknownEnum', '/training', 'players.0.report.kind.code', 99],
    ['malformedPlayer', '/training', 'players.0.report', 'corrupt'],
  ])('%s changes %s at %s', async (kind, path, property, expectedValue) => {
    expect(await (await openFailingClub({ kind })).getJson(path)).toHaveProperty(
      property,
      expectedValue,
    );
  });

  test('loginRefusal answers a correct password with the given error', async () => {
    const club = await openFailingClub({ kind: 'loginRefusal', errorCode: 6 });
    const { loginResponse } = await createTestSession(server.apiUrl, club);
    expect(await loginResponse.json()).toEqual({ error: 6 });
  });

  test('a failure affects only the selected requests of its path', async () => {
    const club = await openFailingClub({
      kind: 'serverError',
      path: '/junior',
      afterRequestCount: 1,
      count: 1,
    });
    const statuses = [];
    for (const path of ['/junior', '/current', '/junior', '/junior']) {
      statuses.push(await club.getStatus(path));
    }
    expect(statuses).toEqual([200, 200, 500, 200]);
  });

  test('the statistics count requests that are open at once', async () => {
    const club = await openFailingClub({ kind: 'timeout' });
    await control.resetRequestStats(club.teamId);
    const controller = new AbortController();
    const requests = [1, 2, 3].map(() =>
      club.sendRequest('/current', { signal: controller.signal }),
    );
    let stats;
    do {
      stats = await control.getRequestStats(club.teamId);
    } while (stats.requestCount < requests.length);
    controller.abort();
    await Promise.allSettled(requests);
    expect(stats).toEqual({
      requestCount: 3,
      peakConcurrency: 3,
      requestCountsByPath: { '/current': 3 },
    });
  });
});
