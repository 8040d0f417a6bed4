import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createGameControl } from '../../../dev/fakeGameServer/controlClient.js';
import { startFakeGameServer } from '../../../dev/fakeGameServer/index.js';
import { createFakePushSender } from '../../../dev/functions/fakePushSender.js';
import { fakeReceiptVerifier } from '../../../dev/functions/fakeReceiptVerifier.js';
import { DAY_MS } from '../../../functions/domain/calendar.js';
import { createFunctions } from '../../../functions/src/createFunctions.js';
import { createGameClient } from '../../../functions/src/game/index.js';
import { getUserRef } from '../../../functions/src/platform/index.js';
import { trackFirestoreUsage } from './firestoreUsage.js';

const PREMIUM_DURATION_MS = 30 * DAY_MS;

/** Asserts that a call fails with `expectedCode` in `error.details.code`. */
export function assertErrorCode(promise, expectedCode) {
  return assert.rejects(promise, (error) => {
    assert.equal(error.details?.code, expectedCode, error.stack);
    return true;
  });
}

function createClock() {
  let offsetMs = 0;
  return {
    getNow: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
    /** Moves to the start of a throttle window, so that a test cannot straddle two. */
    advanceToNextWindow(windowMs) {
      offsetMs += windowMs - ((Date.now() + offsetMs) % windowMs);
    },
  };
}

function createRecordingLogger(logs) {
  const levels = ['debug', 'info', 'warn', 'error'];
  return Object.fromEntries(
    levels.map((level) => [level, (...values) => logs.push({ level, values })]),
  );
}

function cloneAsJson(value) {
  return JSON.parse(JSON.stringify(value ?? null));
}

/**
 * Builds the functions in this process, on a Firestore project and a fake game of their own.
 *
 * @param overrides Dependencies to replace, and `gameClientOptions` and `recordedDirectory`.
 */
export async function createTestBackend({
  gameClientOptions,
  recordedDirectory,
  ...overrides
} = {}) {
  for (const name of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
    assert.ok(process.env[name], `${name} is not set. Run "npm run test:backend".`);
  }
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  const usage = trackFirestoreUsage(firestore);
  const gameServer = await startFakeGameServer({ port: 0, host: '127.0.0.1', recordedDirectory });
  const control = createGameControl(gameServer.url);
  const clock = createClock();
  const logs = [];
  const dependencies = {
    firestore,
    auth: getAuth(app),
    gameClient: createGameClient({
      baseUrl: gameServer.apiUrl,
      retryDelayMs: 1,
      ...gameClientOptions,
    }),
    getNow: clock.getNow,
    logger: createRecordingLogger(logs),
    getHashSecret: () => 'test-hash-secret',
    receiptVerifier: fakeReceiptVerifier,
    pushSender: createFakePushSender(firestore),
    ...overrides,
  };
  const functions = createFunctions(dependencies);

  /** Calls a function as `user`, or without a token if `user` is null. */
  async function call(user, name, data, { callerAddress = '127.0.0.1' } = {}) {
    const request = {
      auth: user ? { uid: user.uid } : undefined,
      data: cloneAsJson(data),
      rawRequest: { headers: { 'x-forwarded-for': callerAddress } },
    };
    try {
      return cloneAsJson(await functions[name].run(request));
    } catch (error) {
      if (error.details?.code === 'internal') error.message += JSON.stringify(logs.at(-1));
      throw error;
    }
  }

  /** Signs in to an existing club. Returns the club with `uid` and `gameSession`. */
  async function logIn(club) {
    const { username, password } = club;
    return { ...club, ...(await call(null, 'gameLogin', { username, password })) };
  }

  /** Creates a club with `clubOptions` and signs in to it. */
  async function signIn(clubOptions) {
    return logIn(await control.createClub({ template: 'established', ...clubOptions }));
  }

  /** Syncs as the app does, until the backfill has finished. Returns the merged responses. */
  async function syncFully(user, initialCursor = null) {
    const [players, juniors] = [new Map(), new Map()];
    let club = null;
    let response = { cursor: initialCursor };
    do {
      response = await call(user, 'sync', {
        gameSession: user.gameSession,
        cursor: response.cursor,
      });
      club = response.club ?? club;
      response.players.forEach((player) => players.set(player.id, player));
      response.juniors.forEach((junior) => juniors.set(junior.id, junior));
    } while (response.backfill);
    return { ...response, club, players: [...players.values()], juniors: [...juniors.values()] };
  }

  function updateUser(user, fields) {
    return getUserRef(firestore, user.uid).update(fields);
  }

  function setPremium(user, premiumExpiresAt = clock.getNow() + PREMIUM_DURATION_MS) {
    return updateUser(user, { isPremium: true, premiumExpiresAt });
  }

  /** Returns `{result, readCount, writeCount}` of the Firestore work done during `action`. */
  async function measureUsage(action) {
    const { readCount, writeCount } = usage;
    const result = await action();
    return {
      result,
      readCount: usage.readCount - readCount,
      writeCount: usage.writeCount - writeCount,
    };
  }

  async function close() {
    await Promise.all([gameServer.close(), firestore.terminate()]);
    await deleteApp(app);
  }

  return {
    projectId,
    firestore,
    dependencies,
    functions,
    gameServer,
    control,
    clock,
    logs,
    call,
    logIn,
    signIn,
    syncFully,
    updateUser,
    setPremium,
    measureUsage,
    close,
  };
}
