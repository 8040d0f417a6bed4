const SESSION_ERROR_CODES = ['game_session_expired', 'game_session_mismatch', 'unauthenticated'];

/** A failure that the interface explains by its `code`. */
export class AppError extends Error {
  constructor(code, options) {
    super(`Operation failed with code "${code}"`, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Whether `error` ends the session, which Sign-in then explains. */
export function isSessionError(error) {
  return SESSION_ERROR_CODES.includes(error.code);
}

/** The user's text for `error`. A code without its own text gets the general one. */
export function getErrorMessage(t, error) {
  return t([`errors.${error.code}`, 'errors.internal']);
}
