import pLimit from 'p-limit';
import { LIMITS } from '../../domain/limits.js';
import { isPremiumActive } from '../../domain/premium.js';
import { getUserRef } from '../platform/index.js';

const USER_CONCURRENCY = 32;

/** Security rules cannot count documents, so the query enforces the limit, in favour of the oldest. */
async function readFollowsOfUser(firestore, user) {
  const { docs } = await getUserRef(firestore, user.id)
    .collection('follows')
    .orderBy('createdAt')
    .limit(LIMITS.followCount)
    .get();
  return docs.map((snapshot) => ({ user, follow: snapshot.data() }));
}

/** Reads the follows of every user with active premium, as `{user, follow}`. */
export async function readActiveFollows({ firestore, getNow }) {
  const { docs } = await firestore
    .collection('users')
    .where('premiumExpiresAt', '>', getNow())
    .get();
  const users = docs
    .map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }))
    .filter((user) => isPremiumActive(user, getNow()));
  const limit = pLimit(USER_CONCURRENCY);
  return (await Promise.all(users.map((user) => limit(readFollowsOfUser, firestore, user)))).flat();
}
