import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { setTimeZone } from '../../../../dev/testing/setTimeZone';
import { createAppStore } from '../../createAppStore';
import { selectToday } from '../clockSlice';
import { watchClock } from '../watchClock';

let services;
let store;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-03-01T23:59:00+01:00') });
  services = createFakeServices();
  services.clock.getNow = () => Date.now();
  store = createAppStore(services);
  store.dispatch(watchClock());
});

afterEach(() => jest.useRealTimers());

it('advances today at midnight', () => {
  jest.advanceTimersByTime(60_000);

  expect(selectToday(store.getState())).toBe('2027-03-02');
});

it('advances today on a resume after timers were suspended', () => {
  jest.setSystemTime(Date.parse('2027-03-04T07:00:00+01:00'));

  services.device.emitResume();

  expect(selectToday(store.getState())).toBe('2027-03-04');
});

it('follows a time zone change', () => {
  setTimeZone('Asia/Tokyo');

  services.clock.setNow(Date.now());

  expect(selectToday(store.getState())).toBe('2027-03-02');
});
