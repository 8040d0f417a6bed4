import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Constants from 'expo-constants';
import { DateTimeField } from '../src/components/DateTimeField';
import { createFileSharing } from '../src/services/fileSharing';
import { createNetwork } from '../src/services/network';
import { createSessionStore } from '../src/services/sessionStore';

/** The real native modules. The development servers run on the computer that serves the bundle. */
export function createPhonePlatform() {
  return {
    host: Constants.expoConfig.hostUri.split(':')[0],
    network: createNetwork(),
    services: { sessionStore: createSessionStore(), fileSharing: createFileSharing() },
    components: { SheetTextInput: BottomSheetTextInput, DateTimeField },
  };
}
