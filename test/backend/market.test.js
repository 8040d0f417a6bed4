import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, beforeEach, describe, test } from 'node:test';
import { COUNTRIES } from '../../dev/fakeGameServer/countries.js';
import { createMarketControl } from '../../dev/fakeGameServer/market/controlClient.js';
import { MINUTE_MS } from '../../functions/domain/calendar.js';
import { PAGE_SIZE } from '../../functions/domain/market/search.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { createCopyStore } from '../../functions/src/market/copyStore.js';
import { COPY_TTL_MS, MAX_STALE_MS } from '../../functions/src/market/sharedCopy.js';
import { assertErrorCode, createTestBackend } from './support/index.js';

const GENERATED_COUNT = 70;
const UNLISTED_COUNTRY_CODE = 999;

let backend, market, euroUser, zlotyUser, premiumUser, unlistedUser;
let nextAge = 40;

function call(user, name, request) {
  return backend.call(user, name, { gameSession: user.gameSession, ...request });
}

function search(user, request) {
  return call(user, 'searchMarket', { kind: 'players', ...request });
}

/** Lists a player whose age no other listing has, so that `criteria` finds him alone. */
async function addUniqueListing(fields) {
  const age = nextAge;
  nextAge += 3;
  const { playerId } = await market.addListing({ age, ...fields });
  return { playerId, criteria: { minAge: age, maxAge: age } };
}

async function countGamePages(action) {
  const { playerPages } = await market.getRequestCounts();
  await action();
  return (await market.getRequestCounts()).playerPages - playerPages;
}

function injectFailure(user, kind) {
  return backend.control.injectFailure(user.teamId, { kind });
}

before(async () => {
  backend = await createTestBackend();
  market = createMarketControl(backend.gameServer.url);
  await market.resize(GENERATED_COUNT);
  const countryCodes = [
    COUNTRIES.italy.code,
    COUNTRIES.poland.code,
    COUNTRIES.poland.code,
    UNLISTED_COUNTRY_CODE,
  ];
  [euroUser, zlotyUser, premiumUser, unlistedUser] = await Promise.all(
    countryCodes.map((countryCode) => backend.signIn({ template: 'newcomer', countryCode })),
  );
  await Promise.all([backend.setPremium(premiumUser), backend.setPremium(unlistedUser)]);
});

beforeEach(async () => {
  await backend.control.clearFailures(euroUser.teamId);
  backend.clock.advance(COPY_TTL_MS);
});

after(() => backend.close());

describe('searchMarket', () => {
  test('pages through every listing once, soonest deadline first', async () => {
    const deadlines = [];
    let page = { nextCursor: null };
    do {
      page = await search(euroUser, { cursor: page.nextCursor });
      deadlines.push(...page.listings.map((listing) => listing.deadline));
    } while (page.nextCursor);

    assert.ok(page.totalCount > 2 * PAGE_SIZE);
    assert.equal(deadlines.length, page.totalCount);
    assert.deepEqual(deadlines, deadlines.toSorted());
  });

  test('returns the count alone for a page size of 0', async () => {
    const { criteria } = await addUniqueListing();
    const { totalCount, listings } = await search(euroUser, { criteria, pageSize: 0 });
    assert.deepEqual({ totalCount, listings }, { totalCount: 1, listings: [] });
  });

  test('lists trainers', async () => {
    const { listings, isAvailable } = await search(euroUser, {
      kind: 'trainers',
      criteria: { minSkills: { pace: 12 } },
    });
    assert.ok(isAvailable && listings.length > 0);
    assert.ok(listings.every(({ trainer }) => trainer.skills.pace >= 12));
  });

  test('a 500 from the trainer market keeps the previous copy', async () => {
    const expected = await search(euroUser, { kind: 'trainers' });
    backend.clock.advance(COPY_TTL_MS);
    await backend.control.injectFailure(euroUser.teamId, {
      kind: 'serverError',
      path: '/transfer/trainer',
    });
    const { isAvailable, refreshedAt } = await search(euroUser, { kind: 'trainers' });
    assert.deepEqual([isAvailable, refreshedAt], [true, expected.refreshedAt]);
  });

  test('reports the trainer market as unavailable when the game rejects the request', async () => {
    await market.setTrainerMarketAvailable(false);
    const { isAvailable, listings } = await search(euroUser, { kind: 'trainers' });
    await market.setTrainerMarketAvailable(true);
    assert.deepEqual({ isAvailable, listings }, { isAvailable: false, listings: [] });
  });

  test('a 401 from the unverified trainer request does not end the session in the app', async () => {
    const user = await backend.signIn({ template: 'newcomer' });
    await backend.control.injectFailure(user.teamId, {
      kind: 'sessionExpiry',
      path: '/transfer/trainer',
    });
    assert.equal((await search(user, { kind: 'trainers' })).isAvailable, false);
  });

  test('rejects a minimum above its maximum', () =>
    assertErrorCode(search(euroUser, { criteria: { minAge: 25, maxAge: 20 } }), 'invalid_request'));
});

