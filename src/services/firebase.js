import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
// eslint-disable-next-line import/named -- Only the SDK's React Native build exports the persistence.
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { createAuth } from './auth';
import { createBackend } from './backend';
import { createDocuments } from './documents';

/** Starts the Firebase SDK. By default the signed-in user is kept in AsyncStorage. */
export function initializeFirebase(config, persistence = getReactNativePersistence(AsyncStorage)) {
  const app = initializeApp(config);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

export function createFirebaseServices({ auth, firestore, functions }) {
  return {
    auth: createAuth(auth),
    backend: createBackend(functions),
    documents: createDocuments(firestore),
  };
}
