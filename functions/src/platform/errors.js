import { HttpsError } from 'firebase-functions/v2/https';

const STATUS_BY_CODE = {
  unauthenticated: 'unauthenticated',
  wrong_credentials: 'unauthenticated',
  game_session_expired: 'unauthenticated',
  game_session_mismatch: 'unauthenticated',
  login_refused: 'permission-denied',
  plus_required: 'permission-denied',
  premium_required: 'permission-denied',
  too_many_attempts: 'resource-exhausted',
  rate_limited: 'resource-exhausted',
  game_unavailable: 'unavailable',
  game_maintenance: 'unavailable',
  game_response_invalid: 'unavailable',
  not_found: 'not-found',
  invalid_request: 'invalid-argument',
  internal: 'internal',
};
const DEFAULT_STATUS = 'failed-precondition';

/** An expected failure. The app receives `code` as `error.details.code` and selects its text by it. */
export class BackendError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'BackendError';
    this.code = code;
  }

  toHttpsError() {
    const status = STATUS_BY_CODE[this.code] ?? DEFAULT_STATUS;
    return new HttpsError(status, this.message, { code: this.code });
  }
}

/** Resolves like `promise`, or to `fallback` if it rejects with a BackendError of one of `codes`. */
export async function catchErrorCodes(promise, codes, fallback = null) {
  try {
    return await promise;
  } catch (error) {
    if (error instanceof BackendError && codes.includes(error.code)) return fallback;
    throw error;
  }
}
