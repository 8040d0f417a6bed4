import {
  SEASON_START_WEEK,
  createCommunityPops,
  createPassingHistory,
} from '../../../test/fixtures/forecast.js';
import { getCommunityMedian } from './communityTable.js';
import {
  buildCommunityTable,
  buildTableFromCounts,
  countCommunityPops,
  extractCommunityPops,
  extractJuniorCommunityPops,
  getJuniorMedian,
  mergeCommunityCounts,
} from './index.js';

const TWO_POPS = createPassingHistory([8, 9, 9, 9, 9, 10]);

function replaceRow(history, rowIndex, changes) {
  return history.map((row, index) => (index === rowIndex ? { ...row, ...changes } : row));
}

function findMedian(pops) {
  return getCommunityMedian(buildCommunityTable(pops), { skill: 'passing', age: 19, level: 8 });
}

function createJunior(levels) {
  return {
    age: 17,
    history: levels.map((level, index) => ({ week: SEASON_START_WEEK + index, level })),
  };
}

describe('extractCommunityPops', () => {
  test('gives one row without any id for the interval between two pops', () => {
    expect(extractCommunityPops(TWO_POPS)).toEqual([
      {
        skill: 'passing',
        fromLevel: 9,
        age: 19,
        weeksSincePrev: 4,
        trainingType: 'advanced',
        isJunior: false,
        week: SEASON_START_WEEK + 5,
        talent: 5.33,
      },
    ]);
  });

  test.each([
    ['a missing week', TWO_POPS.filter((_, index) => index !== 3)],
    ['a week of unknown training', replaceRow(TWO_POPS, 3, { trainingKind: null })],
    ['a buy-back', replaceRow(TWO_POPS, 5, { isBaseline: true })],
    ['a rise of two levels', createPassingHistory([8, 9, 9, 11])],
    ['a drop', createPassingHistory([8, 9, 8, 9])],
    ['an ageing player', createPassingHistory([8, 9, 9, 10], { age: 28 })],
  ])('skips an interval with %s', (_, history) => {
    expect(extractCommunityPops(history)).toEqual([]);
  });
});

describe('extractJuniorCommunityPops', () => {
  const levels = [4, 4, 5, 5, 6, 6, 7, 7];

  test('gives nothing before the eighth observed week', () => {
    expect(extractJuniorCommunityPops(createJunior(levels.slice(1)))).toEqual([]);
  });

  test('gives the fitted weeks per level, dated at the eighth week', () => {
    expect(extractJuniorCommunityPops(createJunior(levels))).toMatchObject([
      { isJunior: true, weeksSincePrev: 2.1, week: SEASON_START_WEEK + 7 },
    ]);
  });

  test('gives the same row in later weeks', () => {
    expect(extractJuniorCommunityPops(createJunior([...levels, 9, 9]))).toEqual(
      extractJuniorCommunityPops(createJunior(levels)),
    );
  });
});

describe('community table', () => {
  test('has no median below 20 samples', () => {
    expect(findMedian(createCommunityPops(19))).toBeNull();
  });

  test.each([
    [0, 19],
    [1, 20],
    [2, 21],
    [undefined, 25],
  ])('widens to radius %s for samples of age %i', (radius, age) => {
    const median = findMedian([...createCommunityPops(10), ...createCommunityPops(10, { age })]);
    expect([median.radius, median.sampleSize]).toEqual([radius, 20]);
  });

  test('has a median that outliers do not move', () => {
    const median = findMedian([
      ...createCommunityPops(21, { talent: 4 }),
      ...createCommunityPops(4, { talent: 500 }),
    ]);
    expect(Math.abs(median.talent / 4 - 1)).toBeLessThan(0.03);
  });

  test('keeps juniors and stamina out of the skill medians', () => {
    expect(
      findMedian([
        ...createCommunityPops(20, { isJunior: true }),
        ...createCommunityPops(20, { skill: 'stamina' }),
      ]),
    ).toBeNull();
  });

  test('reports a small junior sample with its size', () => {
    expect(
      getJuniorMedian(buildCommunityTable(createCommunityPops(3, { isJunior: true }))).sampleSize,
    ).toBe(3);
  });

  test('is the same from merged shards as from all rows', () => {
    const shards = [3, 4, 6].map((talent) => createCommunityPops(9, { talent }));
    expect(buildTableFromCounts(mergeCommunityCounts(shards.map(countCommunityPops)))).toEqual(
      buildCommunityTable(shards.flat()),
    );
  });

  test('survives JSON', () => {
    const table = buildCommunityTable(createCommunityPops(30));
    expect(JSON.parse(JSON.stringify(table))).toStrictEqual(table);
  });
});
