// Stands in for the phone's hardware. SQLite, the network and the server are real.
import 'react-native-gesture-handler/jestSetup';
import { runInThisContext } from 'node:vm';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { MIDDAY_ZONE as mockZone } from '../../../../tests/support/history';
import { phone as mockPhone } from './hardware';
import * as mockNotifications from './notifications';

// jest-expo's fetch is a stub that answers nothing.
const {
  fetch: nodeFetch,
  Headers,
  Request,
  Response,
  AbortController,
  AbortSignal,
} = runInThisContext('globalThis');
const fetch = (...request) =>
  mockPhone.online ? nodeFetch(...request) : Promise.reject(new TypeError('Offline'));
Object.assign(globalThis, { fetch, Headers, Request, Response, AbortController, AbortSignal });

setUpTests();
configure({ asyncUtilTimeout: 60_000 });

// The store and the server answer when they do, outside any `act`; tests wait for what then shows.
const report = console.error;
console.error = (message, ...rest) =>
  void (String(message).includes('not wrapped in act') || report(message, ...rest));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Android's pickers are native dialogs, which the library looks for as it loads.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('expo-notifications', () => mockNotifications);
jest.mock('expo-iap', () => ({
  initConnection: () => Promise.reject(new Error('This phone has no store.')),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: mockZone, uses24hourClock: true }],
}));
jest.mock('../../src/platform/server-url', () => ({ serverUrl: () => mockPhone.serverUrl }));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockPhone.online }),
  addNetworkStateListener(listener) {
    mockPhone.networkListeners.add(listener);
    return { remove: () => mockPhone.networkListeners.delete(listener) };
  },
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name) => mockPhone.keychain.get(name) ?? null,
  setItemAsync: async (name, secret) => void mockPhone.keychain.set(name, secret),
  deleteItemAsync: async (name) => void mockPhone.keychain.delete(name),
}));

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { database } = mockPhone;
    return {
      execAsync: async (script) => database.exec(script),
      runAsync: async (statement, values) => database.prepare(statement).run(...values),
      getAllAsync: async (statement, values) => [...database.prepare(statement).all(...values)],
    };
  },
}));

beforeEach(() => mockPhone.replace());
