import { getSyncReminderTimes } from '../../../functions/domain/autoSync.js';

const KIND = 'training';
const MAX_NAME_COUNT = 3;
const REPORT_TARGET = { route: 'Training', params: { section: 'report' } };

function listPoppedSurnames({ seniors, juniors }) {
  return [
    ...seniors.rows
      .filter(({ changes }) => changes.some(({ delta }) => delta > 0))
      .map(({ player }) => player.surname),
    ...juniors.rows.filter(({ delta }) => delta > 0).map(({ junior }) => junior.surname),
  ];
}

function describePops(t, report) {
  if (report.popCount === 0) {
    return {
      title: t('notifications.report.noPopsTitle'),
      body: t('notifications.report.noPopsBody'),
    };
  }
  const surnames = listPoppedSurnames(report);
  const names = surnames.slice(0, MAX_NAME_COUNT).join(', ');
  const count = surnames.length - MAX_NAME_COUNT;
  return {
    title: t('notifications.report.title', { count: report.popCount }),
    body:
      count > 0
        ? t('notifications.report.namesAndMore', { names, count })
        : t('notifications.report.names', { names }),
  };
}

/** "6 new pops", for a result of `buildWeeklyReport`. */
export function buildReportNotification(t, report) {
  return {
    id: `report-${report.week}`,
    kind: KIND,
    target: REPORT_TARGET,
    ...describePops(t, report),
  };
}

export function buildSessionExpiredNotification(t) {
  return {
    id: 'session-expired',
    kind: KIND,
    target: REPORT_TARGET,
    title: t('notifications.sessionExpired.title'),
    body: t('notifications.sessionExpired.body'),
  };
}

/** The reminders that fire if the phone does not sync the coming trainings. */
export function buildSyncReminders(t, club) {
  return getSyncReminderTimes(club).map((fireAt) => ({
    id: `unsynced-${fireAt}`,
    fireAt,
    target: REPORT_TARGET,
    title: t('notifications.syncReminder.title'),
    body: club.hasPlus
      ? t('notifications.syncReminder.body')
      : t('notifications.syncReminder.bodyWithoutPlus'),
  }));
}