describe('premium', () => {
  const criteria = { maxTalent: 4, projection: { skill: 'pace', level: 14, age: 23 } };

  test('ignores premium criteria for a free user and says so', async () => {
    const [unfiltered, filtered] = [await search(euroUser), await search(euroUser, { criteria })];
    assert.equal(filtered.totalCount, unfiltered.totalCount);
    assert.equal(filtered.arePremiumCriteriaIgnored, true);
  });

  test('applies premium criteria for a premium user', async () => {
    const { listings } = await search(premiumUser, { criteria });
    assert.ok(listings.length > 0);
    assert.ok(
      listings.every(({ roughTalent, projectedLevel }) => roughTalent <= 4 && projectedLevel >= 14),
    );
  });

  test('sends a free user no talent or projection', async () => {
    const { listings } = await search(euroUser, { criteria });
    const byId = await call(euroUser, 'getListings', { playerIds: [listings[0].player.id] });
    for (const listing of [...listings, byId.listings[0]]) {
      assert.ok(!('roughTalent' in listing) && !('projectedLevel' in listing));
    }
  });

  test('refuses valuations to a free user', () =>
    assertErrorCode(call(euroUser, 'getValuations', { players: [] }), 'premium_required'));
});

describe('shared copy', () => {
  test('concurrent searches of several users read the game once', async () => {
    const searchAll = () =>
      Promise.all([euroUser, zlotyUser, premiumUser].map((user) => search(user)));
    assert.equal(await countGamePages(searchAll), 1);
  });

  test('a warm search reads three documents and no game page', async () => {
    await search(euroUser);
    const pageCount = await countGamePages(async () => {
      assert.equal((await backend.measureUsage(() => search(zlotyUser))).readCount, 3);
    });
    assert.equal(pageCount, 0);
  });

  test('another instance loads the copy from Firestore', async () => {
    const expected = await search(euroUser);
    const { searchMarket } = createFunctions(backend.dependencies);
    const request = {
      auth: { uid: euroUser.uid },
      data: { gameSession: euroUser.gameSession, kind: 'players' },
    };
    const pageCount = await countGamePages(async () =>
      assert.deepEqual(await searchMarket.run(request), expected),
    );
    assert.equal(pageCount, 0);
  });

  test('a copy of one chunk replaces a copy of two', async () => {
    const createStore = () => createCopyStore(backend.firestore, 'chunked');
    for (const byteCount of [1_000_000, 10]) {
      const content = { refreshedAt: 1, text: randomBytes(byteCount).toString('base64') };
      await createStore().writeContent(content);
      const reader = createStore();
      assert.deepEqual(await reader.readContent(await reader.readState()), content);
    }
  });

  test('serves the previous copy during an outage and leaves the game alone', async () => {
    const { refreshedAt } = await search(euroUser);
    backend.clock.advance(COPY_TTL_MS);
    await injectFailure(euroUser, 'serverError');

    assert.equal((await search(euroUser)).refreshedAt, refreshedAt);
    assert.equal(await countGamePages(() => search(zlotyUser)), 0);
  });

  test('reports an outage when the copy is too old to serve', async () => {
    backend.clock.advance(MAX_STALE_MS);
    await injectFailure(euroUser, 'challenge');
    await assertErrorCode(search(euroUser), 'game_unavailable');
  });

  test("one user's expired session does not block the refresh for others", async () => {
    await assertErrorCode(
      search({ ...euroUser, gameSession: 'PHPSESSID=expired' }),
      'game_session_expired',
    );
    assert.equal(await countGamePages(() => search(zlotyUser)), 1);
  });

  test("refuses to refresh with another account's session", () =>
    assertErrorCode(
      search({ ...euroUser, gameSession: zlotyUser.gameSession }),
      'game_session_mismatch',
    ));
});

