import { createAccountFunctions } from './account/index.js';
import { createAlertsFunctions } from './alerts/index.js';
import { createAuthFunctions } from './auth/index.js';
import { createBillingFunctions } from './billing/index.js';
import { createCommunityFunctions } from './community/index.js';
import { createMarketFunctions } from './market/index.js';
import { createMatchesFunctions } from './matches/index.js';
import { createPushFunctions } from './push/index.js';
import { createSyncFunctions } from './sync/index.js';

/**
 * Builds every Cloud Function, keyed by its deployed name.
 *
 * @param dependencies `{firestore, auth, gameClient, getNow, logger, getHashSecret,
 *   receiptVerifier, pushSender, enqueueTask}`
 */
export function createFunctions(dependencies) {
  return {
    ...createAuthFunctions(dependencies),
    ...createSyncFunctions(dependencies),
    ...createCommunityFunctions(dependencies),
    ...createBillingFunctions(dependencies),
    ...createAccountFunctions(dependencies),
    ...createPushFunctions(dependencies),
    ...createMarketFunctions(dependencies),
    ...createAlertsFunctions(dependencies),
    ...createMatchesFunctions(dependencies),
  };
}
