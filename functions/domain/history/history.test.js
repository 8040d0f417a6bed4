import fc from 'fast-check';
import { POSITIONS } from '../positions.js';
import { MAX_LEVEL, SKILLS } from '../skills.js';
import { decodeHistory, encodeHistory } from './encoding.js';
import { markBaselines, mergeRowsByWeek } from './merge.js';
import { findPromotions } from './promotions.js';

function createRow(week, passing) {
  return { week, skills: { ...Object.fromEntries(SKILLS.map((skill) => [skill, 5])), passing } };
}

describe('encoding', () => {
  test('any history survives the round trip', () => {
    const row = fc.record({
      week: fc.nat(5000),
      age: fc.option(fc.nat(60)),
      skills: fc.record(Object.fromEntries(SKILLS.map((skill) => [skill, fc.nat(MAX_LEVEL)]))),
      trainedSkill: fc.option(fc.constantFrom(...SKILLS)),
      trainingKind: fc.option(fc.constantFrom('advanced', 'formation', 'none')),
      intensity: fc.option(fc.nat(100)),
      injuryDays: fc.option(fc.nat(100)),
      position: fc.option(fc.constantFrom(...POSITIONS)),
      form: fc.option(fc.nat(MAX_LEVEL)),
      value: fc.option(fc.nat()),
      isBaseline: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(row), (rows) => {
        expect(decodeHistory(encodeHistory(rows))).toEqual(rows);
      }),
      { seed: 1 },
    );
  });

  test('an absent field decodes to null', () => {
    expect(decodeHistory(encodeHistory([createRow(1, 5)]))[0].intensity).toBeNull();
  });
});

describe('mergeRowsByWeek', () => {
  test('keeps one ascending row per week and prefers the incoming one', () => {
    const merged = mergeRowsByWeek([createRow(1000, 5)], [createRow(1000, 6), createRow(999, 5)]);
    expect(merged).toEqual([createRow(999, 5), createRow(1000, 6)]);
  });
});

describe('markBaselines', () => {
  test.each([
    ['9 more levels in a week are a baseline', createRow(11, 14), [], true],
    ['the first row after a departure is a baseline', createRow(14, 6), [10], true],
    ['2 levels over 3 missed weeks are training', createRow(13, 7), [], false],
    ['an earlier departure marks no later row', createRow(11, 6), [9], false],
  ])('%s', (_, row, departureWeeks, isBaseline) => {
    expect(markBaselines([createRow(10, 5), row], departureWeeks)[1].isBaseline).toBe(isBaseline);
  });
});

describe('findPromotions', () => {
  const createJunior = (id, weeksLeft) => ({
    id,
    name: 'Jan Kos',
    weeksLeft,
    history: [{ week: 100 }],
  });
  const createPlayer = (id, name = 'Jan Kos') => ({ id, name });

  test.each([
    [
      'links a due junior to the new senior of his name',
      [createJunior(1, 1)],
      [createPlayer(9)],
      [{ juniorId: 1, playerId: 9 }],
    ],
    ['ignores a junior who left early', [createJunior(1, 12)], [createPlayer(9)], []],
    ['ignores a senior of another name', [createJunior(1, 1)], [createPlayer(9, 'Jan Lis')], []],
    [
      'does not choose between two juniors of one name',
      [createJunior(1, 1), createJunior(2, 1)],
      [createPlayer(9)],
      [],
    ],
    [
      'does not choose between two seniors of one name',
      [createJunior(1, 1)],
      [createPlayer(8), createPlayer(9)],
      [],
    ],
  ])('%s', (_, departedJuniors, newPlayers, expected) => {
    expect(findPromotions({ departedJuniors, newPlayers, currentWeek: 101 })).toEqual(expected);
  });
});
