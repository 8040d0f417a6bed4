import { AppError } from './errors';

const NAMESPACE = 'cache/';
const FORMAT_VERSION = 1;

function getKeyPrefix(uid) {
  return `${NAMESPACE}${uid}/v${FORMAT_VERSION}/`;
}

/** An entry that cannot be parsed counts as absent, and the next sync replaces it. */
function parseEntry(json) {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Removes the cached data of every user but `uid`. Resolves to whether there was any. */
export async function removeOtherCaches(storage, uid) {
  const keys = await storage.getAllKeys();
  const otherKeys = keys.filter(
    (key) => key.startsWith(NAMESPACE) && !key.startsWith(`${NAMESPACE}${uid}/`),
  );
  await storage.multiRemove(otherKeys);
  return otherKeys.length > 0;
}

async function listStoredKeys(storage, prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function readEntries(storage, prefix) {
  const pairs = await storage.multiGet(await listStoredKeys(storage, prefix));
  return pairs.map(([key, json]) => [key.slice(prefix.length), parseEntry(json)]);
}

/**
 * Loads one user's entries from `storage` (AsyncStorage), so that every later read is synchronous.
 * Writes run one after another, and skip a value that is identical to the stored one.
 */
export async function openUserCache(storage, uid) {
  const prefix = getKeyPrefix(uid);
  // An unreadable cache must not block the start: the app opens empty and syncs.
  const entries = new Map(await readEntries(storage, prefix).catch(() => []));
  let queue = Promise.resolve();
  let isClosed = false;

  function enqueueOperation(operation) {
    const result = queue.then(operation).catch((cause) => {
      throw new AppError('storage_failed', { cause });
    });
    queue = result.catch(() => {});
    return result;
  }

  async function writeEntries(valuesByKey) {
    const changes = Object.entries(valuesByKey).filter(
      ([key, value]) => entries.get(key) !== value,
    );
    if (isClosed || changes.length === 0) return;
    await storage.multiSet(changes.map(([key, value]) => [prefix + key, JSON.stringify(value)]));
    changes.forEach(([key, value]) => entries.set(key, value));
  }

  async function removeEntries(keys) {
    await storage.multiRemove(keys.map((key) => prefix + key));
    keys.forEach((key) => entries.delete(key));
  }

  /** Asks the storage for the keys, since `entries` lacks any that could not be read. */
  async function removeAllEntries() {
    await storage.multiRemove(await listStoredKeys(storage, prefix));
    entries.clear();
  }

  return {
    read: (key) => entries.get(key),
    listKeys: () => [...entries.keys()],
    write: (valuesByKey) => enqueueOperation(() => writeEntries(valuesByKey)),
    remove: (keys) => enqueueOperation(() => removeEntries(keys)),
    clear: () => enqueueOperation(removeAllEntries),
    /** Ignores later writes, such as that of a request that outlives a sign-out. */
    close() {
      isClosed = true;
    },
  };
}
