const APPLICATION_ID = 'app.squadcurve';
const BACKGROUND_COLOR = '#0A0F1E';
const ACCENT_COLOR = '#00D4FF';
const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pl', 'pt', 'ro', 'tr'];

export default {
  name: 'SquadCurve',
  slug: 'squadcurve',
  scheme: 'squadcurve',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Android needs this file to issue an FCM token. EAS provides its path as a file variable.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A restored cache would belong to a session that the secure store no longer holds.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
  },
  plugins: [
    'expo-background-task',
    'expo-font',
    './plugins/withLargerStorage.cjs',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT_COLOR,
        enableBackgroundRemoteNotifications: true,
      },
    ],
    // Notifee ships its Android core as a Maven repository inside the package. The path is relative to android/app.
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
  ],
};
