import { getYearlySavingPercent } from './plans.js';

const MONTHLY_PLAN = { id: 'monthly', price: 3 };

test('the yearly saving is rounded down, so that it is never overstated', () => {
  expect(getYearlySavingPercent([MONTHLY_PLAN, { id: 'yearly', price: 20.9 }])).toBe(41);
});

test('a yearly plan that costs 12 months has no saving', () => {
  expect(getYearlySavingPercent([MONTHLY_PLAN, { id: 'yearly', price: 36 }])).toBeNull();
});

test('a single plan has no saving', () => {
  expect(getYearlySavingPercent([MONTHLY_PLAN])).toBeNull();
});
