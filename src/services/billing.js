/**
 * @typedef {object} Plan
 * @property {'monthly' | 'yearly'} id
 * @property {number} price Per period, in the store's currency.
 * @property {string} formattedPrice Localised by the store.
 * @property {string} formattedMonthlyPrice `price` per month, in the same format.
 *
 * @typedef {object} Entitlement
 * @property {string} receipt Opaque proof of purchase for `syncEntitlement`; it changes on renewal.
 *
 * @typedef {object} BillingService Every method rejects when the store fails.
 * @property {() => Promise<Plan[]>} getPlans An empty list means that purchases are not available.
 * @property {(planId: string) => Promise<{status: 'purchased' | 'pending' | 'cancelled', entitlement?: Entitlement}>} purchase
 * @property {() => Promise<Entitlement | null>} restore Asks the store, which may prompt the user.
 * @property {() => Promise<Entitlement | null>} getEntitlement The phone's copy; never prompts.
 */

/**
 * The production service while no store adapter is supplied: it sells nothing.
 * @returns {BillingService}
 */
export function createUnavailableBilling() {
  return {
    getPlans: async () => [],
    purchase: async (planId) => {
      throw new Error(`Cannot purchase planId "${planId}": no store adapter is configured.`);
    },
    restore: async () => null,
    getEntitlement: async () => null,
  };
}
