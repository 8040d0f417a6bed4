import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { readUser } from '../../functions/src/platform/documents.js';
import { getFunctionUrl, PROJECT_ID } from '../addresses.js';
import { createPremiumReceipt } from '../fakeReceipt.js';
import { EMULATOR_ENVIRONMENT } from './environment.js';

const CUSTOM_TOKEN_URL = `http://${EMULATOR_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;

/** Admin access to the Firestore emulator that the development app uses. */
export function getEmulatorFirestore() {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  return getFirestore(getApps()[0] ?? initializeApp({ projectId: PROJECT_ID }));
}

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`POST ${url} answered ${response.status}: ${await response.text()}`);
  return response;
}

/** Signs in with a game login as the app does. Returns `{uid, gameSession, callFunction(name, data)}`. */
export async function signInToBackend({ username, password }) {
  const login = await postJson(getFunctionUrl('gameLogin'), { data: { username, password } });
  const { uid, customToken, gameSession } = (await login.json()).result;
  const signIn = await postJson(CUSTOM_TOKEN_URL, { token: customToken, returnSecureToken: true });
  const headers = { Authorization: `Bearer ${(await signIn.json()).idToken}` };

  async function callFunction(functionName, data) {
    const response = await postJson(getFunctionUrl(functionName), { data }, headers);
    return (await response.json()).result;
  }

  return { uid, gameSession, callFunction };
}

/** Gives a game login premium through a fake receipt. A past `expiresAt` ends it. */
export async function grantPremium(account, expiresAt) {
  const { uid, callFunction } = await signInToBackend(account);
  const { gameUserId } = await readUser(getEmulatorFirestore(), uid);
  await callFunction('syncEntitlement', { receipt: createPremiumReceipt(gameUserId, expiresAt) });
}

/** Runs an `onSchedule` function once. The emulator has no scheduler and serves it as `<name>-0`. */
export async function runScheduledFunction(functionName) {
  await postJson(getFunctionUrl(`${functionName}-0`), {});
}
