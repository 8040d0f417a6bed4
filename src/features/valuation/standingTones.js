/** The tone of each `standing` that `comparePriceToValuation` returns. */
export const STANDING_TONES = { below: 'positive', within: 'accent', above: 'warning' };
