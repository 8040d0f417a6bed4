import { MONTHS_PER_YEAR } from '../functions/domain/plans.js';
import { createFakeReceipt, PLAN_DURATIONS_MS } from './fakeReceipt.js';

export const PURCHASE_OUTCOMES = ['purchased', 'cancelled', 'pending', 'failed', 'unavailable'];

const STORAGE_KEY = 'fakeBilling';
const INITIAL_STATE = { outcome: 'purchased', subscription: null, isReceiptOnPhone: false };

const EURO_PRICES = { currency: 'EUR', monthly: 2.99, yearly: 23.99 };
const PRICES_BY_REGION = {
  US: { currency: 'USD', monthly: 2.99, yearly: 23.99 },
  GB: { currency: 'GBP', monthly: 2.49, yearly: 19.99 },
  PL: { currency: 'PLN', monthly: 12.99, yearly: 99.99 },
  RO: { currency: 'RON', monthly: 14.99, yearly: 119.99 },
  TR: { currency: 'TRY', monthly: 99.99, yearly: 799.99 },
  BR: { currency: 'BRL', monthly: 14.9, yearly: 119.9 },
};

function createPlans({ languageTag, regionCode }) {
  const { currency, monthly, yearly } = PRICES_BY_REGION[regionCode] ?? EURO_PRICES;
  const formatter = new Intl.NumberFormat(languageTag, { style: 'currency', currency });
  const createPlan = (id, price, monthCount) => ({
    id,
    price,
    formattedPrice: formatter.format(price),
    formattedMonthlyPrice: formatter.format(price / monthCount),
  });
  return [createPlan('monthly', monthly, 1), createPlan('yearly', yearly, MONTHS_PER_YEAR)];
}

function toEntitlement(subscription) {
  return { receipt: createFakeReceipt(subscription) };
}

/**
 * A `BillingService` (src/services/billing.js) that stands in for one store account, plus the
 * controls of the developer panel. Its state outlives a restart and a sign-out, like a store's.
 *
 * @param {object} options
 * @param {object} options.storage Has AsyncStorage's `getItem` and `setItem`.
 * @param {{languageTag: string, regionCode: string | null}} options.locale Selects the prices.
 */
export function createFakeBilling({ storage, locale, getNow = Date.now }) {
  async function getState() {
    return JSON.parse(await storage.getItem(STORAGE_KEY)) ?? INITIAL_STATE;
  }

  async function updateState(changes) {
    await storage.setItem(STORAGE_KEY, JSON.stringify({ ...(await getState()), ...changes }));
  }

  function throwIfFailed(outcome) {
    if (outcome === 'failed') {
      throw new Error('The fake store rejects the request because its outcome is "failed".');
    }
  }

  return {
    async getPlans() {
      const { outcome } = await getState();
      return outcome === 'unavailable' ? [] : createPlans(locale);
    },

    async purchase(planId) {
      const { outcome } = await getState();
      throwIfFailed(outcome);
      if (outcome !== 'purchased') {
        return { status: outcome };
      }
      const subscription = {
        subscriptionId: Math.random().toString(36).slice(2),
        planId,
        expiresAt: getNow() + PLAN_DURATIONS_MS[planId],
      };
      await updateState({ subscription, isReceiptOnPhone: true });
      return { status: 'purchased', entitlement: toEntitlement(subscription) };
    },

    async restore() {
      const { outcome, subscription } = await getState();
      throwIfFailed(outcome);
      await updateState({ isReceiptOnPhone: subscription !== null });
      return subscription && toEntitlement(subscription);
    },

    async getEntitlement() {
      const { subscription, isReceiptOnPhone } = await getState();
      return isReceiptOnPhone ? toEntitlement(subscription) : null;
    },

    getOutcome: async () => (await getState()).outcome,

    /** Sets the result of later purchases to one of `PURCHASE_OUTCOMES`. */
    setOutcome: (outcome) => updateState({ outcome }),

    async expireSubscription() {
      const { subscription } = await getState();
      await updateState({ subscription: subscription && { ...subscription, expiresAt: getNow() } });
    },

    /** Simulates a new phone: the subscription exists, but only `restore` finds it. */
    removeReceipt: () => updateState({ isReceiptOnPhone: false }),
  };
}
