const MAX_INPUT_LENGTH = 24;
const MULTIPLIERS = { k: 1e3, m: 1e6 };
const GROUPED_DIGITS = /^\d{1,3}([.,'])\d{3}(\1\d{3})*$/;
const ABBREVIATED_AMOUNT = /^(\d+(?:[.,]\d+)?)([km])$/;

/**
 * Parses a whole amount as people type it: "500 000", "500.000", "500,000", "500k" or "1,5m".
 * Returns null for empty text and NaN for anything else that is not an amount.
 */
export function parseAmountInput(text) {
  if (text.length > MAX_INPUT_LENGTH) return NaN;
  const compactText = text.replace(/\s/g, '').toLowerCase();
  if (compactText === '') return null;
  if (/^\d+$/.test(compactText) || GROUPED_DIGITS.test(compactText)) {
    return Number(compactText.replace(/\D/g, ''));
  }
  const [, number, suffix] = ABBREVIATED_AMOUNT.exec(compactText) ?? [];
  return number ? Math.round(Number(number.replace(',', '.')) * MULTIPLIERS[suffix]) : NaN;
}
