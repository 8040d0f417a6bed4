/** A failure that the interface explains by its `code`. */
export class AppError extends Error {
  constructor(code, options) {
    super(`Operation failed with code "${code}"`, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** The user's text for `error`. A code without its own text gets the general one. */
export function getErrorMessage(t, error) {
  return t([`errors.${error.code}`, 'errors.internal']);
}
