import { createHash } from 'node:crypto';

export const MAX_DEVICES_PER_USER = 10;

export function getPushTokensRef(firestore) {
  return firestore.collection('pushTokens');
}

/** A token's document id is its hash, so that it has one owner at a time and ids are uniformly distributed. */
function getPushTokenRef(firestore, token) {
  return getPushTokensRef(firestore).doc(createHash('sha256').update(token).digest('hex'));
}

export async function readPushTokensOfUser(firestore, uid) {
  return (await getPushTokensRef(firestore).where('uid', '==', uid).get()).docs;
}

function deleteDocuments(documents) {
  return Promise.all(documents.map((document) => document.ref.delete()));
}

/** Stores `{token, platform, language, uid, registeredAt}` and drops the user's oldest devices beyond the limit. */
export async function savePushToken(firestore, device) {
  await getPushTokenRef(firestore, device.token).set(device);
  const documents = await readPushTokensOfUser(firestore, device.uid);
  const newestFirst = documents.toSorted(
    (first, second) => second.get('registeredAt') - first.get('registeredAt'),
  );
  await deleteDocuments(newestFirst.slice(MAX_DEVICES_PER_USER));
}

/** Deletes `token` unless it now belongs to another user. */
export function deletePushToken(firestore, { token, uid }) {
  return firestore.runTransaction(async (transaction) => {
    const document = await transaction.get(getPushTokenRef(firestore, token));
    if (document.get('uid') === uid) transaction.delete(document.ref);
  });
}

export async function deletePushTokensOfUser(firestore, uid) {
  await deleteDocuments(await readPushTokensOfUser(firestore, uid));
}
