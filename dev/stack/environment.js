import { fileURLToPath } from 'node:url';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses.js';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Points the Admin SDK at the emulators and stops it from looking for Google Cloud credentials. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

/** Lets Expo CLI run with no account, network or desktop. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
