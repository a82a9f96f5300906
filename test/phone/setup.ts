/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// A component that is drawn without the app needs the catalogues too.
require('../../src/language');

// The dropdown opens only once it has been measured.
require('@react-native/jest-preset/jest/MockNativeMethods').default.measureInWindow.mockImplementation(
  (report: (...frame: number[]) => void) => report(0, 0, 300, 40),
);

// The toast library reads React Native's deprecated SafeAreaView, which warns in every test file.
const { warn } = console;
console.warn = (...parts) => void (String(parts[0]).startsWith('SafeAreaView') || warn(...parts));
