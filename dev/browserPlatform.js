import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';
import { BrowserDateTimeField } from './BrowserDateTimeField';
import { createBrowserFileSharing } from './browserFileSharing';

const SESSION_KEY = 'session';
const CONNECTION_EVENTS = ['online', 'offline'];

const sessionStore = {
  readSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY)),
  writeSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: async () => localStorage.removeItem(SESSION_KEY),
};

const network = {
  getIsOnline: async () => navigator.onLine,
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    reportState();
    CONNECTION_EVENTS.forEach((name) => window.addEventListener(name, reportState));
    return () => CONNECTION_EVENTS.forEach((name) => window.removeEventListener(name, reportState));
  },
};

/** Stand-ins for the native modules that the browser preview lacks. */
export function createBrowserPlatform() {
  return {
    host: window.location.hostname,
    authPersistence: browserLocalPersistence,
    network,
    services: { sessionStore, fileSharing: createBrowserFileSharing(), haptics: { playTick() {} } },
    components: { SheetTextInput: TextInput, DateTimeField: BrowserDateTimeField },
  };
}
