import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { toBaseAmount, toDisplayAmount } from '../currency.js';
import { parseAmountInput } from './amountInput.js';
import { getCriteriaErrors, normalizeCriteria } from './criteria.js';

/** The criteria that are typed, and whether each is an amount of money. */
const IS_MONEY_BY_TYPED_KEY = { minAge: false, maxAge: false, minPrice: true, maxPrice: true };

/** The values of the filter form: `criteria` with its typed bounds as text in the user's currency. */
export function toFormValues(criteria, rate) {
  const texts = mapValues(IS_MONEY_BY_TYPED_KEY, (isMoney, key) => {
    if (criteria[key] === undefined) return '';
    return String(isMoney ? toDisplayAmount(criteria[key], rate) : criteria[key]);
  });
  return { ...criteria, ...texts };
}

/** Returns the error codes of the form's `values` by key, and `criteria` without the invalid ones. */
export function parseFormValues(values, { kind, rate }) {
  const bounds = mapValues(IS_MONEY_BY_TYPED_KEY, (isMoney, key) => {
    const number = parseAmountInput(values[key]);
    return isMoney && number !== null ? toBaseAmount(number, rate) : number;
  });
  const criteria = normalizeCriteria({ ...values, ...bounds }, kind);
  const errors = getCriteriaErrors(criteria);
  return { criteria: omit(criteria, Object.keys(errors)), errors };
}
