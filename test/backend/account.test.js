import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { FINAL_PURGE_DELAY_MS } from '../../functions/src/account/deletion.js';
import { MAX_REQUEST_BYTES } from '../../functions/src/platform/defineCallable.js';
import { getUserRef } from '../../functions/src/platform/index.js';
import { OWNER_DOCUMENTS } from './rulesSupport/documents.js';
import { assertErrorCode, createTestBackend } from './support/index.js';

const backend = await createTestBackend();
const { firestore } = backend;
const { auth } = backend.dependencies;
after(() => backend.close());

/** A signed-in user with synced data, owner documents, a push token and an Auth account. */
async function createPopulatedUser() {
  const user = await backend.signIn({ template: 'newcomer' });
  const pushDevice = { token: `token-${user.uid}`, platform: 'android', language: 'en' };
  await Promise.all([
    auth.createUser({ uid: user.uid }),
    backend.syncFully(user),
    backend.call(user, 'registerPushToken', pushDevice),
    ...Object.entries(OWNER_DOCUMENTS).map(([name, data]) =>
      getUserRef(firestore, user.uid).collection(name).add(data),
    ),
  ]);
  return user;
}

/** The paths of what is stored under the uid, and of top-level documents that contain it. */
async function findUserData({ uid }) {
  const subcollections = await getUserRef(firestore, uid).listCollections();
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots
    .flatMap((snapshot) => snapshot.docs)
    .filter((document) => JSON.stringify(document.data()).includes(uid));
  const { users: authUsers } = await auth.getUsers([{ uid }]);
  return [
    ...subcollections.map((collection) => collection.path),
    ...documents.map((document) => document.ref.path),
    ...authUsers.map(() => `auth/${uid}`),
  ];
}

const deleteAccount = (user) => backend.call(user, 'deleteAccount');

function failNextCall(context, target, methodName) {
  context.mock.method(target, methodName).mock.mockImplementationOnce(async () => {
    throw new Error(`${methodName} is unavailable.`);
  });
}

function runPurgeAfterDelay() {
  backend.clock.advance(FINAL_PURGE_DELAY_MS);
  return backend.functions.accountPurge.run({});
}

test('deletion removes all data of the user and the Auth account', async () => {
  const user = await createPopulatedUser();
  await deleteAccount(user);
  assert.deepEqual(await findUserData(user), []);
});

test('deletion leaves other users untouched', async () => {
  const [user, otherUser] = await Promise.all([createPopulatedUser(), createPopulatedUser()]);
  const expectedPaths = await findUserData(otherUser);
  await deleteAccount(user);
  assert.deepEqual(await findUserData(otherUser), expectedPaths);
});

test('deletion leaves the anonymous community rows', async () => {
  const user = await backend.signIn({ playerCount: 4, juniorCount: 0 });
  await backend.syncFully(user);
  await backend.call(user, 'contributePop');
  const listPops = async () =>
    (await firestore.collection('communityPops').get()).docs.map((pop) => pop.data());
  const expectedPops = await listPops();
  await deleteAccount(user);
  assert.notDeepEqual(expectedPops, []);
  assert.deepEqual(await listPops(), expectedPops);
});

test('a token issued before the deletion cannot call a function', async () => {
  const user = await createPopulatedUser();
  await deleteAccount(user);
  await assertErrorCode(backend.syncFully(user), 'unauthenticated');
});

test('the next sign-in creates a new, empty account', async () => {
  const user = await createPopulatedUser();
  await deleteAccount(user);
  const newUser = await backend.logIn(user);
  assert.notEqual(newUser.uid, user.uid);
  assert.deepEqual(await getUserRef(firestore, newUser.uid).listCollections(), []);
});

test('a repeated call with the old token leaves the new account intact', async () => {
  const user = await createPopulatedUser();
  await deleteAccount(user);
  const newUser = await backend.logIn(user);
  await deleteAccount(user);
  assert.equal((await backend.logIn(user)).uid, newUser.uid);
});

for (const [target, methodName] of [
  [firestore, 'recursiveDelete'],
  [auth, 'deleteUser'],
]) {
  test(`a retry finishes a deletion that failed in ${methodName}`, async (context) => {
    const user = await createPopulatedUser();
    failNextCall(context, target, methodName);
    await assertErrorCode(deleteAccount(user), 'internal');
    await deleteAccount(user);
    assert.deepEqual(await findUserData(user), []);
  });
}

test('the scheduled purge finishes a failed deletion that was not retried', async (context) => {
  const user = await createPopulatedUser();
  failNextCall(context, firestore, 'recursiveDelete');
  await assertErrorCode(deleteAccount(user), 'internal');
  await runPurgeAfterDelay();
  assert.deepEqual(await findUserData(user), []);
});

test('the scheduled purge removes what an overlapping sync wrote', async () => {
  const user = await createPopulatedUser();
  await deleteAccount(user);
  await getUserRef(firestore, user.uid).collection('playerHistories').add({ week: 1 });
  await runPurgeAfterDelay();
  assert.deepEqual(await findUserData(user), []);
});

test('the scheduled purge removes the record of the deletion', async () => {
  await deleteAccount(await backend.signIn({ template: 'newcomer' }));
  await runPurgeAfterDelay();
  assert.deepEqual(await firestore.collection('accountDeletions').listDocuments(), []);
});

test('a call without a token is refused', async () => {
  await assertErrorCode(deleteAccount(null), 'unauthenticated');
});

test('a request of the wrong type is refused', async () => {
  const user = await backend.signIn({ template: 'newcomer' });
  await assertErrorCode(backend.call(user, 'deleteAccount', 'all'), 'invalid_request');
});

test('an oversized request is refused', async () => {
  const user = await backend.signIn({ template: 'newcomer' });
  const data = { reason: 'x'.repeat(MAX_REQUEST_BYTES) };
  await assertErrorCode(backend.call(user, 'deleteAccount', data), 'invalid_request');
});
