import { DAY_MS } from '../functions/domain/calendar.js';

const RECEIPT_PREFIX = 'fake-receipt:';

export const PLAN_DURATIONS_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

/** Encodes `{subscriptionId, planId, expiresAt}` as a receipt that only the fake verifier accepts. */
export function createFakeReceipt({ subscriptionId, planId, expiresAt }) {
  return `${RECEIPT_PREFIX}${subscriptionId}:${planId}:${expiresAt}`;
}

/** The inverse of `createFakeReceipt`; null for any other string. */
export function parseFakeReceipt(receipt) {
  const match = new RegExp(`^${RECEIPT_PREFIX}([\\w-]+):(monthly|yearly):(\\d+)$`).exec(receipt);
  return match && { subscriptionId: match[1], planId: match[2], expiresAt: Number(match[3]) };
}

/**
 * A receipt for `syncEntitlement` that makes a test account premium without a purchase.
 * A later receipt for the same `gameUserId` replaces `expiresAt`, so a past time ends premium.
 */
export function createPremiumReceipt(
  gameUserId,
  expiresAt = Date.now() + PLAN_DURATIONS_MS.yearly,
) {
  return createFakeReceipt({
    subscriptionId: `account-${gameUserId}`,
    planId: 'yearly',
    expiresAt,
  });
}
