import { clubStore } from '../club/clubStore';

/** Has the server verify `receipt`, and stores the entitlement that it returns on the user. */
export async function submitReceipt(scope, receipt) {
  const entitlement = await scope.callFunction('syncEntitlement', { receipt });
  await scope.getStore(clubStore).getState().mergeUser(entitlement);
  return entitlement;
}

/** Submits the receipt on this phone. Resolves to the server's entitlement, or null with no receipt. */
export async function refreshEntitlement(scope) {
  const storeEntitlement = await scope.services.billing.getEntitlement();
  return storeEntitlement && submitReceipt(scope, storeEntitlement.receipt);
}
