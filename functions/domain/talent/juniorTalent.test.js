import fc from 'fast-check';
import times from 'lodash/times.js';
import { createJunior, LAST_TRAINING_WEEK } from '../../../test/fixtures/training.js';
import { fitJuniorLevels } from './juniorFit.js';
import { estimateJuniorTalent } from './juniorTalent.js';

function createSteadyJunior(weekCount, overrides) {
  return createJunior(
    1,
    times(weekCount, (index) => 3 + Math.floor(index / 4)),
    overrides,
  );
}

describe('fitJuniorLevels', () => {
  test('fits levels 4, 5, 8 in weeks 1, 2, 5 with a slope of 1 level per week', () => {
    const fit = fitJuniorLevels([
      { week: 1, level: 4 },
      { week: 2, level: 5 },
      { week: 5, level: 8 },
    ]);
    expect(fit.slope).toBeCloseTo(1);
  });

  test('does not count each +1 of a wavering level as a pop', () => {
    expect(
      fitJuniorLevels(createJunior(1, [5, 6, 5, 6, 5, 6, 5]).history).weeksPerLevel,
    ).toBeNull();
  });

  test('needs two observations', () => {
    expect(fitJuniorLevels([{ week: 1, level: 4 }])).toBeNull();
  });
});

describe('estimateJuniorTalent', () => {
  test.each([
    [[4, 5], 'insufficient'],
    [[4, 4, 5], 'estimated'],
    [[7, 7, 6], 'noProgress'],
    [[4, 4, 4], 'noProgress'],
  ])('levels %j have the status %s', (levels, status) => {
    expect(estimateJuniorTalent(createJunior(1, levels)).status).toBe(status);
  });

  test('finds 4 weeks per level in a long steady history', () => {
    const estimate = estimateJuniorTalent(createSteadyJunior(24));
    expect(estimate).toMatchObject({ talent: expect.closeTo(4, 0), grade: 'good' });
  });

  test('extends the line to the graduation week', () => {
    const { graduation } = estimateJuniorTalent(createSteadyJunior(24, { weeksLeft: 8 }));
    expect(graduation).toMatchObject({ week: LAST_TRAINING_WEEK + 8, level: 10 });
  });

  test('does not extrapolate three lucky weeks to the maximum level', () => {
    const { graduation } = estimateJuniorTalent(createJunior(1, [4, 5, 6], { weeksLeft: 25 }));
    expect(graduation.level).toBeLessThan(13);
  });

  test('narrows the range as weeks are added', () => {
    const [earlyWidth, lateWidth] = [6, 24]
      .map((weekCount) => estimateJuniorTalent(createSteadyJunior(weekCount)))
      .map(({ bestTalent, worstTalent }) => worstTalent - bestTalent);
    expect(lateWidth).toBeLessThan(earlyWidth);
  });

  test('projects no graduation for a junior who has left', () => {
    expect(estimateJuniorTalent(createSteadyJunior(10, { isFormer: true })).graduation).toBeNull();
  });

  test('keeps every estimate ordered and within its scale', () => {
    const levels = fc.array(fc.integer({ min: 0, max: 18 }), { minLength: 3, maxLength: 35 });
    const property = fc.property(levels, fc.nat(35), (history, weeksLeft) => {
      const estimate = estimateJuniorTalent(createJunior(1, history, { weeksLeft }));
      fc.pre(estimate.status === 'estimated');
      const { lowLevel, level, highLevel } = estimate.graduation;
      const isAscending = (values) =>
        values.every((value, index) => index === 0 || value >= values[index - 1]);
      expect(isAscending([1, estimate.bestTalent, estimate.talent, estimate.worstTalent, 30])).toBe(
        true,
      );
      expect(isAscending([0, lowLevel, level, highLevel, 18])).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });
});
