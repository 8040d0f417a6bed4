import isEqual from 'lodash/isEqual.js';
import { BackendError, getUserRef } from '../platform/index.js';

// Every write increments the `version` of the user's sync state and stamps it on the records that
// changed, in one transaction. A cursor is such a version, so it can never skip a change.
const FORMAT_VERSION = 1;
const COLLECTIONS = { players: 'playerHistories', juniors: 'juniorHistories' };

const INITIAL_STATE = {
  formatVersion: FORMAT_VERSION,
  version: 0,
  clubVersion: 0,
  club: null,
  squadDigest: null,
  observedAt: 0,
  memberIds: { players: [], juniors: [] },
  backfillTasks: [],
  backfillTotalCount: 0,
  deferredTasks: [],
};

function toState(snapshot) {
  return { ...INITIAL_STATE, ...snapshot.data() };
}

function toRecord(snapshot) {
  const { version, ...record } = snapshot.data();
  return record;
}

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Access to one user's synced game data. `kind` is 'players' or 'juniors'. */
export function createSyncStore(firestore, uid) {
  const userRef = getUserRef(firestore, uid);
  const stateRef = userRef.collection('syncState').doc('current');
  const getCollection = (kind) => userRef.collection(COLLECTIONS[kind]);
  const getRecordRef = (kind, id) => getCollection(kind).doc(String(id));

  async function readState() {
    return toState(await stateRef.get());
  }

  async function readChangedRecords(kind, sinceVersion) {
    return (await getCollection(kind).where('version', '>', sinceVersion).get()).docs.map(toRecord);
  }

  async function readRecordsOfKind(reader, kind, ids) {
    if (ids.length === 0) return [];
    const snapshots = await reader.getAll(...ids.map((id) => getRecordRef(kind, id)));
    return snapshots.filter((snapshot) => snapshot.exists).map(toRecord);
  }

  /** Reads the existing records among `ids`; both are `{players, juniors}`. */
  async function readRecords(ids, reader = firestore) {
    const [players, juniors] = await Promise.all([
      readRecordsOfKind(reader, 'players', ids.players),
      readRecordsOfKind(reader, 'juniors', ids.juniors),
    ]);
    return { players, juniors };
  }

  /**
   * Applies one change atomically and returns the new state.
   *
   * @param selectIds `(state) => ({players, juniors})`, the ids of the records to read.
   * @param computeChange `({state, players, juniors}) => ({state, players, juniors})`. It receives
   *   maps by id, and returns the changed fields of the state and arrays of records, or null.
   */
  function update(selectIds, computeChange) {
    return firestore.runTransaction(async (transaction) => {
      const [user, stateSnapshot] = await transaction.getAll(userRef, stateRef);
      if (!user.exists) throw new BackendError('unauthenticated', 'The account has been deleted.');
      const state = toState(stateSnapshot);
      const { players, juniors } = await readRecords(selectIds(state), transaction);
      const stored = { state, players: indexById(players), juniors: indexById(juniors) };
      const change = computeChange(stored);
      if (!change) return state;

      const version = state.version + 1;
      for (const kind of Object.keys(COLLECTIONS)) {
        change[kind]
          .filter((record) => !isEqual(record, stored[kind].get(record.id)))
          .forEach((record) =>
            transaction.set(getRecordRef(kind, record.id), { ...record, version }),
          );
      }
      const nextState = { ...state, ...change.state, version };
      if (!isEqual(nextState.club, state.club)) nextState.clubVersion = version;
      transaction.set(stateRef, nextState);
      return nextState;
    });
  }

  return { readState, readChangedRecords, readRecords, update };
}
