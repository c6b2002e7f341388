import reactNativeConfig from '@react-native/eslint-config/flat';
import typescriptParser from '@typescript-eslint/parser';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';

/** Directories of src/, highest first. A layer must not import one before it. */
const LAYERS = [
  'screens',
  'containers',
  'hooks',
  'store',
  'sync',
  'storage',
  'api',
  'services',
  'theme',
  'domain',
];

function forbidImports(layer, otherLayers) {
  return {
    target: `src/${layer}`,
    from: otherLayers.map(name => `src/${name}`),
  };
}

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) =>
    forbidImports(layer, LAYERS.slice(0, index + 1)),
  ),
  forbidImports('components', LAYERS.slice(0, LAYERS.indexOf('services'))),
  forbidImports('storage', ['api']),
  forbidImports('domain', ['components', 'navigation']),
  { target: 'src', from: ['benchmarks', 'dev', 'e2e', 'scripts', 'testing'] },
];

const RESTRICTED_IMPORTS = [
  {
    group: [
      '**/services/native/*',
      '@dr.pogodin/*',
      '@op-engineering/*',
      '@react-native-*/*',
      'react-native-bootsplash',
      'react-native-config',
      'react-native-geolocation-service',
      'react-native-haptic-feedback',
      'react-native-keychain',
      'react-native-maps',
      'react-native-share',
    ],
    message: 'Reach device capabilities through useServices().',
  },
  {
    regex: '^react-native$',
    importNames: ['Alert'],
    message: 'Use components/Dialog, which follows the theme.',
  },
  {
    regex: '^@fortawesome/free-solid-svg-icons$',
    message: 'Import each icon from its own file: Metro does not tree-shake.',
  },
];

export default defineConfig(
  globalIgnores(['android', 'build', 'ios', 'vendor', 'src/api/generated']),
  reactNativeConfig,
  {
    files: ['**/*.mts'],
    languageOptions: { parser: typescriptParser },
    rules: { 'no-undef': 'off', 'no-unused-vars': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx'] }),
      ],
    },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      // The preview and Jest have these globals, but Hermes does not.
      'no-restricted-globals': [
        'error',
        'Buffer',
        'document',
        'localStorage',
        'navigator',
        'structuredClone',
        'TextDecoder',
        'window',
      ],
      'no-restricted-imports': ['error', { patterns: RESTRICTED_IMPORTS }],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: 'Hermes lacks it.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...RESTRICTED_IMPORTS,
            {
              regex: '^@?(react|reduxjs)',
              message: 'domain/ holds pure functions.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/services/native/**'],
    rules: { 'no-restricted-imports': 'off' },
  },
);
