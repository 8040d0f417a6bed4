import { MINUTE_MS } from '../../domain/calendar.js';
import { BackendError, createThrottle } from '../platform/index.js';

export const FAILED_LOGIN_WINDOW_MS = 15 * MINUTE_MS;
export const FAILED_LOGIN_LIMITS = { username: 5, caller: 20, total: 100 };
const REJECTED_LOGIN_CODES = ['wrong_credentials', 'login_refused'];

/** Google's front end appends the peer's address; a caller can forge the entries before it. */
export function getCallerAddress(rawRequest) {
  return rawRequest.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? rawRequest.ip ?? '';
}

/**
 * Runs `logIn` unless too many logins have failed. The game blocks an address after failed logins,
 * and all users share the backend's. An attempt is counted before it is made, so that concurrent
 * attempts cannot exceed a limit, and is taken back unless the game rejects it.
 */
export async function runThrottledLogin(dependencies, { username, callerAddress }, logIn) {
  const subjects = { caller: callerAddress, username: username.toLowerCase(), total: '' };
  const acquiredThrottles = [];
  let isRejected = false;
  try {
    for (const [scope, subject] of Object.entries(subjects)) {
      const throttle = createThrottle(dependencies, {
        key: ['failedLogins', scope, subject],
        limit: FAILED_LOGIN_LIMITS[scope],
        windowMs: FAILED_LOGIN_WINDOW_MS,
      });
      acquiredThrottles.push(throttle);
      if (!(await throttle.acquire())) {
        throw new BackendError('too_many_attempts', `Too many failed logins in scope "${scope}".`);
      }
    }
    return await logIn();
  } catch (error) {
    isRejected = REJECTED_LOGIN_CODES.includes(error.code);
    throw error;
  } finally {
    if (!isRejected) await Promise.all(acquiredThrottles.map((throttle) => throttle.release()));
  }
}
