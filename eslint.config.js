const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**'];

/** Libraries with native code that only src/native/ may import. */
const NATIVE_LIBRARIES = [
  '@react-native-community/blur',
  'expo-background-task',
  'expo-file-system',
  'expo-location',
  'expo-notifications',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
  'expo-store-review',
  'expo-task-manager',
  'react-native-haptic-feedback',
  'react-native-maps',
  'react-native-share',
  'react-native-view-shot',
  'react-native-webview',
];

/** Directories of src/, from the top layer down. A layer imports only itself and lower layers. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['report', 'platform'],
  ['i18n', 'theme', 'config'],
  ['domain'],
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  message: 'A layer may import only lower layers.',
}));

const entryZones = [
  {
    target: [...toPaths([...LAYERS.flat(), 'navigation']), './src/App.tsx'],
    from: './src/native',
    message: 'Only entry points import src/native.',
  },
  {
    target: ['./src', './scene', './index.ts'],
    from: ['./dev', './src/testing'],
    message: 'Production code must not import development or test code.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '.cache/',
    '**/dist/',
    '**/.expo/',
    'ios/',
    'android/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The plan package and the scene are generated, so a fresh clone lacks them.
      'import/no-unresolved': ['error', { ignore: ['\\.(db|html)$'] }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright's fixtures call a function named "use", which is not React's.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['index.ts', 'src/**', 'scene/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryZones] }],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks it.' },
        { property: 'formatToParts', message: 'Hermes lacks it on iOS.' },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: NATIVE_LIBRARIES }] },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', 'node:*'] }],
    },
  },
]);
