import { parseAmountInput } from './amountInput.js';

test.each(['500000', ' 500 000 ', '500\u00A0000', '500.000', '500,000', "500'000", '500k', '0,5M'])(
  '%j is 500,000',
  (text) => expect(parseAmountInput(text)).toBe(500_000),
);

test.each(['abc', '-5', '1,5', '1.000,000', '1e6', 'k', '9'.repeat(25)])(
  '%j is not an amount',
  (text) => expect(parseAmountInput(text)).toBeNaN(),
);

test('blank text is no amount', () => expect(parseAmountInput('  ')).toBeNull());
