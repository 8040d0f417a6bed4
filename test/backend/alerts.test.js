import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import range from 'lodash/range.js';
import { ANONYMOUS } from '../../dev/fakeGameServer/controlClient.js';
import { createMarketControl } from '../../dev/fakeGameServer/market/controlClient.js';
import { DAY_MS, MINUTE_MS } from '../../functions/domain/calendar.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { PLAYER_CONCURRENCY } from '../../functions/src/alerts/checkAlerts.js';
import { MAX_CONSECUTIVE_OUTAGE_COUNT } from '../../functions/src/alerts/circuitBreaker.js';
import { PUSH_LEASE_MS } from '../../functions/src/alerts/delivery.js';
import { readActiveFollows } from '../../functions/src/alerts/follows.js';
import { createTestBackend } from './support/index.js';
import { SMALL_CLUB } from './support/syncedClub.js';

const COUNTRY_CODES = { poland: 1, sweden: 31, ireland: 32, unlisted: 999 };

const backend = await createTestBackend();
const { firestore, clock, control } = backend;
const { pushSender } = backend.dependencies;
const market = createMarketControl(backend.gameServer.url);
const runCheck = () => backend.functions.alertsCheck.run({});
const followers = [];

after(backend.close);
afterEach(() => Promise.all(followers.splice(0).map((user) => backend.setPremium(user, 0))));

function addListing(fields) {
  return market.addListing({
    askingPrice: 600_000,
    currentBid: null,
    deadline: clock.getNow() + DAY_MS,
    ...fields,
  });
}

function followPlayer(user, { playerId, playerName }, settings) {
  return firestore.doc(`users/${user.uid}/follows/${playerId}`).set({
    playerId,
    playerName,
    alertPriceUnder: 500_000,
    alertDeadline: true,
    alertSold: true,
    createdAt: clock.getNow(),
    ...settings,
  });
}

/** Follows `count` players whom the game does not know, all earlier than any other follow. */
function followUnknownPlayers(user, count) {
  return Promise.all(
    range(1, count + 1).map((playerId) =>
      followPlayer(user, { playerId, playerName: 'Retired Player' }, { createdAt: playerId }),
    ),
  );
}

async function createFollower(
  listing,
  { countryCode = COUNTRY_CODES.poland, language = 'en' } = {},
) {
  const user = await backend.signIn({ ...SMALL_CLUB, countryCode });
  followers.push(user);
  await backend.setPremium(user);
  await backend.call(user, 'registerPushToken', { token: user.uid, platform: 'android', language });
  await followPlayer(user, listing);
  return user;
}

async function readAlertTypes(user) {
  const { docs } = await firestore.collection(`users/${user.uid}/alerts`).orderBy('firedAt').get();
  return docs.map((alert) => alert.get('type'));
}

const readPushes = (user) => pushSender.getMessages(user.uid);

test('a price at or below the threshold fires one alert and one push that opens the player', async () => {
  const listing = await addListing();
  const user = await createFollower(listing);
  await runCheck();
  assert.deepEqual(await readAlertTypes(user), []);

  await market.setBid(listing.playerId, 480_000);
  await runCheck();
  clock.advance(PUSH_LEASE_MS);
  await runCheck();
  assert.deepEqual(await readAlertTypes(user), ['price']);
  assert.deepEqual(
    (await readPushes(user)).map(({ data }) => data.target),
    [{ route: 'ListedPlayer', params: { playerId: listing.playerId } }],
  );
});

test('two followers cost one game request and read the price in their own currency', async () => {
  const listing = await addListing({ askingPrice: 400_000 });
  const pole = await createFollower(listing);
  const irishman = await createFollower(listing, { countryCode: COUNTRY_CODES.ireland });
  await control.resetRequestStats(ANONYMOUS);
  await runCheck();
  assert.equal((await control.getRequestStats(ANONYMOUS)).requestCount, 1);
  assert.match((await readPushes(pole))[0].alert.body, /400,000.zł/);
  assert.match((await readPushes(irishman))[0].alert.body, /€.?100,000|100,000.€/);
});

test('overlapping runs fire an alert once', async () => {
  const user = await createFollower(await addListing({ askingPrice: 400_000 }));
  await Promise.all([runCheck(), runCheck()]);
  assert.deepEqual(await readAlertTypes(user), ['price']);
  assert.equal((await readPushes(user)).length, 1);
});

test('a moved deadline does not fire again', async () => {
  const listing = await addListing({ deadline: clock.getNow() + 30 * MINUTE_MS });
  const user = await createFollower(listing);
  await runCheck();
  await market.moveDeadline(listing.playerId, clock.getNow() + 45 * MINUTE_MS);
  await runCheck();
  assert.deepEqual(await readAlertTypes(user), ['deadline']);
});

test('a withdrawal fires nothing, and a relisting fires again', async () => {
  const listing = await addListing({ askingPrice: 400_000 });
  const user = await createFollower(listing);
  await runCheck();
  await market.withdraw(listing.playerId);
  await runCheck();
  await market.relist(listing.playerId, {
    askingPrice: 400_000,
    deadline: clock.getNow() + DAY_MS,
  });
  await runCheck();
  assert.deepEqual(await readAlertTypes(user), ['price', 'price']);
});

test('a sale fires once', async () => {
  const listing = await addListing();
  const user = await createFollower(listing);
  await runCheck();
  await market.sell(listing.playerId);
  await runCheck();
  await runCheck();
  assert.deepEqual(await readAlertTypes(user), ['sold']);
});

