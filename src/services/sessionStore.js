import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'session';
// The background sync must be able to read the session while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps `{ uid, gameSession }` in the phone's keychain. */
export function createSessionStore() {
  return {
    readSession: async () => JSON.parse(await getItemAsync(KEY, OPTIONS)),
    writeSession: (session) => setItemAsync(KEY, JSON.stringify(session), OPTIONS),
    clearSession: () => deleteItemAsync(KEY, OPTIONS),
  };
}
