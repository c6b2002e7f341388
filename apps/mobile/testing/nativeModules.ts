// Replaces only the native half of each library, so that tests run the library's own JavaScript.
// Import this file before any module that loads one of the libraries.
import { NativeModules, UIManager } from 'react-native';

const eventEmitterMethods = { addListener() {}, removeListeners() {} };
const storedValues = new Map<string, string>();

export const nativeModules = {
  OPSQLite: { open: jest.fn() },
  ReactNativeFs: {
    ...eventEmitterMethods,
    getConstants: () => ({
      CachesDirectoryPath: '/app/Library/Caches',
      LibraryDirectoryPath: '/app/Library',
    }),
    exists: jest.fn(),
    mkdir: jest.fn(),
    readFile: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
  RNAsyncStorage: {
    getValues: async (_databaseName: string, keys: string[]) =>
      keys.map(key => ({ key, value: storedValues.get(key) ?? null })),
    setValues: jest.fn(
      async (_databaseName, entries: { key: string; value: string }[]) =>
        entries.forEach(({ key, value }) => storedValues.set(key, value)),
    ),
  },
  RNBootSplash: { hide: jest.fn(async () => {}) },
  RNCClipboard: eventEmitterMethods,
  RNCConfigModule: {
    getConfig: () => ({ config: { API_URL: 'https://api.ginnel.invalid' } }),
  },
  RNCNetInfo: {
    ...eventEmitterMethods,
    configure() {},
    getCurrentState: jest.fn(),
  },
  RNDocumentPicker: { keepLocalCopy: jest.fn(), pick: jest.fn() },
  RNFusedLocation: {
    ...eventEmitterMethods,
    getCurrentPosition: jest.fn(),
    requestAuthorization: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getConstants: () => ({}),
    getGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
  },
  RNMapsAirModule: {},
  RNShare: { getConstants: () => ({}), open: jest.fn() },
};

Object.assign(NativeModules, nativeModules);
Object.assign(globalThis, { __OPSQLiteProxy: nativeModules.OPSQLite });
// react-native-maps checks for its Google view when it is imported.
UIManager.hasViewManagerConfig = name => name === 'AIRGoogleMap';
