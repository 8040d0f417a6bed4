/**
 * @typedef {object} Subscription
 * @property {string} subscriptionId The same across renewals.
 * @property {'monthly' | 'yearly'} planId
 * @property {number} expiresAt The store's current value, in epoch milliseconds.
 *
 * @typedef {object} ReceiptVerifier
 * @property {(receipt: string) => Promise<Subscription | null>} verifyReceipt
 *   Resolves to null when the store rejects `receipt`, and throws when the store is unreachable.
 */

/**
 * The production verifier while no store adapter is supplied: it accepts no receipt.
 * @type {ReceiptVerifier}
 */
export const rejectingReceiptVerifier = {
  verifyReceipt: async () => null,
};
