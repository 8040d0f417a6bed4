import { readUser } from '../platform/index.js';
import { translatePush } from './texts.js';
import { deletePushToken, readPushTokensOfUser } from './tokens.js';

/**
 * Sends `message` to one device and deletes its token if the provider rejects it.
 *
 * @param message `{data, collapseId, alert?}`. Without `alert` (`{kind, title, body}`) the push is silent.
 * @returns 'sent', 'invalid_token' or 'failed'.
 */
export async function sendPushToDevice({ firestore, pushSender, logger }, device, message) {
  try {
    const outcome = await pushSender.send(device, message);
    if (outcome === 'invalid_token') await deletePushToken(firestore, device);
    return outcome;
  } catch (error) {
    logger.warn('Push delivery failed', { platform: device.platform, reason: error.message });
    return 'failed';
  }
}

export function countFailures(outcomes) {
  return outcomes.filter((outcome) => outcome === 'failed').length;
}

/**
 * Shows a notification on every device of a user who has not turned `kind` off.
 *
 * @param push.messageKey A key of ./locales with a `title` and a `body`, which interpolate `values`.
 * @param push.target `{route, params?}`: the screen that a tap opens.
 * @param push.collapseId A later push with the same id replaces this one on the device.
 * @param push.excludedDeviceIds Devices to skip, such as the `sentDeviceIds` of an earlier attempt.
 * @returns `{sentDeviceIds, failedCount}`. A push that failed on a device is worth a retry.
 */
export async function sendPushToUser(
  dependencies,
  uid,
  { kind, messageKey, values, target, collapseId, excludedDeviceIds = [] },
) {
  const user = await readUser(dependencies.firestore, uid);
  if (!user?.notifications[kind]) return { sentDeviceIds: [], failedCount: 0 };

  const documents = (await readPushTokensOfUser(dependencies.firestore, uid)).filter(
    ({ id }) => !excludedDeviceIds.includes(id),
  );
  const outcomes = await Promise.all(
    documents.map(async (document) => {
      const device = document.data();
      const text = await translatePush({
        messageKey,
        values,
        language: user.language ?? device.language,
      });
      return sendPushToDevice(dependencies, device, {
        alert: { kind, ...text },
        data: { target },
        collapseId,
      });
    }),
  );
  return {
    sentDeviceIds: documents.filter((_, index) => outcomes[index] === 'sent').map(({ id }) => id),
    failedCount: countFailures(outcomes),
  };
}
