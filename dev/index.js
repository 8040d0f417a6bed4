import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { registerApp } from '../src/registerApp';
import { createDeviceServices } from '../src/services/device';
import { createFirebaseServices, initializeFirebase } from '../src/services/firebase';
import { PORTS, PROJECT_ID } from './addresses';
import { createBrowserPlatform } from './browserPlatform';
import { DevPanel } from './DevPanel';
import { createFakeBackgroundTasks } from './fakeBackgroundTasks';
import { createFakeBilling } from './fakeBilling';
import { FakeNotificationBanner } from './FakeNotificationBanner';
import { createFakeNotifications } from './fakeNotifications';
import { createPhonePlatform } from './phonePlatform';
import { createSwitchableNetwork } from './switchableNetwork';

const platform = Platform.OS === 'web' ? createBrowserPlatform() : createPhonePlatform();
const { host } = platform;

const firebase = initializeFirebase(
  { projectId: PROJECT_ID, apiKey: 'emulator' },
  platform.authPersistence,
);
connectAuthEmulator(firebase.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firebase.firestore, host, PORTS.firestore);
connectFunctionsEmulator(firebase.functions, host, PORTS.functions);

const deviceServices = createDeviceServices();
const notifications = createFakeNotifications({ host });

registerApp(
  {
    ...createFirebaseServices(firebase),
    ...deviceServices,
    ...platform.services,
    network: createSwitchableNetwork(platform.network),
    notifications,
    backgroundTasks: createFakeBackgroundTasks(notifications),
    billing: createFakeBilling({
      storage: deviceServices.storage,
      locale: deviceServices.locale.getLocales()[0],
    }),
    gameUrl: `http://${host}:${PORTS.game}`,
    components: { ...platform.components, DevPanel },
  },
  <FakeNotificationBanner notifications={notifications} />,
);
