import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';
import { INVALID_TOKEN_PREFIX } from '../../dev/functions/fakePushSender.js';
import { sendPushToUser } from '../../functions/src/push/sendPush.js';
import {
  getPushTokensRef,
  MAX_DEVICES_PER_USER,
  readPushTokensOfUser,
  savePushToken,
} from '../../functions/src/push/tokens.js';
import { DEVICES_PER_TASK } from '../../functions/src/push/weeklySync.js';
import { assertErrorCode, createTestBackend } from './support/index.js';

const UNREACHABLE_TOKEN = 'unreachable';
const PRICE_PUSH = {
  kind: 'alerts',
  messageKey: 'alerts.price',
  values: { playerName: 'Jan Kowal', price: 480_000, currencySymbol: '€' },
  target: { route: 'Alerts' },
  collapseId: 'alert-1',
};

let backend;
let user;
let otherUser;
let sentPushes;
let enqueuedTasks;
let failingShardIndex;

const pushSender = {
  async send({ token }, message) {
    if (token === UNREACHABLE_TOKEN) throw new Error('The provider is unreachable.');
    if (token.startsWith(INVALID_TOKEN_PREFIX)) return 'invalid_token';
    sentPushes.push({ token, ...message });
    return 'sent';
  },
};

/** Like Cloud Tasks, refuses a task id that it has seen. */
async function enqueueTask(name, data, { id }) {
  if (data.shardIndex === failingShardIndex) throw new Error('The queue is unavailable.');
  if (enqueuedTasks.some((task) => task.id === id)) {
    throw Object.assign(new Error(`Task ${id} exists.`), { code: 'functions/task-already-exists' });
  }
  enqueuedTasks.push({ name, data, id });
}

before(async () => {
  backend = await createTestBackend({ pushSender, enqueueTask });
  [user, otherUser] = await Promise.all([
    backend.signIn({ template: 'newcomer' }),
    backend.signIn({ template: 'newcomer' }),
  ]);
});
after(() => backend.close());
beforeEach(() => {
  sentPushes = [];
  enqueuedTasks = [];
  failingShardIndex = null;
});
afterEach(() => backend.firestore.recursiveDelete(getPushTokensRef(backend.firestore)));

function registerToken(owner, token, overrides) {
  return backend.call(owner, 'registerPushToken', {
    token,
    platform: 'android',
    language: 'en',
    ...overrides,
  });
}

async function readTokens({ uid }) {
  return (await readPushTokensOfUser(backend.firestore, uid))
    .map((document) => document.get('token'))
    .sort();
}

function sendPricePush(recipient, overrides) {
  return sendPushToUser(backend.dependencies, recipient.uid, { ...PRICE_PUSH, ...overrides });
}

/** Registers enough devices for three tasks, and returns their tokens in order. */
async function saveTokensOfThreeShards() {
  const tokens = Array.from({ length: 2 * DEVICES_PER_TASK + 1 }, (_, index) => `phone-${index}`);
  await Promise.all(
    tokens.map((token) => savePushToken(backend.firestore, { token, uid: token, registeredAt: 0 })),
  );
  return tokens.sort();
}

async function runWeeklySync(scheduleTime = '2027-01-14T07:00:00Z') {
  await backend.functions.weeklySync.run({ scheduleTime });
  await Promise.all(enqueuedTasks.map(({ name, data }) => backend.functions[name].run({ data })));
}

describe('tokens', () => {
  test('registering twice stores one token', async () => {
    await registerToken(user, 'phone');
    await registerToken(user, 'phone');
    assert.deepEqual(await readTokens(user), ['phone']);
  });

  test('registering a token removes it from any other account', async () => {
    await registerToken(user, 'phone');
    await registerToken(otherUser, 'phone');
    assert.deepEqual([await readTokens(user), await readTokens(otherUser)], [[], ['phone']]);
  });

  test('a user keeps only the newest devices', async () => {
    const tokens = Array.from({ length: MAX_DEVICES_PER_USER + 1 }, (_, index) => `phone-${index}`);
    for (const token of tokens) await registerToken(user, token);
    assert.deepEqual(await readTokens(user), tokens.slice(1).sort());
  });

  test('unregistering removes only that device', async () => {
    await registerToken(user, 'phone');
    await registerToken(user, 'tablet');
    await backend.call(user, 'unregisterPushToken', { token: 'phone' });
    assert.deepEqual(await readTokens(user), ['tablet']);
  });

  test("a user cannot unregister another user's token", async () => {
    await registerToken(user, 'phone');
    await backend.call(otherUser, 'unregisterPushToken', { token: 'phone' });
    assert.deepEqual(await readTokens(user), ['phone']);
  });

  for (const name of ['registerPushToken', 'unregisterPushToken']) {
    const request = { token: 'phone', platform: 'ios', language: 'en' };
    test(`${name} refuses a caller without an ID token`, () =>
      assertErrorCode(backend.call(null, name, request), 'unauthenticated'));

    for (const [description, token] of Object.entries({
      numeric: 7,
      oversized: 'a'.repeat(100_000),
      'path-like': '../a',
    })) {
      test(`${name} refuses a token that is ${description}`, () =>
        assertErrorCode(backend.call(user, name, { ...request, token }), 'invalid_request'));
    }
  }
});

