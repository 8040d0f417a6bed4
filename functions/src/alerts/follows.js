import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { LIMITS } from '../../domain/limits.js';
import { isPremiumActive } from '../../domain/premium.js';

/**
 * Reads the follows of every user with active premium, as `{user, follow}`. Security rules cannot
 * count documents, so the follow limit is enforced here, in favour of the oldest.
 */
export async function readActiveFollows({ firestore, getNow }) {
  const [users, follows] = await Promise.all([
    firestore.collection('users').where('premiumExpiresAt', '>', getNow()).get(),
    firestore.collectionGroup('follows').get(),
  ]);
  const followsByUid = groupBy(follows.docs, ({ ref }) => ref.parent.parent.id);
  return users.docs
    .map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }))
    .filter((user) => isPremiumActive(user, getNow()))
    .flatMap((user) =>
      sortBy(
        followsByUid[user.id]?.map((snapshot) => snapshot.data()),
        'createdAt',
      )
        .slice(0, LIMITS.followCount)
        .map((follow) => ({ user, follow })),
    );
}
