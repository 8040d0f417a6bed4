import { randomUUID } from 'node:crypto';
import { getUserRef } from '../platform/index.js';

/** The document that maps a game account to its uid. */
export function getAccountLinkRef(firestore, gameUserId) {
  return firestore.collection('accountLinks').doc(String(gameUserId));
}

function createUser({ id, gameUserId, teamId, countryCode, currency, createdAt }) {
  return {
    id,
    gameUserId,
    teamId,
    countryCode,
    currency,
    language: null,
    shareCommunity: true,
    notifications: { training: true, alerts: true, matches: true, deadlines: true },
    isPremium: false,
    premiumExpiresAt: null,
    createdAt,
  };
}

/** Returns the uid of a game account, and creates the app account if there is none. */
export function linkAccount({ firestore, getNow }, { gameUserId, teamId, countryCode, currency }) {
  const linkRef = getAccountLinkRef(firestore, gameUserId);
  return firestore.runTransaction(async (transaction) => {
    const linkedUid = (await transaction.get(linkRef)).get('uid');
    const user = linkedUid && (await transaction.get(getUserRef(firestore, linkedUid)));
    if (user?.exists) {
      transaction.update(user.ref, { teamId, countryCode, currency });
      return linkedUid;
    }
    const id = randomUUID();
    transaction.set(linkRef, { uid: id });
    transaction.create(
      getUserRef(firestore, id),
      createUser({ id, gameUserId, teamId, countryCode, currency, createdAt: getNow() }),
    );
    return id;
  });
}
