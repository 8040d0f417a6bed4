/** The keys of `user.notifications`. Each is also an Android channel. */
export const NOTIFICATION_KINDS = ['training', 'matches', 'alerts', 'deadlines'];

/** Creates the channels, or renames them in the language of `t`. */
export function createChannels(notifications, t) {
  return notifications.createChannels(
    NOTIFICATION_KINDS.map((kind) => ({
      id: kind,
      name: t(`notifications.kinds.${kind}.name`),
      description: t(`notifications.kinds.${kind}.description`),
    })),
  );
}
