import { createPhoneClock } from '../phoneClock';
import NativeClock from '../specs/NativeClock';
import { createNativeEmitter } from './createNativeEmitter';

jest.mock('../specs/NativeClock', () => ({
  resetTimeZoneCache: jest.fn(),
  startObserving: jest.fn(),
  onTimeChanged: jest.fn(),
}));

const nativeClock = jest.mocked(NativeClock);

function setUpClock() {
  const emitter = createNativeEmitter();
  nativeClock.onTimeChanged.mockImplementation(emitter.subscribe);
  return { emitter, clock: createPhoneClock() };
}

afterEach(() => {
  jest.useRealTimers();
  jest.resetAllMocks();
});

it('returns the system time', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
  expect(setUpClock().clock.getNow()).toBe(1_800_000_000_000);
});

it('starts the native observer when it is created', () => {
  setUpClock();
  expect(nativeClock.startObserving).toHaveBeenCalled();
});

it('resets the time zone cache before it calls a listener', () => {
  const { emitter, clock } = setUpClock();
  const resetCounts: number[] = [];
  clock.subscribeToChanges(() =>
    resetCounts.push(nativeClock.resetTimeZoneCache.mock.calls.length),
  );
  emitter.emit();
  expect(resetCounts).toEqual([1]);
});

it('resets the time zone cache when there is no listener', () => {
  setUpClock().emitter.emit();
  expect(nativeClock.resetTimeZoneCache).toHaveBeenCalledTimes(1);
});

it('does not call a listener after unsubscribing', () => {
  const { emitter, clock } = setUpClock();
  const listener = jest.fn();
  const unsubscribe = clock.subscribeToChanges(listener);
  unsubscribe();
  emitter.emit();
  expect(listener).not.toHaveBeenCalled();
});
