import keyBy from 'lodash/keyBy';
import { defineStore } from '../../lib/defineStore';
import { readClubState, writeClubState } from './clubCache';

function mergeRecords(recordsById, changedRecords) {
  return changedRecords.length > 0
    ? { ...recordsById, ...keyBy(changedRecords, 'id') }
    : recordsById;
}

/** The synced club, its players and the user's account. */
export const clubStore = defineStore({
  name: 'club',
  initialState: {
    cursor: null,
    user: null,
    club: null,
    playersById: {},
    juniorsById: {},
    backfill: null,
    lastSyncedAt: null,
    /** Whether the user has passed the screen that explains community sharing. */
    isOnboarded: false,
    /** Counts local changes to `user`, so that a sync that began earlier does not undo them. */
    userRevision: 0,
    runningSync: null,
    syncError: null,
  },
  createActions({ set, get, scope }) {
    function saveChanges(changes) {
      set(changes);
      return writeClubState(scope.cache, get()).then(
        () => scope.reportStorageError(null),
        scope.reportStorageError,
      );
    }

    function mergeUser(changes) {
      return saveChanges({
        user: { ...get().user, ...changes },
        userRevision: get().userRevision + 1,
      });
    }

    return {
      ...readClubState(scope.cache),
      mergeUser,
      completeOnboarding: () => saveChanges({ isOnboarded: true }),

      applySyncResponse(response, requestUserRevision) {
        const state = get();
        return saveChanges({
          cursor: response.cursor,
          user: requestUserRevision === state.userRevision ? response.user : state.user,
          club: response.club ?? state.club,
          playersById: mergeRecords(state.playersById, response.players),
          juniorsById: mergeRecords(state.juniorsById, response.juniors),
          backfill: response.backfill,
          lastSyncedAt: Date.now(),
        });
      },

      /** Saves `language`, `shareCommunity` or the whole `notifications` map. Rejects on failure. */
      async updateUserSettings(changes) {
        await scope.runRequest(() =>
          scope.services.documents.updateDocument(`users/${scope.uid}`, changes),
        );
        await mergeUser(changes);
      },
    };
  },
});
