import {
  ADVANCED_PASSING,
  SEASON_START_WEEK,
  createCommunityPops,
  createPassingHistory,
  createRow,
  simulateHistory,
} from '../../../test/fixtures/forecast.js';
import {
  buildCommunityTable,
  estimateTalent,
  explainForecast,
  forecastPlayer,
  getExpectedGain,
  getLeadingSkill,
  getNextPop,
  groupPopsByWeek,
  isProjectionRaised,
  listUpcomingPops,
} from './index.js';

const TWO_POPS = createPassingHistory([8, 9, 9, 9, 9, 10, 10]);
const communityTable = buildCommunityTable(createCommunityPops(25));

function forecastPassing(history, input = {}) {
  return forecastPlayer({ history, ...input }).passing;
}

describe('source', () => {
  test('is the typical player with no pops and an empty community', () => {
    const input = { communityTable: buildCommunityTable([]) };
    expect(forecastPassing(createPassingHistory([8]), input)).toMatchObject({
      source: 'default',
      sampleSize: 0,
    });
  });

  test('is the community after one pop', () => {
    expect(forecastPassing(createPassingHistory([7, 8]), { communityTable })).toMatchObject({
      source: 'community',
      sampleSize: 25,
    });
  });

  test('is his own history after the second pop', () => {
    expect(forecastPassing(TWO_POPS, { communityTable })).toMatchObject({
      source: 'own',
      sampleSize: 1,
    });
  });

  test('pools own intervals across skills', () => {
    expect(forecastPlayer({ history: TWO_POPS }).pace.source).toBe('own');
  });

  test('keeps stamina apart from the other skills', () => {
    expect(forecastPlayer({ history: TWO_POPS }).stamina.source).toBe('default');
  });

  test('ignores an interval whose training is unknown', () => {
    const history = TWO_POPS.map((row) => ({ ...row, trainingKind: null }));
    expect(forecastPassing(history).source).toBe('default');
  });
});

describe('pop prediction', () => {
  test('uses the default curve for a typical player', () => {
    // 0.47 × 5 × 1.094^(19 − 16) × 1.094^(8 − 6.8)
    expect(forecastPassing(createPassingHistory([8])).weeksPerPop).toBe(3.4);
  });

  test('credits half of the pop week to the new level', () => {
    expect(forecastPassing(TWO_POPS).weeksSinceLastPop).toBe(1.5);
  });

  test('expresses earlier training in weeks of the planned assignment', () => {
    const trainingPlan = { ...ADVANCED_PASSING, trainedSkill: 'pace' };
    expect(forecastPassing(TWO_POPS, { trainingPlan }).weeksSinceLastPop).toBe(10);
  });

  test('is due once the training exceeds the estimate', () => {
    const history = createPassingHistory([7, 8, 8, 8, 8, 8, 8]);
    expect(forecastPassing(history)).toMatchObject({
      status: 'due',
      weeksUntilPop: 0,
      progress: 1,
    });
  });

  test('has a wider range when no pop was seen', () => {
    const getWidth = (levels) => {
      const { earliestWeeks, latestWeeks } = forecastPassing(
        createPassingHistory(levels, { age: 25 }),
      );
      return latestWeeks - earliestWeeks;
    };
    expect(getWidth([14])).toBeGreaterThan(getWidth([13, 14]));
  });

  test('is later by the trainings that an injury costs', () => {
    const getWeeks = (injuryDays) =>
      forecastPassing(TWO_POPS, { trainingPlan: { ...ADVANCED_PASSING, injuryDays } })
        .weeksUntilPop;
    expect([7, 8, 15].map((days) => getWeeks(days) - getWeeks(0))).toEqual([0, 1, 2]);
  });

  test('counts no training in a week with a severe injury', () => {
    const history = [
      ...TWO_POPS,
      createRow(SEASON_START_WEEK + 7, { skills: { passing: 10 }, injuryDays: 8 }),
    ];
    expect(forecastPassing(history).weeksSinceLastPop).toBe(1.5);
  });

  test('continues a planned assignment after one week without training', () => {
    const missedWeek = createRow(SEASON_START_WEEK + 7, {
      skills: { passing: 10 },
      trainingKind: 'none',
      intensity: 0,
    });
    const trainingPlan = { ...ADVANCED_PASSING, intensity: null };
    expect(forecastPassing([...TWO_POPS, missedWeek], { trainingPlan }).status).toBe('growing');
  });

  test('reports the missing weeks since the last pop', () => {
    const history = [...TWO_POPS, createRow(SEASON_START_WEEK + 8, { skills: { passing: 10 } })];
    expect(forecastPassing(history).unobservedWeeks).toBe(1);
  });
});

describe('skills with no pop ahead', () => {
  test.each([
    ['passing at 18', 'passing', { skills: { passing: 18 } }, 'atCap'],
    ['stamina at 11', 'stamina', {}, 'atCap'],
    ['keeper of an outfield player', 'keeper', {}, 'notTrained'],
    ['passing at intensity 0', 'passing', { intensity: 0 }, 'notTrained'],
  ])('%s has no number', (_, skill, overrides, status) => {
    expect(
      forecastPlayer({ history: [createRow(SEASON_START_WEEK, overrides)] })[skill],
    ).toMatchObject({
      status,
      weeksUntilPop: null,
      earliestWeeks: null,
      latestWeeks: null,
    });
  });

  test('an empty history has no next pop', () => {
    expect(getNextPop(forecastPlayer({ history: [] }))).toBeNull();
  });
});

