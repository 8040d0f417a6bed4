import {
  createJunior,
  createRow,
  createTrainee,
  LAST_TRAINING_WEEK as WEEK,
} from '../../../test/fixtures/training.js';
import { getJuniorChange, getSkillChanges } from './changes.js';
import { buildWeeklyReport, getReportWeeks } from './weeklyReport.js';

function createChangedPlayer(id, skills, overrides) {
  return createTrainee(id, {
    history: [createRow(WEEK - 1), createRow(WEEK, { skills })],
    ...overrides,
  });
}

describe('getSkillChanges', () => {
  test('reports passing 7 to 8 as +1', () => {
    const history = [createRow(1), createRow(2, { skills: { passing: 8 } })];
    expect(getSkillChanges(history, 2)).toEqual({
      weekCount: 1,
      changes: [{ skill: 'passing', delta: 1, level: 8 }],
    });
  });

  test('spans missed weeks', () => {
    const history = [createRow(1), createRow(4, { skills: { passing: 9 } })];
    expect(getSkillChanges(history, 4)).toMatchObject({ weekCount: 3, changes: [{ delta: 2 }] });
  });

  test.each([
    ['the first row', 2],
    ['a missed week', 3],
    ['a week before the history', 1],
    ['a week after the history', 5],
  ])('has no comparison for %s', (_, week) => {
    expect(getSkillChanges([createRow(2), createRow(4)], week)).toBeNull();
  });

  test('reads a buy-back with 9 more levels as a baseline', () => {
    const history = [createRow(1), createRow(60, { skills: { passing: 16 }, isBaseline: true })];
    expect(getSkillChanges(history, 60)).toBeNull();
  });

  test.each([[null], [{}]])('records no drop when the skills are %j', (skills) => {
    expect(getSkillChanges([createRow(1), { ...createRow(2), skills }], 2)).toBeNull();
  });
});

describe('getJuniorChange', () => {
  test('spans missed weeks', () => {
    const history = [
      { week: 1, level: 4 },
      { week: 4, level: 6 },
    ];
    expect(getJuniorChange(history, 4)).toEqual({ weekCount: 3, delta: 2, level: 6 });
  });

  test('has no comparison for the first week', () => {
    expect(getJuniorChange([{ week: 1, level: 4 }], 1)).toBeNull();
  });
});

describe('buildWeeklyReport', () => {
  test('counts a junior going from 7 to 6 as one drop and no pop', () => {
    const report = buildWeeklyReport({
      players: [],
      juniors: [createJunior(1, [7, 6])],
      week: WEEK,
    });
    expect(report).toMatchObject({ popCount: 0, dropCount: 1 });
  });

  test('totals the levels of seniors and juniors', () => {
    const players = [
      createChangedPlayer(1, { passing: 8, pace: 8 }),
      createChangedPlayer(2, { pace: 6 }),
    ];
    const report = buildWeeklyReport({ players, juniors: [createJunior(3, [4, 5])], week: WEEK });
    expect(report).toMatchObject({
      popCount: 3,
      dropCount: 1,
      seniors: { poppedPlayerCount: 1, popCount: 2, dropCount: 1 },
      juniors: { popCount: 1, dropCount: 0 },
    });
  });

  test('lists changed players only, with the largest gain first', () => {
    const players = [
      createChangedPlayer(1, { pace: 6 }),
      createChangedPlayer(2, {}),
      createChangedPlayer(3, { passing: 8 }),
      createChangedPlayer(4, { passing: 8, pace: 8 }),
    ];
    const { seniors } = buildWeeklyReport({ players, juniors: [], week: WEEK });
    expect(seniors.rows.map(({ player }) => player.id)).toEqual([4, 3, 1]);
  });

  test('keeps the pops of a player who has since left', () => {
    const players = [createChangedPlayer(1, { passing: 8 }, { isFormer: true })];
    expect(buildWeeklyReport({ players, juniors: [], week: WEEK }).popCount).toBe(1);
  });

  test('has no comparison after a single snapshot', () => {
    const report = buildWeeklyReport({
      players: [createTrainee(1)],
      juniors: [createJunior(2, [4])],
      week: WEEK,
    });
    expect(report.hasComparison).toBe(false);
  });

  test('tells a week without changes from a missing comparison', () => {
    const report = buildWeeklyReport({
      players: [createChangedPlayer(1, {})],
      juniors: [],
      week: WEEK,
    });
    expect(report).toMatchObject({ hasComparison: true, popCount: 0 });
  });
});

test('getReportWeeks lists each comparable week once, newest first', () => {
  const history = [
    createRow(WEEK - 9),
    createRow(WEEK - 5, { isBaseline: true }),
    createRow(WEEK - 4),
    createRow(WEEK),
  ];
  const weeks = getReportWeeks({
    players: [createTrainee(1, { history })],
    juniors: [createJunior(2, [4, 4, 5])],
  });
  expect(weeks).toEqual([WEEK, WEEK - 1, WEEK - 4]);
});
