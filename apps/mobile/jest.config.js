const packagesToTransform = [
  '@dr.pogodin',
  '@fortawesome/react-native-fontawesome',
  '@gorhom',
  '@op-engineering',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'kdbush',
  'react-freeze',
  'react-native',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/testing/jestResolver.js',
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [
    `node_modules/(?!${packagesToTransform.join('|')})`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/testing/setUpJest.ts'],
  clearMocks: true,
  // With a cold cache, the first render in a file also transforms React Native.
  testTimeout: 60_000,
};
