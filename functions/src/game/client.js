import axios from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import pLimit from 'p-limit';
import { z } from 'zod';
import { BackendError } from '../platform/errors.js';
import { collectPages } from './paging.js';
import { isChallenge, mapLoginError, mapReadError, parseBody } from './responseErrors.js';
import { parseResponse } from './schemas.js';

export const MAX_CONCURRENT_REQUESTS = 4;
// Below the app's 10 s, so that the user learns that the game is slow and not the network.
const DEFAULT_TIMEOUT_MS = 8000;
const DEFAULT_RETRY_DELAY_MS = 100;
const MAX_RETRY_DELAY_MS = 2000;
const RETRY_COUNT = 2;
const MAX_RESPONSE_BYTES = 16 * 1024 * 1024;
const PAGE_SIZE = 200;
const DEFAULT_MAX_PAGE_COUNT = 10;
const LOGIN_PATH = '/auth/login';

/** A game session is the value of a Cookie header, so it has printable ASCII characters only. */
export const gameSessionSchema = z.string().regex(/^[ -~]{1,4096}$/);

function isRetryable({ config, response, code }) {
  if (config.method !== 'get') return false;
  // The caller has stopped waiting by the time a retry after a timeout could answer.
  if (!response) return code !== axios.AxiosError.ECONNABORTED;
  return !isChallenge(response) && (response.status === 429 || response.status >= 500);
}

function createHttpClient({ baseUrl, clientKey, timeoutMs, retryDelayMs }) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    responseType: 'text',
    maxRedirects: 0,
    maxContentLength: MAX_RESPONSE_BYTES,
    headers: { 'User-Agent': 'SquadCurve', ...(clientKey && { 'X-Sokker-Client': clientKey }) },
  });
  axiosRetry(http, {
    retries: RETRY_COUNT,
    retryCondition: isRetryable,
    retryDelay: (retryCount, error) =>
      Math.min(MAX_RETRY_DELAY_MS, exponentialDelay(retryCount, error, retryDelayMs)),
  });
  return http;
}

/** The HTTP client of the game's JSON API. Every failure is a BackendError. */
export function createGameClient({
  baseUrl,
  clientKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  retryDelayMs = DEFAULT_RETRY_DELAY_MS,
}) {
  const http = createHttpClient({ baseUrl, clientKey, timeoutMs, retryDelayMs });
  const queuesByKey = new Map();

  /** Requests with the same `queueKey` share a queue, which is dropped when it becomes idle. */
  async function runQueued(queueKey, sendRequest) {
    const queue = queuesByKey.get(queueKey) ?? {
      limit: pLimit(MAX_CONCURRENT_REQUESTS),
      size: 0,
    };
    queuesByKey.set(queueKey, queue);
    queue.size += 1;
    try {
      return await queue.limit(sendRequest);
    } finally {
      queue.size -= 1;
      if (queue.size === 0) queuesByKey.delete(queueKey);
    }
  }

  /** Returns the game session. A login is never retried: failed ones get the address blocked. */
  async function logIn({ username, password }) {
    const response = await http
      .post(LOGIN_PATH, { login: username, password, remember: true })
      .catch((error) => Promise.reject(mapLoginError(LOGIN_PATH, error)));
    const cookies = (response.headers['set-cookie'] ?? []).map((cookie) => cookie.split(';')[0]);
    if (isChallenge(response) || cookies.length === 0) {
      throw new BackendError(
        'game_unavailable',
        `The game set no session cookie on ${LOGIN_PATH}.`,
      );
    }
    return cookies.join('; ');
  }

  /**
   * Returns a connection that reads with `gameSession`, or without a session if it is null. All
   * connections with the same `queueKey` share MAX_CONCURRENT_REQUESTS.
   */
  function connect(gameSession, queueKey = gameSession) {
    const headers = gameSession ? { Cookie: gameSession } : {};

    /** Returns the JSON body. `filter` becomes the query's `filter[...]` parameters. */
    async function get(path, filter) {
      const response = await runQueued(queueKey, () =>
        http.get(path, { headers, params: { filter } }),
      ).catch((error) => Promise.reject(mapReadError(path, error)));
      return parseBody(path, response);
    }

    /** Returns the unparsed entries of the list under `listKey`, from all pages. */
    function getAllPages(path, listKey, { filter, maxPageCount = DEFAULT_MAX_PAGE_COUNT } = {}) {
      const pageSchema = z.object({ [listKey]: z.array(z.unknown()), total: z.number().nullish() });
      const limits = { maxPageCount, concurrency: MAX_CONCURRENT_REQUESTS };
      return collectPages(limits, async (offset) => {
        const page = parseResponse(
          pageSchema,
          await get(path, { ...filter, limit: PAGE_SIZE, offset }),
        );
        return { entries: page[listKey], total: page.total };
      });
    }

    return { get, getAllPages };
  }

  return { logIn, connect };
}
