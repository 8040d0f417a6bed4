import fc from 'fast-check';
import { getCriteriaErrors, getFilterNameError, normalizeCriteria } from './criteria.js';
import { parseFormValues, toFormValues } from './criteriaForm.js';

function parseTexts(texts, rate = 4) {
  return parseFormValues({ ...toFormValues({}, rate), ...texts }, { kind: 'players', rate });
}

describe('bounds', () => {
  test.each([
    [{ minAge: 20, maxAge: 20 }, {}],
    [{ minAge: 21, maxAge: 20 }, { minAge: 'aboveMaximum' }],
    [{ minPrice: 2, maxPrice: 1 }, { minPrice: 'aboveMaximum' }],
    [{ minAge: 20, maxAge: 2 }, { maxAge: 'outOfRange' }],
    [{ maxPrice: NaN }, { maxPrice: 'notWholeNumber' }],
  ])('%j has the errors %j', (criteria, expectedErrors) => {
    expect(getCriteriaErrors(criteria)).toEqual(expectedErrors);
  });
});

describe('normalizeCriteria', () => {
  test('drops unset values and keeps a price of 0', () => {
    const criteria = { position: null, minSkills: { pace: 0 }, maxPrice: 0 };
    expect(normalizeCriteria(criteria, 'players')).toStrictEqual({ maxPrice: 0 });
  });

  test('drops the player criteria of a trainer search', () => {
    expect(
      normalizeCriteria({ position: 'GK', maxTalent: 4, maxAge: 50 }, 'trainers'),
    ).toStrictEqual({ maxAge: 50 });
  });
});

describe('filter form', () => {
  test.each([
    [4, 400_000],
    [1, 100_000],
    [null, 100_000],
  ])('"100 000" at rate %s is stored as %d', (rate, expectedPrice) => {
    expect(parseTexts({ maxPrice: '100 000' }, rate).criteria).toStrictEqual({
      maxPrice: expectedPrice,
    });
  });

  test('a typed price reads the same when the form opens again', () => {
    const rates = fc.constantFrom(1, 2.5, 4, 6.66667);
    const property = fc.property(fc.nat(1e9), rates, (price, rate) => {
      const { criteria } = parseTexts({ minPrice: String(price) }, rate);
      expect(toFormValues(criteria, rate).minPrice).toBe(String(price));
    });
    fc.assert(property, { seed: 1 });
  });

  test('an invalid field is left out and the others stay', () => {
    expect(parseTexts({ minAge: 'old', maxAge: '20' })).toStrictEqual({
      criteria: { maxAge: 20 },
      errors: { minAge: 'notWholeNumber' },
    });
  });
});

test.each([
  ['x'.repeat(40), null],
  ['x'.repeat(41), 'tooLong'],
  ['  ', 'empty'],
  [' young KEEPERS ', 'duplicate'],
])('the filter name %j has the error %s', (name, expectedError) => {
  expect(getFilterNameError(name, ['Young keepers'])).toBe(expectedError);
});
