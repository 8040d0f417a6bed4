import { signInWithCustomToken, signOut } from 'firebase/auth';
import { AppError } from '../lib/errors';

export function createAuth(auth) {
  return {
    async getUid() {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },
    async signIn(customToken) {
      try {
        await signInWithCustomToken(auth, customToken);
      } catch (cause) {
        throw new AppError(
          cause.code === 'auth/network-request-failed' ? 'no_connection' : 'internal',
          { cause },
        );
      }
    },
    signOut: () => signOut(auth),
  };
}
