// Replaces the native modules with the mocks that their libraries publish. Firebase is real, on the emulators.
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// The date picker publishes no mock for its Android dialogs, and requires them at import.
for (const moduleName of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[moduleName] = { open: jest.fn(), dismiss: jest.fn() };
}

Object.assign(globalThis, globalThis.nodeNetworking);
