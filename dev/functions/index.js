import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import * as logger from 'firebase-functions/logger';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { createGameClient } from '../../functions/src/game/index.js';
import { GAME_URL } from '../addresses.js';
import { createFakePushSender } from './fakePushSender.js';
import { fakeReceiptVerifier } from './fakeReceiptVerifier.js';

// With a service account id, the Admin SDK does not ask the GCE metadata server for one.
initializeApp({ serviceAccountId: 'emulator@example.com' });

export const {
  accountPurge,
  alertsCheck,
  checkWalkovers,
  communityMedian,
  contributePop,
  deleteAccount,
  gameLogin,
  getListing,
  getListings,
  getMatchDebrief,
  getMatchReport,
  getOpponentAnalysis,
  getValuations,
  registerPushToken,
  searchMarket,
  sendSyncPushes,
  sync,
  syncEntitlement,
  unregisterPushToken,
  weeklySync,
} = createFunctions({
  firestore: getFirestore(),
  auth: getAuth(),
  gameClient: createGameClient({
    baseUrl: process.env.GAME_API_BASE_URL ?? `${GAME_URL}/api`,
  }),
  getNow: Date.now,
  logger,
  getHashSecret: () => 'development-hash-secret',
  receiptVerifier: fakeReceiptVerifier,
  pushSender: createFakePushSender(getFirestore()),
  enqueueTask: (queueName, payload, options) =>
    getFunctions().taskQueue(queueName).enqueue(payload, options),
});