describe('sendPushToUser', () => {
  test("reaches each of the user's devices and no other", async () => {
    await Promise.all([
      registerToken(user, 'phone'),
      registerToken(user, 'tablet'),
      registerToken(otherUser, 'other'),
    ]);
    await sendPricePush(user);
    assert.deepEqual(sentPushes.map(({ token }) => token).sort(), ['phone', 'tablet']);
  });

  test('names the player and the price', async () => {
    await registerToken(user, 'phone');
    await sendPricePush(user);
    assert.deepEqual(sentPushes[0].alert, {
      kind: 'alerts',
      title: 'Jan Kowal is within your price',
      body: 'He is now at €480,000.',
    });
  });

  test("formats the price for the device's language", async () => {
    await registerToken(user, 'phone', { language: 'de' });
    await sendPricePush(user);
    assert.match(sentPushes[0].alert.body, /480\.000/);
  });

  test('omits an unknown price', async () => {
    await registerToken(user, 'phone');
    await sendPricePush(user, { values: { ...PRICE_PUSH.values, price: null } });
    assert.equal(sentPushes[0].alert.body, 'Open your alerts to see the listing.');
  });

  test('sends nothing of a kind that the user turned off', async () => {
    await backend.updateUser(otherUser, { 'notifications.alerts': false });
    await registerToken(otherUser, 'phone');
    await sendPricePush(otherUser);
    assert.deepEqual(sentPushes, []);
  });

  test('deletes a token that the provider rejects', async () => {
    await registerToken(user, `${INVALID_TOKEN_PREFIX}phone`);
    await sendPricePush(user);
    assert.deepEqual(await readTokens(user), []);
  });

  test('reports a failed delivery and keeps its token', async () => {
    await Promise.all([registerToken(user, 'phone'), registerToken(user, UNREACHABLE_TOKEN)]);
    const { sentDeviceIds, failedCount } = await sendPricePush(user);
    assert.deepEqual([sentDeviceIds.length, failedCount], [1, 1]);
    assert.deepEqual(await readTokens(user), ['phone', UNREACHABLE_TOKEN]);
  });
});

describe('weeklySync', () => {
  test('enqueues nothing without devices', async () => {
    await runWeeklySync();
    assert.deepEqual(enqueuedTasks, []);
  });

  test('reaches every device exactly once across several tasks', async () => {
    const tokens = await saveTokensOfThreeShards();
    await runWeeklySync();
    assert.equal(enqueuedTasks.length, 3);
    assert.deepEqual(sentPushes.map(({ token }) => token).sort(), tokens);
  });

  test('a retry after a failed enqueue reaches every device exactly once', async () => {
    assert.ok(backend.functions.weeklySync.__endpoint.scheduleTrigger.retryConfig.retryCount > 0);
    const tokens = await saveTokensOfThreeShards();
    failingShardIndex = 1;
    await assert.rejects(runWeeklySync(), /queue is unavailable/);
    failingShardIndex = null;
    await runWeeklySync();
    assert.deepEqual(sentPushes.map(({ token }) => token).sort(), tokens);
  });

  test("the next week's run is no duplicate", async () => {
    await registerToken(user, 'phone');
    await runWeeklySync();
    await runWeeklySync('2027-01-21T07:00:00Z');
    assert.equal(enqueuedTasks.length, 2);
  });

  test('sends a silent push, also to a user who turned training notifications off', async () => {
    await backend.updateUser(otherUser, { 'notifications.training': false });
    await registerToken(otherUser, 'phone');
    await runWeeklySync();
    assert.deepEqual(sentPushes, [{ token: 'phone', data: { type: 'sync' }, collapseId: 'sync' }]);
  });

  test('a failed delivery fails the task, so that the queue retries it', async () => {
    await registerToken(user, UNREACHABLE_TOKEN);
    await assert.rejects(runWeeklySync(), /1 of 1 pushes failed/);
  });
});
