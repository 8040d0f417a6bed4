import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { WEEK_MS } from '../calendar.js';
import { KEY_SKILLS } from '../positions.js';

export const SALES_WINDOW_WEEKS = 13;
export const SALES_WINDOW_MS = SALES_WINDOW_WEEKS * WEEK_MS;
const CONFIDENT_SALE_COUNT = 5;
const LISTED_COMPARABLE_COUNT = 10;
const AGE_TOLERANCE = 1;
const LEVEL_TOLERANCE = 1;

function isComparable(sale, { age, skills, position }) {
  return (
    Math.abs(sale.age - age) <= AGE_TOLERANCE &&
    KEY_SKILLS[position].every(
      (skill) => Math.abs(sale.skills[skill] - skills[skill]) <= LEVEL_TOLERANCE,
    )
  );
}

function getDistance(sale, { age, skills, position }) {
  return (
    Math.abs(sale.age - age) +
    sumBy(KEY_SKILLS[position], (skill) => Math.abs(sale.skills[skill] - skills[skill]))
  );
}

/** The linearly interpolated quantile of ascending `prices`, rounded to a whole amount. */
function getPriceQuantile(prices, fraction) {
  const index = (prices.length - 1) * fraction;
  const lower = prices[Math.floor(index)];
  return Math.round(lower + (prices[Math.ceil(index)] - lower) * (index % 1));
}

/**
 * Values `player` (`{age, skills, position}`) by the median price of comparable recent sales.
 * `low` and `high` are the quartiles, or the extremes when confidence is low.
 * `comparables` holds the closest sales only. Returns null when no sale is comparable.
 */
export function estimateValuation(player, sales, now) {
  const comparables = sales.filter(
    (sale) => isComparable(sale, player) && now - sale.soldAt <= SALES_WINDOW_MS,
  );
  if (comparables.length === 0) return null;

  const prices = sortBy(comparables.map((sale) => sale.price));
  const isLowConfidence = comparables.length < CONFIDENT_SALE_COUNT;
  const closestFirst = sortBy(comparables, [
    (sale) => getDistance(sale, player),
    (sale) => -sale.soldAt,
  ]);
  return {
    estimate: getPriceQuantile(prices, 0.5),
    low: getPriceQuantile(prices, isLowConfidence ? 0 : 0.25),
    high: getPriceQuantile(prices, isLowConfidence ? 1 : 0.75),
    comparableCount: comparables.length,
    isLowConfidence,
    comparables: closestFirst.slice(0, LISTED_COMPARABLE_COUNT),
    computedAt: now,
  };
}

/** Where `price` stands against the range of `valuation`, and its distance from the estimate. */
export function comparePriceToValuation(price, { estimate, low, high }) {
  const difference = price - estimate;
  if (price < low) return { standing: 'below', difference };
  if (price > high) return { standing: 'above', difference };
  return { standing: 'within', difference };
}
