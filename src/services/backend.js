import { httpsCallable } from 'firebase/functions';
import { AppError } from '../lib/errors';

const DEFAULT_TIMEOUT_MS = 30_000;

// The SDK reports a request that reached no server as `internal`. Failures of our functions,
// internal ones included, carry their own code in `details`.
const CODES_BY_SDK_CODE = {
  'functions/deadline-exceeded': 'no_connection',
  'functions/unavailable': 'no_connection',
  'functions/internal': 'no_connection',
  'functions/unauthenticated': 'unauthenticated',
};

/** Calls the Cloud Functions. The SDK sends the user's ID token as a Bearer header. */
export function createBackend(functions) {
  return {
    async callFunction(name, request, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      try {
        const { data } = await httpsCallable(functions, name, { timeout: timeoutMs })(request);
        return data;
      } catch (cause) {
        throw new AppError(cause.details?.code ?? CODES_BY_SDK_CODE[cause.code] ?? 'internal', {
          cause,
        });
      }
    },
  };
}
