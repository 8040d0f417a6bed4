import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import shuffle from 'lodash/shuffle.js';
import pLimit from 'p-limit';
import { getDueAlerts } from '../../domain/alerts/dueAlerts.js';
import { createCircuitBreaker } from './circuitBreaker.js';
import { fireAlert, readUndeliveredAlerts, retryPush } from './delivery.js';
import { readActiveFollows } from './follows.js';
import { trackListing } from './trackListing.js';

// Above the game client's own limit, so that its requests go on while alerts are stored.
export const PLAYER_CONCURRENCY = 16;
const ALERT_CONCURRENCY = 64;

/** Prices cannot be compared or shown for a user whose currency has no known rate. */
function getStateForUser(state, user) {
  if (user.currency.rate !== null) return state;
  return mapValues(state, (listing) => listing && { ...listing, price: null });
}

/** Checks every followed player once, fires the alerts that are due and retries failed pushes. */
export async function checkAlerts(dependencies) {
  const { logger, getNow } = dependencies;
  const limitPlayers = pLimit(PLAYER_CONCURRENCY);
  const limitAlerts = pLimit(ALERT_CONCURRENCY);
  const circuitBreaker = createCircuitBreaker();
  const counts = { alertCount: 0, failureCount: 0 };

  /** Runs `action` on each item, so that one failure stops no other. */
  function runForEach(items, limit, action) {
    return Promise.all(
      items.map((item) =>
        limit(action, item).catch((error) => {
          counts.failureCount += 1;
          logger.warn('A step of the alert check failed', { reason: error.message });
        }),
      ),
    );
  }

  async function checkPlayer([playerId, followers]) {
    const state = await circuitBreaker.runUnlessOpen(() => trackListing(dependencies, playerId));
    if (!state) return;
    const candidates = followers.flatMap(({ user, follow }) =>
      getDueAlerts(follow, getStateForUser(state, user), getNow()).map((dueAlert) => ({
        user,
        follow,
        dueAlert,
      })),
    );
    await runForEach(candidates, limitAlerts, async (candidate) => {
      if (await fireAlert(dependencies, candidate)) counts.alertCount += 1;
    });
  }

  const undeliveredAlerts = await readUndeliveredAlerts(dependencies);
  await runForEach(undeliveredAlerts, limitAlerts, (snapshot) => retryPush(dependencies, snapshot));

  const followersByPlayerId = groupBy(await readActiveFollows(dependencies), 'follow.playerId');
  // In random order, so that runs that reach their timeout do not always skip the same players.
  const players = shuffle(Object.entries(followersByPlayerId));
  await runForEach(players, limitPlayers, checkPlayer);
  logger.info('Checked followed players', {
    playerCount: players.length,
    isStoppedByOutage: circuitBreaker.isOpen(),
    ...counts,
  });
}
