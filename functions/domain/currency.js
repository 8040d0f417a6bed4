import { CURRENCIES } from './currencyRates.js';

/** The rate of a currency symbol, or null if the symbol is unknown or has several rates. */
export function getRateBySymbol(symbol) {
  const matches = CURRENCIES.filter((currency) => currency.symbol === symbol);
  return matches.length === 1 ? matches[0].rate : null;
}

/** The `{symbol, rate}` of a country, or null if the table lacks it. */
export function getCountryCurrency(countryCode) {
  const currency = CURRENCIES.find(({ countryCodes }) => countryCodes.includes(countryCode));
  return currency ? { symbol: currency.symbol, rate: currency.rate } : null;
}

/**
 * The `{symbol, rate}` of a club whose amounts carry `symbol`. The rate is null for a country that
 * the table lacks. If the country has changed its currency, the symbol decides.
 */
export function resolveCurrency({ countryCode, symbol }) {
  const currency = getCountryCurrency(countryCode);
  if (!currency) return { symbol, rate: null };
  return currency.symbol === symbol ? currency : { symbol, rate: getRateBySymbol(symbol) };
}

/** Converts an amount of a user's currency to the base currency. A null `rate` converts nothing. */
export function toBaseAmount(amount, rate) {
  return Math.round(amount * (rate ?? 1));
}

/** Converts an amount of the base currency to a user's currency. A null `rate` converts nothing. */
export function toDisplayAmount(baseAmount, rate) {
  return Math.round(baseAmount / (rate ?? 1));
}

/**
 * Joins a formatted `amount` and a currency `symbol`. A symbol with letters, such as "zł", follows
 * the amount in every language. Any other is left to `translate({ amount, symbol })`.
 */
export function attachCurrencySymbol(amount, symbol, translate) {
  const hasLetter = symbol.toLowerCase() !== symbol.toUpperCase();
  return hasLetter ? `${amount}\u00A0${symbol}` : translate({ amount, symbol });
}
