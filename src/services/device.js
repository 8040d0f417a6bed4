import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

/** The services that are single calls into the platform. */
export function createDeviceServices() {
  return {
    storage: AsyncStorage,
    locale: { getLocales },
    haptics: { playTick: () => selectionAsync() },
    links: { openUrl: (url) => Linking.openURL(url) },
  };
}
