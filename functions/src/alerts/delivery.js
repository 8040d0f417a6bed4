import { FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/calendar.js';
import { toDisplayAmount } from '../../domain/currency.js';
import { isPremiumActive } from '../../domain/premium.js';
import { getUserRef, readUser } from '../platform/index.js';
import { sendPushToUser } from '../push/sendPush.js';

// An alert has a `pushDueAt` until its push is delivered. Whoever sets it holds the push until then,
// so a run that overlaps does not send it too, and a run that dies leaves it to the next one.
// Meanwhile `deliveredDeviceIds` lists the devices that a retry skips.
export const PUSH_LEASE_MS = 5 * MINUTE_MS;
const MAX_PUSH_AGE_MS = HOUR_MS;
const ALERT_RETENTION_MS = 30 * DAY_MS;

/** Resolves to whether `write` succeeded, where `conflictStatus` means that another run was first. */
async function tryWrite(write, conflictStatus) {
  try {
    await write;
    return true;
  } catch (error) {
    if (error.code === conflictStatus) return false;
    throw error;
  }
}

function finishPush(ref) {
  return ref.update({ pushDueAt: FieldValue.delete(), deliveredDeviceIds: FieldValue.delete() });
}

async function pushAlert(dependencies, { user, ref, alert }) {
  const { symbol, rate } = user.currency;
  const { sentDeviceIds, failedCount } = await sendPushToUser(dependencies, user.id, {
    kind: 'alerts',
    messageKey: `alerts.${alert.type}`,
    values: {
      playerName: alert.playerName,
      price: alert.price === null ? null : toDisplayAmount(alert.price, rate),
      currencySymbol: symbol,
    },
    target: { route: 'ListedPlayer', params: { playerId: alert.playerId } },
    collapseId: ref.id,
    excludedDeviceIds: alert.deliveredDeviceIds,
  });
  if (failedCount === 0) {
    await finishPush(ref);
  } else if (sentDeviceIds.length > 0) {
    await ref.update({ deliveredDeviceIds: FieldValue.arrayUnion(...sentDeviceIds) });
  }
}

/** Stores and pushes a due alert, unless it has fired before. Returns whether it fired now. */
export async function fireAlert(dependencies, { user, follow, dueAlert: { id, ...details } }) {
  const ref = getUserRef(dependencies.firestore, user.id).collection('alerts').doc(id);
  const now = dependencies.getNow();
  const alert = {
    ...details,
    playerId: follow.playerId,
    playerName: follow.playerName,
    firedAt: now,
    read: false,
    pushDueAt: now + PUSH_LEASE_MS,
    expiresAt: Timestamp.fromMillis(now + ALERT_RETENTION_MS),
  };
  const isNew = await tryWrite(ref.create(alert), GrpcStatus.ALREADY_EXISTS);
  if (isNew) await pushAlert(dependencies, { user, ref, alert });
  return isNew;
}

/** Reads the alerts whose push failed or whose run died. */
export async function readUndeliveredAlerts({ firestore, getNow }) {
  return (await firestore.collectionGroup('alerts').where('pushDueAt', '<=', getNow()).get()).docs;
}

/** Sends the push of a stored alert again, unless it has become stale. */
export async function retryPush(dependencies, snapshot) {
  const { ref, updateTime } = snapshot;
  const alert = snapshot.data();
  const now = dependencies.getNow();
  const lease = ref.update({ pushDueAt: now + PUSH_LEASE_MS }, { lastUpdateTime: updateTime });
  if (!(await tryWrite(lease, GrpcStatus.FAILED_PRECONDITION))) return;

  const user = await readUser(dependencies.firestore, ref.parent.parent.id);
  if (isPremiumActive(user, now) && now - alert.firedAt < MAX_PUSH_AGE_MS) {
    await pushAlert(dependencies, { user, ref, alert });
  } else {
    await finishPush(ref);
  }
}
