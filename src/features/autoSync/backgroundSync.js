import { isTrainingUnsynced, SYNC_PUSH_TYPE } from '../../../functions/domain/autoSync.js';
import { buildWeeklyReport } from '../../../functions/domain/training/index.js';
import { applyLanguage, i18n } from '../../locales/i18n';
import { clubStore } from '../club/clubStore';
import { selectAllJuniors, selectAllPlayers } from '../club/selectors';
import { syncClub } from '../club/syncClub';
import { notificationStore } from '../notifications/notificationStore';
import {
  buildReportNotification,
  buildSessionExpiredNotification,
  buildSyncReminders,
} from './trainingNotifications';

/** Announces a training that is newer than `previousWeek`, and moves the reminders on to the next one. */
async function notifyAboutTraining(scope, previousWeek) {
  const state = scope.getStore(clubStore).getState();
  const week = state.club.lastTrainingWeek;
  if (week > previousWeek) {
    const report = buildWeeklyReport({
      players: selectAllPlayers(state),
      juniors: selectAllJuniors(state),
      week,
    });
    await scope.services.notifications.display(buildReportNotification(i18n.t, report));
  }
  await scope
    .getStore(notificationStore)
    .getState()
    .replaceReminders('training', buildSyncReminders(i18n.t, state.club));
}

async function canNotify({ notifications }, user) {
  return user.notifications.training && (await notifications.getPermissionStatus()) === 'granted';
}

/** Syncs the signed-in user's club and resolves to whether that succeeded. */
async function syncInBackground(scope, session) {
  const { services } = scope;
  const store = scope.getStore(clubStore);
  const previousWeek = store.getState().club.lastTrainingWeek;
  const isSuccessful = await syncClub(scope).then(
    () => true,
    () => false,
  );

  const { user } = store.getState();
  if (!(await canNotify(services, user))) return isSuccessful;
  applyLanguage(user.language, services.locale.getLocales());
  if (session.getState().scope === scope) {
    await notifyAboutTraining(scope, previousWeek);
  } else if (session.getState().hasExpired) {
    await services.notifications.display(buildSessionExpiredNotification(i18n.t));
  }
  return isSuccessful;
}

/** Defines the tasks that sync on the weekly push and periodically. Call it at module scope. */
export function defineBackgroundSync({ services, session }) {
  let runningSync = null;

  async function syncIfDue(isDue) {
    const scope = await session.getState().restoreSession();
    const state = scope?.getStore(clubStore).getState();
    if (!state?.isOnboarded || !isDue(state.club)) return true;
    // The push and the interval can overlap; sharing one run keeps it to one notification.
    runningSync ??= syncInBackground(scope, session).finally(() => {
      runningSync = null;
    });
    return runningSync;
  }

  services.backgroundTasks.define({
    onInterval: () => syncIfDue((club) => isTrainingUnsynced(club, Date.now())),
    onPush: ({ type }) => syncIfDue(() => type === SYNC_PUSH_TYPE),
  });
}
