export function getUserRef(firestore, uid) {
  return firestore.collection('users').doc(uid);
}

/** Returns the user document with its `id`, or null if the account does not exist. */
export async function readUser(firestore, uid) {
  const snapshot = await getUserRef(firestore, uid).get();
  return snapshot.exists ? { ...snapshot.data(), id: uid } : null;
}
