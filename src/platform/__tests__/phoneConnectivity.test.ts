import NetInfo from '@react-native-community/netinfo';
import { createPhoneConnectivity } from '../phoneConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function subscribeToChanges() {
  const connectivity = createPhoneConnectivity();
  const listener = jest.fn();
  connectivity.subscribeToChanges(listener);
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0] as (
    state: object,
  ) => void;
  return { connectivity, listener, emitState };
}

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const { connectivity, emitState } = subscribeToChanges();

  emitState({ isConnected });

  expect(connectivity.isOnline()).toBe(expected);
});

it('ignores a state that leaves isOnline unchanged', () => {
  const { listener, emitState } = subscribeToChanges();

  [true, false, false, true, true].forEach(isConnected => emitState({ isConnected }));

  expect(listener).toHaveBeenCalledTimes(2);
});
