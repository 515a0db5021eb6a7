import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];
const CORE_FILES = ['packages/core/src/**'];
const APP_FILES = ['apps/mobile/{app,src}/**', 'apps/mobile/index.tsx'];

const NETWORK_MESSAGE = 'The app must not access the network.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const IMPORT_RESTRICTIONS = {
  devCode: {
    regex: '(^|/)(dev|test|e2e|bench)(/|$)',
    message: 'Shipped code must not import dev or test code.',
  },
  barrels: {
    regex: '^(date-fns|date-fns-tz|lucide-react-native|zod|@expo-google-fonts/inter)$',
    allowTypeImports: true,
    message: 'Metro bundles the whole package. Import a subpath.',
  },
  network: { regex: '^(axios|expo/fetch|expo-network|expo-updates)$', message: NETWORK_MESSAGE },
  timeZones: { regex: '^date-fns-tz/', message: 'Convert time zones with Calendar, which caches offsets.' },
  platform: {
    regex: '^(react|expo|@expo|@react-native|zustand|node:)',
    message: 'The core is platform-neutral.',
  },
  deviceAdapters: { regex: '(^|/)device(/|$)', message: 'Only entry points import src/device.' },
  deviceModules: {
    regex:
      '^(expo-(notifications|haptics|file-system|sharing|document-picker|localization|keep-awake|crypto)|@react-native-async-storage/|@react-native-community/datetimepicker)',
    message: 'Only src/device imports this module. Call useServices().',
  },
};

/** Returns a config that applies every import restriction to `files`, except those named in `exemptions`. */
function restrictImports(files, exemptions) {
  const patterns = Object.entries(IMPORT_RESTRICTIONS)
    .filter(([name]) => !exemptions.includes(name))
    .map(([, pattern]) => pattern);
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'apps/mobile/{android,ios}', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  { rules: { eqeqeq: ['error', 'smart'] } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['**/*.test.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['apps/mobile/**/*.js', 'apps/mobile/test/support/setup.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: [...APP_FILES, 'dev/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: [...CORE_FILES, ...APP_FILES],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globals: [
            ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
              name,
              message: NETWORK_MESSAGE,
            })),
            ...['document', 'localStorage', 'navigator', 'window'].map((name) => ({
              name,
              message: 'Browser APIs belong in dev/.',
            })),
            { name: '__DEV__', message: 'Inject development services from dev/index.tsx.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Alert', property: 'alert', message: 'Use prompts.confirm().' },
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: HERMES_MESSAGE,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/PushToken|^(un)?subscribe(To|From)Topic/]',
          message: 'The app uses local notifications only.',
        },
        {
          selector:
            'Identifier[name=/^(downloadFileAsync|upload|create(Download|Upload)Task)$/]:not(Property > .key)',
          message: NETWORK_MESSAGE,
        },
        { selector: 'Literal[value=/^(https?|wss?):/]', message: NETWORK_MESSAGE },
      ],
    },
  },
  restrictImports(CORE_FILES, []),
  restrictImports(['packages/core/src/calendar/**'], ['timeZones']),
  restrictImports(APP_FILES, ['platform']),
  restrictImports(['apps/mobile/index.tsx'], ['platform', 'deviceAdapters']),
  restrictImports(['apps/mobile/src/device/**'], ['platform', 'deviceModules']),
);
