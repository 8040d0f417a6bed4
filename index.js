import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { DateTimeField } from './src/components/DateTimeField';
import { registerApp } from './src/registerApp';
import { createBackgroundTaskService } from './src/services/backgroundTasks';
import { createUnavailableBilling } from './src/services/billing';
import { createDeviceServices } from './src/services/device';
import { createFileSharing } from './src/services/fileSharing';
import { createFirebaseServices, initializeFirebase } from './src/services/firebase';
import { createNetwork } from './src/services/network';
import { createNotificationService } from './src/services/notifications';
import { createSessionStore } from './src/services/sessionStore';

const firebase = initializeFirebase({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});

registerApp({
  ...createFirebaseServices(firebase),
  ...createDeviceServices(),
  sessionStore: createSessionStore(),
  network: createNetwork(),
  notifications: createNotificationService(),
  backgroundTasks: createBackgroundTaskService(),
  billing: createUnavailableBilling(),
  fileSharing: createFileSharing(),
  components: { SheetTextInput: BottomSheetTextInput, DateTimeField },
});
