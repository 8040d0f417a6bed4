jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// Every sheet logs this warning, because the test renderer has no native views.
const SHEET_WARNING = "Couldn't find the scrollable node handle id!";
const logWarning = console.warn;
console.warn = (message, ...details) =>
  message === SHEET_WARNING || logWarning(message, ...details);
