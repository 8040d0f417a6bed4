import { signInWithCustomToken, signOut } from 'firebase/auth';
import { AppError } from '../lib/errors';

const CODES_BY_SDK_CODE = {
  'auth/network-request-failed': 'no_connection',
  'auth/user-token-expired': 'unauthenticated',
  'auth/user-not-found': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/invalid-refresh-token': 'unauthenticated',
};

function throwAppError(cause) {
  throw new AppError(CODES_BY_SDK_CODE[cause.code] ?? 'internal', { cause });
}

export function createAuth(auth) {
  return {
    /**
     * The signed-in user's uid, once his ID token is valid. The Functions SDK would ignore a failed
     * refresh and send no token, which the backend answers like an ended session.
     */
    async getUid() {
      await auth.authStateReady();
      await auth.currentUser?.getIdToken().catch(throwAppError);
      return auth.currentUser?.uid ?? null;
    },
    signIn: (customToken) => signInWithCustomToken(auth, customToken).catch(throwAppError),
    signOut: () => signOut(auth),
  };
}
