import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createFakeReceipt } from '../../dev/fakeReceipt.js';
import { DAY_MS } from '../../functions/domain/calendar.js';
import { isPremiumActive } from '../../functions/domain/premium.js';
import { MAX_RECEIPT_LENGTH } from '../../functions/src/billing/index.js';
import { readUser } from '../../functions/src/platform/index.js';
import { assertErrorCode, createTestBackend } from './support/index.js';

const backend = await createTestBackend();
after(() => backend.close());

const signIn = () => backend.signIn({ template: 'newcomer' });
const syncReceipt = (user, receipt) => backend.call(user, 'syncEntitlement', { receipt });
const syncSubscription = (user, subscription) => syncReceipt(user, createFakeReceipt(subscription));

function createSubscription(remainingMs = DAY_MS) {
  return {
    subscriptionId: randomUUID(),
    planId: 'monthly',
    expiresAt: backend.clock.getNow() + remainingMs,
  };
}

async function hasPremium(user) {
  return isPremiumActive(await readUser(backend.firestore, user.uid), backend.clock.getNow());
}

test('an accepted receipt grants premium until its expiry', async () => {
  const user = await signIn();
  const subscription = createSubscription();
  const entitlement = await syncSubscription(user, subscription);
  assert.deepEqual(entitlement, {
    isPremium: true,
    premiumExpiresAt: subscription.expiresAt,
    premiumPlanId: 'monthly',
  });
  assert.equal(await hasPremium(user), true);
});

test('a receipt that the verifier rejects grants nothing', async () => {
  const user = await signIn();
  await assertErrorCode(syncReceipt(user, 'not a receipt'), 'receipt_invalid');
  assert.equal(await hasPremium(user), false);
});

test('an expired receipt grants nothing', async () => {
  const user = await signIn();
  await syncSubscription(user, createSubscription(-DAY_MS));
  assert.equal(await hasPremium(user), false);
});

test('an expiry in the request is ignored', async () => {
  const subscription = createSubscription();
  const entitlement = await backend.call(await signIn(), 'syncEntitlement', {
    receipt: createFakeReceipt(subscription),
    premiumExpiresAt: subscription.expiresAt + DAY_MS,
  });
  assert.equal(entitlement.premiumExpiresAt, subscription.expiresAt);
});

test('a renewal extends premium', async () => {
  const user = await signIn();
  const subscription = createSubscription();
  await syncSubscription(user, subscription);
  const expiresAt = subscription.expiresAt + DAY_MS;
  const entitlement = await syncSubscription(user, { ...subscription, expiresAt });
  assert.equal(entitlement.premiumExpiresAt, expiresAt);
});

test('a refund ends premium early', async () => {
  const user = await signIn();
  const subscription = createSubscription();
  await syncSubscription(user, subscription);
  await syncSubscription(user, { ...subscription, expiresAt: backend.clock.getNow() });
  assert.equal(await hasPremium(user), false);
});

test('a lapsed subscription does not end an active one', async () => {
  const user = await signIn();
  await syncSubscription(user, createSubscription());
  await syncSubscription(user, createSubscription(-DAY_MS));
  assert.equal(await hasPremium(user), true);
});

test('a receipt of another game account is refused', async () => {
  const [buyer, otherUser] = [await signIn(), await signIn()];
  const subscription = createSubscription();
  await syncSubscription(buyer, subscription);
  await assertErrorCode(syncSubscription(otherUser, subscription), 'receipt_in_use');
  assert.equal(await hasPremium(otherUser), false);
});

test('of two accounts that send one receipt at once, exactly one gets premium', async () => {
  const users = [await signIn(), await signIn()];
  const subscription = createSubscription();
  await Promise.allSettled(users.map((user) => syncSubscription(user, subscription)));
  assert.deepEqual((await Promise.all(users.map(hasPremium))).sort(), [false, true]);
});

test('a receipt restores premium after the app account is deleted and created again', async () => {
  const deletedUser = await signIn();
  const subscription = createSubscription();
  await syncSubscription(deletedUser, subscription);
  await backend.call(deletedUser, 'deleteAccount');
  const newUser = await backend.logIn(deletedUser);
  await syncSubscription(newUser, subscription);
  assert.equal(await hasPremium(newUser), true);
});

test('an unreachable store leaves the entitlement unchanged', async (context) => {
  const user = await signIn();
  const subscription = createSubscription();
  await syncSubscription(user, subscription);
  context.mock.method(backend.dependencies.receiptVerifier, 'verifyReceipt', async () => {
    throw new Error('The store is unreachable.');
  });
  await assertErrorCode(syncSubscription(user, subscription), 'internal');
  assert.equal(await hasPremium(user), true);
});

test('a call without a token is refused', async () => {
  await assertErrorCode(syncSubscription(null, createSubscription()), 'unauthenticated');
});

test('a receipt of the wrong type is refused', async () => {
  await assertErrorCode(syncReceipt(await signIn(), { isValid: true }), 'invalid_request');
});

test('an oversized receipt is refused', async () => {
  const receipt = 'x'.repeat(MAX_RECEIPT_LENGTH + 1);
  await assertErrorCode(syncReceipt(await signIn(), receipt), 'invalid_request');
});

test('the production entry point rejects a fake receipt', async () => {
  // The entry point reads its project from the environment when it is imported.
  process.env.GCLOUD_PROJECT = backend.projectId;
  const { syncEntitlement } = await import('../../functions/index.js');
  const user = await signIn();
  const data = { receipt: createFakeReceipt(createSubscription()) };
  await assertErrorCode(syncEntitlement.run({ auth: { uid: user.uid }, data }), 'receipt_invalid');
  assert.equal(await hasPremium(user), false);
});
