import { BackendError } from '../platform/errors.js';

const WRONG_PASSWORD_ERROR = 1;
const CODE_BY_STATUS = { 401: 'game_session_expired', 403: 'plus_required', 404: 'not_found' };

/** Whether Cloudflare answered instead of the game. Its challenge shares status 403 with "no Plus". */
export function isChallenge({ headers, data }) {
  return headers['cf-mitigated'] === 'challenge' || /^\s*<.*Just a moment/s.test(data);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function createUnavailableError(path, reason) {
  return new BackendError('game_unavailable', `The game did not answer ${path}: ${reason}.`);
}

/** Maps a failed read. The axios error is never kept as a cause: it holds the session cookie. */
export function mapReadError(path, { response, code }) {
  if (!response) return createUnavailableError(path, code);
  if (isChallenge(response)) return createUnavailableError(path, 'Cloudflare challenge');
  const errorCode = CODE_BY_STATUS[response.status];
  if (!errorCode) return createUnavailableError(path, `status ${response.status}`);
  return new BackendError(errorCode, `The game answered ${path} with status ${response.status}.`);
}

/** Maps a failed login. The axios error is never kept as a cause: it holds the password. */
export function mapLoginError(path, { response, code }) {
  if (!response) return createUnavailableError(path, code);
  if (isChallenge(response)) return createUnavailableError(path, 'Cloudflare challenge');
  const gameError = parseJson(response.data)?.error;
  const isRefusal = response.status < 500 && response.status !== 429;
  if (isRefusal && typeof gameError === 'number' && gameError !== WRONG_PASSWORD_ERROR) {
    return new BackendError('login_refused', `The game refused the login with error ${gameError}.`);
  }
  if (response.status === 400 || response.status === 401) {
    return new BackendError('wrong_credentials', 'Wrong game username or password');
  }
  return createUnavailableError(path, `status ${response.status}`);
}

/** Returns the JSON body of a successful response. */
export function parseBody(path, response) {
  if (isChallenge(response)) throw createUnavailableError(path, 'Cloudflare challenge');
  const body = parseJson(response.data);
  if (body === undefined) {
    throw new BackendError('game_response_invalid', `The body of ${path} is not valid JSON.`);
  }
  return body;
}
