export const PROJECT_ID = 'demo-squadcurve';
const FUNCTIONS_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';
export const ALL_INTERFACES = '0.0.0.0';

/** The emulators' ports must match firebase.dev.json. */
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, game: 4010, metro: 8081 };

export const GAME_URL = `http://${LOOPBACK_HOST}:${PORTS.game}`;

export function getFunctionUrl(functionName, host = LOOPBACK_HOST) {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}