describe('projection', () => {
  test('is 13 from level 10 after 12 weeks at 4.0 weeks per pop', () => {
    const history = [
      createRow(SEASON_START_WEEK, { age: 17, skills: { passing: 10 }, intensity: 94 }),
    ];
    const { projectedWeeksPerPop, projectedLevels } = forecastPassing(history);
    expect([projectedWeeksPerPop[11], projectedLevels[11]]).toEqual([4, 13]);
  });

  test('is raised above the formula by a pop that is due', () => {
    const skillForecast = forecastPassing(createPassingHistory([7, 8, 8, 8, 8, 8, 8]));
    expect([1, 12].map((weeks) => isProjectionRaised(skillForecast, weeks))).toEqual([true, false]);
  });

  test('is slower when a birthday comes sooner', () => {
    const getWeeksPerPop = (week) => forecastPassing([createRow(week)]).projectedWeeksPerPop[11];
    expect(getWeeksPerPop(SEASON_START_WEEK + 10)).toBeGreaterThan(
      getWeeksPerPop(SEASON_START_WEEK),
    );
  });

  test('agrees with the expected gain', () => {
    const week = SEASON_START_WEEK + 4;
    const gain = getExpectedGain({
      skill: 'passing',
      level: 8,
      age: 19,
      week,
      weekCount: 30,
      share: 1,
    });
    expect(forecastPassing([createRow(week)]).projectedWeeksPerPop[29]).toBeCloseTo(30 / gain, 1);
  });

  test('gives playmaking the selected share only in midfield', () => {
    const getShare = (position) =>
      forecastPlayer({
        history: [createRow(SEASON_START_WEEK, { trainedSkill: 'playmaking', position })],
      }).playmaking.share;
    expect(['MID', 'DEF'].map(getShare)).toEqual([1, 0.15]);
  });
});

describe('regressions', () => {
  test('age 32 gives finite, positive weeks', () => {
    const { weeksUntilPop } = forecastPassing([createRow(SEASON_START_WEEK, { age: 32 })]);
    expect(Number.isInteger(weeksUntilPop) && weeksUntilPop > 0).toBe(true);
  });

  test('a buy-back with 9 more levels is a baseline and no pop', () => {
    const history = [
      createRow(SEASON_START_WEEK),
      createRow(SEASON_START_WEEK + 40, { skills: { passing: 17 }, isBaseline: true }),
    ];
    expect(forecastPassing(history)).toMatchObject({ level: 17, pops: [], isProgressKnown: false });
  });

  test('a row without skills is no drop', () => {
    const history = [...TWO_POPS, { week: SEASON_START_WEEK + 7, age: 19, skills: null }];
    expect(forecastPassing(history)).toMatchObject({ level: 10, drops: [] });
  });

  test('a drop is recorded and makes the progress unknown', () => {
    expect(forecastPassing(createPassingHistory([9, 10, 9], { age: 30 }))).toMatchObject({
      drops: [{ fromLevel: 10, toLevel: 9 }],
      isProgressKnown: false,
    });
  });

  test('missing ages are derived from the latest known age', () => {
    const history = simulateHistory({ weekCount: 30 });
    const withoutAges = history.map((row, index) => (index < 29 ? { ...row, age: null } : row));
    expect(forecastPlayer({ history: withoutAges })).toEqual(forecastPlayer({ history }));
  });
});

describe('estimateTalent', () => {
  test.each([3.5, 5, 7])('comes within 10%% of a hidden talent of %d', (talent) => {
    const estimate = estimateTalent(simulateHistory({ weekCount: 120, talent }));
    expect(Math.abs(estimate.talent / talent - 1)).toBeLessThan(0.1);
  });

  test('gives no talent before the second pop', () => {
    expect(estimateTalent(createPassingHistory([8, 8, 9, 9])).talent).toBeNull();
  });
});

describe('squad views', () => {
  const slowPlayer = { id: 1, history: createPassingHistory([13, 14], { age: 24 }) };
  const duePlayer = { id: 2, history: createPassingHistory([7, 8, 8, 8, 8, 8, 8]) };
  const forecastsById = { 1: forecastPlayer(slowPlayer), 2: forecastPlayer(duePlayer) };

  test('a due pop is listed first, at the next training', () => {
    const [firstGroup] = groupPopsByWeek(
      listUpcomingPops([slowPlayer, duePlayer], forecastsById, 13),
    );
    expect(firstGroup).toMatchObject({
      weeks: 1,
      entries: [{ player: { id: 2 }, pop: { skill: 'passing' } }],
    });
  });

  test('a forecast leads with the selected skill although another pops sooner', () => {
    const forecast = forecastPlayer({
      history: createPassingHistory([13, 14], { age: 24, skills: { stamina: 5 } }),
    });
    expect([getNextPop(forecast).skill, getLeadingSkill(forecast)]).toEqual(['stamina', 'passing']);
  });

  test('the explanation lists pops newest first with their intervals', () => {
    const { pops } = explainForecast(forecastPlayer({ history: TWO_POPS }), 'passing');
    expect(pops.map(({ toLevel, intervalWeeks }) => [toLevel, intervalWeeks])).toEqual([
      [10, 4],
      [9, null],
    ]);
  });
});