test('a sale fires for a listing that was followed after its last check', async () => {
  const listing = await addListing({ deadline: clock.getNow() + 5 * MINUTE_MS });
  const user = await createFollower(listing);
  await backend.call(user, 'getListings', {
    gameSession: user.gameSession,
    playerIds: [listing.playerId],
  });
  await market.sell(listing.playerId);
  await runCheck();
  await runCheck();
  assert.deepEqual(await readAlertTypes(user), ['sold']);
});

for (const responseFault of ['error', 'noTransferKey']) {
  test(`a response with ${responseFault} does not end the listing`, async () => {
    const listing = await addListing({ askingPrice: 400_000 });
    const user = await createFollower(listing);
    for (const fault of [null, responseFault, null]) {
      await market.setPlayerResponse(listing.playerId, fault);
      await runCheck();
    }
    assert.deepEqual(await readAlertTypes(user), ['price']);
  });
}

test('a failing player does not stop the others', async () => {
  const failingListing = await addListing({ askingPrice: 400_000 });
  const user = await createFollower(failingListing);
  await followPlayer(user, await addListing({ askingPrice: 400_000 }));
  await market.setPlayerResponse(failingListing.playerId, 'error');
  await runCheck();
  assert.deepEqual(await readAlertTypes(user), ['price']);
});

test('a failed push is retried once by overlapping runs, without a second alert', async (context) => {
  const user = await createFollower(await addListing({ askingPrice: 400_000 }));
  context.mock.method(pushSender, 'send', () => Promise.reject(new Error('Provider unavailable')), {
    times: 1,
  });
  await runCheck();
  assert.equal((await readPushes(user)).length, 0);

  clock.advance(PUSH_LEASE_MS);
  await Promise.all([runCheck(), runCheck()]);
  assert.equal((await readPushes(user)).length, 1);
  assert.deepEqual(await readAlertTypes(user), ['price']);
});

test('a retry skips the devices that already have the push', async (context) => {
  const user = await createFollower(await addListing({ askingPrice: 400_000 }));
  const tabletToken = `${user.uid}-tablet`;
  await backend.call(user, 'registerPushToken', {
    token: tabletToken,
    platform: 'ios',
    language: 'en',
  });
  context.mock.method(pushSender, 'send', () => Promise.reject(new Error('Provider unavailable')), {
    times: 1,
  });
  await runCheck();
  clock.advance(PUSH_LEASE_MS);
  await runCheck();
  const pushCounts = [await readPushes(user), await pushSender.getMessages(tabletToken)].map(
    ({ length }) => length,
  );
  assert.deepEqual(pushCounts, [1, 1]);
});

test('expired premium stops alerts, and a renewal resumes them on the kept follow', async () => {
  const user = await createFollower(await addListing({ askingPrice: 400_000 }));
  await backend.setPremium(user, clock.getNow() - 1);
  await runCheck();
  assert.deepEqual(await readAlertTypes(user), []);
  await backend.setPremium(user);
  await runCheck();
  assert.deepEqual(await readAlertTypes(user), ['price']);
});

test('an ambiguous currency symbol skips only the price alert', async (context) => {
  await market.setAnonymousCountry(COUNTRY_CODES.sweden);
  context.after(() => market.setAnonymousCountry(COUNTRY_CODES.poland));
  const user = await createFollower(
    await addListing({ askingPrice: 1000, deadline: clock.getNow() + 30 * MINUTE_MS }),
  );
  await runCheck();
  assert.deepEqual(await readAlertTypes(user), ['deadline']);
});

test('a user whose currency has no rate gets no price alert', async () => {
  const listing = await addListing({
    askingPrice: 1000,
    deadline: clock.getNow() + 30 * MINUTE_MS,
  });
  const user = await createFollower(listing, { countryCode: COUNTRY_CODES.unlisted });
  await runCheck();
  assert.deepEqual(await readAlertTypes(user), ['deadline']);
});

test('follows beyond the limit are not checked', async () => {
  const user = await createFollower(await addListing({ askingPrice: 400_000 }));
  await followUnknownPlayers(user, LIMITS.followCount);
  await runCheck();
  assert.deepEqual(await readAlertTypes(user), []);
});

test('neither follows beyond the limit nor those of a lapsed user are read', async () => {
  const listing = await addListing();
  const [user, lapsedUser] = [await createFollower(listing), await createFollower(listing)];
  await backend.setPremium(lapsedUser, 0);
  await followUnknownPlayers(user, LIMITS.followCount);
  const { readCount } = await backend.measureUsage(() => readActiveFollows(backend.dependencies));
  assert.equal(readCount, 1 + LIMITS.followCount);
});

test('a run stops requesting players while the game refuses', async (context) => {
  const maxRequestCount = MAX_CONSECUTIVE_OUTAGE_COUNT + PLAYER_CONCURRENCY;
  await followUnknownPlayers(await createFollower(await addListing()), 2 * maxRequestCount);
  await control.injectFailure(ANONYMOUS, { kind: 'challenge' });
  context.after(() => control.clearFailures(ANONYMOUS));
  await control.resetRequestStats(ANONYMOUS);
  await runCheck();
  const { requestCount } = await control.getRequestStats(ANONYMOUS);
  assert.ok(requestCount <= maxRequestCount, `requestCount is ${requestCount}`);
});
