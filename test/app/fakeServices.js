import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';
import { createFakeBackgroundTasks } from '../../dev/fakeBackgroundTasks';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createMemoryNotifications } from '../../dev/memoryNotifications';
import { createSwitchableNetwork } from '../../dev/switchableNetwork';
import { AppError } from '../../src/lib/errors';

const PHONE_LOCALE = {
  languageTag: 'en-GB',
  languageCode: 'en',
  regionCode: 'GB',
  currencyCode: 'GBP',
};

/** A function handler that fails with `code`. */
export function failWith(code) {
  return () => Promise.reject(new AppError(code));
}

/** A function handler that never answers. */
export function stayPending() {
  return new Promise(() => {});
}

function createFakeDocuments(uid, collections) {
  const documentsByPath = new Map(
    Object.entries(collections).flatMap(([name, items]) =>
      items.map(({ id, ...fields }) => [`users/${uid}/${name}/${id}`, fields]),
    ),
  );
  let idCount = 0;
  return {
    documentsByPath,
    createId: () => `id-${(idCount += 1)}`,
    listDocuments: jest.fn(async (path) =>
      [...documentsByPath]
        .filter(([documentPath]) => documentPath.startsWith(`${path}/`))
        .map(([documentPath, fields]) => ({ ...fields, id: documentPath.slice(path.length + 1) })),
    ),
    setDocument: jest.fn(async (path, fields) => documentsByPath.set(path, fields)),
    updateDocument: jest.fn(async (path, changes) =>
      documentsByPath.set(path, { ...documentsByPath.get(path), ...changes }),
    ),
    deleteDocument: jest.fn(async (path) => documentsByPath.delete(path)),
  };
}

function createFakeAuth() {
  let uid = null;
  return {
    getUid: async () => uid,
    // A fake custom token is the uid itself.
    signIn: async (customToken) => (uid = customToken),
    signOut: async () => (uid = null),
  };
}

function createFakeSessionStore() {
  let storedSession = null;
  return {
    readSession: async () => storedSession,
    writeSession: async (session) => (storedSession = session),
    clearSession: async () => (storedSession = null),
  };
}

function createConnectedNetwork() {
  return {
    getIsOnline: async () => true,
    subscribe(listener) {
      listener(true);
      return () => {};
    },
  };
}

/** In-memory services. `functions` maps a function's name to its handler; any other stays pending. */
export function createFakeServices({ uid, functions, collections = {} }) {
  const notifications = createMemoryNotifications();
  return {
    auth: createFakeAuth(),
    backend: {
      callFunction: jest.fn(async (name, request) => (functions[name] ?? stayPending)(request)),
    },
    documents: createFakeDocuments(uid, collections),
    sessionStore: createFakeSessionStore(),
    storage: AsyncStorage,
    network: createSwitchableNetwork(createConnectedNetwork()),
    locale: { getLocales: () => [PHONE_LOCALE] },
    haptics: { playTick: jest.fn() },
    links: { openUrl: jest.fn() },
    fileSharing: { shareCsv: jest.fn() },
    billing: createFakeBilling({ storage: AsyncStorage, locale: PHONE_LOCALE }),
    notifications,
    backgroundTasks: createFakeBackgroundTasks(notifications),
    components: { SheetTextInput: TextInput, DateTimeField: () => null },
  };
}
