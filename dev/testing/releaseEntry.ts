import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

declare const globalThis: { IS_REACT_ACT_ENVIRONMENT: boolean };

const mockSubscription = { remove() {} };

// Only native modules are mocked, as on an iPhone that is signed in to iCloud and owns nothing.
jest.mock('../../src/platform/specs/NativeBilling', () => ({
  getTransactions: async () => [],
  startObserving() {},
  onTransactionUpdated: () => mockSubscription,
}));
jest.mock('../../src/platform/specs/NativeClock', () => ({
  resetTimeZoneCache() {},
  startObserving() {},
  onTimeChanged: () => mockSubscription,
}));
jest.mock('../../src/platform/specs/NativeDevice', () => ({
  getAppVersion: () => '1.0.0',
  getFirstWeekday: () => 0,
  getDeviceId: async () => 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F',
}));
jest.mock('../../src/platform/specs/NativeIdentityIOS', () => ({
  getAccountStatus: async () => 'available',
  getUserRecordName: async () => '_record-name',
  fetchWebAuthToken: async () => 'web-auth-token',
  startObserving() {},
  onAccountChanged: () => mockSubscription,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => false,
  mkdir: async () => {},
  readdir: async () => [],
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger() {} }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  uses24HourClock: () => false,
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-zip-archive', () => ({}));

/** Evaluates index.js, once per test file, and returns a function that renders its root component. */
export function loadReleaseEntry(): () => void {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const getRootComponent = registerComponent.mock.calls.find(([name]) => name === 'Snipling')?.[1];
  if (!getRootComponent) {
    throw new Error('index.js registered no component named "Snipling"');
  }
  return () => {
    render(createElement(getRootComponent()));
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  };
}
