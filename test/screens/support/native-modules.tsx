// What jest-expo doesn't already replace of the phone's native side.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@gorhom/bottom-sheet', () => require('./bottom-sheet'));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const extra = { apiUrl: 'https://shop.test', hasMapsKey: true, sentryDsn: 'https://key@sentry.test/1' };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: { scheme: 'lukoshko', extra } } };
});

// Nothing is laid out under Jest, so the list is told that it has room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(844),
    measureFirstChildLayout: size(844),
    measureItemLayout: size(100),
  };
});