describe('currency', () => {
  test('a copy read in euros at rate 4 holds 400,000 for a user of the base currency', async () => {
    const { criteria } = await addUniqueListing({ askingPrice: 400_000 });
    await search(euroUser);
    assert.equal((await search(zlotyUser, { criteria })).listings[0].askingPrice, 400_000);
  });

  test('the live listing has the same base price for both currencies', async () => {
    const { playerId } = await addUniqueListing({ askingPrice: 400_000, currentBid: 480_000 });
    for (const user of [euroUser, zlotyUser]) {
      const { listing } = await call(user, 'getListing', { playerId });
      assert.deepEqual([listing.askingPrice, listing.currentBid], [400_000, 480_000]);
    }
  });

  test('a country without a rate sees its own amounts and does not change those of others', async () => {
    const { criteria } = await addUniqueListing({ askingPrice: 300_000 });
    assert.equal((await search(unlistedUser, { criteria })).listings[0].askingPrice, 100_000);
    assert.equal((await search(zlotyUser, { criteria })).listings[0].askingPrice, 300_000);
  });

  test('a country without a rate gets no valuations', () =>
    assertErrorCode(call(unlistedUser, 'getValuations', { players: [] }), 'currency_unsupported'));
});

describe('sold prices', () => {
  /** Lets `observer` see a listing before and after `endListing`, and returns the player's valuation. */
  async function valueAfterEnding(observer, endListing) {
    const { playerId, criteria } = await addUniqueListing({
      deadline: backend.clock.getNow() + MINUTE_MS,
    });
    const [{ player }] = (await search(observer, { criteria })).listings;
    await endListing(playerId);
    backend.clock.advance(COPY_TTL_MS);
    await search(observer);
    const request = { players: [{ ...player, position: 'MID' }], includesComparables: true };
    return (await call(premiumUser, 'getValuations', request)).valuationsById[playerId];
  }

  const sellFor800k = (playerId) => market.sell(playerId, 800_000);

  test('a sale seen in euros values the player in the base currency for another user', async () => {
    const { estimate, isLowConfidence, comparables } = await valueAfterEnding(
      euroUser,
      sellFor800k,
    );
    assert.deepEqual([estimate, isLowConfidence, comparables.length], [800_000, true, 1]);
  });

  test('a withdrawn listing records no sale', async () => {
    assert.equal(await valueAfterEnding(euroUser, market.withdraw), null);
  });

  test('a country without a rate contributes no price', async () => {
    assert.equal(await valueAfterEnding(unlistedUser, sellFor800k), null);
  });
});

describe('getListing', () => {
  test('reports the price of a listing that was sold', async () => {
    const { playerId } = await addUniqueListing({ currentBid: 480_000 });
    await market.sell(playerId);
    const { listing, recentSale, player } = await call(euroUser, 'getListing', { playerId });
    assert.deepEqual([listing, recentSale.price, player.skills], [null, 480_000, null]);
  });

  test('reports no sale for a withdrawn listing', async () => {
    const { playerId } = await addUniqueListing();
    await market.withdraw(playerId);
    const { listing, recentSale } = await call(euroUser, 'getListing', { playerId });
    assert.deepEqual([listing, recentSale], [null, null]);
  });

  test('does not read an absent transfer key as an ended listing', async () => {
    const { playerId } = await addUniqueListing();
    await market.setPlayerResponse(playerId, 'noTransferKey');
    await assertErrorCode(call(euroUser, 'getListing', { playerId }), 'game_response_invalid');
  });

  test('reports an unknown player', () =>
    assertErrorCode(call(euroUser, 'getListing', { playerId: 1 }), 'not_found'));
});
