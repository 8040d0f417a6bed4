import { createFakeBilling } from './fakeBilling.js';
import { parseFakeReceipt, PLAN_DURATIONS_MS } from './fakeReceipt.js';

const NOW = Date.UTC(2027, 0, 11);

function createBilling(locale = { languageTag: 'en-US', regionCode: 'US' }) {
  const items = new Map();
  const storage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
  return createFakeBilling({ storage, locale, getNow: () => NOW });
}

const getExpiry = (entitlement) => parseFakeReceipt(entitlement.receipt).expiresAt;

test('prices follow the locale', async () => {
  const [monthlyPlan] = await createBilling({ languageTag: 'pl-PL', regionCode: 'PL' }).getPlans();
  expect(monthlyPlan.formattedPrice).toMatch(/^12,99\szł$/);
});

test.each(['monthly', 'yearly'])('the %s plan lasts its duration', async (planId) => {
  const { entitlement } = await createBilling().purchase(planId);
  expect(getExpiry(entitlement)).toBe(NOW + PLAN_DURATIONS_MS[planId]);
});

test.each(['cancelled', 'pending'])('a %s purchase grants nothing', async (outcome) => {
  const billing = createBilling();
  await billing.setOutcome(outcome);
  expect(await billing.purchase('monthly')).toEqual({ status: outcome });
  expect(await billing.getEntitlement()).toBeNull();
});

test('a failed purchase rejects', async () => {
  const billing = createBilling();
  await billing.setOutcome('failed');
  await expect(billing.purchase('monthly')).rejects.toThrow('failed');
});

test('an expired subscription has a receipt that ends now', async () => {
  const billing = createBilling();
  await billing.purchase('yearly');
  await billing.expireSubscription();
  expect(getExpiry(await billing.getEntitlement())).toBe(NOW);
});

test('only restore finds a receipt that was removed from the phone', async () => {
  const billing = createBilling();
  const { entitlement } = await billing.purchase('yearly');
  await billing.removeReceipt();
  expect(await billing.getEntitlement()).toBeNull();
  expect(await billing.restore()).toEqual(entitlement);
});
