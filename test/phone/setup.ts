import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import 'expo-router/testing-library';
import { addEventListener } from './links';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-secure-store', () => require('./secure-store'));

// FlashList renders no item without native layout measurements.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

// The router's testing library installs Reanimated's mock, whose shared values lack the listeners
// that sheets use. The real module runs under Jest.
jest.dontMock('react-native-reanimated');

// NativeWind reads `Platform` for every element, and its getter calls Jest's slow `require`.
const reactNative = require('react-native');
Object.defineProperty(reactNative, 'Platform', { value: reactNative.Platform });

// React Native installs its own at startup.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

Object.assign(jest.requireMock('expo-linking'), {
  createURL: (path) => `semestay://${path}`,
  addEventListener,
  getInitialURL: jest.fn(async () => null),
  getLinkingURL: jest.fn(() => null),
  openSettings: jest.fn(async () => undefined),
  openURL: jest.fn(async () => true),
});

// Queries notify their components from a timer, outside any test's own act.
notifyManager.setNotifyFunction((notify) => act(notify));

configure({ asyncUtilTimeout: 20_000 });

// Nothing is printed, because afterEach reports each warning as a failure.
const consoleSpies = ['warn', 'error'].map((level) => jest.spyOn(console, level).mockReturnValue());

beforeEach(async () => {
  jest.clearAllMocks();
  require('./secure-store').secureStoreItems.clear();
  await AsyncStorage.clear();
});

afterEach(() => {
  const warnings = consoleSpies.flatMap((spy) => spy.mock.calls).map((call) => call.join(' '));
  // React's act warning is about a test's timing, not about the app.
  expect(warnings.filter((warning) => !warning.includes('act(...)'))).toEqual([]);
});
