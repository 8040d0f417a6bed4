import { buildListing, buildSale, MARKET_NOW } from '../../../test/fixtures/market.js';
import { comparePriceToValuation, estimateValuation, SALES_WINDOW_MS } from './valuation.js';

const player = { ...buildListing().player, position: 'MID' };
const valuePrices = (prices) =>
  estimateValuation(
    player,
    prices.map((price) => buildSale({ price })),
    MARKET_NOW,
  );

test('five sales give the median and the quartiles, whatever the outlier', () => {
  expect(valuePrices([300, 100, 9000, 200, 400])).toMatchObject({
    estimate: 300,
    low: 200,
    high: 400,
    isLowConfidence: false,
  });
});

test('four sales give low confidence and the whole range', () => {
  expect(valuePrices([100, 200, 300, 1000])).toMatchObject({
    estimate: 250,
    low: 100,
    high: 1000,
    isLowConfidence: true,
  });
});

test.each([
  [{ age: 20 }, true],
  [{ age: 21 }, false],
  [{ skills: { passing: 8 } }, true],
  [{ skills: { passing: 7 } }, false],
  [{ skills: { striker: 15 } }, true],
  [{ soldAt: MARKET_NOW - SALES_WINDOW_MS }, true],
  [{ soldAt: MARKET_NOW - SALES_WINDOW_MS - 1 }, false],
])('a sale with %j is comparable to a midfielder: %s', (fields, expected) => {
  expect(estimateValuation(player, [buildSale(fields)], MARKET_NOW) !== null).toBe(expected);
});

test('the closest sale is listed first', () => {
  const sales = [buildSale({ playerId: 1, age: 20 }), buildSale({ playerId: 2 })];
  expect(estimateValuation(player, sales, MARKET_NOW).comparables[0].playerId).toBe(2);
});

test.each([
  [199, 'below'],
  [200, 'within'],
  [400, 'within'],
  [401, 'above'],
])('a price of %d is %s the range from 200 to 400', (price, expectedStanding) => {
  expect(comparePriceToValuation(price, { low: 200, estimate: 300, high: 400 }).standing).toBe(
    expectedStanding,
  );
});
