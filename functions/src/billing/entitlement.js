import maxBy from 'lodash/maxBy.js';
import { BackendError, createKeyedHash, getUserRef } from '../platform/index.js';

async function verifyReceipt({ receiptVerifier }, receipt) {
  const subscription = await receiptVerifier.verifyReceipt(receipt);
  if (!subscription) {
    throw new BackendError('receipt_invalid', 'The verifier does not accept the receipt.');
  }
  return subscription;
}

/**
 * Binds the subscription of `receipt` to the user's game account and writes the entitlement.
 * The binding is stored outside users/{uid}, as keyed hashes, so it outlives the app account.
 */
export async function applyReceipt(dependencies, user, receipt) {
  const { firestore, getNow } = dependencies;
  const { subscriptionId, planId, expiresAt } = await verifyReceipt(dependencies, receipt);
  const accountHash = createKeyedHash(dependencies, 'subscriber', user.gameUserId);
  const subscriptions = firestore.collection('subscriptions');
  const subscriptionRef = subscriptions.doc(
    createKeyedHash(dependencies, 'subscription', subscriptionId),
  );

  return firestore.runTransaction(async (transaction) => {
    const storedSubscription = await transaction.get(subscriptionRef);
    if (storedSubscription.exists && storedSubscription.get('accountHash') !== accountHash) {
      throw new BackendError('receipt_in_use', 'The receipt belongs to another game account.');
    }
    // A lapsed subscription on one phone must not end an active one that was bought on another.
    const { docs } = await transaction.get(subscriptions.where('accountHash', '==', accountHash));
    const otherSubscriptions = docs
      .filter((snapshot) => snapshot.id !== subscriptionRef.id)
      .map((snapshot) => snapshot.data());
    const subscription = { accountHash, planId, expiresAt };
    const latest = maxBy([subscription, ...otherSubscriptions], 'expiresAt');
    const entitlement = {
      isPremium: latest.expiresAt > getNow(),
      premiumExpiresAt: latest.expiresAt,
      premiumPlanId: latest.planId,
    };

    transaction.set(subscriptionRef, subscription);
    transaction.update(getUserRef(firestore, user.id), entitlement);
    return entitlement;
  });
}
