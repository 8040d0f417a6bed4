import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import * as logger from 'firebase-functions/logger';
import { defineSecret } from 'firebase-functions/params';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { rejectingReceiptVerifier } from './src/billing/receiptVerifier.js';
import { createFunctions } from './src/createFunctions.js';
import { createGameClient } from './src/game/index.js';
import { createPushSender, pushSecrets } from './src/push/productionSender.js';

const DEFAULT_GAME_API_BASE_URL = 'https://sokker.org/api';

/** Keys the hashes in document ids. Changing it lets every team contribute its weeks again. */
const hashSecret = defineSecret('HASH_SECRET');

setGlobalOptions({ secrets: [hashSecret, ...pushSecrets] });
initializeApp();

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
    baseUrl: process.env.GAME_API_BASE_URL ?? DEFAULT_GAME_API_BASE_URL,
    clientKey: process.env.GAME_CLIENT_KEY,
  }),
  getNow: Date.now,
  logger,
  getHashSecret: () => hashSecret.value(),
  receiptVerifier: rejectingReceiptVerifier,
  pushSender: createPushSender(),
  enqueueTask: (queueName, payload, options) =>
    getFunctions().taskQueue(queueName).enqueue(payload, options),
});
