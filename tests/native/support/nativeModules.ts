// The native halves of our libraries, replaced by their makers' mocks where they ship one.
import '@rnmapbox/maps/setup-jest';
import 'react-native-gesture-handler/jestSetup';
import 'react-native-mmkv-storage/jest/mmkvJestSetup';
import { NativeModules } from 'react-native';
import { mock as keepMmkvInMemory } from 'react-native-mmkv-storage/jest/dist/jest/memoryStore';

keepMmkvInMemory();
NativeModules.RNMBXModule.setAccessToken.mockResolvedValue(null);
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${picker}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

// jest-expo's native modules answer nothing, so those whose answers matter are given some.
const mockGranted = async () => ({ status: 'granted', granted: true, canAskAgain: true });

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomBytes: randomBytes, randomUUID };
});
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: mockGranted,
  getCurrentPositionAsync: async () => ({ coords: { latitude: 40.9869, longitude: 29.0264 } }),
}));
jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  Camera: { getCameraPermissionsAsync: mockGranted },
}));
jest.mock('expo-notifications', () => ({
  // jest-expo lacks the native module for Android's channels, so the real package cannot load.
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  clearLastNotificationResponse: jest.fn(),
  getPermissionsAsync: mockGranted,
  getDevicePushTokenAsync: async () => ({ data: 'a'.repeat(64) }),
  getLastNotificationResponse: () => null,
  getPresentedNotificationsAsync: async () => [],
}));
jest.mock('@bahane/app/modules/store-billing', () => ({
  loadStoreBilling: () => ({
    products: async (ids) => ids.map((productId) => ({ productId, price: '₺149,99' })),
    owned: async () => [],
    addListener: () => ({ remove() {} }),
  }),
}));
