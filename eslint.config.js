const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{js,ts,tsx}', 'test/**', 'e2e/**'];

const UI_PATHS = [
  'src/App.tsx',
  'src/screens',
  'src/components',
  'src/hooks',
  'src/navigation',
  'src/theme',
];

/** In each zone, files under `target` cannot import from `from`. */
const LAYER_ZONES = [
  { target: 'src/domain', from: 'src', except: ['./domain'] },
  { target: 'src/database', from: 'src', except: ['./database', './domain'] },
  { target: 'src/services', from: [...UI_PATHS, 'src/state'] },
  { target: 'src/state', from: UI_PATHS },
].map((zone) => ({
  ...zone,
  message: 'Imports run one way: UI -> state -> database and service interfaces -> domain.',
}));

const ENTRY_POINT_ZONES = [
  {
    target: [...UI_PATHS, 'src/state', 'src/services/types.ts', 'dev', 'scripts'],
    from: 'src/services/expo',
    message: 'Only index.ts imports the Expo services. Use the Services interface.',
  },
  {
    target: ['index.ts', 'src'],
    from: ['dev', 'test', 'e2e', 'scripts'],
    message: 'The release bundle must not contain development or test code.',
  },
];

const NATIVE_IMPORTS = {
  regex: '^@?(expo|react-native|react-navigation)|-react-native',
  message: 'This layer also runs on Node. Use the Services interface.',
};

const REACT_IMPORTS = {
  regex: '^(react|react-redux|@reduxjs/toolkit)($|/)',
  message: 'The domain layer is plain TypeScript.',
};

const CLOCK_MESSAGE = 'The domain layer has no clock. Take the date as a parameter.';

const CLOCK_IMPORTS = {
  regex: '^date-fns/.*(Today|Tomorrow|Yesterday|Now|isPast|isFuture|isThis)',
  message: CLOCK_MESSAGE,
};

const CLOCK_SYNTAX = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
].map((selector) => ({ selector, message: CLOCK_MESSAGE }));

const RESTRICTED_GLOBALS = [
  ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
    name,
    message: 'The app makes no network calls.',
  })),
  ...['crypto', 'Iterator'].map((name) => ({ name, message: `Hermes has no global ${name}.` })),
];

const RESTRICTED_SYNTAX = [
  {
    selector: 'Identifier[name=/PushToken|ToTopicAsync|AutoServerRegistration/]',
    message: 'Push registration is a network call. Reminders are local notifications.',
  },
  {
    selector:
      'ImportDeclaration[source.value="expo/fetch"], Identifier[name=/^(downloadFileAsync|createDownloadTask|createUploadTask)$/]',
    message: 'The app makes no network calls.',
  },
  {
    selector: 'MemberExpression[property.name="toSorted"]',
    message: 'Hermes has no toSorted. Use [...items].sort().',
  },
  {
    selector: 'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
    message: 'Hermes has no Object.groupBy or Map.groupBy. Use groupBy from domain/collections.',
  },
  {
    // `Object.keys(record).map()` is an array method, so `Object` is exempt.
    selector:
      'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/][object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!="Object"]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [...LAYER_ZONES, ...ENTRY_POINT_ZONES] }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { globals: RESTRICTED_GLOBALS, checkGlobalObject: true }],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['src/{state,database}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_IMPORTS] }] },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NATIVE_IMPORTS, REACT_IMPORTS, CLOCK_IMPORTS] },
      ],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, ...CLOCK_SYNTAX],
    },
  },
]);
