import { parseFakeReceipt } from '../fakeReceipt.js';

/** Accepts the receipts of dev/fakeBilling.js. Only the development entry point injects it. */
export const fakeReceiptVerifier = {
  verifyReceipt: async (receipt) => parseFakeReceipt(receipt),
};
