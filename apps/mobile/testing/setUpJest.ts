import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The sheet and list libraries pass dependency arrays to Reanimated, which warns at every call site.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
