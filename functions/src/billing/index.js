import { z } from 'zod';
import { defineCallable } from '../platform/index.js';
import { applyReceipt } from './entitlement.js';

export const MAX_RECEIPT_LENGTH = 32_000;

export function createBillingFunctions(dependencies) {
  return {
    syncEntitlement: defineCallable(dependencies, {
      schema: z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
      handler: ({ user, data }) => applyReceipt(dependencies, user, data.receipt),
    }),
  };
}
