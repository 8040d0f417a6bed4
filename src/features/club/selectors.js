import { decodeHistory } from '../../../functions/domain/history/encoding.js';

/** Memoises by the identity of an object, for as long as that object is in use. */
function memoizeByIdentity(compute) {
  const results = new WeakMap();
  return (source) => {
    if (!results.has(source)) results.set(source, compute(source));
    return results.get(source);
  };
}

const decodePlayer = memoizeByIdentity(({ encodedHistory, ...player }) => ({
  ...player,
  history: decodeHistory(encodedHistory),
}));
const listPlayers = memoizeByIdentity((playersById) =>
  Object.values(playersById).map(decodePlayer),
);
const listCurrentPlayers = memoizeByIdentity((playersById) =>
  listCurrent(Object.values(playersById)).map(decodePlayer),
);
const listJuniors = memoizeByIdentity(Object.values);
const listCurrentJuniors = memoizeByIdentity((juniorsById) =>
  listCurrent(Object.values(juniorsById)),
);

function listCurrent(records) {
  return records.filter((record) => !record.isFormer);
}

// Each selector returns the same object until a sync changes its records.
export const selectAllPlayers = (state) => listPlayers(state.playersById);
export const selectPlayers = (state) => listCurrentPlayers(state.playersById);
export const selectAllJuniors = (state) => listJuniors(state.juniorsById);
export const selectJuniors = (state) => listCurrentJuniors(state.juniorsById);

export function selectPlayer(state, playerId) {
  const record = state.playersById[playerId];
  return record ? decodePlayer(record) : null;
}
