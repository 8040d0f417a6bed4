import { randomUUID } from 'expo-crypto';
import { collection, deleteDoc, doc, getDocs, setDoc, updateDoc } from 'firebase/firestore/lite';
import { AppError } from '../lib/errors';

const TIMEOUT_MS = 15_000;

// A request that reached no server has the code `unknown`.
const CODES_BY_SDK_CODE = {
  unknown: 'no_connection',
  unavailable: 'no_connection',
  'deadline-exceeded': 'no_connection',
  'permission-denied': 'permission_denied',
  'not-found': 'not_found',
};

/** Settles like `request`, with the app's error codes. Firestore Lite has no timeout of its own. */
function awaitRequest(request) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('no_connection')), TIMEOUT_MS);
    request
      .then(resolve, (cause) =>
        reject(new AppError(CODES_BY_SDK_CODE[cause.code] ?? 'internal', { cause })),
      )
      .finally(() => clearTimeout(timer));
  });
}

/** Reads and writes the documents that the security rules leave to their owner. */
export function createDocuments(firestore) {
  return {
    createId: () => randomUUID(),
    async listDocuments(path) {
      const snapshot = await awaitRequest(getDocs(collection(firestore, path)));
      return snapshot.docs.map((item) => ({ ...item.data(), id: item.id }));
    },
    setDocument: (path, fields) => awaitRequest(setDoc(doc(firestore, path), fields)),
    updateDocument: (path, changes) => awaitRequest(updateDoc(doc(firestore, path), changes)),
    deleteDocument: (path) => awaitRequest(deleteDoc(doc(firestore, path))),
  };
}
