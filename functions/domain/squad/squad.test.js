import { getSquadIndicators } from './indicators.js';
import { getWeeklyLevels, listSkillChanges } from './skillHistory.js';
import { arrangeSquadList } from './squadList.js';

function buildEntry(name, { nextPop, ...fields } = {}) {
  return { record: { name, surname: name.split(' ').at(-1), ...fields }, nextPop };
}

function listNames(entries, options) {
  return arrangeSquadList(entries, { searchText: '', sortOrder: 'name', ...options }).map(
    ({ record }) => record.name,
  );
}

describe('arrangeSquadList', () => {
  const entries = [buildEntry('Łukasz Żak'), buildEntry('Ștefan Marin'), buildEntry('Emre Işık')];

  test.each([
    ['lukasz', 'Łukasz Żak'],
    ['stefan', 'Ștefan Marin'],
    ['isik', 'Emre Işık'],
    ['  MARIN   ste ', 'Ștefan Marin'],
  ])('the search "%s" finds %s', (searchText, expectedName) => {
    expect(listNames(entries, { searchText })).toEqual([expectedName]);
  });

  test('a search is plain text, not a pattern', () => {
    expect(listNames(entries, { searchText: '.*' })).toEqual([]);
  });

  test('a player with no pop expected comes last by next pop', () => {
    const players = [
      buildEntry('Adler'),
      buildEntry('Berg', { nextPop: { weeksUntilPop: 3 } }),
      buildEntry('Costa', { nextPop: { weeksUntilPop: 0 } }),
    ];
    expect(listNames(players, { sortOrder: 'nextPop' })).toEqual(['Costa', 'Berg', 'Adler']);
  });

  test('of two pops at the next training, the more certain one comes first', () => {
    const players = [
      buildEntry('Adler', { nextPop: { weeksUntilPop: 0, latestWeeks: 9 } }),
      buildEntry('Berg', { nextPop: { weeksUntilPop: 1, latestWeeks: 2 } }),
    ];
    expect(listNames(players, { sortOrder: 'nextPop' })).toEqual(['Berg', 'Adler']);
  });

  test('equal values are ordered by surname', () => {
    const players = [
      buildEntry('Berg', { value: 5 }),
      buildEntry('Adler', { value: 5 }),
      buildEntry('Costa', { value: 9 }),
    ];
    expect(listNames(players, { sortOrder: 'value' })).toEqual(['Costa', 'Adler', 'Berg']);
  });
});

describe('getSquadIndicators', () => {
  test('averages the form', () => {
    expect(getSquadIndicators([{ form: 10 }, { form: 15 }]).averageForm).toBe(12.5);
  });

  test('an empty squad has no average form', () => {
    expect(getSquadIndicators([]).averageForm).toBeNull();
  });

  test('a knock of 7 days is not an injury, and 8 days is', () => {
    expect(getSquadIndicators([{ injuryDays: 7 }, { injuryDays: 8 }]).injuredCount).toBe(1);
  });
});

describe('skill history', () => {
  const buildRow = (week, passing, fields) => ({ week, age: 19, skills: { passing }, ...fields });

  test('changes are listed newest first', () => {
    const history = [buildRow(1, 7), buildRow(2, 8), buildRow(3, 7)];
    expect(listSkillChanges(history, 1).map(({ delta }) => delta)).toEqual([-1, 1]);
  });

  test('a pop in the first listed week is measured against the week before', () => {
    const history = [buildRow(1, 6), buildRow(2, 7), buildRow(3, 8)];
    expect(listSkillChanges(history, 3)).toMatchObject([{ week: 3, delta: 1 }]);
  });

  test('a missed week keeps the level before it', () => {
    const levels = getWeeklyLevels([buildRow(1, 7), buildRow(4, 9)], 'passing');
    expect(levels.map(({ level }) => level)).toEqual([7, 7, 7, 9]);
  });

  test('the level after a buy-back is not a pop', () => {
    const levels = getWeeklyLevels(
      [buildRow(1, 4), buildRow(2, 13, { isBaseline: true })],
      'passing',
    );
    expect(levels.map(({ delta }) => delta)).toEqual([0, 0]);
  });
});
