import { onSchedule } from 'firebase-functions/v2/scheduler';
import { checkAlerts } from './checkAlerts.js';

const SCHEDULE = { schedule: 'every 10 minutes', timeoutSeconds: 540, memory: '512MiB' };

export function createAlertsFunctions(dependencies) {
  return { alertsCheck: onSchedule(SCHEDULE, () => checkAlerts(dependencies)) };
}
