import { onCall } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { MINUTE_MS } from '../../domain/calendar.js';
import { isPremiumActive } from '../../domain/premium.js';
import { readUser } from './documents.js';
import { BackendError } from './errors.js';
import { createThrottle } from './throttle.js';

export const MAX_REQUEST_BYTES = 64 * 1024;
export const GAME_CALLS_PER_MINUTE = 120;

function parseRequest(schema, data) {
  const byteCount = Buffer.byteLength(JSON.stringify(data));
  if (byteCount > MAX_REQUEST_BYTES) {
    const message = `The request has ${byteCount} bytes; the limit is ${MAX_REQUEST_BYTES}.`;
    throw new BackendError('invalid_request', message);
  }
  const result = schema.safeParse(data);
  if (!result.success) throw new BackendError('invalid_request', z.prettifyError(result.error));
  return result.data;
}

async function authenticateUser({ firestore }, auth, { allowsMissingUser }) {
  if (!auth) throw new BackendError('unauthenticated', 'The request has no ID token.');
  const user = await readUser(firestore, auth.uid);
  if (!user && !allowsMissingUser) {
    throw new BackendError('unauthenticated', 'The account of the ID token does not exist.');
  }
  return user;
}

async function connectToGame(dependencies, { user, gameSession, callCost }) {
  const throttle = createThrottle(dependencies, {
    key: ['gameCalls', user.id],
    limit: GAME_CALLS_PER_MINUTE,
    windowMs: MINUTE_MS,
  });
  if (!(await throttle.acquire(callCost))) {
    throw new BackendError('rate_limited', `The limit is ${GAME_CALLS_PER_MINUTE} calls a minute.`);
  }
  // The caller chooses gameSession, so it cannot be the key of the concurrency limit.
  return dependencies.gameClient.connect(gameSession, user.id);
}

/**
 * Defines a callable function that authenticates the caller, validates the request and maps errors
 * to codes. `handler` receives `{data, uid, user, game, rawRequest}`. If the validated request has
 * a `gameSession`, the call counts towards the user's rate limit and `game` is a connection with it.
 *
 * @param definition.schema A zod schema of the request; by default an empty object.
 * @param definition.isPublic Admits callers without a token; `user` is then null.
 * @param definition.allowsMissingUser Admits a token whose user document is gone.
 * @param definition.getCallCost `(data) => number`, the calls that a request counts as; by default 1.
 * @param definition.options Options of `onCall`, such as `timeoutSeconds`.
 */
export function defineCallable(dependencies, definition) {
  const { schema = z.object({}), isPublic, requiresPremium, options = {}, handler } = definition;

  async function handleRequest({ auth, data: requestData, rawRequest }) {
    const user = isPublic ? null : await authenticateUser(dependencies, auth, definition);
    const data = parseRequest(schema, requestData ?? {});
    if (requiresPremium && !isPremiumActive(user, dependencies.getNow())) {
      throw new BackendError('premium_required', 'This function needs active premium.');
    }
    const game = data.gameSession
      ? await connectToGame(dependencies, {
          user,
          gameSession: data.gameSession,
          callCost: definition.getCallCost?.(data) ?? 1,
        })
      : null;
    return handler({ data, uid: auth?.uid, user, game, rawRequest });
  }

  return onCall(options, async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (error instanceof BackendError) throw error.toHttpsError();
      // Only the stack is logged: the properties of an error can hold credentials.
      dependencies.logger.error('Unexpected error in a callable function', { stack: error.stack });
      throw new BackendError('internal', 'An unexpected error occurred.').toHttpsError();
    }
  });
}
