import { randomUUID } from 'node:crypto';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { compressJson, decompressJson } from './compression.js';

// Below Firestore's limit of 1 MiB per document.
const CHUNK_BYTES = 900_000;
const INITIAL_STATE = { revision: null, refreshedAt: 0, leaseExpiresAt: 0 };

export function getCopyRef(firestore, copyId) {
  return firestore.collection('marketCopies').doc(copyId);
}

async function readChunks(copyRef) {
  const snapshot = await copyRef.collection('chunks').get();
  const chunks = sortBy(
    snapshot.docs.map((document) => document.data()),
    'index',
  );
  // A smaller copy leaves the last chunks of its predecessor in place.
  const currentChunks = chunks.filter(({ revision }) => revision === chunks[0].revision);
  return decompressJson(Buffer.concat(currentChunks.map(({ bytes }) => bytes)));
}

/**
 * Stores one copy of a market as a small state document, `{revision, refreshedAt, leaseExpiresAt}`,
 * and its compressed content in chunks. The instance keeps the content of the last revision read.
 */
export function createCopyStore(firestore, copyId) {
  const copyRef = getCopyRef(firestore, copyId);
  let cached = null;

  const toState = (snapshot) => ({ ...INITIAL_STATE, ...snapshot.data() });

  async function readState() {
    return toState(await copyRef.get());
  }

  /** The content of `state.revision` or of a later one, or null if nothing has been written. */
  async function readContent({ revision }) {
    if (revision === null) return null;
    if (cached?.revision !== revision) cached = { revision, content: readChunks(copyRef) };
    try {
      return await cached.content;
    } catch (error) {
      cached = null;
      throw error;
    }
  }

  /** Replaces the content atomically and ends the lease. */
  async function writeContent(content) {
    const revision = randomUUID();
    const compressed = await compressJson(content);
    const batch = firestore.batch();
    range(0, compressed.length, CHUNK_BYTES).forEach((offset, index) => {
      const bytes = compressed.subarray(offset, offset + CHUNK_BYTES);
      batch.set(copyRef.collection('chunks').doc(String(index)), { revision, index, bytes });
    });
    batch.set(copyRef, { revision, refreshedAt: content.refreshedAt, leaseExpiresAt: 0 });
    await batch.commit();
    cached = { revision, content };
  }

  /** Takes the exclusive right to refresh. Fails if another caller has changed `state` since. */
  function acquireLease(state, leaseExpiresAt) {
    return firestore.runTransaction(async (transaction) => {
      const current = toState(await transaction.get(copyRef));
      if (current.revision !== state.revision || current.leaseExpiresAt !== state.leaseExpiresAt)
        return false;
      transaction.set(copyRef, { leaseExpiresAt }, { merge: true });
      return true;
    });
  }

  function setLeaseExpiry(leaseExpiresAt) {
    return copyRef.set({ leaseExpiresAt }, { merge: true });
  }

  return { readState, readContent, writeContent, acquireLease, setLeaseExpiry };
}
