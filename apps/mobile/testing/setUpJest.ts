import { configure } from '@testing-library/react-native';

/** The sheet and list libraries cause these on every render in Jest. */
const LIBRARY_WARNING_PATTERN =
  /Dependencies should only be used on the web|Couldn't find the scrollable node handle/;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The default of 1 s is too short for a screen that opens SQLite on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(message)) {
    printWarning(message, ...details);
  }
};
