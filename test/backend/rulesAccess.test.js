import { after, before, describe, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {
  ALERT,
  createPremiumUser,
  createUser,
  OWNER_DOCUMENTS,
  PLAYER_ID,
} from './rulesSupport/documents.js';
import { createRulesEnvironment } from './rulesSupport/environment.js';

const SERVER_COLLECTIONS = [
  'accountDeletions',
  'accountLinks',
  'communityContributions',
  'communityPops',
  'communityShards',
  'followedListings',
  'marketCopies',
  'marketCopies/players/chunks',
  'marketSales',
  'matchReports',
  'pushTokens',
  'subscriptions',
  'throttles',
  'unknownCollection',
];
const SERVER_USER_COLLECTIONS = [
  'juniorHistories',
  'playerHistories',
  'syncState',
  'unknownCollection',
];
const SERVER_DOCUMENT = { value: 1 };

const rules = await createRulesEnvironment();
const owner = await rules.signInUser(createPremiumUser());
const otherUser = await rules.signInUser(createPremiumUser());
const deletedUser = await rules.signInUser(createPremiumUser());
await rules.deleteAsServer(deletedUser.path);
after(() => rules.close());

const CALLERS_WITHOUT_ACCESS = [
  { callerName: 'another user', firestore: otherUser.firestore, path: owner.path },
  { callerName: 'a signed-out caller', firestore: rules.signedOutFirestore, path: owner.path },
  { callerName: 'the token of a deleted account', ...deletedUser },
];

/** Checks all five operations against a stored document, with data that is otherwise valid. */
async function assertNoAccess(firestore, collectionPath, data) {
  const storedPath = `${collectionPath}/${PLAYER_ID}`;
  const reference = doc(firestore, storedPath);
  await rules.deleteAsServer(storedPath);
  await assertFails(setDoc(reference, data));
  await rules.writeAsServer(storedPath, data);
  await Promise.all([
    assertFails(getDoc(reference)),
    assertFails(getDocs(collection(firestore, collectionPath))),
    assertFails(updateDoc(reference, data)),
    assertFails(deleteDoc(reference)),
  ]);
}

describe('users', () => {
  test('the owner reads the user document', async () => {
    await assertSucceeds(getDoc(doc(owner.firestore, owner.path)));
  });

  test('the owner cannot delete the user document', async () => {
    await assertFails(deleteDoc(doc(owner.firestore, owner.path)));
  });

  test('a signed-in user cannot list users', async () => {
    await assertFails(getDocs(collection(owner.firestore, 'users')));
  });

  for (const { callerName, firestore, path } of CALLERS_WITHOUT_ACCESS) {
    test(`${callerName} can neither read nor write the user document`, async () => {
      const reference = doc(firestore, path);
      await assertFails(getDoc(reference));
      await assertFails(setDoc(reference, createUser()));
      await assertFails(setDoc(reference, { language: 'de' }, { merge: true }));
      await assertFails(deleteDoc(reference));
    });
  }
});

for (const [name, data] of Object.entries({ ...OWNER_DOCUMENTS, alerts: ALERT })) {
  describe(`users/{uid}/${name}`, () => {
    test('the owner gets and lists documents', async () => {
      await assertSucceeds(getDoc(doc(owner.firestore, owner.path, name, `${PLAYER_ID}`)));
      await assertSucceeds(getDocs(collection(owner.firestore, owner.path, name)));
    });

    test('a query across all users is denied', async () => {
      await assertFails(getDocs(collectionGroup(owner.firestore, name)));
    });

    for (const { callerName, firestore, path } of CALLERS_WITHOUT_ACCESS) {
      test(`${callerName} can neither read nor write`, async () => {
        await assertNoAccess(firestore, `${path}/${name}`, data);
      });
    }
  });
}

describe('owner-written collections', () => {
  for (const [name, data] of Object.entries(OWNER_DOCUMENTS)) {
    test(`the owner creates, updates and deletes a document of ${name}`, async () => {
      const user = await rules.signInUser(name === 'follows' ? createPremiumUser() : createUser());
      const reference = doc(user.firestore, user.path, name, `${PLAYER_ID}`);
      await assertSucceeds(setDoc(reference, data));
      await assertSucceeds(updateDoc(reference, data));
      await assertSucceeds(deleteDoc(reference));
    });
  }
});

const USERS_WITHOUT_PREMIUM = {
  'a free user': createUser(),
  'a user whose premium expired': createUser({ isPremium: true, premiumExpiresAt: Date.now() }),
};

for (const [userName, userData] of Object.entries(USERS_WITHOUT_PREMIUM)) {
  describe(`follows of ${userName}`, () => {
    async function signInWithFollow() {
      const user = await rules.signInUser(userData);
      const followPath = `${user.path}/follows/${PLAYER_ID}`;
      await rules.writeAsServer(followPath, OWNER_DOCUMENTS.follows);
      return doc(user.firestore, followPath);
    }

    test('cannot be created', async () => {
      const user = await rules.signInUser(userData);
      const reference = doc(user.firestore, user.path, 'follows', `${PLAYER_ID}`);
      await assertFails(setDoc(reference, OWNER_DOCUMENTS.follows));
    });

    test('cannot be updated', async () => {
      await assertFails(updateDoc(await signInWithFollow(), { alertSold: false }));
    });

    test('can be read', async () => {
      await assertSucceeds(getDoc(await signInWithFollow()));
    });

    test('can be deleted', async () => {
      await assertSucceeds(deleteDoc(await signInWithFollow()));
    });
  });
}

describe('alerts', () => {
  const alertPath = `${owner.path}/alerts/fired`;
  const reference = doc(owner.firestore, alertPath);
  before(() => rules.writeAsServer(alertPath, ALERT));

  test('the owner marks an alert as read', async () => {
    await assertSucceeds(updateDoc(reference, { read: true }));
  });

  test('read must be a boolean', async () => {
    await assertFails(updateDoc(reference, { read: 'yes' }));
  });

  test('the owner cannot change another field', async () => {
    await assertFails(updateDoc(reference, { read: true, type: 'sold' }));
  });

  test('the owner cannot add an unknown field', async () => {
    await assertFails(updateDoc(reference, { read: true, isPremium: true }));
  });

  test('the owner cannot create an alert', async () => {
    await assertFails(setDoc(doc(owner.firestore, owner.path, 'alerts', 'new'), ALERT));
  });

  test('the owner cannot delete an alert', async () => {
    await assertFails(deleteDoc(reference));
  });
});

describe('server-only collections', () => {
  const CLIENTS = [owner.firestore, otherUser.firestore, rules.signedOutFirestore];
  const collectionPaths = [
    ...SERVER_COLLECTIONS,
    ...SERVER_USER_COLLECTIONS.map((name) => `${owner.path}/${name}`),
  ];

  for (const collectionPath of collectionPaths) {
    test(`no client reads or writes ${collectionPath.replace(owner.path, 'users/{uid}')}`, async () => {
      for (const firestore of CLIENTS) {
        await assertNoAccess(firestore, collectionPath, SERVER_DOCUMENT);
      }
    });
  }
});
