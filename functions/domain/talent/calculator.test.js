import times from 'lodash/times.js';
import { createTrainingClub } from '../../../test/fixtures/training.js';
import { buildCommunityTable } from '../forecast/index.js';
import { calculateJuniorOutlook, getGraduationAge, parseCalculatorInput } from './calculator.js';

const VALID_TEXTS = { age: '17', level: '6', weeksLeft: '20' };

function calculateWithSamples(sampleSize, overrides) {
  const communityTable = buildCommunityTable(
    times(sampleSize, () => ({ isJunior: true, talent: 4 })),
  );
  const junior = { age: 17, level: 6, weeksLeft: 20, ...overrides };
  return calculateJuniorOutlook(junior, communityTable);
}

describe('parseCalculatorInput', () => {
  test('accepts stray spaces and leading zeros', () => {
    const { junior } = parseCalculatorInput({ age: ' 17 ', level: '06', weeksLeft: '0' });
    expect(junior).toEqual({ age: 17, level: 6, weeksLeft: 0 });
  });

  test('does not call an empty field invalid', () => {
    expect(parseCalculatorInput({ ...VALID_TEXTS, level: ' ' })).toEqual({
      junior: null,
      invalidFields: [],
    });
  });

  test.each(['19', '-1', '6,5', '1e1', 'six'])('rejects the level %j', (level) => {
    expect(parseCalculatorInput({ ...VALID_TEXTS, level })).toEqual({
      junior: null,
      invalidFields: ['level'],
    });
  });
});

describe('calculateJuniorOutlook', () => {
  test('gives no talent from 19 samples', () => {
    expect(calculateWithSamples(19)).toEqual({
      status: 'insufficient',
      sampleSize: 19,
      maximumLevel: 13,
    });
  });

  test('projects the community median from 20 samples', () => {
    expect(calculateWithSamples(20)).toMatchObject({
      talent: expect.closeTo(4, 0),
      sampleSize: 20,
      graduation: { level: 11 },
    });
  });

  test('caps the graduation level at 18', () => {
    expect(calculateWithSamples(20, { level: 17 }).graduation.highLevel).toBe(18);
  });

  test('keeps the level when no week is left', () => {
    expect(calculateWithSamples(20, { weeksLeft: 0 }).graduation).toEqual({
      level: 6,
      lowLevel: 6,
      highLevel: 6,
    });
  });
});

test.each([
  [0, 17],
  [10, 17],
  [11, 18],
])(
  'getGraduationAge with %i weeks left in week 4 of the season is %i',
  (weeksLeft, expectedAge) => {
    expect(getGraduationAge({ age: 17, weeksLeft }, createTrainingClub())).toBe(expectedAge);
  },
);
