import { HOUR_MS } from '../../domain/calendar.js';
import { getAccountLinkRef } from '../auth/linkAccount.js';
import { getUserRef } from '../platform/index.js';
import { deletePushTokensOfUser } from '../push/tokens.js';

/** After this long, no call that began before a deletion still runs and its tokens have expired. */
export const FINAL_PURGE_DELAY_MS = HOUR_MS;

function getDeletionsRef(firestore) {
  return firestore.collection('accountDeletions');
}

/** Ends all access in one commit: the rules and the functions require the user document. */
function closeAccount({ firestore, getNow }, user) {
  return firestore
    .batch()
    .delete(getUserRef(firestore, user.id))
    .delete(getAccountLinkRef(firestore, user.gameUserId))
    .set(getDeletionsRef(firestore).doc(user.id), { requestedAt: getNow() })
    .commit();
}

async function deleteAuthUser(auth, uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

async function purgeAccount({ firestore, auth }, uid) {
  await deletePushTokensOfUser(firestore, uid);
  await firestore.recursiveDelete(getUserRef(firestore, uid));
  await deleteAuthUser(auth, uid);
}

/** Idempotent. `user` is null on a retry, when an earlier call has already closed the account. */
export async function deleteUserAccount(dependencies, { uid, user }) {
  if (user) await closeAccount(dependencies, user);
  await purgeAccount(dependencies, uid);
}

/**
 * Purges each closed account a last time. This finishes a deletion that failed and was not
 * retried, and removes what a sync that overlapped the deletion wrote.
 */
export async function purgeClosedAccounts(dependencies) {
  const { firestore, getNow, logger } = dependencies;
  const deletions = await getDeletionsRef(firestore)
    .where('requestedAt', '<=', getNow() - FINAL_PURGE_DELAY_MS)
    .get();
  for (const deletion of deletions.docs) {
    try {
      await purgeAccount(dependencies, deletion.id);
      await deletion.ref.delete();
    } catch (error) {
      logger.error('Account purge failed; the next run retries it', {
        uid: deletion.id,
        stack: error.stack,
      });
    }
  }
}
