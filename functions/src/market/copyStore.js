import { randomUUID } from 'node:crypto';
import { GrpcStatus } from 'firebase-admin/firestore';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { compressJson, decompressJson } from './compression.js';

// Below Firestore's limit of 1 MiB per document.
const CHUNK_BYTES = 900_000;
const CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS];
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

  async function readState() {
    const snapshot = await copyRef.get();
    return { ...INITIAL_STATE, ...snapshot.data(), updateTime: snapshot.updateTime };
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

  /** Takes the exclusive right to refresh. Returns false if another caller has changed `state`. */
  async function acquireLease({ updateTime }, leaseExpiresAt) {
    try {
      if (updateTime) await copyRef.update({ leaseExpiresAt }, { lastUpdateTime: updateTime });
      else await copyRef.create({ leaseExpiresAt });
      return true;
    } catch (error) {
      if (CONFLICT_CODES.includes(error.code)) return false;
      throw error;
    }
  }

  function setLeaseExpiry(leaseExpiresAt) {
    return copyRef.set({ leaseExpiresAt }, { merge: true });
  }

  return { readState, readContent, writeContent, acquireLease, setLeaseExpiry };
}
