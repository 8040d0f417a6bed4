import { setTimeout as sleep } from 'node:timers/promises';
import { FAILURE_HANDLERS } from './failures.js';

export function createRequestStats() {
  return { requestCount: 0, peakConcurrency: 0, requestCountsByPath: {} };
}

/** The latency, injected failures and request statistics of one club. */
export function createTraffic() {
  return { latencyMs: 0, failures: [], activeRequestCount: 0, stats: createRequestStats() };
}

function recordRequest(traffic, request, response) {
  const { stats } = traffic;
  traffic.activeRequestCount += 1;
  response.once('close', () => {
    traffic.activeRequestCount -= 1;
  });
  stats.requestCount += 1;
  stats.peakConcurrency = Math.max(stats.peakConcurrency, traffic.activeRequestCount);
  stats.requestCountsByPath[request.path] = (stats.requestCountsByPath[request.path] ?? 0) + 1;
}

/** Counts the request against each failure that matches its path and returns the first one due. */
function takeDueFailure(traffic, request) {
  const matchingFailures = traffic.failures.filter(({ path }) => request.path.startsWith(path));
  for (const failure of matchingFailures) {
    failure.matchCount += 1;
  }
  return matchingFailures.find(
    ({ matchCount, afterRequestCount, count }) =>
      matchCount > afterRequestCount && matchCount <= afterRequestCount + count,
  );
}

/** Middleware that applies the traffic settings of the caller's club. */
export function createTrafficMiddleware(world) {
  return async (request, response, next) => {
    const club = request.club ?? world.findClubByUsername(request.body?.login);
    const traffic = club?.traffic ?? world.anonymousTraffic;
    recordRequest(traffic, request, response);
    const failure = takeDueFailure(traffic, request);
    if (traffic.latencyMs > 0) await sleep(traffic.latencyMs);
    if (failure) FAILURE_HANDLERS[failure.kind]({ request, response, next, failure });
    else next();
  };
}
