import { AppState, Linking, type AppStateStatus } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { phoneDevice } from '../phoneDevice';
import NativeDevice from '../specs/NativeDevice';
import { createNativeEmitter } from './createNativeEmitter';

jest.mock('../specs/NativeDevice', () => ({
  getAppVersion: () => '1.2.3',
  getFirstWeekday: jest.fn(),
  getDeviceId: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'pl-PL' }, { languageTag: 'en-GB' }],
  uses24HourClock: () => true,
}));

const nativeDevice = jest.mocked(NativeDevice);

it('reports the platform and the version of the native build', () => {
  expect(phoneDevice).toMatchObject({ platform: 'ios', appVersion: '1.2.3' });
});

it('returns the device id in lower case', async () => {
  nativeDevice.getDeviceId.mockResolvedValue('E621E1F8-C36C-495A-93FC-0C247A3E6E5F');
  await expect(phoneDevice.getDeviceId()).resolves.toBe('e621e1f8-c36c-495a-93fc-0c247a3e6e5f');
});

it('rejects when the device id cannot be stored', async () => {
  nativeDevice.getDeviceId.mockRejectedValue(new Error('No space left on device'));
  await expect(phoneDevice.getDeviceId()).rejects.toThrow('No space left');
});

it('returns the preferred languages and the clock format', () => {
  expect(phoneDevice.getLocaleSettings()).toMatchObject({
    languageTags: ['pl-PL', 'en-GB'],
    uses24HourClock: true,
  });
});

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
])('converts the native weekday %i to the index %i', (nativeWeekday, expectedIndex) => {
  nativeDevice.getFirstWeekday.mockReturnValue(nativeWeekday);
  expect(phoneDevice.getLocaleSettings().firstWeekday).toBe(expectedIndex);
});

it('opens the system settings of the app', async () => {
  await phoneDevice.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

it('plays a light impact as haptic feedback', () => {
  phoneDevice.playHapticFeedback();
  expect(trigger).toHaveBeenCalledWith('impactLight');
});

describe('subscribeToResume', () => {
  function subscribeListener() {
    const emitter = createNativeEmitter<AppStateStatus>();
    jest
      .mocked(AppState.addEventListener)
      .mockImplementation((_type, handler) => emitter.subscribe(handler));
    const listener = jest.fn();
    return { emitter, listener, unsubscribe: phoneDevice.subscribeToResume(listener) };
  }

  it.each([
    ['active', 1],
    ['inactive', 0],
    ['background', 0],
  ] as const)('for the app state %s, calls the listener %i times', (state, expectedCount) => {
    const { emitter, listener } = subscribeListener();
    emitter.emit(state);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  it('does not call the listener after unsubscribing', () => {
    const { emitter, listener, unsubscribe } = subscribeListener();
    unsubscribe();
    emitter.emit('active');
    expect(listener).not.toHaveBeenCalled();
  });
});
