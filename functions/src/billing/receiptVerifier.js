/**
 * @typedef {object} ReceiptVerifier
 * @property {(receipt: string) => Promise<{subscriptionId: string, expiresAt: number} | null>} verifyReceipt
 *   Resolves to null when the store rejects `receipt`, and throws when the store is unreachable.
 *   `subscriptionId` stays the same across renewals; `expiresAt` is the store's current value.
 */

/**
 * The production verifier while no store adapter is supplied: it accepts no receipt.
 * @type {ReceiptVerifier}
 */
export const rejectingReceiptVerifier = {
  verifyReceipt: async () => null,
};
