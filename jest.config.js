const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@notifee',
  '@gorhom',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.js'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/app/setupMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setupTimers.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

const domainProject = {
  displayName: 'domain',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{functions,dev,scripts,test/locales}/**/*.test.js'],
  transform: { '\\.js$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: ['/node_modules/(?!(p-limit|yocto-queue|expo/virtual)/)'],
};

export default {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [domainProject, createScreenProject('ios'), createScreenProject('android')],
};
