import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier/flat';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', 'test/**'];

const DEV_CODE = {
  regex: '(^|/)(dev|test|e2e|scripts)/',
  message: 'Production code must not import development code.',
};
const BACKEND_CODE = {
  regex: '^\\..*/functions/(?!domain/)',
  message: 'The app imports only functions/domain/.',
};
const SERVICE_LIBRARIES = {
  regex: '^(firebase|@notifee|expo-(secure-store|task-manager|background-task|notifications))',
  message: 'Import this library in src/services/ only.',
};
const FEATURE_CODE = {
  regex: '/(features|screens|functions)/',
  message: 'The design system imports no feature or domain code.',
};
const NON_DOMAIN_CODE = {
  regex: '^(?!\\.|lodash/)|/src/',
  message: 'The domain imports only itself and lodash.',
};
const BARREL_MODULES = {
  regex: '^(lodash|date-fns|lucide-react-native|@expo-google-fonts/[a-z]+|firebase/firestore|zod)$',
  message: 'Metro does not tree-shake: import a single module.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default [
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  ...expoConfig,
  prettierConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      // These rules parse every imported package; the bundler and Node report the same errors.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['functions/**', 'dev/**', 'scripts/**', 'e2e/**', 'test/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  // Playwright names a fixture's callback `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  restrictImports(
    ['App.js', 'index.js', 'src/**'],
    [DEV_CODE, BACKEND_CODE, BARREL_MODULES, SERVICE_LIBRARIES],
  ),
  restrictImports(['src/services/**'], [DEV_CODE, BACKEND_CODE, BARREL_MODULES]),
  restrictImports(
    ['src/components/**'],
    [DEV_CODE, FEATURE_CODE, BARREL_MODULES, SERVICE_LIBRARIES],
  ),
  restrictImports(['functions/**'], [DEV_CODE]),
  restrictImports(['functions/domain/**'], [DEV_CODE, NON_DOMAIN_CODE]),
  {
    files: ['App.js', 'index.js', 'src/**'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web']",
          message: 'Pass browser stand-ins in from dev/index.js.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from src/theme/.',
        },
      ],
    },
  },
];
