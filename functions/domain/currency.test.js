import { getRateBySymbol, resolveCurrency, toBaseAmount, toDisplayAmount } from './currency.js';

test('400,000 in the base currency is 100,000 at rate 4', () => {
  expect(toDisplayAmount(400_000, 4)).toBe(100_000);
});

test('an amount survives the round trip at a fractional rate', () => {
  expect(toDisplayAmount(toBaseAmount(123_457, 6.66667), 6.66667)).toBe(123_457);
});

test('a null rate converts nothing', () => {
  expect([toBaseAmount(500, null), toDisplayAmount(500, null)]).toEqual([500, 500]);
});

test.each([
  ['€', 4],
  ['kr', null],
  ['¥', null],
  ['unknown', null],
])('the symbol %s has the rate %s', (symbol, rate) => {
  expect(getRateBySymbol(symbol)).toBe(rate);
});

test.each([
  ['the country decides an ambiguous symbol', { countryCode: 63, symbol: 'kr' }, 0.05],
  ['the symbol decides after a change of currency', { countryCode: 54, symbol: '€' }, 4],
  ['a country that the table lacks has no rate', { countryCode: 999, symbol: '€' }, null],
])('%s', (_, club, rate) => {
  expect(resolveCurrency(club)).toEqual({ symbol: club.symbol, rate });
});
