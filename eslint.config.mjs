import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import hooks from 'eslint-plugin-react-hooks';
import a11y from 'eslint-plugin-react-native-a11y';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SHIPPED = [
  'apps/mobile/index.js',
  'apps/mobile/{app,src}/**/*.{ts,tsx}',
  'packages/*/src/**/*.ts',
];
const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const LOCAL_TIME_GETTERS = [
  'getFullYear',
  'getMonth',
  'getDate',
  'getDay',
  'getHours',
  'getMinutes',
  'getTimezoneOffset',
  'toLocaleDateString',
  'toLocaleTimeString',
];
const MISSING_FROM_HERMES_INTL = [
  'RelativeTimeFormat',
  'ListFormat',
  'PluralRules',
  'DisplayNames',
  'Segmenter',
  'Locale',
  'supportedValuesOf',
];

// From the top down. A layer may import from those after it, never from those before.
const LAYERS = [
  ['dev', 'apps/mobile/test', 'packages/shared/test', 'packages/theme/test'],
  ['apps/mobile/app'],
  ['apps/mobile/src/features'],
  ['apps/mobile/src/components'],
  ['apps/mobile/src/store', 'apps/mobile/src/theme'],
  ['apps/mobile/src/db'],
  ['apps/mobile/src/device'],
  ['packages/shared/src', 'packages/theme/src'],
];
const oneWayZones = LAYERS.slice(1).map((target, above) => ({
  target,
  from: LAYERS.slice(0, above + 1).flat(),
}));

export default defineConfig(
  { ignores: ['**/dist/', '**/test-results/', 'apps/mobile/ios/', 'apps/mobile/vendor/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  hooks.configs.flat.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.config.js', 'jest.resolver.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['dev/**'], languageOptions: { globals: globals.browser } },
  {
    files: SHIPPED,
    plugins: { 'import-x': importX, 'react-native-a11y': a11y },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
    },
    rules: {
      ...a11y.configs.ios.rules,
      // Apple asks for a hint only where the label leaves the result unclear.
      'react-native-a11y/has-accessibility-hint': 'off',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: oneWayZones },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globalObjects: ['global'],
          globals: NETWORK_APIS.map((name) => ({ name, message: 'Betimes uses no network.' })),
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['fetch', 'downloadFile', 'uploadFiles'].map((property) => ({
          property,
          message: 'Betimes uses no network.',
        })),
        ...LOCAL_TIME_GETTERS.map((property) => ({
          property,
          message: 'Hermes keeps a stale zone after travel. Use @betimes/shared/zone.',
        })),
        ...MISSING_FROM_HERMES_INTL.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
);
