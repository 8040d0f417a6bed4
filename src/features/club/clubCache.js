import keyBy from 'lodash/keyBy';
import mapKeys from 'lodash/mapKeys';
import pick from 'lodash/pick';

// Android reads at most 2 MB per key, so each player and junior has a key of his own.
const CLUB_KEY = 'club';
const CLUB_FIELDS = ['cursor', 'user', 'club', 'backfill', 'lastSyncedAt', 'isOnboarded'];
const getPlayerKey = (id) => `player/${id}`;
const getJuniorKey = (id) => `junior/${id}`;

const isPlayer = (record) => Boolean(record?.skills) && typeof record.encodedHistory === 'string';
const isJunior = (record) => Array.isArray(record?.history);

function isClubEntry(entry) {
  return (
    Boolean(entry?.user && entry.club?.today) &&
    [entry.playerIds, entry.juniorIds].every(Array.isArray)
  );
}

/** The cached club state. If a record is missing or corrupt, the cursor is null: a full sync follows. */
export function readClubState(cache) {
  const entry = cache.read(CLUB_KEY);
  if (!isClubEntry(entry)) return {};
  const players = entry.playerIds.map((id) => cache.read(getPlayerKey(id))).filter(isPlayer);
  const juniors = entry.juniorIds.map((id) => cache.read(getJuniorKey(id))).filter(isJunior);
  const isComplete =
    players.length === entry.playerIds.length && juniors.length === entry.juniorIds.length;
  return {
    ...pick(entry, CLUB_FIELDS),
    cursor: isComplete ? entry.cursor : null,
    playersById: keyBy(players, 'id'),
    juniorsById: keyBy(juniors, 'id'),
  };
}

/** Writes the cursor last, so that a write that is cut short only repeats a sync. */
export async function writeClubState(cache, state) {
  await cache.write({
    ...mapKeys(state.playersById, ({ id }) => getPlayerKey(id)),
    ...mapKeys(state.juniorsById, ({ id }) => getJuniorKey(id)),
  });
  await cache.write({
    [CLUB_KEY]: {
      ...pick(state, CLUB_FIELDS),
      playerIds: Object.keys(state.playersById),
      juniorIds: Object.keys(state.juniorsById),
    },
  });
}
