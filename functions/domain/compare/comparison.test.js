import { SKILLS } from '../skills.js';
import { findSkillLeader, getRadarSkills, getRefusalReason, markBestValues } from './comparison.js';

const fourPlayers = { kind: 'players', records: [1, 2, 3, 4].map((id) => ({ id })) };

test('a fifth record is refused', () => {
  expect(getRefusalReason(fourPlayers, 'players', { id: 5 })).toBe('full');
});

test('a record that a full comparison holds is not refused', () => {
  expect(getRefusalReason(fourPlayers, 'players', { id: 4 })).toBeNull();
});

test('a trainer cannot join players, even with the id of one', () => {
  expect(getRefusalReason(fourPlayers, 'trainers', { id: 1 })).toBe('mixed');
});

test('an empty comparison takes either kind', () => {
  expect(getRefusalReason({ kind: 'players', records: [] }, 'trainers', { id: 1 })).toBeNull();
});

test('every holder of the highest value is marked', () => {
  expect(markBestValues([9, 12, 12])).toEqual([false, true, true]);
});

test('the lowest value is marked when lower is better', () => {
  expect(markBestValues([9, 12], { isLowerBetter: true })).toEqual([true, false]);
});

describe('findSkillLeader', () => {
  const buildRecord = (skills) => ({
    skills: { ...Object.fromEntries(SKILLS.map((skill) => [skill, 5])), ...skills },
  });

  test('the number of best skills decides, not the total', () => {
    const records = [buildRecord({ pace: 18 }), buildRecord({ passing: 6, technique: 6 })];
    expect(findSkillLeader(records)).toEqual({ index: 1, bestSkillCount: 2 });
  });

  test('a tie has no leader', () => {
    expect(findSkillLeader([buildRecord({ pace: 18 }), buildRecord({ passing: 6 })])).toBeNull();
  });
});

test('nothing is marked when all values are equal', () => {
  expect(markBestValues([7, 7])).toEqual([false, false]);
});

test.each([
  [1, false],
  [14, true],
])('with a keeper level of %i, the keeper axis shown is %s', (keeper, expected) => {
  expect(getRadarSkills('players', [{ skills: { keeper } }]).includes('keeper')).toBe(expected);
});
