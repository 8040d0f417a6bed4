import sortBy from 'lodash/sortBy';

/** iOS keeps 64 scheduled notifications per app, and three kinds schedule them. */
export const MAX_REMINDERS_PER_KIND = 20;

/** Makes the scheduled notifications of `kind` equal to the soonest future `reminders`. */
export async function replaceScheduledReminders(notifications, kind, reminders) {
  const idPrefix = `${kind}/`;
  const scheduledIds = await notifications.getScheduledIds();
  const upcoming = sortBy(
    reminders.filter(({ fireAt }) => fireAt > Date.now()),
    'fireAt',
  )
    .slice(0, MAX_REMINDERS_PER_KIND)
    .map((reminder) => ({ ...reminder, kind, id: `${idPrefix}${reminder.id}` }));
  const obsoleteIds = scheduledIds.filter(
    (id) => id.startsWith(idPrefix) && !upcoming.some((reminder) => reminder.id === id),
  );

  await Promise.all(obsoleteIds.map(notifications.cancelScheduled));
  await Promise.all(upcoming.map(notifications.schedule));
}
